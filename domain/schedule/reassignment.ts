import { freeBarberIds, type PlacementRequest } from './placement';
import type { Schedule } from './workday';

/**
 * Finds each visit a free barber at its own time, and leaves out those with
 * none. Visits with the fewest choices go first, so that one which anybody
 * could take does not use up another's only barber.
 */
export function planReassignments<Request extends PlacementRequest>(
  schedule: Schedule,
  requests: Request[],
): (Request & { barberId: string })[] {
  const barbers = schedule.barbers.map((barber) => ({
    ...barber,
    visits: [...barber.visits],
  }));
  const freeFor = (request: Request): string[] =>
    freeBarberIds({ ...schedule, barbers }, request);

  return requests
    .map((request) => ({ request, choices: freeFor(request).length }))
    .sort((a, b) => a.choices - b.choices)
    .flatMap(({ request }) => {
      const [barberId] = freeFor(request);
      const barber = barbers.find(({ id }) => id === barberId);
      if (!barber) return [];
      const { start, durationMin } = request;
      barber.visits.push({ start, end: start + durationMin });
      return [{ ...request, barberId: barber.id }];
    });
}
