import type { AgendaColumn } from '../api/agenda';
import type { Appointment } from '../api/appointments';
import { DAY_MIN } from '../days';
import { columnObstacle } from './day-grid';
import { listGridStarts } from './slots';

/**
 * The grid starts at which `durationMin` fits in `column`, from `notBefore` on.
 * All minutes count from the day's midnight.
 */
export function listFreeStarts(
  column: AgendaColumn,
  visits: Appointment[],
  durationMin: number,
  notBefore: number,
): number[] {
  return listGridStarts([{ start: 0, end: DAY_MIN }]).filter((start) => {
    const span = { start, end: start + durationMin };
    return start >= notBefore && !columnObstacle(column, visits, span, []);
  });
}
