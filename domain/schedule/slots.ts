import {
  DAY_MIN,
  MINUTE_MS,
  startOfDay,
  wallAtOffset,
  type Day,
  type WallMinute,
} from '../days';
import { limits } from '../limits';
import type { Span } from './hours';
import { obstacle, workdays, type Schedule, type Workday } from './workday';

/** What someone wants booked. */
export interface Wish {
  serviceIds: string[];
  durationMin: number;
  /** None: any barber. */
  barberId?: string | null;
}

/** Staff may start a visit from the start of today to the end of day 30. */
export function staffWindow(now: Date, utcOffsetMin: number): Span {
  const wall = wallAtOffset(now, utcOffsetMin);
  const start = wall - (wall % DAY_MIN);
  return { start, end: start + (limits.bookingHorizonDays + 1) * DAY_MIN };
}

/** Customers also need 30 whole minutes' notice. */
export function customerWindow(now: Date, utcOffsetMin: number): Span {
  return {
    start:
      Math.ceil(now.getTime() / MINUTE_MS) +
      utcOffsetMin +
      limits.bookingLeadMin,
    end: staffWindow(now, utcOffsetMin).end,
  };
}

export function candidates(
  schedule: Schedule,
  day: Day,
  wish: Wish,
): Workday[] {
  const barbers = schedule.barbers.filter(
    ({ id, active }) => active && (!wish.barberId || id === wish.barberId),
  );
  return workdays({ ...schedule, barbers }, day);
}

export const dayStates = ['open', 'full', 'closed'] as const;

export interface DaySlots {
  /** `full`: a cancellation could open a time. `closed`: none could. */
  state: (typeof dayStates)[number];
  starts: WallMinute[];
}

/** A day's free starts on the 15-minute grid. */
export function freeSlots(
  schedule: Schedule,
  day: Day,
  wish: Wish,
  window: Span,
): DaySlots {
  const team = candidates(schedule, day, wish);
  const open = team.flatMap((workday) => workday.open);
  const step = limits.slotStepMin;
  const first = Math.max(
    window.start,
    Math.min(...open.map(({ start }) => start)),
  );
  const end = Math.min(
    window.end,
    Math.max(startOfDay(day), ...open.map((span) => span.end)),
  );

  const starts: WallMinute[] = [];
  let someTaken = false;
  for (let start = Math.ceil(first / step) * step; start < end; start += step) {
    const span = { start, end: start + wish.durationMin };
    for (const workday of team) {
      const found = obstacle(workday, span, wish.serviceIds);
      someTaken ||= found === 'taken';
      if (found === null) {
        starts.push(start);
        break;
      }
    }
  }
  if (starts.length > 0) return { state: 'open', starts };
  return { state: someTaken ? 'full' : 'closed', starts };
}
