import { addDays, timeOf, type Day } from '@aprumo/domain/days';
import { findFreeSlots } from '@aprumo/domain/schedule/slots';
import { totals } from '@aprumo/domain/visit';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../context';
import { prepared } from '../../database/prepared';
import type { Visit } from '../../models/appointments';
import {
  waitingEntries as entries,
  type StoredEntry,
} from '../../models/waiting-list';
import { notify } from '../notices/notify';
import { loadSchedule, type ShopSchedule } from '../schedule/load';
import { bookingWindow } from '../schedule/slots';

const inShop = eq(entries.shopId, sql.placeholder('shopId'));

const waitingOn = prepared('waiting_on', (db) =>
  db
    .select()
    .from(entries)
    .where(
      and(
        inShop,
        between(entries.day, sql.placeholder('from'), sql.placeholder('to')),
      ),
    ),
);

const endEntry = prepared('end_waiting', (db) =>
  db
    .delete(entries)
    .where(
      and(
        inShop,
        eq(entries.day, sql.placeholder('day')),
        eq(entries.userId, sql.placeholder('userId')),
      ),
    ),
);

function firstFreeTime(
  ctx: Context,
  schedule: ShopSchedule,
  entry: StoredEntry,
): string | undefined {
  const services = schedule.services.filter(
    ({ serviceId, archived }) =>
      !archived && entry.serviceIds.includes(serviceId),
  );
  if (!schedule.published || services.length < entry.serviceIds.length) return;
  const { starts } = findFreeSlots(
    schedule,
    entry.day,
    { ...entry, durationMin: totals(services).durationMin },
    bookingWindow(ctx, schedule.timezone, 'customer'),
  );
  return starts.map(timeOf)[0];
}

/** Tells everyone for whom a time now fits, which ends their entry. The shop must be locked. */
export async function offerOpenings(
  ctx: Context & { user?: Caller },
  range: { shopId: string; from: Day; to: Day },
): Promise<void> {
  const waiting = (await waitingOn(ctx.db).execute(range)).filter(
    ({ userId }) => userId !== ctx.user?.id,
  );
  if (waiting.length === 0) return;
  const schedule = await loadSchedule(ctx, {
    ...range,
    serviceIds: waiting.flatMap(({ serviceIds }) => serviceIds),
  });

  for (const entry of waiting) {
    const time = firstFreeTime(ctx, schedule, entry);
    if (!time) continue;
    const { userId, shopId, barberId, day, serviceIds } = entry;
    await endEntry(ctx.db).execute(entry);
    await notify(ctx, {
      userId,
      audience: 'customer',
      kind: 'time_opened',
      shopId,
      barberId,
      facts: { date: day, time, serviceIds },
    });
  }
}

/** Removes the customer's entry for the visit's day, and offers the time that `before` occupied. */
export async function updateWaitingList(
  ctx: Context,
  { shopId, day, customerId }: Visit,
  before: Visit | null,
): Promise<void> {
  if (customerId && day !== before?.day)
    await endEntry(ctx.db).execute({ shopId, day, userId: customerId });
  if (before?.status === 'booked' && before.end > ctx.now) {
    // A visit booked by staff can run past midnight.
    const to = addDays(before.day, 1);
    await offerOpenings(ctx, { shopId, from: before.day, to });
  }
}
