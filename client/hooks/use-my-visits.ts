import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSignedIn } from '../services/session';
import { useApiQuery, usePagedQuery, type PagedQuery } from './use-api-query';

export type VisitsTab = 'upcoming' | 'past';

const ONE_VISIT = 'GET /appointments/:appointmentId';

/** The account's visits as a customer. A guest's have no `data`. */
export function useMyVisits(
  when: VisitsTab,
  { shopId, enabled = true }: { shopId?: string; enabled?: boolean } = {},
): PagedQuery<AppointmentWithShop> {
  return usePagedQuery(
    'GET /appointments',
    { query: { when, shopId } },
    { saved: true, enabled: useSignedIn() && enabled },
  );
}

export type VisitQuery = Pick<
  UseQueryResult<AppointmentWithShop>,
  'data' | 'error' | 'isFetching' | 'dataUpdatedAt' | 'refetch'
>;

/** One visit. Until it arrives, and offline, the lists' copy stands in. */
export function useMyVisit(appointmentId = ''): VisitQuery {
  const { data, error, isFetching, dataUpdatedAt, refetch } = useApiQuery(
    ONE_VISIT,
    { params: { appointmentId } },
    { saved: true, enabled: useSignedIn() && appointmentId !== '' },
  );
  const upcoming = useMyVisits('upcoming', { enabled: error !== null });
  const past = useMyVisits('past', { enabled: error !== null });

  const listed = [upcoming, past].map((list) => ({
    data: list.data?.find(({ id }) => id === appointmentId),
    dataUpdatedAt: list.dataUpdatedAt,
  }));
  const [freshest = { data, dataUpdatedAt }] = [
    { data, dataUpdatedAt },
    ...listed,
  ]
    .filter((copy) => copy.data)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  return { ...freshest, error, isFetching, refetch };
}

/** Shows at once the visit that a write has answered with. */
export function useSetMyVisit(): (visit: AppointmentWithShop) => void {
  const queries = useQueryClient();
  return (visit) =>
    queries.setQueryData(
      [ONE_VISIT, { params: { appointmentId: visit.id } }],
      visit,
    );
}
