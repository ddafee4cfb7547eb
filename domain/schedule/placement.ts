import { dayOf, type WallMinute } from '../days';
import { limits } from '../limits';
import type { Span } from './hours';
import { candidates, type Wish } from './slots';
import { createWaiver, type Waiver } from './waiver';
import {
  absence,
  doesAll,
  isTaken,
  obstacle,
  type Schedule,
  type Workday,
} from './workday';

export type PlacementRefusal =
  | 'too_soon'
  | 'in_the_past'
  | 'too_far'
  | 'barber_unavailable'
  | 'slot_unavailable'
  | 'slot_taken'
  | 'outside_hours';

export interface Assignment {
  barberId: string;
  waiver: Waiver | null;
}

export type Placement = Assignment | { refusal: PlacementRefusal };

export interface PlacementRequest extends Wish {
  start: WallMinute;
}

function ableBarbers(schedule: Schedule, request: PlacementRequest): Workday[] {
  return candidates(schedule, dayOf(request.start), request).filter(
    ({ barber }) => doesAll(barber, request.serviceIds),
  );
}

const spanOf = ({ start, durationMin }: PlacementRequest): Span => ({
  start,
  end: start + durationMin,
});

/** The barbers free for it, the one with the fewest booked minutes that day first. */
export function freeBarberIds(
  schedule: Schedule,
  request: PlacementRequest,
): string[] {
  const day = dayOf(request.start);
  const load = ({ visits }: Workday): number =>
    visits
      .filter(({ start }) => dayOf(start) === day)
      .reduce((minutes, { start, end }) => minutes + end - start, 0);
  return ableBarbers(schedule, request)
    .filter(
      (workday) => !obstacle(workday, spanOf(request), request.serviceIds),
    )
    .sort((a, b) => load(a) - load(b))
    .map(({ barber }) => barber.id);
}

export function placeForCustomer(
  schedule: Schedule,
  request: PlacementRequest,
  window: Span,
): Placement {
  if (request.start < window.start) return { refusal: 'too_soon' };
  if (request.start >= window.end) return { refusal: 'too_far' };
  if (request.start % limits.slotStepMin !== 0)
    return { refusal: 'slot_unavailable' };

  const [barberId] = freeBarberIds(schedule, request);
  if (barberId) return { barberId, waiver: null };

  const qualifiedWorkdays = ableBarbers(schedule, request);
  if (qualifiedWorkdays.length === 0) return { refusal: 'barber_unavailable' };
  const isAnyBarberWorking = qualifiedWorkdays.some(
    (workday) => !absence(workday, spanOf(request)),
  );
  return { refusal: isAnyBarberWorking ? 'slot_taken' : 'slot_unavailable' };
}

/** Staff may book off the 15-minute grid and, with `outsideHours`, during an absence. */
export function placeForStaff(
  schedule: Schedule,
  request: PlacementRequest & { barberId: string; outsideHours?: boolean },
  window: Span,
): Placement {
  if (request.start < window.start) return { refusal: 'in_the_past' };
  if (request.start >= window.end) return { refusal: 'too_far' };

  const [workday] = ableBarbers(schedule, request);
  if (!workday) return { refusal: 'barber_unavailable' };
  if (isTaken(workday, spanOf(request))) return { refusal: 'slot_taken' };
  const waiver = createWaiver(workday, spanOf(request));
  return waiver && !request.outsideHours
    ? { refusal: 'outside_hours' }
    : { barberId: request.barberId, waiver };
}
