import type { Read, Reply } from '@aprumo/domain/api/types';
import type { DayRange } from '@aprumo/domain/periods';
import { and, between, lte, sql, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { appointments } from '../../models/appointments';
import { visibleToStaff } from '../appointments/conditions';
import { latestVisits } from '../appointments/staff-list';

type Outcomes = Reply<'GET /shops/:shopId/history/totals'>;

const startedIn = ({ from, to }: DayRange, now: Date): SQL | undefined =>
  and(between(appointments.day, from, to), lte(appointments.start, now));

export const historyPage = (
  ctx: StaffContext,
  { cursor, ...period }: Read<'GET /shops/:shopId/history', 'query'>,
): Promise<Reply<'GET /shops/:shopId/history'>> =>
  latestVisits(ctx, startedIn(period, ctx.now), cursor);

/** How some of the visits that the caller sees have ended. */
export async function countOutcomes(
  ctx: StaffContext,
  which: SQL | undefined,
): Promise<Outcomes> {
  return found(
    await ctx.db
      .select({
        completed: sql<number>`count(*) filter (where status = 'completed')::int`,
        noShows: sql<number>`count(*) filter (where status = 'no_show')::int`,
      })
      .from(appointments)
      .where(and(visibleToStaff(ctx), which)),
  );
}

export const historyTotals = (
  ctx: StaffContext,
  period: DayRange,
): Promise<Outcomes> => countOutcomes(ctx, startedIn(period, ctx.now));
