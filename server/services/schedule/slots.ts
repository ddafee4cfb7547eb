import type { Availability, Slot } from '@aprumo/domain/api/slots';
import type { Read } from '@aprumo/domain/api/types';
import {
  addDays,
  dayOf,
  eachDay,
  startOfDay,
  timeOf,
  type Day,
} from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import type { Span } from '@aprumo/domain/schedule/hours';
import {
  customerWindow,
  findFreeSlots,
  staffWindow,
  type Wish,
} from '@aprumo/domain/schedule/slots';
import type { Role } from '@aprumo/domain/visit';
import { dayAt, instantAt, offsetAt, offsetOn } from '@aprumo/domain/zone';
import type { Context } from '../../context';
import type { Visit } from '../../models/appointments';
import { Refusal } from '../../refusal';
import { loadSchedule, type ScheduleRequest, type ShopSchedule } from './load';
import { moveWish, newVisitWish } from './wishes';

export function bookingWindow(
  { now }: Context,
  timezone: string,
  role: Role,
): Span {
  return (role === 'customer' ? customerWindow : staffWindow)(
    now,
    offsetAt(timezone, now),
  );
}

export function slotsOn(
  schedule: ShopSchedule,
  day: Day,
  wish: Wish,
  window: Span,
): Slot[] {
  return findFreeSlots(schedule, day, wish, window).starts.map((start) => ({
    start: instantAt(schedule.timezone, start).toISOString(),
    time: timeOf(start),
  }));
}

/** Covers today to day 30 in every Brazilian zone, before the shop's is known. */
export function bookableRange({ now }: Context): { from: Day; to: Day } {
  const utcToday = now.toISOString().slice(0, 10);
  return {
    from: addDays(utcToday, -1),
    to: addDays(utcToday, limits.bookingHorizonDays),
  };
}

function availability(
  ctx: Context,
  schedule: ShopSchedule,
  wish: Wish,
  role: Role,
): Availability {
  const window = bookingWindow(ctx, schedule.timezone, role);
  const days = eachDay(
    dayAt(schedule.timezone, ctx.now),
    dayOf(window.end - 1),
  ).map((date) => {
    const { state, starts } = findFreeSlots(schedule, date, wish, window);
    return {
      date,
      state,
      utcOffsetMin: offsetOn(schedule.timezone, startOfDay(date)),
      times: starts.map(timeOf),
    };
  });
  return { days };
}

export async function publicSchedule(
  ctx: Context,
  request: ScheduleRequest,
): Promise<ShopSchedule> {
  const schedule = await loadSchedule(ctx, request);
  if (!schedule.published) throw new Refusal('not_found');
  return schedule;
}

export async function daySlots(
  ctx: Context,
  shopId: string,
  query: Read<'GET /shops/:shopId/slots', 'query'>,
): Promise<Slot[]> {
  const { date, serviceIds } = query;
  const schedule = await publicSchedule(ctx, {
    shopId,
    serviceIds,
    from: date,
    to: date,
  });
  const window = bookingWindow(ctx, schedule.timezone, 'customer');
  return slotsOn(schedule, date, newVisitWish(schedule, query), window);
}

export async function shopAvailability(
  ctx: Context,
  shopId: string,
  query: Read<'GET /shops/:shopId/availability', 'query'>,
): Promise<Availability> {
  const schedule = await publicSchedule(ctx, {
    shopId,
    serviceIds: query.serviceIds,
    ...bookableRange(ctx),
  });
  return availability(ctx, schedule, newVisitWish(schedule, query), 'customer');
}

export async function loadMoveAvailability(
  ctx: Context,
  visit: Visit,
  role: Role,
  barberId?: string | null,
): Promise<Availability> {
  const schedule = await loadSchedule(ctx, {
    shopId: visit.shopId,
    ignoreVisitId: visit.id,
    ...bookableRange(ctx),
  });
  return availability(ctx, schedule, moveWish(schedule, visit, barberId), role);
}
