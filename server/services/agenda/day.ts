import type { Agenda, AgendaColumn } from '@aprumo/domain/api/agenda';
import { eachDay, startOfDay, type Day } from '@aprumo/domain/days';
import { periodOf } from '@aprumo/domain/periods';
import { workingSpans } from '@aprumo/domain/schedule/workday';
import { shopToday, type StaffContext } from '../../context';
import { visitView } from '../appointments/views';
import { photoOf } from '../photos/urls';
import { loadDay, type Chair } from './load-day';

/** A day's visits with all that the grid draws around them. */
export async function dayAgenda(
  ctx: StaffContext,
  date: Day = shopToday(ctx),
): Promise<Agenda> {
  const { rows, closure, chairs, counts } = await loadDay(ctx, date);
  const week = periodOf('week', date);
  const midnight = startOfDay(date);
  const columnOf = ({ photoFileId, hours, ...chair }: Chair): AgendaColumn => ({
    ...chair,
    photo: photoOf(photoFileId),
    open:
      chair.active && closure === null
        ? workingSpans(ctx.shop.hours, hours, midnight).map(
            ({ start, end }) => ({
              start: start - midnight,
              end: end - midnight,
            }),
          )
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
