import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';
import type { ApiClient } from '../services/api/api-client';
import type { ApiError } from '../services/api/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error('There is no <BackendProvider> above.');
  return api;
}

/** False with no network, and also when only the API is out of reach. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
