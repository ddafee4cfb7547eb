import type { DayHours } from '@aprumo/domain/schedule/hours';

const SUNDAY = 0;
const SATURDAY = 6;

/** The shops of the test logins open every day, so that their agenda is never empty. */
export const sevenDayHours: DayHours[] = [0, 1, 2, 3, 4, 5, 6].map(
  (weekday) => ({
    weekday,
    opens: weekday === SATURDAY ? '08:00' : '09:00',
    closes: weekday === SUNDAY ? '16:00' : '20:00',
    closed: false,
  }),
);

export const sixDayHours: DayHours[] = sevenDayHours.map((day) => ({
  ...day,
  closes: day.weekday === SATURDAY ? '18:00' : '19:00',
  closed: day.weekday === SUNDAY,
}));

/**
 * The shop's hours with a staggered lunch. Hires take Monday, Tuesday and so on
 * off, except the one at index 0, who is a test login.
 */
export function getHireHours(
  shopHours: DayHours[],
  hireIndex: number,
): DayHours[] {
  return shopHours.map((day) => ({
    ...day,
    breakStarts: `${12 + hireIndex}:00`,
    breakEnds: `${13 + hireIndex}:00`,
    closed: day.closed || (hireIndex > 0 && day.weekday === hireIndex),
  }));
}
