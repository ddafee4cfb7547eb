import type { Day } from '@aprumo/domain/days';
import type { BarberSchedule, Schedule } from '@aprumo/domain/schedule/workday';
import type { VisitService } from '@aprumo/domain/visit';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { found } from '../../database/rows';
import { shops } from '../../models/shops';

export interface ShopSchedule extends Schedule {
  timezone: string;
  published: boolean;
  /** Those of the asked `serviceIds` that are this shop's. */
  services: (VisitService & { archived: boolean })[];
}

export interface ScheduleRequest {
  shopId: string;
  from: Day;
  to: Day;
  serviceIds?: string[];
  /** A visit never blocks its own move. */
  ignoreVisitId?: string;
}

const from = sql`${sql.placeholder('from')}::date`;
const to = sql`${sql.placeholder('to')}::date`;

// One round trip, and so one snapshot. The days on either side are read too,
// since staff can book a visit that runs past midnight.
const scheduleQuery = prepared('shop_schedule', (db) =>
  db
    .select({
      timezone: shops.timezone,
      published: shops.published,
      hours: shops.hours,
      closures: sql<Day[]>`to_json(array(
        select c.date from closures c
        where c.shop_id = shops.id and c.date between ${from} and ${to}))`,
      services: sql<ShopSchedule['services']>`to_json(array(
        select json_build_object(
          'serviceId', s.id, 'name', s.name, 'priceCents', s.price_cents,
          'durationMin', s.duration_min, 'archived', s.archived)
        from services s
        where s.shop_id = shops.id and s.id = any(${sql.placeholder('serviceIds')}::uuid[])))`,
      barbers: sql<Omit<BarberSchedule, 'visits'>[]>`to_json(array(
        select json_build_object(
          'id', b.id, 'active', b.active, 'serviceIds', b.service_ids, 'hours', b.hours,
          'timeOff', array(
            select json_build_object(
              'start', date_part('epoch', t.start) / 60, 'end', date_part('epoch', t."end") / 60)
            from time_off t
            where t.barber_id = b.id and t."end" > ${from} and t.start < ${to} + 2))
        from barbers b where b.shop_id = shops.id order by b.sort))`,
      visits: sql<Record<
        string,
        [start: number, durationMin: number][]
      > | null>`(
        select json_object_agg(barber_id, spans) from (
          select a.barber_id,
            array_agg(array[(a.day - date '1970-01-01') * 1440 + a.start_minute, a.duration_min]) as spans
          from appointments a
          where a.shop_id = shops.id and a.status = 'booked'
            and a.day between ${from} - 1 and ${to} + 1
            and a.id is distinct from ${sql.placeholder('ignoreVisitId')}::uuid
          group by a.barber_id) booked)`,
    })
    .from(shops)
    .where(eq(shops.id, sql.placeholder('shopId'))),
);

/** All that decides a shop's free times on some days. */
export async function loadSchedule(
  ctx: Context,
  { serviceIds = [], ignoreVisitId, ...range }: ScheduleRequest,
): Promise<ShopSchedule> {
  const { visits, barbers, ...shop } = found(
    await scheduleQuery(ctx.db).execute({
      ...range,
      serviceIds,
      ignoreVisitId: ignoreVisitId ?? null,
    }),
  );
  return {
    ...shop,
    barbers: barbers.map((barber) => ({
      ...barber,
      visits: (visits?.[barber.id] ?? []).map(([start, durationMin]) => ({
        start,
        end: start + durationMin,
      })),
    })),
  };
}
