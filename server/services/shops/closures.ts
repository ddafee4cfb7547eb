import type { Holiday } from '@aprumo/domain/api/closures';
import type { Read } from '@aprumo/domain/api/types';
import { daysBetween, eachDay, startOfDay } from '@aprumo/domain/days';
import { comingHolidays } from '@aprumo/domain/holidays';
import { limits } from '@aprumo/domain/limits';
import { openSpans } from '@aprumo/domain/schedule/hours';
import { and, between, eq } from 'drizzle-orm';
import { shopToday, type StaffContext } from '../../context';
import { closures } from '../../models/shops';
import { Refusal } from '../../refusal';
import { applyScheduleChange } from '../schedule/changes';
import { profileOf } from './profile';

export async function suggestedHolidays(ctx: StaffContext): Promise<Holiday[]> {
  const shop = await profileOf(ctx, ctx.shop);
  return comingHolidays(shop.today, shop.city?.uf).filter(
    ({ date }) =>
      openSpans(shop.hours, startOfDay(date)).length > 0 &&
      !shop.closures.some((closure) => closure.date === date),
  );
}

/** Returns how many visits the closure flagged. */
export async function closeDays(
  ctx: StaffContext,
  { from, to, reason }: Read<'POST /shops/:shopId/closures', 'body'>,
): Promise<number> {
  const { db, shop } = ctx;
  const today = shopToday(ctx);
  if (from < today || daysBetween(today, to) > limits.periodDays)
    throw new Refusal('closure_out_of_range');
  await db
    .insert(closures)
    .values(
      eachDay(from, to).map((date) => ({ shopId: shop.id, date, reason })),
    )
    .onConflictDoUpdate({
      target: [closures.shopId, closures.date],
      set: { reason },
    });
  return applyScheduleChange(ctx, shop);
}

export async function reopenDays(
  ctx: StaffContext,
  { from, to }: Read<'DELETE /shops/:shopId/closures', 'query'>,
): Promise<void> {
  await ctx.db
    .delete(closures)
    .where(
      and(eq(closures.shopId, ctx.shop.id), between(closures.date, from, to)),
    );
  await applyScheduleChange(ctx, ctx.shop);
}
