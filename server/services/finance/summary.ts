import type { CashFlow, Finance } from '@aprumo/domain/api/finance';
import { sumOf } from '@aprumo/domain/money/sum';
import { comparisonPeriod, type DayRange } from '@aprumo/domain/periods';
import { paymentMethods, type PaymentMethod } from '@aprumo/domain/visit';
import { count } from 'drizzle-orm';
import { shopToday, type StaffContext } from '../../context';
import { appointments } from '../../models/appointments';
import { expenses } from '../../models/expenses';
import { listCommissions, unpaidSince } from '../commissions/totals';
import { completedIn, spentIn, total } from './conditions';
import { ledgerTotals } from './ledger';

function cashFlow(
  { from, to }: DayRange,
  revenueCents: number,
  expensesCents: number,
): CashFlow {
  const balanceCents = revenueCents - expensesCents;
  return { from, to, revenueCents, expensesCents, balanceCents };
}

function paidBy(
  method: PaymentMethod | null,
  sums: { method: PaymentMethod | null; cents: number }[],
): number {
  return sumOf(
    sums.filter((sum) => sum.method === method),
    'cents',
  );
}

export async function getFinanceSummary(
  ctx: StaffContext,
  period: DayRange,
): Promise<Finance> {
  const previousPeriod = comparisonPeriod(period, shopToday(ctx));
  const [
    commissions,
    revenueRows,
    expenseRows,
    previousTotals,
    openTotals,
    earliestUnpaidDay,
  ] = await Promise.all([
    listCommissions(ctx, period),
    ctx.db
      .select({
        method: appointments.paymentMethod,
        visits: count(),
        cents: total(appointments.priceCents),
      })
      .from(appointments)
      .where(completedIn(ctx, period))
      .groupBy(appointments.paymentMethod),
    ctx.db
      .select({
        method: expenses.paymentMethod,
        kind: expenses.kind,
        cents: total(expenses.amountCents),
      })
      .from(expenses)
      .where(spentIn(ctx, period))
      .groupBy(expenses.paymentMethod, expenses.kind),
    ledgerTotals(ctx, { ...previousPeriod, show: 'all' }),
    ledgerTotals(ctx, { ...period, show: 'open' }),
    unpaidSince(ctx, period),
  ]);

  const periodCashFlow = cashFlow(
    period,
    sumOf(revenueRows, 'cents'),
    sumOf(expenseRows, 'cents'),
  );
  const commissionCents = sumOf(commissions, 'earnedCents');
  const costsCents = sumOf(
    expenseRows.filter(({ kind }) => kind === 'manual'),
    'cents',
  );
  return {
    ...periodCashFlow,
    previous: cashFlow(
      previousPeriod,
      previousTotals.inCents,
      previousTotals.outCents,
    ),
    visits: sumOf(revenueRows, 'visits'),
    commissionCents,
    owedCents: sumOf(commissions, 'owedCents'),
    unpaidSince: earliestUnpaidDay,
    // An owner who is also a barber usually takes no commission.
    unratedVisits: sumOf(
      commissions.filter(({ isOwner }) => !isOwner),
      'unratedVisits',
    ),
    costsCents,
    resultCents: periodCashFlow.revenueCents - commissionCents - costsCents,
    byMethod: [...paymentMethods, null].map((method) => ({
      method: method ?? 'none',
      inCents: paidBy(method, revenueRows),
      outCents: paidBy(method, expenseRows),
    })),
    open: { visits: openTotals.entries, priceCents: openTotals.inCents },
  };
}
