import type { DayHours } from './hours';

/** Weekdays as a shop lists them. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const DEFAULT_TIMES = { opens: '09:00', closes: '19:00' };

/** What most shops keep, offered to a new one. */
export const usualWeek: DayHours[] = MONDAY_FIRST.map((weekday) => ({
  weekday,
  opens: DEFAULT_TIMES.opens,
  closes: weekday === 6 ? '17:00' : DEFAULT_TIMES.closes,
  closed: weekday === 0,
}));

/** All seven days from Monday; one that was left out is closed. */
export function wholeWeek(week: DayHours[]): DayHours[] {
  return usualWeek.map(
    (usual) =>
      week.find(({ weekday }) => weekday === usual.weekday) ?? {
        ...usual,
        closed: true,
      },
  );
}

export function closesAfterOpening({
  closed,
  opens,
  closes,
}: DayHours): boolean {
  return closed || opens < closes;
}

export function breakFits({
  closed,
  opens,
  closes,
  breakStarts,
  breakEnds,
}: DayHours): boolean {
  if (closed || (!breakStarts && !breakEnds)) return true;
  if (!breakStarts || !breakEnds) return false;
  return opens < breakStarts && breakStarts < breakEnds && breakEnds < closes;
}

export const openDayCount = (week: DayHours[]): number =>
  week.filter(({ closed }) => !closed).length;
