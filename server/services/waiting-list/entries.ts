import type { Read } from '@aprumo/domain/api/types';
import type { WaitingEntry } from '@aprumo/domain/api/waiting-list';
import { limits } from '@aprumo/domain/limits';
import { findFreeSlots } from '@aprumo/domain/schedule/slots';
import { dayAt } from '@aprumo/domain/zone';
import { and, eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { found } from '../../database/rows';
import { barbers } from '../../models/barbers';
import { shops } from '../../models/shops';
import { waitingEntries as entries } from '../../models/waiting-list';
import { Refusal } from '../../refusal';
import { lockUser } from '../auth/users';
import { photoOf } from '../photos/urls';
import { bookingWindow, publicSchedule } from '../schedule/slots';
import { newVisitWish } from '../schedule/wishes';
import { lockShop } from '../shops/access';

/** An entry lapses when its day ends in the shop. */
export async function listEntries(ctx: UserContext): Promise<WaitingEntry[]> {
  const rows = await ctx.db
    .select({
      id: entries.id,
      shopId: entries.shopId,
      shopName: shops.name,
      coverFileId: shops.coverFileId,
      timezone: shops.timezone,
      date: entries.day,
      serviceIds: entries.serviceIds,
      serviceNames: sql<string[]>`array(
        select s.name from services s where s.id = any(${entries.serviceIds})
        order by array_position(${entries.serviceIds}, s.id))`,
      barberId: entries.barberId,
      barberName: barbers.displayName,
    })
    .from(entries)
    .innerJoin(shops, eq(shops.id, entries.shopId))
    .leftJoin(barbers, eq(barbers.id, entries.barberId))
    .where(and(eq(entries.userId, ctx.user.id), eq(shops.published, true)))
    .orderBy(entries.day, shops.name);
  return rows.flatMap(({ timezone, coverFileId, ...entry }) =>
    entry.date >= dayAt(timezone, ctx.now)
      ? { ...entry, shopCover: photoOf(coverFileId) }
      : [],
  );
}

export async function joinWaitingList(
  ctx: UserContext,
  request: Read<'POST /waiting-list', 'body'>,
): Promise<WaitingEntry> {
  const { shopId, date, serviceIds, barberId = null } = request;
  await lockUser(ctx);
  // Under the lock, a cancellation either shows here or finds this entry.
  await lockShop(ctx, shopId);
  const schedule = await publicSchedule(ctx, {
    shopId,
    serviceIds,
    from: date,
    to: date,
  });
  const { state } = findFreeSlots(
    schedule,
    date,
    newVisitWish(schedule, request),
    bookingWindow(ctx, schedule.timezone, 'customer'),
  );
  if (state !== 'full')
    throw new Refusal(state === 'open' ? 'day_has_room' : 'day_closed');

  const saved = found(
    await ctx.db
      .insert(entries)
      .values({ shopId, day: date, userId: ctx.user.id, serviceIds, barberId })
      .onConflictDoUpdate({
        target: [entries.shopId, entries.day, entries.userId],
        set: { serviceIds, barberId },
      })
      .returning({ id: entries.id }),
  );
  const held = await listEntries(ctx);
  if (held.length > limits.waitingEntries)
    throw new Refusal('too_many_waiting');
  return found(held.filter(({ id }) => id === saved.id));
}

export async function leaveWaitingList(
  { db, user }: UserContext,
  id: string,
): Promise<void> {
  found(
    await db
      .delete(entries)
      .where(and(eq(entries.id, id), eq(entries.userId, user.id)))
      .returning({ id: entries.id }),
  );
}
