import type { Agenda, AgendaColumn } from '@aprumo/domain/api/agenda';
import { eachDay, startOfDay, type Day } from '@aprumo/domain/days';
import { periodOf } from '@aprumo/domain/periods';
import { workingSpans } from '@aprumo/domain/schedule/workday';
import { dayAt } from '@aprumo/domain/zone';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { prepared } from '../../database/prepared';
import { found } from '../../database/rows';
import { appointments } from '../../models/appointments';
import { barbers, type Barber } from '../../models/barbers';
import { shops } from '../../models/shops';
import { selectVisits } from '../appointments/queries';
import { visitView } from '../appointments/views';
import { photoOf } from '../photos/urls';

const shopId = sql.placeholder('shopId');
const day = sql`${sql.placeholder('day')}::date`;
const monday = sql`${sql.placeholder('monday')}::date`;

// `visibleToStaff` for prepared queries: a null placeholder narrows nothing.
const isMine = (barberId: SQLWrapper): SQL =>
  sql`(${barberId} = ${sql.placeholder('barberId')}::uuid) is not false`;
const isPast = (start: SQLWrapper): SQL =>
  sql`(${start} <= ${sql.placeholder('until')}::timestamptz) is not false`;

const dayVisits = prepared('agenda_visits', (db) =>
  selectVisits(db)
    .where(
      and(
        eq(appointments.shopId, shopId),
        eq(barbers.shopId, shopId),
        eq(appointments.day, day),
        isMine(appointments.barberId),
        isPast(appointments.start),
      ),
    )
    .orderBy(appointments.start, barbers.sort, appointments.id),
);

type Chair = Pick<Barber, 'photoFileId' | 'hours'> &
  Omit<AgendaColumn, 'photo' | 'open'>;

const dayFrame = prepared('agenda_frame', (db) =>
  db
    .select({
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
            and a.status <> 'cancelled'
            and ${isMine(sql`a.barber_id`)} and ${isPast(sql`a.start`)}
          group by a.day) week)`,
    })
    .from(shops)
    .where(eq(shops.id, shopId)),
);

/** A day's visits with all that the grid draws around them, in two statements. */
export async function dayAgenda(
  ctx: StaffContext,
  date: Day = dayAt(ctx.shop.timezone, ctx.now),
): Promise<Agenda> {
  const { db, shop, staff } = ctx;
  const week = periodOf('week', date);
  const scope = {
    shopId: shop.id,
    day: date,
    monday: week.from,
    barberId: staff.role === 'owner' ? null : staff.barberId,
    until: staff.active ? null : ctx.now,
  };
  const [rows, frame] = await Promise.all([
    dayVisits(db).execute(scope),
    dayFrame(db).execute(scope),
  ]);
  const { closure, chairs, counts } = found(frame);

  const midnight = startOfDay(date);
  const columnOf = ({ photoFileId, hours, ...chair }: Chair): AgendaColumn => ({
    ...chair,
    photo: photoOf(photoFileId),
    open:
      chair.active && closure === null
        ? workingSpans(shop.hours, hours, midnight).map(({ start, end }) => ({
            start: start - midnight,
            end: end - midnight,
          }))
        : [],
  });
  const visited = new Set(
    rows
      .filter(({ visit }) => visit.status !== 'cancelled')
      .map(({ visit }) => visit.barberId),
  );

  return {
    items: rows.map((row) => visitView(row, ctx)),
    date,
    closure,
    columns: chairs
      .filter(({ active, barberId }) => active || visited.has(barberId))
      .map(columnOf),
    week: eachDay(week.from, week.to).map((weekDate) => ({
      date: weekDate,
      visits: counts?.[weekDate] ?? 0,
    })),
  };
}
