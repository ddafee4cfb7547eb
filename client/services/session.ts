import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Portal = 'customer' | 'owner' | 'barber';

interface Session {
  token: string | null;
  /** Where the app opens. Null until Welcome has been answered. */
  portal: Portal | null;
  /** The server ended the last sign-in; the user did not. */
  lapsed: boolean;
  /** The server's clock less the phone's, which may be set wrong. */
  clockSkewMs: number;
}

/** Held in memory and in AsyncStorage. `restoreSession` reads it at start. */
export const useSession = create<Session>()(
  persist(
    (): Session => ({
      token: null,
      portal: null,
      lapsed: false,
      clockSkewMs: 0,
    }),
    {
      name: 'aprumo.session',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export async function restoreSession(): Promise<void> {
  await useSession.persist.rehydrate();
}

export function beginSession(token: string): void {
  useSession.setState({ token, lapsed: false });
}

/** After a lapse the portal stays, so that signing in again returns there. */
export function endSession(why: 'lapsed' | 'left'): void {
  useSession.setState(
    why === 'lapsed'
      ? { token: null, lapsed: true }
      : { token: null, lapsed: false, portal: null },
  );
}

/** Calls `listener` whenever a sign-in ends, for whatever reason. */
export function onSessionEnd(listener: () => void): () => void {
  return useSession.subscribe(({ token }, before) => {
    if (before.token && !token) listener();
  });
}

export const useSignedIn = (): boolean =>
  useSession(({ token }) => token !== null);
