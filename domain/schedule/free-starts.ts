import type { AgendaColumn } from '../api/agenda';
import type { Appointment } from '../api/appointments';
import { DAY_MIN } from '../days';
import { limits } from '../limits';
import { columnObstacle } from './day-grid';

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
  const starts: number[] = [];
  for (let start = 0; start < DAY_MIN; start += limits.slotStepMin) {
    const span = { start, end: start + durationMin };
    if (start >= notBefore && !columnObstacle(column, visits, span, []))
      starts.push(start);
  }
  return starts;
}
