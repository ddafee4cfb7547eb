import type { Home } from '@aprumo/domain/api/home';
import type { Reply } from '@aprumo/domain/api/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './use-api-query';
import { useLive } from './use-live';
import { useWorkplace } from './use-workplace';

export function useTeam(): UseQueryResult<Reply<'GET /shops/:shopId/barbers'>> {
  const params = { shopId: useWorkplace().shopId };
  return useApiQuery('GET /shops/:shopId/barbers', { params }, useLive());
}

export function useHome(): UseQueryResult<Home> {
  const params = { shopId: useWorkplace().shopId };
  return useApiQuery('GET /shops/:shopId/home', { params }, useLive());
}
