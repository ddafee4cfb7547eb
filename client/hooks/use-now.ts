import {
  dayOf,
  wallAtOffset,
  type Day,
  type WallMinute,
} from '@aprumo/domain/days';
import { useMemo, useSyncExternalStore } from 'react';
import { serverNow } from '../services/clock';
import { useSession } from '../services/session';

const TICK_MS = 15_000;

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, TICK_MS);
  const unsubscribe = useSession.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

const thisMinute = (): number => serverNow().setUTCSeconds(0, 0);

/** The current minute by the server's clock. It moves on by itself. */
export function useNow(): Date {
  const minute = useSyncExternalStore(subscribe, thisMinute);
  return useMemo(() => new Date(minute), [minute]);
}

/** What a shop's wall shows now, whatever the phone's zone or clock. */
export function useShopClock(utcOffsetMin: number): {
  now: WallMinute;
  today: Day;
} {
  const now = wallAtOffset(useNow(), utcOffsetMin);
  return { now, today: dayOf(now) };
}
