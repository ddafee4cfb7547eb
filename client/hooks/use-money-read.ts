import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReadOptions } from './use-api-query';
import { useWorkplace } from './use-workplace';

/**
 * The options of a money screen's reads. They are made again whenever the screen
 * comes back into view, since colleagues complete visits meanwhile.
 */
export function useMoneyRead(): ReadOptions {
  const { premium } = useWorkplace();
  return { enabled: useIsFocused() && premium, saved: true };
}

/** For pulling to refresh a screen that is made of several reads. */
export function useRefreshAll(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries();
}
