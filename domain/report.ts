import { eachDay, type Day } from './days';
import { dayCount, type DayRange } from './periods';

export interface Takings {
  visits: number;
  revenueCents: number;
}

export function noShowPct(completed: number, noShows: number): number | null {
  const expected = completed + noShows;
  return expected === 0 ? null : (100 * noShows) / expected;
}

export function averageTicket({
  visits,
  revenueCents,
}: Takings): number | null {
  return visits === 0 ? null : Math.round(revenueCents / visits);
}

export const reportSteps = ['day', 'month'] as const;

/** Two months of daily bars still fit a phone. */
const MOST_DAILY_BARS = 62;

export const stepOf = (period: DayRange): (typeof reportSteps)[number] =>
  dayCount(period) > MOST_DAILY_BARS ? 'month' : 'day';

type Dated = Takings & { date: Day };

/** One point for each day or month of the period, the empty ones too. */
export function timelineOf(period: DayRange, days: Dated[]): Dated[] {
  const byDay = new Map(days.map((day) => [day.date, day]));
  const daily = stepOf(period) === 'day';
  const points: Dated[] = [];
  for (const date of eachDay(period.from, period.to)) {
    const { visits = 0, revenueCents = 0 } = byDay.get(date) ?? {};
    const month = daily || date.endsWith('-01') ? undefined : points.at(-1);
    if (month) {
      month.visits += visits;
      month.revenueCents += revenueCents;
    } else {
      points.push({ date, visits, revenueCents });
    }
  }
  return points;
}

interface Hour {
  hour: number;
  visits: number;
}

/** In order, with the quiet hours between the busy ones. */
export function everyHour(busy: Hour[]): Hour[] {
  const hours = busy.map(({ hour }) => hour);
  return Array.from({ length: 24 }, (_, hour) => ({
    hour,
    visits: busy.find((counted) => counted.hour === hour)?.visits ?? 0,
  })).slice(Math.min(...hours), Math.max(...hours) + 1);
}
