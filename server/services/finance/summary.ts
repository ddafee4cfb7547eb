import type { CashFlow, Finance } from '@aprumo/domain/api/finance';
import { sumOf } from '@aprumo/domain/money/sum';
import { comparisonPeriod, type DayRange } from '@aprumo/domain/periods';
import { paymentMethods, type PaymentMethod } from '@aprumo/domain/visit';
import { count } from 'drizzle-orm';
import { shopToday, type StaffContext } from '../../context';
import { appointments } from '../../models/appointments';
import { expenses } from '../../models/expenses';
import { commissionsOf } from '../commissions/totals';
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

export async function financeOf(
  ctx: StaffContext,
  period: DayRange,
): Promise<Finance> {
  const before = comparisonPeriod(period, shopToday(ctx));
  const [commissions, taken, spent, previous, open] = await Promise.all([
    commissionsOf(ctx, period),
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
    ledgerTotals(ctx, { ...before, show: 'all' }),
    ledgerTotals(ctx, { ...period, show: 'open' }),
  ]);

  const flow = cashFlow(period, sumOf(taken, 'cents'), sumOf(spent, 'cents'));
  const commissionCents = sumOf(commissions, 'earnedCents');
  const costsCents = sumOf(
    spent.filter(({ kind }) => kind === 'manual'),
    'cents',
  );
  return {
    ...flow,
    previous: cashFlow(before, previous.inCents, previous.outCents),
    visits: sumOf(taken, 'visits'),
    commissionCents,
    owedCents: sumOf(commissions, 'owedCents'),
    costsCents,
    resultCents: flow.revenueCents - commissionCents - costsCents,
    byMethod: [...paymentMethods, null].map((method) => ({
      method: method ?? 'none',
      inCents: paidBy(method, taken),
      outCents: paidBy(method, spent),
    })),
    open: { visits: open.entries, priceCents: open.inCents },
  };
}
