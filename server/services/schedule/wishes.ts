import { limits } from '@aprumo/domain/limits';
import type { Wish } from '@aprumo/domain/schedule/slots';
import { totals, type VisitService } from '@aprumo/domain/visit';
import type { Visit } from '../../models/appointments';
import { Refusal } from '../../refusal';
import type { ShopSchedule } from './load';

/** Snapshots of the chosen services, in the order of choosing. */
export function chooseServices(
  schedule: ShopSchedule,
  serviceIds: string[],
): VisitService[] {
  return serviceIds.map((id) => {
    const service = schedule.services.find(({ serviceId }) => serviceId === id);
    if (!service) throw new Refusal('not_found');
    const { archived, ...snapshot } = service;
    if (archived) throw new Refusal('service_archived');
    return snapshot;
  });
}

function checked(schedule: ShopSchedule, wish: Wish): Wish {
  if (
    wish.barberId &&
    !schedule.barbers.some(({ id }) => id === wish.barberId)
  ) {
    throw new Refusal('not_found');
  }
  if (wish.durationMin > limits.longestVisitMin)
    throw new Refusal('visit_too_long');
  return wish;
}

export function newVisitWish(
  schedule: ShopSchedule,
  { serviceIds, barberId }: Omit<Wish, 'durationMin'>,
): Wish {
  const { durationMin } = totals(chooseServices(schedule, serviceIds));
  return checked(schedule, { serviceIds, durationMin, barberId });
}

/** A visit moves with its snapshots, whatever became of its services. */
export function moveWish(
  schedule: ShopSchedule,
  visit: Visit,
  barberId: Wish['barberId'],
): Wish {
  // Its own barber has already taken the job on.
  const serviceIds =
    barberId === visit.barberId
      ? []
      : visit.services.map(({ serviceId }) => serviceId);
  return checked(schedule, {
    serviceIds,
    durationMin: visit.durationMin,
    barberId,
  });
}
