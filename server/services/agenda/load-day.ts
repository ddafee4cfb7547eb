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

/** Instants are in epoch milliseconds. */
interface PackedRow
  extends
    Omit<ShownRow, 'visit'>,
    Omit<ShownRow['visit'], 'start' | 'end' | 'completedAt'> {
  start: number;
  end: number;
  completedAt: number | null;
}

// The visits come as one JSON value, since mapping a full day's rows column by
// column costs the driver and Drizzle more than parsing it.
const dayQuery = prepared('agenda_day', (db) =>
  db
    .select({
      visits: sql<PackedRow[]>`(
        select coalesce(json_agg(visit), '[]') from (
          select a.id, a.shop_id as "shopId", a.barber_id as "barberId", a.customer_id as "customerId",
            date_part('epoch', a.start) * 1000 as start, date_part('epoch', a."end") * 1000 as "end",
            round(date_part('epoch', a.completed_at) * 1000) as "completedAt",
            a.day, a.start_minute as "startMinute", a.duration_min as "durationMin",
            a.services, a.booked_services as "bookedServices",
            a.price_cents as "priceCents", a.payment_method as "paymentMethod",
            a.status, a.source, a.flag, a.cancelled_by as "cancelledBy",
            a.walk_in_name as "walkInName", a.walk_in_phone as "walkInPhone",
            a.guest_name as "guestName", a.note, a.anonymised,
            b.display_name as "barberName", u.name as "accountName", u.phone as "accountPhone"
          from appointments a
            join barbers b on b.id = a.barber_id and b.shop_id = shops.id
            left join users u on u.id = a.customer_id
          where a.shop_id = shops.id and a.day = ${day} and ${visible}
          order by a.start, b.sort, a.id) visit)`,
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
            and a.status <> 'cancelled' and ${visible}
          group by a.day) week)`,
    })
    .from(shops)
    .where(eq(shops.id, shopId)),
);

function unpack(row: PackedRow): ShownRow {
  const { barberName, accountName, accountPhone, completedAt } = row;
  const visit = {
    ...row,
    start: new Date(row.start),
    end: new Date(row.end),
    completedAt: completedAt === null ? null : new Date(completedAt),
  };
  return { visit, barberName, accountName, accountPhone };
}

interface ShopDay {
  rows: ShownRow[];
  closure: string | null;
  chairs: Chair[];
  /** The visits of each day of its week. */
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
  return { ...rest, rows: visits.map(unpack) };
}
