import type { Service } from '@aprumo/domain/api/services';
import {
  addDays,
  daysBetween,
  eachDay,
  wallMinuteAt,
  weekdayOf,
  type Day,
  type WallMinute,
} from '@aprumo/domain/days';
import type { Span } from '@aprumo/domain/schedule/hours';
import { workdays } from '@aprumo/domain/schedule/workday';
import { paymentMethods, type VisitSource } from '@aprumo/domain/visit';
import { dayAt, instantAt } from '@aprumo/domain/zone';
import type { Context } from '@aprumo/server/context';
import { appointments } from '@aprumo/server/models/appointments';
import { users } from '@aprumo/server/models/users';
import { loadSchedule } from '@aprumo/server/services/schedule/load';
import { visitTime } from '@aprumo/server/services/schedule/placing';
import { sql } from 'drizzle-orm';
import type { Chance } from './chance';
import { ClientPool } from './client-pool';
import type { OpenedShop } from './opening';

export const HISTORY_DAYS = 120;
export const BOOKED_DAYS_AHEAD = 13;

/** The probability that a time is booked, by weekday from Sunday. */
const OCCUPANCY = [0.6, 0.5, 0.5, 0.55, 0.6, 0.7, 0.8];
const TODAY_OCCUPANCY = 0.8;
const OCCUPANCY_DECAY_PER_DAY_AHEAD = 0.85;
const CANCELLATION_RATE = 0.04;
const NO_SHOW_RATE = 0.04;
const NOTE_RATE = 0.1;
const NOTES = [
  'Posso atrasar uns 5 minutos.',
  'Pele sensível, sem loção com álcool.',
  'Igual da última vez.',
  'Vou levar uma foto de referência.',
  'Tenho um casamento à noite.',
];

type NewVisit = typeof appointments.$inferInsert;

function getOccupancy(day: Day, today: Day): number {
  if (day === today) return TODAY_OCCUPANCY;
  const daysAhead = Math.max(0, daysBetween(today, day));
  const decay = OCCUPANCY_DECAY_PER_DAY_AHEAD ** daysAhead;
  return (OCCUPANCY[weekdayOf(day)] ?? 0) * decay;
}

/** Non-overlapping services that fill about `occupancy` of `span`. */
function fillSpan(
  span: Span,
  services: Service[],
  occupancy: number,
  random: Chance,
): { start: WallMinute; service: Service }[] {
  const bookings = [];
  let start = span.start;
  while (start < span.end) {
    const service = random.favourite(services);
    const end = start + service.durationMin;
    if (end <= span.end && random.next() < occupancy)
      bookings.push({ start, service });
    start = end;
  }
  return bookings;
}

function pickStatus(
  visit: NewVisit,
  now: Date,
  random: Chance,
): Partial<NewVisit> {
  if (random.next() < CANCELLATION_RATE) {
    const cancelledBy = visit.customerId ? 'customer' : 'shop';
    return { status: 'cancelled', cancelledBy };
  }
  if (visit.end > now) return { status: 'booked' };
  if (random.next() < NO_SHOW_RATE) return { status: 'no_show' };
  return {
    status: 'completed',
    completedAt: visit.end,
    paymentMethod: random.favourite(paymentMethods),
  };
}

/** A daytime minute, one to four days before both `day` and `today`. */
function pickBookingMinute(day: Day, today: Day, random: Chance): WallMinute {
  const bookingDay = addDays(day < today ? day : today, -1 - random.below(4));
  return wallMinuteAt(bookingDay, '09:00') + random.below(8 * 60);
}

/** Fills in the commission rates and events that the API would have written. */
async function addDerivedRows(
  { db, now }: Context,
  shopId: string,
): Promise<void> {
  await db.execute(sql`
    update appointments a set commission_bp = b.commission_bp from barbers b
    where b.id = a.barber_id and a.shop_id = ${shopId} and a.status = 'completed'`);
  await db.execute(sql`
    insert into appointment_events (appointment_id, kind, at, actor_id, actor_role, barber_id, day, start_minute, price_cents)
    select a.id, e.kind, e.at, coalesce(e.customer_id, b.user_id),
      case when e.customer_id is null then 'barber' else 'customer' end,
      a.barber_id, a.day, a.start_minute, a.price_cents
    from appointments a join barbers b on b.id = a.barber_id,
      lateral (values
        ('booked', a.created_at, a.customer_id),
        ('cancelled', a.created_at + interval '2 hours', a.customer_id),
        ('completed', a."end", null),
        ('no_show', a."end", null)) e (kind, at, customer_id)
    where a.shop_id = ${shopId} and e.kind in ('booked', a.status) and e.at <= ${now}
    order by e.at`);
}

/** Inserts months of visits directly, because the API books nothing in the past. */
export async function addHistory(
  ctx: Context,
  { profile, owner }: OpenedShop,
  sources: VisitSource[],
  random: Chance,
): Promise<void> {
  const { id: shopId, timezone, services } = profile;
  const today = dayAt(timezone, ctx.now);
  const from = addDays(today, -HISTORY_DAYS);
  const to = addDays(today, BOOKED_DAYS_AHEAD);
  const schedule = await loadSchedule(ctx, { shopId, from, to });
  const clientPool = new ClientPool(random, sources);

  function createVisit(
    day: Day,
    barberId: string,
    start: WallMinute,
    service: Service,
  ): NewVisit {
    const { id: serviceId, name, priceCents, durationMin } = service;
    const visit = {
      ...visitTime(timezone, start, durationMin),
      ...clientPool.pickClient(barberId, day),
      shopId,
      barberId,
      services: [{ serviceId, name, priceCents, durationMin }],
      priceCents,
      note: random.next() < NOTE_RATE ? random.pick(NOTES) : null,
      createdAt: instantAt(timezone, pickBookingMinute(day, today, random)),
    };
    return { ...visit, ...pickStatus(visit, ctx.now, random) };
  }

  const visitsByDay = eachDay(from, to).map((day) =>
    workdays(schedule, day).flatMap(({ barber, open }) =>
      open
        .flatMap((span) =>
          fillSpan(span, services, getOccupancy(day, today), random),
        )
        .map(({ start, service }) =>
          createVisit(day, barber.id, start, service),
        ),
    ),
  );

  await ctx.db.insert(users).values(
    clientPool.accounts.map((account) => ({
      ...account,
      provedPhone: account.phone,
      createdAt: owner.now,
    })),
  );
  // One insert per day stays under PostgreSQL's limit of bound parameters.
  for (const visits of visitsByDay) {
    if (visits.length > 0) await ctx.db.insert(appointments).values(visits);
  }
  await addDerivedRows(ctx, shopId);
}
