import type { ShopProfile } from './api/shops';
import type { Availability } from './api/slots';
import { startOfDay, wallMinuteAt, type Day } from './days';
import { openSpans } from './schedule/hours';
import { customerWindow } from './schedule/slots';

export type BookableDay = Availability['days'][number];

export const acceptsBookings = ({ services, barbers }: ShopProfile): boolean =>
  services.length > 0 && barbers.length > 0;

/** The day asked for; failing that the first with room, or else one worth waiting for. */
export function dayToShow(
  days: BookableDay[],
  wanted?: Day,
): BookableDay | undefined {
  return (
    days.find(({ date }) => date === wanted) ??
    days.find(({ state }) => state === 'open') ??
    days.find(({ state }) => state === 'full') ??
    days[0]
  );
}

/** The next day with room or, near the end of the 30, the closest one before. */
export function nextFreeDay(
  days: BookableDay[],
  after: Day,
): BookableDay | undefined {
  const free = days.filter(({ state }) => state === 'open');
  return free.find(({ date }) => date > after) ?? free.at(-1);
}

const DAY_PARTS = [
  { part: 'morning', from: '00:00', to: '12:00' },
  { part: 'afternoon', from: '12:00', to: '18:00' },
  { part: 'evening', from: '18:00', to: '24:00' },
] as const;
export type DayPart = (typeof DAY_PARTS)[number]['part'];

export function byDayPart(
  times: string[],
): { part: DayPart; times: string[] }[] {
  return DAY_PARTS.map(({ part, from, to }) => ({
    part,
    times: times.filter((time) => from <= time && time < to),
  })).filter((group) => group.times.length > 0);
}

export type NoRoom = 'full' | 'closed' | 'over' | 'off';

/** Why a day has no time: taken, the shop shut, too late today, or nobody at work. */
export function whyNoRoom(
  { hours, closures, today }: ShopProfile,
  { date, state }: BookableDay,
): NoRoom | null {
  if (state !== 'closed') return state === 'full' ? state : null;
  const shut =
    openSpans(hours, startOfDay(date)).length === 0 ||
    closures.some((closure) => closure.date === date);
  if (shut) return 'closed';
  return date === today ? 'over' : 'off';
}

export type LostTime = 'too_soon' | 'slot_taken' | 'no_longer_fits';

/** Why the selected `time` is unavailable. `filterChanged`: the services or barber changed since. */
export function getLostTimeReason(
  day: BookableDay,
  time: string,
  { now, filterChanged }: { now: Date; filterChanged: boolean },
): LostTime {
  const earliest = customerWindow(now, day.utcOffsetMin).start;
  if (wallMinuteAt(day.date, time) <= earliest) return 'too_soon';
  return filterChanged ? 'no_longer_fits' : 'slot_taken';
}
