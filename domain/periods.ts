import { addDays, daysBetween, weekdayOf, type Day } from './days';
import { limits } from './limits';
import type { FieldProblem } from './typed/parsed';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** A week runs from Monday. A fortnight is days 1–15, or 16 to the month's end. */
export const calendarKinds = [
  'day',
  'week',
  'fortnight',
  'month',
  'year',
] as const;
export type CalendarKind = (typeof calendarKinds)[number];
export type PeriodKind = CalendarKind | 'custom';

/** The period of that kind in which a day falls. */
export function periodOf(kind: CalendarKind, day: Day): DayRange {
  const year = day.slice(0, 4);
  const month = day.slice(0, 7);
  switch (kind) {
    case 'day':
      return { from: day, to: day };
    case 'week': {
      const from = addDays(day, -((weekdayOf(day) + 6) % 7));
      return { from, to: addDays(from, 6) };
    }
    case 'fortnight':
      return day <= `${month}-15`
        ? { from: `${month}-01`, to: `${month}-15` }
        : { from: `${month}-16`, to: periodOf('month', day).to };
    case 'month': {
      const nextMonth = addDays(`${month}-28`, 4).slice(0, 7);
      return { from: `${month}-01`, to: addDays(`${nextMonth}-01`, -1) };
    }
    case 'year':
      return { from: `${year}-01-01`, to: `${year}-12-31` };
  }
}

export function kindOf({ from, to }: DayRange): PeriodKind {
  const fits = (kind: CalendarKind): boolean => {
    const period = periodOf(kind, from);
    return period.from === from && period.to === to;
  };
  return calendarKinds.find(fits) ?? 'custom';
}

export const dayCount = ({ from, to }: DayRange): number =>
  daysBetween(from, to) + 1;

export const includesDay = ({ from, to }: DayRange, day: Day): boolean =>
  from <= day && day <= to;

/** The last period of the same kind, or for a custom one as many days. */
export function periodBefore(period: DayRange): DayRange {
  const kind = kindOf(period);
  const to = addDays(period.from, -1);
  return kind === 'custom'
    ? { from: addDays(period.from, -dayCount(period)), to }
    : periodOf(kind, to);
}

export function periodAfter(period: DayRange): DayRange {
  const kind = kindOf(period);
  const from = addDays(period.to, 1);
  return kind === 'custom'
    ? { from, to: addDays(period.to, dayCount(period)) }
    : periodOf(kind, from);
}

/**
 * What a period is compared with. While it is still running, that is only as
 * many days of the period before, so that a month does not start as a fall.
 */
export function comparisonPeriod(period: DayRange, today: Day): DayRange {
  const before = periodBefore(period);
  if (today < period.from || today >= period.to) return before;
  const sameDay = addDays(before.from, daysBetween(period.from, today));
  return { from: before.from, to: sameDay < before.to ? sameDay : before.to };
}

/** The period from an earlier day on, cut short if that makes it too long. */
export function stretchedBack({ to }: DayRange, from: Day): DayRange {
  const latest = addDays(from, limits.periodDays - 1);
  return { from, to: to < latest ? to : latest };
}

/** The period cut into runs of seven days, and what is left. */
export function inWeeks(period: DayRange): DayRange[] {
  return Array.from({ length: Math.ceil(dayCount(period) / 7) }, (_, week) => {
    const to = addDays(period.from, 7 * week + 6);
    return { from: addDays(to, -6), to: to < period.to ? to : period.to };
  });
}

/** For a day that comes from a link, where anything can be written. */
export function isDay(text: string | undefined): text is Day {
  return (
    /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text ?? '') &&
    addDays(text ?? '', 0) === text
  );
}

export function periodProblem(period: DayRange): FieldProblem | undefined {
  if (!isDay(period.from) || !isDay(period.to)) return { code: 'invalid' };
  if (period.to < period.from) return { code: 'ends_before_start' };
  return dayCount(period) > limits.periodDays
    ? { code: 'period_too_long', limit: limits.periodDays }
    : undefined;
}
