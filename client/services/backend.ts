import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { createApiClient, type ApiClient } from './api/api-client';
import { ApiError } from './api/api-error';
import { httpTransport, type Transport } from './api/transport';
import { followServerClock } from './clock';
import { endSession, useSession } from './session';

export interface BackendSettings {
  apiUrl: string;
  transport?: Transport;
  /** Told of a call that failed through a fault of the app or the server. */
  onFault?: (error: unknown) => void;
}

export interface Backend {
  api: ApiClient;
  queries: QueryClient;
}

/** The API client and its cache, tied to the session and the clock. */
export function createBackend({
  apiUrl,
  transport = httpTransport,
  onFault,
}: BackendSettings): Backend {
  function onError(error: unknown): void {
    if (!(error instanceof ApiError) || error.status === 500) onFault?.(error);
  }

  const queries = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // By default React Query holds back calls while offline and replays them
    // later. A booking must fail at once instead.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

  const api = createApiClient({
    baseUrl: apiUrl,
    transport,
    token: () => useSession.getState().token,
    onReachable: (reachable) => onlineManager.setOnline(reachable),
    onServerTime: followServerClock,
    onSignedOut: () => endSession('lapsed'),
    // These two tell of the plan, which must have lapsed since they were read.
    onLocked() {
      void queries.invalidateQueries({ queryKey: ['GET /me'] });
      void queries.invalidateQueries({ queryKey: ['GET /links/:slug'] });
    },
  });

  return { api, queries };
}
