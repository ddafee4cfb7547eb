import type { Day } from '../days';
import { kindOf, periodOf, type DayRange } from '../periods';
import {
  formatDate,
  formatMonth,
  formatPeriod,
  formatRelativeDay,
} from './days';
import { capitalize } from './text';

/** `Hoje, 31 de março`, `1 a 15 de março de 2027`, `Março de 2027`, `2027` */
export function formatPeriodTitle({ from, to }: DayRange, today: Day): string {
  switch (kindOf({ from, to })) {
    case 'day':
      return capitalize(formatRelativeDay(from, today));
    case 'month':
      return capitalize(formatMonth(from));
    case 'year':
      return from.slice(0, 4);
    default:
      // Two month names do not fit the period picker on one line.
      return to <= periodOf('month', from).to
        ? formatPeriod(from, to)
        : `${formatDate(from)} a ${formatDate(to)}`;
  }
}
