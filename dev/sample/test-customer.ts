import type { Context } from '@aprumo/server/context';
import { found } from '@aprumo/server/database/rows';
import { sql } from 'drizzle-orm';
import { addPerson } from './acting';
import { bookFirstFreeTime } from './booking';
import { testLogins } from './logins';
import type { OpenedShop } from './opening';

/** The test customer: a haircut every three weeks, and the next one booked. */
export async function addTestCustomer(
  ctx: Context,
  { profile }: OpenedShop,
): Promise<void> {
  const customer = await addPerson(ctx, {
    name: 'Lucas Ferreira',
    email: testLogins.customer.identifier,
  });
  const serviceId = found(profile.services).id;
  const barberId = found(profile.barbers.slice(1)).id;

  await ctx.db.execute(sql`
    with reassigned as (
      update appointments set customer_id = ${customer.user.id} where id in (
        select distinct on ((day - date '2000-01-01') / 21) id from appointments
        where barber_id = ${barberId} and status = 'completed' and source = 'app'
          and services -> 0 ->> 'serviceId' = ${serviceId})
      returning id)
    update appointment_events set actor_id = ${customer.user.id}
    where kind = 'booked' and appointment_id in (select id from reassigned)`);

  await bookFirstFreeTime(
    customer,
    {
      shopId: profile.id,
      serviceIds: [serviceId],
      barberId,
      note: 'Máquina 2 dos lados.',
    },
    2,
  );
}
