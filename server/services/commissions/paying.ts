import type { Payout } from '@aprumo/domain/api/payouts';
import type { Read } from '@aprumo/domain/api/types';
import { settle } from '@aprumo/domain/money/commission';
import { linkedCategories } from '@aprumo/domain/money/expenses';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { shopToday, type StaffContext } from '../../context';
import { found } from '../../database/rows';
import { appointments } from '../../models/appointments';
import { deductions } from '../../models/deductions';
import { expenses } from '../../models/expenses';
import { payoutDeductions, payoutVisits } from '../../models/payout-lines';
import { payouts } from '../../models/payouts';
import { Refusal } from '../../refusal';
import { completedIn } from '../finance/conditions';
import { notify } from '../notices/notify';
import { reachBarber } from '../team/barbers';
import { openDeductions } from './deductions';
import { workColumns } from './lines';
import { isLatest, reachPayout } from './payouts';
import { listCommissions } from './totals';

/** The barber's completed visits in the payout's period. */
function inPeriodOf(ctx: StaffContext, payout: Payout): SQL | undefined {
  return and(
    completedIn(ctx, { from: payout.periodStart, to: payout.periodEnd }),
    eq(appointments.barberId, payout.barberId),
  );
}

/** Unrated visits are left out, so that they can still be given a rate. */
async function freezeVisits(ctx: StaffContext, payout: Payout): Promise<void> {
  const payable = and(
    inPeriodOf(ctx, payout),
    isNull(appointments.payoutId),
    isNotNull(appointments.commissionBp),
  );
  await ctx.db.insert(payoutVisits).select(
    ctx.db
      .select({
        payoutId: sql`${payout.id}::uuid`.as('payout_id'),
        appointmentId: appointments.id,
        ...workColumns,
        reverted: sql`false`.as('reverted'),
      })
      .from(appointments)
      .where(payable),
  );
  await ctx.db.update(appointments).set({ payoutId: payout.id }).where(payable);
}

/** Takes what a payout absorbed out of its deductions, or gives it back. */
async function shiftDeductions(
  { db }: StaffContext,
  payoutId: string,
  sign: 1 | -1,
): Promise<void> {
  await db
    .update(deductions)
    .set({
      openCents: sql`${deductions.openCents} + ${sign} * ${payoutDeductions.amountCents}`,
    })
    .from(payoutDeductions)
    .where(
      and(
        eq(payoutDeductions.payoutId, payoutId),
        eq(payoutDeductions.deductionId, deductions.id),
      ),
    );
}

async function absorbDeductions(
  ctx: StaffContext,
  payout: Payout,
): Promise<void> {
  const open = await openDeductions(ctx, payout.barberId);
  const { absorbed } = settle(payout.commissionCents, open);
  if (absorbed.length === 0) return;
  await ctx.db.insert(payoutDeductions).values(
    absorbed.map(({ deduction, amountCents }) => ({
      payoutId: payout.id,
      deductionId: deduction.id,
      amountCents,
    })),
  );
  await shiftDeductions(ctx, payout.id, -1);
}

async function tellBarber(
  ctx: StaffContext,
  kind: 'payout_made' | 'payout_undone',
  { id, barberId, amountCents }: Payout,
): Promise<void> {
  const { userId } = await reachBarber(ctx, barberId);
  await notify(ctx, {
    userId,
    audience: 'barber',
    kind,
    shopId: ctx.shop.id,
    barberId,
    facts: { payoutId: id, amountCents },
  });
}

/** Runs under the shop's lock, as does every change to what it counts. */
export async function payBarber(
  ctx: StaffContext,
  request: Read<'POST /shops/:shopId/payouts', 'body'>,
): Promise<Payout> {
  const { barberId } = request;
  const { owedCents: amountCents, unpaidCents } = found(
    await listCommissions(ctx, request, barberId),
  );
  if (amountCents !== request.expectedCents) {
    throw new Refusal('amount_changed', { amountCents });
  }
  if (unpaidCents === 0) throw new Refusal('nothing_to_pay');

  // When deductions take it all, no money leaves the shop.
  const paymentMethod = amountCents > 0 ? request.paymentMethod : null;
  const payment = { shopId: ctx.shop.id, barberId, amountCents, paymentMethod };
  const { id } = found(
    await ctx.db
      .insert(payouts)
      .values({
        ...payment,
        periodStart: request.from,
        periodEnd: request.to,
        commissionCents: unpaidCents,
        paidAt: ctx.now,
        paidOn: shopToday(ctx),
      })
      .returning(),
  );
  const payout = await reachPayout(ctx, id);
  await freezeVisits(ctx, payout);
  await absorbDeductions(ctx, payout);
  if (amountCents > 0) {
    await ctx.db.insert(expenses).values({
      ...payment,
      kind: 'payout',
      category: linkedCategories.payout,
      date: payout.paidOn,
      payoutId: id,
    });
  }
  await tellBarber(ctx, 'payout_made', payout);
  return payout;
}

/**
 * Latest first, so no payout that stands has absorbed a deduction that arose
 * from this one.
 */
export async function undoPayout(
  ctx: StaffContext,
  id: string,
): Promise<Payout> {
  const { db } = ctx;
  const payout = await reachPayout(ctx, id);
  if (payout.undoneOn) throw new Refusal('payout_undone');
  if (!(await isLatest(ctx, payout))) throw new Refusal('payout_not_latest');

  const undoneOn = shopToday(ctx);
  await db.update(payouts).set({ undoneOn }).where(eq(payouts.id, id));
  await db
    .update(appointments)
    .set({ payoutId: null })
    .where(and(inPeriodOf(ctx, payout), eq(appointments.payoutId, id)));
  await shiftDeductions(ctx, id, 1);
  await db
    .update(deductions)
    .set({ voided: true })
    .where(eq(deductions.payoutId, id));
  await db.delete(expenses).where(eq(expenses.payoutId, id));
  await tellBarber(ctx, 'payout_undone', payout);
  return { ...payout, undoneOn };
}
