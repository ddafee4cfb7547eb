import { useIsFocused } from '@react-navigation/native';
import { LIVE_MS } from './use-agenda';
import type { ReadOptions } from './use-api-query';

/** For a read that follows other phones' changes while its screen is in view. */
export function useLive(): ReadOptions {
  return { saved: true, enabled: useIsFocused(), refetchInterval: LIVE_MS };
}
