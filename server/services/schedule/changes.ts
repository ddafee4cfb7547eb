import { findUnwaivedAbsence } from '@aprumo/domain/schedule/waiver';
import {
  absences,
  workdays,
  type Absence,
  type Schedule,
} from '@aprumo/domain/schedule/workday';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { appointments, type Visit } from '../../models/appointments';
import type { Shop } from '../../models/shops';
import { isComing } from '../appointments/conditions';
import { offerOpenings } from '../waiting-list/openings';
import { loadSchedule } from './load';
import { wallSpan } from './placing';
import { bookableRange } from './slots';

type FlagInput = Pick<
  Visit,
  'barberId' | 'day' | 'startMinute' | 'durationMin' | 'waiver'
>;

export function computeFlag(
  schedule: Schedule,
  visit: FlagInput,
): Absence | null {
  const barbers = schedule.barbers.filter(({ id }) => id === visit.barberId);
  const [workday] = workdays({ ...schedule, barbers }, visit.day);
  if (!workday) return null;
  return findUnwaivedAbsence(workday, wallSpan(visit), visit.waiver);
}

/**
 * Recomputes the flags of upcoming visits and notifies the waiting list. Call it
 * with `shop` locked, after any change to hours, closures, time off or the team.
 * Returns the number of newly flagged visits; none is cancelled.
 */
export async function applyScheduleChange(
  ctx: Context,
  shop: Shop,
): Promise<number> {
  const range = bookableRange(ctx);
  const schedule = await loadSchedule(ctx, { shopId: shop.id, ...range });
  const { id, barberId, day, startMinute, durationMin, waiver } = appointments;
  const upcomingVisits = await ctx.db
    .select({
      id,
      barberId,
      day,
      startMinute,
      durationMin,
      waiver,
      oldFlag: appointments.flag,
    })
    .from(appointments)
    .where(isComing({ ...ctx, shop }));
  const changedVisits = upcomingVisits
    .map((visit) => ({ ...visit, newFlag: computeFlag(schedule, visit) }))
    .filter(({ oldFlag, newFlag }) => newFlag !== oldFlag);

  for (const flag of [null, ...absences]) {
    const visitIds = changedVisits
      .filter(({ newFlag }) => newFlag === flag)
      .map((visit) => visit.id);
    if (visitIds.length === 0) continue;
    await ctx.db
      .update(appointments)
      .set({ flag })
      .where(inArray(id, visitIds));
  }
  await offerOpenings(ctx, { shopId: shop.id, ...range });
  return changedVisits.filter(({ oldFlag }) => oldFlag === null).length;
}
