import type { Day } from '../days';
import { kindOf, type DayRange } from '../periods';
import { formatMonth, formatPeriod, formatRelativeDay } from './days';
import { capitalize } from './text';

/** `Hoje, 31 de março`, `1 a 15 de março de 2027`, `Março de 2027`, `2027` */
export function periodTitle({ from, to }: DayRange, today: Day): string {
  switch (kindOf({ from, to })) {
    case 'day':
      return capitalize(formatRelativeDay(from, today));
    case 'month':
      return capitalize(formatMonth(from));
    case 'year':
      return from.slice(0, 4);
    default:
      return formatPeriod(from, to);
  }
}
