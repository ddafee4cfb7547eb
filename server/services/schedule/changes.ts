import { findUnwaivedAbsence } from '@aprumo/domain/schedule/waiver';
import {
  workdays,
  type Absence,
  type Schedule,
} from '@aprumo/domain/schedule/workday';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { appointments, type Visit } from '../../models/appointments';
import type { Shop } from '../../models/shops';
import { isComing } from '../appointments/conditions';
import { offerOpenings } from '../waiting-list/openings';
import { loadSchedule } from './load';
import { wallSpan } from './placing';
import { bookableRange } from './slots';

export function computeFlag(schedule: Schedule, visit: Visit): Absence | null {
  const barbers = schedule.barbers.filter(({ id }) => id === visit.barberId);
  const [workday] = workdays({ ...schedule, barbers }, visit.day);
  if (!workday) return null;
  return findUnwaivedAbsence(workday, wallSpan(visit), visit.waiver);
}

/**
 * Follows any change to hours, closures, time off or the team, under the shop's
 * lock. No visit is cancelled: those left without a barber are flagged, and
 * those that fit again are cleared. Returns how many this change flagged.
 */
export async function scheduleChanged(
  ctx: Context,
  shop: Shop,
): Promise<number> {
  const range = bookableRange(ctx);
  const schedule = await loadSchedule(ctx, { shopId: shop.id, ...range });
  const upcoming = await ctx.db
    .select()
    .from(appointments)
    .where(isComing({ ...ctx, shop }));

  let flagged = 0;
  for (const visit of upcoming) {
    const flag = computeFlag(schedule, visit);
    if (flag === visit.flag) continue;
    if (!visit.flag) flagged++;
    await ctx.db
      .update(appointments)
      .set({ flag })
      .where(eq(appointments.id, visit.id));
  }
  await offerOpenings(ctx, { shopId: shop.id, ...range });
  return flagged;
}
