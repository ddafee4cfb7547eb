import type { Me } from '@aprumo/domain/api/auth';
import { MINUTE_MS } from '@aprumo/domain/days';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSignedIn } from '../services/session';
import { useApiQuery } from './use-api-query';

/** The signed-in account. A guest's has no `data`. */
export function useMe(): UseQueryResult<Me> {
  return useApiQuery(
    'GET /me',
    {},
    {
      enabled: useSignedIn(),
      saved: true,
      staleTime: 5000,
      // Roles and the plan also change on other people's phones.
      refetchInterval: MINUTE_MS,
    },
  );
}

/** Shows at once the account that a write has answered with. */
export function useSetMe(): (me: Me) => void {
  const queries = useQueryClient();
  return (me) => queries.setQueryData(['GET /me', {}], me);
}
