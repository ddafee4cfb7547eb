import {
  DAY_MIN,
  dayOf,
  startOfDay,
  type WallMinute,
} from '@aprumo/domain/days';
import type { Span } from '@aprumo/domain/schedule/hours';
import {
  freeBarberIds,
  placeForCustomer,
  placeForStaff,
  type Placement,
  type Assignment,
} from '@aprumo/domain/schedule/placement';
import type { Wish } from '@aprumo/domain/schedule/slots';
import type { Role } from '@aprumo/domain/visit';
import { instantAt, wallAt } from '@aprumo/domain/zone';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../../context';
import type { Visit } from '../../models/appointments';
import { Refusal } from '../../refusal';
import type { ShopSchedule } from './load';
import { bookingWindow, slotsOn } from './slots';

export type VisitTime = Pick<
  Visit,
  'start' | 'end' | 'day' | 'startMinute' | 'durationMin'
>;

/** A visit's time columns, which always change together. */
export function visitTime(
  timezone: string,
  wall: WallMinute,
  durationMin: number,
): VisitTime {
  const start = instantAt(timezone, wall);
  return {
    start,
    end: addMinutes(start, durationMin),
    day: dayOf(wall),
    startMinute: wall % DAY_MIN,
    durationMin,
  };
}

export function wallSpan({
  day,
  startMinute,
  durationMin,
}: Omit<VisitTime, 'start' | 'end'>): Span {
  const start = startOfDay(day) + startMinute;
  return { start, end: start + durationMin };
}

/** Finds a visit its barber and time, or refuses. The shop must be locked. */
export function place(
  ctx: Context,
  schedule: ShopSchedule,
  wish: Wish,
  {
    role,
    start,
    outsideHours,
  }: { role: Role; start: Date; outsideHours?: boolean },
): Assignment & VisitTime {
  const window = bookingWindow(ctx, schedule.timezone, role);
  const request = {
    ...wish,
    start: wallAt(schedule.timezone, start),
    outsideHours,
  };

  let placement: Placement;
  if (role === 'customer') {
    placement = placeForCustomer(schedule, request, window);
  } else {
    const barberId = wish.barberId ?? freeBarberIds(schedule, request)[0];
    placement = barberId
      ? placeForStaff(schedule, { ...request, barberId }, window)
      : { refusal: 'slot_taken' };
  }

  if ('refusal' in placement) {
    throw new Refusal(placement.refusal, {
      slots: slotsOn(schedule, dayOf(request.start), wish, window),
    });
  }
  return {
    ...placement,
    ...visitTime(schedule.timezone, request.start, wish.durationMin),
  };
}
