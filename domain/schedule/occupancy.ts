import { sumOf } from '../money/sum';
import { subtract, type Span } from './hours';
import type { Workday } from './workday';

const minutesIn = (spans: Span[]): number =>
  spans.reduce((sum, { start, end }) => sum + end - start, 0);

export interface ChairTime {
  workMin: number;
  /** The part of `workMin` that visits fill. */
  busyMin: number;
}

/** Visits outside working time, or over one another, fill no extra minute. */
export function chairTime(workday: Workday, visits: Span[]): ChairTime {
  const atWork = workday.barber.active && !workday.closure;
  const working = atWork ? subtract(workday.open, workday.timeOff) : [];
  const workMin = minutesIn(working);
  return { workMin, busyMin: workMin - minutesIn(subtract(working, visits)) };
}

/** A whole percent; null when nobody works. */
export function occupancyPct(chairs: ChairTime[]): number | null {
  const work = sumOf(chairs, 'workMin');
  const busy = sumOf(chairs, 'busyMin');
  return work === 0 ? null : Math.round((100 * busy) / work);
}
