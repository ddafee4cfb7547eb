import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { ApiContext, useOnline } from '../hooks/use-api';
import type { ReadName } from '../services/api/call-input';
import { createBackend, type BackendSettings } from '../services/backend';
import {
  clearSavedQueries,
  pruneSavedQueries,
} from '../services/saved-queries';
import { onSessionEnd, restoreSession } from '../services/session';

const PROBE_EVERY_MS = 3000;

/** Public, and kept so that a sign-in lapsing at Confirm loses no choice. */
const BOOKING_READS: ReadName[] = [
  'GET /links/:slug',
  'GET /shops/:shopId',
  'GET /shops/:shopId/availability',
];

/** Gives the hooks their API, cache and session, in the app and on the site. */
export function BackendProvider({
  children,
  ...settings
}: BackendSettings & { children: ReactNode }): ReactNode {
  const [{ api, queries }] = useState(() => createBackend(settings));
  const [restored, setRestored] = useState(false);
  const online = useOnline();

  useEffect(() => {
    void restoreSession()
      .then(() => setRestored(true))
      .then(pruneSavedQueries);
    const focus = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => focus.remove();
  }, []);

  useEffect(
    () =>
      onSessionEnd(() => {
        queries.removeQueries({
          predicate: ({ queryKey: [read] }) =>
            !BOOKING_READS.some((name) => name === read),
        });
        void clearSavedQueries();
      }),
    [queries],
  );

  useEffect(() => {
    if (online) return;
    const timer = setInterval(() => void api.probe(), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [api, online]);

  return (
    <QueryClientProvider client={queries}>
      <ApiContext value={api}>{restored && children}</ApiContext>
    </QueryClientProvider>
  );
}
