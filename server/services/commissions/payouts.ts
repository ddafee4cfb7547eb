import type { Payout, Receipt } from '@aprumo/domain/api/payouts';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { and, desc, eq, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { PAGE_ROWS, found, toPage } from '../../database/rows';
import { barbers } from '../../models/barbers';
import { deductions } from '../../models/deductions';
import { payoutDeductions } from '../../models/payout-lines';
import { payouts } from '../../models/payouts';
import { ofBarber, reachBarber } from '../team/barbers';
import { listDeductions } from './deductions';
import { listPayoutLines } from './lines';

type History = 'GET /shops/:shopId/payouts';

/** The latest payouts that the caller may see and that meet the conditions. */
async function latestPayouts(
  ctx: StaffContext,
  ...conditions: (SQL | undefined)[]
): Promise<Reply<History>> {
  const rows = await ctx.db
    .select({ payout: payouts, barberName: barbers.displayName })
    .from(payouts)
    .innerJoin(barbers, eq(barbers.id, payouts.barberId))
    .where(
      and(
        eq(payouts.shopId, ctx.shop.id),
        ofBarber(ctx, payouts.barberId),
        ...conditions,
      ),
    )
    .orderBy(desc(payouts.position))
    .limit(PAGE_ROWS);
  const page = toPage(rows, ({ payout }) => [payout.position]);
  const items = page.items.map(({ payout, barberName }) => {
    const { position, shopId, paidAt, ...shown } = payout;
    return { ...shown, barberName, paidAt: paidAt.toISOString() };
  });
  return { ...page, items };
}

export async function payoutHistory(
  ctx: StaffContext,
  { barberId, cursor }: Read<History, 'query'>,
): Promise<Reply<History>> {
  if (barberId) await reachBarber(ctx, barberId);
  return latestPayouts(
    ctx,
    barberId ? eq(payouts.barberId, barberId) : undefined,
    cursor ? lt(payouts.position, cursor) : undefined,
  );
}

export async function reachPayout(
  ctx: StaffContext,
  id: string,
): Promise<Payout> {
  return found((await latestPayouts(ctx, eq(payouts.id, id))).items);
}

/** Whether this is the last of its barber's payouts that stand. */
export async function isLatest(
  ctx: StaffContext,
  payout: Payout,
): Promise<boolean> {
  const { items } = await latestPayouts(
    ctx,
    eq(payouts.barberId, payout.barberId),
    isNull(payouts.undoneOn),
  );
  return items[0]?.id === payout.id;
}

async function absorbedBy(
  ctx: StaffContext,
  payoutId: string,
): Promise<Receipt['absorbed']> {
  const parts = await ctx.db
    .select()
    .from(payoutDeductions)
    .where(eq(payoutDeductions.payoutId, payoutId));
  const ids = parts.map(({ deductionId }) => deductionId);
  const absorbed = await listDeductions(ctx, inArray(deductions.id, ids));
  return absorbed.map((deduction) => ({
    deduction,
    amountCents: found(
      parts.filter(({ deductionId }) => deductionId === deduction.id),
    ).amountCents,
  }));
}

export async function receiptOf(
  ctx: StaffContext,
  id: string,
): Promise<Receipt> {
  const payout = await reachPayout(ctx, id);
  const [visits, absorbed, undoable] = await Promise.all([
    listPayoutLines(ctx, id),
    absorbedBy(ctx, id),
    ctx.staff.role === 'owner' && isLatest(ctx, payout),
  ]);
  return { ...payout, shopName: ctx.shop.name, visits, absorbed, undoable };
}
