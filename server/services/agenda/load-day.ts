import type { AgendaColumn } from '@aprumo/domain/api/agenda';
import type { Day } from '@aprumo/domain/days';
import { periodOf } from '@aprumo/domain/periods';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { prepared } from '../../database/prepared';
import { found } from '../../database/rows';
import type { Barber } from '../../models/barbers';
import { shops } from '../../models/shops';
import type { ShownRow } from '../appointments/views';
import { parseVisitTuple, visitTupleSql, type VisitTuple } from './visit-tuple';

const shopId = sql.placeholder('shopId');
const day = sql`${sql.placeholder('day')}::date`;
const monday = sql`${sql.placeholder('monday')}::date`;

// `visibleToStaff` for prepared queries: a null placeholder narrows nothing.
const isMine = (barberId: SQL): SQL =>
  sql`(${barberId} = ${sql.placeholder('barberId')}::uuid) is not false`;
const visible = sql`${isMine(sql`a.barber_id`)}
  and (a.start <= ${sql.placeholder('until')}::timestamptz) is not false`;

export type Chair = Pick<Barber, 'photoFileId' | 'hours'> &
  Omit<AgendaColumn, 'photo' | 'open'>;

const dayQuery = prepared('agenda_day', (db) =>
  db
    .select({
      visits: sql<VisitTuple[]>`to_json(array(
          select ${visitTupleSql}
          from appointments a
            join barbers b on b.id = a.barber_id and b.shop_id = shops.id
            left join users u on u.id = a.customer_id
          where a.shop_id = shops.id and a.day = ${day} and ${visible}
          order by a.start, b.sort, a.id))`,
      closure: sql<string | null>`(
        select c.reason from closures c where c.shop_id = shops.id and c.date = ${day})`,
      chairs: sql<Chair[]>`to_json(array(
        select json_build_object(
          'barberId', b.id, 'name', b.display_name, 'photoFileId', b.photo_file_id,
          'active', b.active, 'serviceIds', b.service_ids, 'hours', b.hours,
          'timeOff', array(
            select json_build_object(
              'id', t.id, 'reason', t.reason,
              'start', date_part('epoch', t.start - ${day}) / 60,
              'end', date_part('epoch', t."end" - ${day}) / 60)
            from time_off t
            where t.barber_id = b.id and t."end" > ${day} and t.start < ${day} + 1
            order by t.start))
        from barbers b where b.shop_id = shops.id and ${isMine(sql`b.id`)}
        order by b.sort))`,
      counts: sql<Record<Day, number> | null>`(
        select json_object_agg(day, visits) from (
          select a.day, count(*) as visits from appointments a
          where a.shop_id = shops.id and a.day between ${monday} and ${monday} + 6
            and a.status in ('booked', 'completed') and ${visible}
          group by a.day) week)`,
    })
    .from(shops)
    .where(eq(shops.id, shopId)),
);

interface ShopDay {
  rows: ShownRow[];
  closure: string | null;
  chairs: Chair[];
  /** The number of booked or completed visits on each day of the week. */
  counts: Record<Day, number> | null;
}

/** What the caller may see of a day, in one statement. */
export async function loadDay(
  { db, shop, staff, now }: StaffContext,
  date: Day,
): Promise<ShopDay> {
  const { visits, ...rest } = found(
    await dayQuery(db).execute({
      shopId: shop.id,
      day: date,
      monday: periodOf('week', date).from,
      barberId: staff.role === 'owner' ? null : staff.barberId,
      until: staff.active ? null : now,
    }),
  );
  const rows = visits.map((tuple) => parseVisitTuple(tuple, shop.id, date));
  return { ...rest, rows };
}
