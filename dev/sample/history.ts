import {
  addDays,
  daysBetween,
  eachDay,
  weekdayOf,
  type Day,
} from '@aprumo/domain/days';
import { workdays } from '@aprumo/domain/schedule/workday';
import { paymentMethods } from '@aprumo/domain/visit';
import type { Context } from '@aprumo/server/context';
import { appointments } from '@aprumo/server/models/appointments';
import { loadSchedule } from '@aprumo/server/services/schedule/load';
import { visitTime } from '@aprumo/server/services/schedule/placing';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'drizzle-orm';
import { addPerson, samplePhone } from './acting';
import { fullName, type Chance } from './chance';
import type { OpenedShop } from './opening';

export const HISTORY_DAYS = 120;
const DAYS_AHEAD = 10;
const CLIENTS = 360;

type NewVisit = typeof appointments.$inferInsert;
type Client = Pick<
  NewVisit,
  'source' | 'customerId' | 'walkInName' | 'walkInPhone'
>;

async function addClients(ctx: Context, chance: Chance): Promise<Client[]> {
  const clients: Client[] = [];
  while (clients.length < CLIENTS) {
    const { user } = await addPerson(ctx, { name: fullName(chance) });
    clients.push(
      { source: 'app', customerId: user.id },
      {
        source: 'manual',
        walkInName: fullName(chance),
        walkInPhone: chance.next() < 0.6 ? samplePhone() : null,
      },
    );
  }
  return clients;
}

/** The odds that a chair is filled: higher towards the weekend, lower further ahead. */
function busyness(day: Day, today: Day): number {
  const ahead = Math.max(0, daysBetween(today, day));
  return (0.3 + weekdayOf(day) * 0.07) * 0.75 ** ahead;
}

function ending(chance: Chance, end: Date, now: Date): Partial<NewVisit> {
  const luck = chance.next();
  if (luck < 0.04) return { status: 'cancelled', cancelledBy: 'shop' };
  if (end > now) return {};
  if (luck < 0.09) return { status: 'no_show' };
  return {
    status: 'completed',
    completedAt: end,
    paymentMethod: chance.favourite(paymentMethods),
  };
}

/** Months of visits, written directly because the API books nothing in the past. */
export async function addHistory(
  ctx: Context,
  { profile }: OpenedShop,
  today: Day,
  chance: Chance,
): Promise<void> {
  const range = {
    from: addDays(today, -HISTORY_DAYS),
    to: addDays(today, DAYS_AHEAD),
  };
  const schedule = await loadSchedule(ctx, { shopId: profile.id, ...range });
  const clients = await addClients(ctx, chance);

  for (const [age, day] of eachDay(range.from, range.to).entries()) {
    // The clientele grows, so that every month has new faces.
    const known = clients.slice(0, 100 + age * 2);
    const visits: NewVisit[] = [];
    for (const { barber, open } of workdays(schedule, day)) {
      for (const span of open) {
        for (let start = span.start; start < span.end;) {
          const { id, name, priceCents, durationMin } = chance.favourite(
            profile.services,
          );
          const time = visitTime(profile.timezone, start, durationMin);
          start += durationMin;
          if (start > span.end || chance.next() > busyness(day, today))
            continue;
          visits.push({
            ...time,
            ...chance.pick(known),
            ...ending(chance, time.end, ctx.now),
            shopId: profile.id,
            barberId: barber.id,
            services: [{ serviceId: id, name, priceCents, durationMin }],
            priceCents,
            createdAt: subMinutes(
              min([time.start, ctx.now]),
              30 + chance.below(3000),
            ),
          });
        }
      }
    }
    if (visits.length > 0) await ctx.db.insert(appointments).values(visits);
  }

  await ctx.db.execute(sql`
    update appointments a set commission_bp = b.commission_bp from barbers b
    where b.id = a.barber_id and a.shop_id = ${profile.id} and a.status = 'completed'`);
  await ctx.db.execute(sql`
    insert into appointment_events (appointment_id, kind, at, actor_id, actor_role, barber_id, day, start_minute, price_cents)
    select a.id, e.kind, e.at, coalesce(e.customer_id, b.user_id),
      case when e.customer_id is null then 'barber' else 'customer' end,
      a.barber_id, a.day, a.start_minute, a.price_cents
    from appointments a join barbers b on b.id = a.barber_id,
      lateral (values ('booked', a.created_at, a.customer_id), (a.status, a."end", null)) e (kind, at, customer_id)
    where a.shop_id = ${profile.id} and e.at <= ${ctx.now}
    order by e.at`);
}
