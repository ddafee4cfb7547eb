import { addDays, type Day } from '../days';

export interface ClosedPeriod {
  from: Day;
  to: Day;
  reason: string;
}

/** Joins ordered closed days that follow one another for the same reason. */
export function closedPeriods(
  closures: { date: Day; reason: string }[],
): ClosedPeriod[] {
  const periods: ClosedPeriod[] = [];
  for (const { date, reason } of closures) {
    const last = periods.at(-1);
    if (last?.reason === reason && addDays(last.to, 1) === date) last.to = date;
    else periods.push({ from: date, to: date, reason });
  }
  return periods;
}
