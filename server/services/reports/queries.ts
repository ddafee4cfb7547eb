import type { Report } from '@aprumo/domain/api/reports';
import type { DayRange } from '@aprumo/domain/periods';
import { count, sql } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { appointments, deletedClientId } from '../../models/appointments';
import { completedIn, missedIn, total } from '../finance/conditions';

// Each of these reads a year from an index alone.

export function takingsByDay(
  ctx: StaffContext,
  period: DayRange,
): Promise<Report['timeline']> {
  return ctx.db
    .select({
      date: appointments.day,
      visits: count(),
      revenueCents: total(appointments.priceCents),
    })
    .from(appointments)
    .where(completedIn(ctx, period))
    .groupBy(appointments.day);
}

type Breakdown = Pick<Report, 'services' | 'hours'> & {
  barbers: Omit<Report['barbers'][number], 'noShowPct'>[];
};

/**
 * One pass puts like visits together, and the three lists are summed from those
 * few groups. Services are read from one sample visit of each `services_key`.
 */
export async function breakdown(
  ctx: StaffContext,
  period: DayRange,
): Promise<Breakdown> {
  const completed = completedIn(ctx, period);
  const { rows } = await ctx.db.execute<Breakdown>(sql`
    with alike as materialized (
      select barber_id, start_minute / 60 as hour, services_key,
        count(*)::int as visits, sum(price_cents) as cents, max(day) as sample_day
      from appointments where ${completed}
      group by 1, 2, 3
    ), sold as (
      select (line ->> 'serviceId')::uuid as id, sum(visits) as visits,
        sum(visits * (line -> 'priceCents')::int) as cents
      from (select services_key, sum(visits) as visits, max(sample_day) as day from alike group by 1) sets,
        lateral (
          select services from appointments
          where ${completed} and day = sets.day and services_key = sets.services_key limit 1) sample,
        jsonb_array_elements(sample.services) line
      group by 1
    ), served as (
      select barber_id, sum(visits) as visits, sum(cents) as cents from alike group by 1
    ), missed as (
      select barber_id, count(*) as no_shows from appointments
      where ${missedIn(ctx, period)} group by 1
    )
    select
      to_json(array(
        select json_build_object('serviceId', id, 'name', name, 'visits', visits, 'revenueCents', cents)
        from sold join services using (id)
        order by cents desc, visits desc, sort)) as services,
      to_json(array(
        select json_build_object(
          'barberId', id, 'name', display_name, 'visits', coalesce(visits, 0),
          'revenueCents', coalesce(cents, 0), 'noShows', coalesce(no_shows, 0))
        from served full join missed using (barber_id) join barbers on id = barber_id
        order by cents desc nulls last, sort)) as barbers,
      to_json(array(
        select json_build_object('hour', hour, 'visits', sum(visits))
        from alike group by hour)) as hours`);
  return found(rows);
}

/** Deleted customers cannot be told apart, and are left out. */
export async function clientCounts(
  { db, shop }: StaffContext,
  { from, to }: DayRange,
): Promise<Report['clients']> {
  const { rows } = await db.execute<Report['clients']>(sql`
    select count(*) filter (where first_day >= ${from})::int as new,
      count(*) filter (where first_day < ${from})::int as returning
    from (
      select client_id, min(day) as first_day from appointments
      where shop_id = ${shop.id} and status = 'completed' and day <= ${to}
      group by client_id having max(day) >= ${from}) seen
    where client_id <> ${deletedClientId}`);
  return found(rows);
}
