import { tzOffset } from '@date-fns/tz/tzOffset';
import {
  DAY_MIN,
  MINUTE_MS,
  dayOf,
  instantAtOffset,
  wallAtOffset,
  type Day,
  type WallMinute,
} from './days';

// For the server alone: Hermes lacks the Intl parts behind tzOffset.

const BRASILIA_OFFSET_MIN = -180;
const offsets = new Map<string, number>();

/** Minutes east of UTC on that day. Intl is slow, so each day is asked once. */
export function offsetOn(timezone: string, minute: WallMinute): number {
  const dayNumber = Math.floor(minute / DAY_MIN);
  const key = `${timezone}${dayNumber}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    offset = tzOffset(
      timezone,
      new Date((dayNumber + 0.5) * DAY_MIN * MINUTE_MS),
    );
    offsets.set(key, offset);
  }
  return offset;
}

export function offsetAt(timezone: string, instant: Date): number {
  return offsetOn(timezone, wallAtOffset(instant, BRASILIA_OFFSET_MIN));
}

export function wallAt(timezone: string, instant: Date): WallMinute {
  return wallAtOffset(instant, offsetAt(timezone, instant));
}

export function instantAt(timezone: string, minute: WallMinute): Date {
  return instantAtOffset(minute, offsetOn(timezone, minute));
}

export function dayAt(timezone: string, instant: Date): Day {
  return dayOf(wallAt(timezone, instant));
}
