/** A calendar day, `YYYY-MM-DD`, on the shop's wall. It has no time zone. */
export type Day = string;

/**
 * Minutes since 1970-01-01 00:00 on the shop's wall. Scheduling works on these
 * integers, so that zones are converted only at the edges.
 */
export type WallMinute = number;

export const MINUTE_MS = 60_000;
export const DAY_MIN = 24 * 60;

export function startOfDay(day: Day): WallMinute {
  return Date.parse(`${day}T00:00:00Z`) / MINUTE_MS;
}

export function dayOf(minute: WallMinute): Day {
  return new Date(minute * MINUTE_MS).toISOString().slice(0, 10);
}

export function addDays(day: Day, days: number): Day {
  return dayOf(startOfDay(day) + days * DAY_MIN);
}

export function daysBetween(from: Day, to: Day): number {
  return (startOfDay(to) - startOfDay(from)) / DAY_MIN;
}

/** Both ends are included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
}

/** 0 is Sunday; the count starts on a Thursday. */
export function weekdayAt(minute: WallMinute): number {
  return (Math.floor(minute / DAY_MIN) + 4) % 7;
}

export const weekdayOf = (day: Day): number => weekdayAt(startOfDay(day));

/** `HH:mm` as minutes since midnight. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function timeOf(minute: WallMinute): string {
  return `${twoDigits(Math.floor((minute % DAY_MIN) / 60))}:${twoDigits(minute % 60)}`;
}

export const wallMinuteAt = (day: Day, time: string): WallMinute =>
  startOfDay(day) + minutesOf(time);

/** What the wall shows at an instant, given its minutes east of UTC. */
export function wallAtOffset(instant: Date, utcOffsetMin: number): WallMinute {
  return Math.floor(instant.getTime() / MINUTE_MS) + utcOffsetMin;
}

export function instantAtOffset(
  minute: WallMinute,
  utcOffsetMin: number,
): Date {
  return new Date((minute - utcOffsetMin) * MINUTE_MS);
}

/** The `start` that the API takes for a time that it offered on a day. */
export function startAt(day: Day, time: string, utcOffsetMin: number): string {
  return instantAtOffset(wallMinuteAt(day, time), utcOffsetMin).toISOString();
}
