import {
  DAY_MIN,
  dayOf,
  minutesOf,
  timeOf,
  weekdayAt,
  type Day,
  type WallMinute,
} from '../days';

export interface DayHours {
  weekday: number;
  opens: string;
  closes: string;
  closed: boolean;
  breakStarts?: string | null;
  breakEnds?: string | null;
}

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: WallMinute;
  end: WallMinute;
}

export const overlaps = (a: Span, b: Span): boolean =>
  a.start < b.end && b.start < a.end;

export const covers = (outer: Span, inner: Span): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

/** The working stretches of the day that starts at `midnight`: none, one or two. */
export function openSpans(week: DayHours[], midnight: WallMinute): Span[] {
  const weekday = weekdayAt(midnight);
  const hours = week.find((day) => day.weekday === weekday);
  if (!hours || hours.closed) return [];
  const span = (from: string, to: string): Span => ({
    start: midnight + minutesOf(from),
    end: midnight + minutesOf(to),
  });
  return hours.breakStarts && hours.breakEnds
    ? [
        span(hours.opens, hours.breakStarts),
        span(hours.breakEnds, hours.closes),
      ]
    : [span(hours.opens, hours.closes)];
}

export function intersect(first: Span[], second: Span[]): Span[] {
  return first.flatMap((a) =>
    second
      .filter((b) => overlaps(a, b))
      .map((b) => ({
        start: Math.max(a.start, b.start),
        end: Math.min(a.end, b.end),
      })),
  );
}

export function subtract(spans: Span[], holes: Span[]): Span[] {
  return holes.reduce(
    (rest, hole) =>
      rest
        .flatMap(({ start, end }) => [
          { start, end: Math.min(end, hole.start) },
          { start: Math.max(start, hole.end), end },
        ])
        .filter(({ start, end }) => start < end),
    spans,
  );
}

export interface OpenState {
  open: boolean;
  /** When the shop next closes or opens; null if not within two weeks. */
  until: { date: Day; time: string; inDays: number } | null;
}

const LOOK_AHEAD_DAYS = 14;

export function openState(
  week: DayHours[],
  closures: Day[],
  now: WallMinute,
): OpenState {
  for (let inDays = 0; inDays <= LOOK_AHEAD_DAYS; inDays++) {
    const midnight = now - (now % DAY_MIN) + inDays * DAY_MIN;
    const span = openSpans(week, midnight).find(({ end }) => end > now);
    if (!span) continue;
    const date = dayOf(midnight);
    if (closures.includes(date)) continue;
    const open = span.start <= now;
    return {
      open,
      until: { date, time: timeOf(open ? span.end : span.start), inDays },
    };
  }
  return { open: false, until: null };
}
