import { startAt } from '@aprumo/domain/days';
import type { Context } from '@aprumo/server/context';
import { found } from '@aprumo/server/database/rows';
import { shopAvailability } from '@aprumo/server/services/schedule/slots';
import { sql } from 'drizzle-orm';
import { act, addPerson } from './acting';
import { testLogins } from './logins';
import type { OpenedShop } from './opening';

/** The test customer: a haircut every three weeks, and the next one booked. */
export async function addRegular(
  ctx: Context,
  { profile }: OpenedShop,
): Promise<void> {
  const regular = await addPerson(ctx, {
    name: 'Lucas Ferreira',
    email: testLogins.customer.identifier,
  });
  const serviceId = found(profile.services).id;
  const barberId = found(profile.barbers.slice(1)).id;

  await ctx.db.execute(sql`
    with taken as (
      update appointments set customer_id = ${regular.user.id} where id in (
        select distinct on ((day - date '2000-01-01') / 21) id from appointments
        where barber_id = ${barberId} and status = 'completed' and source = 'app'
          and services -> 0 ->> 'serviceId' = ${serviceId})
      returning id)
    update appointment_events set actor_id = ${regular.user.id}
    where kind = 'booked' and appointment_id in (select id from taken)`);

  const wish = { serviceIds: [serviceId], barberId };
  const { days } = await shopAvailability(ctx, profile.id, wish);
  const { date, times, utcOffsetMin } = found(
    days.slice(2).filter(({ state }) => state === 'open'),
  );
  const start = startAt(date, found(times), utcOffsetMin);
  await act(
    regular,
    'POST /appointments',
    {},
    {
      body: {
        ...wish,
        shopId: profile.id,
        start,
        note: 'Máquina 2 dos lados.',
      },
    },
  );
}
