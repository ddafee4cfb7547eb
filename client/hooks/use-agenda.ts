import type { Agenda } from '@aprumo/domain/api/agenda';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import { addDays, eachDay, type Day } from '@aprumo/domain/days';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useOnline } from './use-api';
import { apiQuery, useApiQuery, type ReadOptions } from './use-api-query';
import { useWorkplace } from './use-workplace';

const AGENDA = 'GET /shops/:shopId/appointments';
const SETUP = 'GET /shops/:shopId/setup';

/** Often enough that a change on another phone shows within 10 seconds. */
export const LIVE_MS = 7000;
const DAYS_SAVED_AHEAD = 7;
const SAVED_COPY = { saved: true, staleTime: 4 * 60_000 };

export function useAgenda(
  date: Day,
  options?: ReadOptions,
): UseQueryResult<Agenda> {
  // What was saved before a deactivation holds phones, and is no longer read.
  const { shopId, active } = useWorkplace();
  return useApiQuery(
    AGENDA,
    { params: { shopId }, query: { date } },
    { saved: active, ...options },
  );
}

/** The shop with its services, for booking and billing a visit. */
export function useSavedShop(): UseQueryResult<ShopProfile> {
  const { shopId } = useWorkplace();
  return useApiQuery(SETUP, { params: { shopId } }, { saved: true });
}

/** Keeps today and the next seven days on the phone, whichever tab is open. */
export function SaveAgendaAhead(): null {
  const api = useApi();
  const queries = useQueryClient();
  const online = useOnline();
  const { shopId, active, today, now } = useWorkplace();

  // `now` repeats this each minute; only what is old or was changed is read again.
  useEffect(() => {
    if (!active || !online) return;
    const params = { shopId };
    void queries.prefetchQuery(apiQuery(api, SETUP, { params }, SAVED_COPY));
    for (const date of eachDay(today, addDays(today, DAYS_SAVED_AHEAD))) {
      void queries.prefetchQuery(
        apiQuery(api, AGENDA, { params, query: { date } }, SAVED_COPY),
      );
    }
  }, [api, queries, online, shopId, active, today, now]);
  return null;
}
