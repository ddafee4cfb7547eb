import {
  absence,
  workdays,
  type Absence,
  type Schedule,
} from '@aprumo/domain/schedule/workday';
import { and, eq, gt, gte } from 'drizzle-orm';
import type { Context } from '../../context';
import { appointments, type Visit } from '../../models/appointments';
import type { Shop } from '../../models/shops';
import { offerOpenings } from '../waiting-list/openings';
import { loadSchedule } from './load';
import { wallSpan } from './placing';
import { bookableRange } from './slots';

function flagFor(schedule: Schedule, visit: Visit): Absence | null {
  const barbers = schedule.barbers.filter(({ id }) => id === visit.barberId);
  const [workday] = workdays({ ...schedule, barbers }, visit.day);
  const reason = workday ? absence(workday, wallSpan(visit)) : null;
  return reason === visit.waivedAbsence ? null : reason;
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
    .where(
      and(
        eq(appointments.shopId, shop.id),
        eq(appointments.status, 'booked'),
        gte(appointments.day, range.from),
        gt(appointments.end, ctx.now),
      ),
    );

  let flagged = 0;
  for (const visit of upcoming) {
    const flag = flagFor(schedule, visit);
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
