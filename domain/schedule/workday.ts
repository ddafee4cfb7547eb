import { DAY_MIN, startOfDay, type Day, type WallMinute } from '../days';
import {
  covers,
  intersect,
  openSpans,
  overlaps,
  type DayHours,
  type Span,
} from './hours';

export interface BarberSchedule {
  id: string;
  active: boolean;
  /** Null: every service of the shop. */
  serviceIds: string[] | null;
  /** Null: the shop's hours. */
  hours: DayHours[] | null;
  timeOff: Span[];
  /** The `booked` visits. */
  visits: Span[];
}

export interface Schedule {
  hours: DayHours[];
  closures: Day[];
  barbers: BarberSchedule[];
}

/** One barber on one day. */
export interface Workday {
  barber: BarberSchedule;
  closure: boolean;
  /** Where the shop's hours and the barber's meet. */
  open: Span[];
  timeOff: Span[];
  visits: Span[];
}

export function workingSpans(
  shopHours: DayHours[],
  ownHours: DayHours[] | null,
  midnight: WallMinute,
): Span[] {
  const shopOpen = openSpans(shopHours, midnight);
  return ownHours
    ? intersect(shopOpen, openSpans(ownHours, midnight))
    : shopOpen;
}

export function workdays(schedule: Schedule, day: Day): Workday[] {
  const midnight = startOfDay(day);
  // Staff can book a visit that runs past midnight.
  const reach = { start: midnight, end: midnight + 2 * DAY_MIN };
  return schedule.barbers.map((barber) => ({
    barber,
    closure: schedule.closures.includes(day),
    open: workingSpans(schedule.hours, barber.hours, midnight),
    timeOff: barber.timeOff.filter((span) => overlaps(span, reach)),
    visits: barber.visits.filter((span) => overlaps(span, reach)),
  }));
}

/** Why a barber is not at work. A booked visit that meets one is flagged. */
export const absences = [
  'inactive',
  'closure',
  'time_off',
  'outside_hours',
] as const;
export type Absence = (typeof absences)[number];

export function absence(workday: Workday, span: Span): Absence | null {
  if (!workday.barber.active) return 'inactive';
  if (workday.closure) return 'closure';
  if (workday.timeOff.some((off) => overlaps(off, span))) return 'time_off';
  return workday.open.some((open) => covers(open, span))
    ? null
    : 'outside_hours';
}

export function doesAll(
  barber: Pick<BarberSchedule, 'serviceIds'>,
  serviceIds: string[],
): boolean {
  const offered = barber.serviceIds;
  return !offered || serviceIds.every((id) => offered.includes(id));
}

export function isTaken(workday: Workday, span: Span): boolean {
  return workday.visits.some((visit) => overlaps(visit, span));
}

export type Obstacle = Absence | 'service' | 'taken';

/** The one test of a free time, for listing and for writing alike. */
export function obstacle(
  workday: Workday,
  span: Span,
  serviceIds: string[],
): Obstacle | null {
  if (!doesAll(workday.barber, serviceIds)) return 'service';
  return absence(workday, span) ?? (isTaken(workday, span) ? 'taken' : null);
}
