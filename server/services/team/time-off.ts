import type { TimeOff } from '@aprumo/domain/api/team';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { DAY_MIN, dayOf, timeOf, wallMinuteAt } from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import { wallAt } from '@aprumo/domain/zone';
import { and, eq, gt } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { timeOff } from '../../models/barbers';
import { Refusal } from '../../refusal';
import { applyScheduleChange } from '../schedule/changes';
import { reachBarber } from './barbers';
import { tellOwner } from './notices';

type Add = 'POST /shops/:shopId/barbers/:barberId/time-off';

export function timeOffView({
  start,
  end,
  ...entry
}: typeof timeOff.$inferSelect): TimeOff {
  return {
    ...entry,
    from: dayOf(start),
    startTime: timeOf(start),
    to: dayOf(end - 1),
    endTime: end % DAY_MIN === 0 ? '24:00' : timeOf(end),
  };
}

export async function comingTimeOff(
  ctx: StaffContext,
  barberId: string,
): Promise<TimeOff[]> {
  await reachBarber(ctx, barberId);
  const entries = await ctx.db
    .select()
    .from(timeOff)
    .where(
      and(
        eq(timeOff.barberId, barberId),
        gt(timeOff.end, wallAt(ctx.shop.timezone, ctx.now)),
      ),
    )
    .orderBy(timeOff.start, timeOff.id);
  return entries.map(timeOffView);
}

export async function addTimeOff(
  ctx: StaffContext,
  barberId: string,
  { from, startTime, to, endTime, reason }: Read<Add, 'body'>,
): Promise<Reply<Add>> {
  const coming = await comingTimeOff(ctx, barberId);
  if (coming.length >= limits.comingTimeOff)
    throw new Refusal('too_much_time_off');
  const end = wallMinuteAt(to, endTime);
  if (end <= wallAt(ctx.shop.timezone, ctx.now))
    throw new Refusal('time_off_past');

  const added = await ctx.db
    .insert(timeOff)
    .values({ barberId, start: wallMinuteAt(from, startTime), end, reason })
    .returning();
  const affectedVisits = await applyScheduleChange(ctx, ctx.shop);
  if (affectedVisits > 0) {
    await tellOwner(ctx, ctx.shop, {
      kind: 'barber_away',
      barberId,
      facts: { date: from },
    });
  }
  return { ...timeOffView(found(added)), affectedVisits };
}

export async function removeTimeOff(
  ctx: StaffContext,
  id: string,
): Promise<void> {
  const entry = found(
    await ctx.db.select().from(timeOff).where(eq(timeOff.id, id)),
  );
  await reachBarber(ctx, entry.barberId);
  await ctx.db.delete(timeOff).where(eq(timeOff.id, id));
  await applyScheduleChange(ctx, ctx.shop);
}
