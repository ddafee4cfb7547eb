import {
  DAY_MIN,
  MINUTE_MS,
  startOfDay,
  wallAtOffset,
  type Day,
  type WallMinute,
} from '../days';
import { limits } from '../limits';
import { openSpans, type Span } from './hours';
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

/** The starts on the 15-minute grid that lie inside `spans`. */
export function listGridStarts(spans: Span[]): WallMinute[] {
  const step = limits.slotStepMin;
  const starts: WallMinute[] = [];
  for (const span of spans) {
    const firstStart = Math.ceil(span.start / step) * step;
    for (let start = firstStart; start < span.end; start += step) {
      starts.push(start);
    }
  }
  return starts;
}

/** The starts on `day` and inside `window` at which some barber can take `request`. */
export function findFreeSlots(
  schedule: Schedule,
  day: Day,
  request: Wish,
  window: Span,
): DaySlots {
  const candidateWorkdays = candidates(schedule, day, request);
  const shopOpenSpans = openSpans(schedule.hours, startOfDay(day));

  const starts: WallMinute[] = [];
  let hasTakenSlot = false;
  for (const start of listGridStarts(shopOpenSpans)) {
    if (start < window.start || start >= window.end) continue;
    const span = { start, end: start + request.durationMin };
    for (const workday of candidateWorkdays) {
      const slotObstacle = obstacle(workday, span, request.serviceIds);
      hasTakenSlot ||= slotObstacle === 'taken';
      if (slotObstacle === null) {
        starts.push(start);
        break;
      }
    }
  }
  if (starts.length > 0) return { state: 'open', starts };
  return { state: hasTakenSlot ? 'full' : 'closed', starts };
}
