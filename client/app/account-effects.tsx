import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useReceiptRecovery } from '../hooks/use-billing';
import { useMe } from '../hooks/use-me';
import { useMyVisits } from '../hooks/use-my-visits';
import { useService } from '../services/services';
import { useNoticeSync } from './notices/use-notice-sync';

/** A change of plan locks or unlocks screens that were read before it. */
function useRereadOnPlanChange(plans: string | undefined): void {
  const queries = useQueryClient();
  const last = useRef(plans);
  useEffect(() => {
    const changed = plans && last.current && plans !== last.current;
    last.current = plans;
    if (!changed) return;
    queries.removeQueries({ type: 'inactive' });
    void queries.invalidateQueries();
  }, [plans, queries]);
}

/** What follows the signed-in account for as long as the app is open. */
export function AccountEffects(): null {
  const { data: me } = useMe();
  const crashReports = useService('crashReports');
  const userId = me?.id ?? null;

  useEffect(() => crashReports.setUser(userId), [crashReports, userId]);
  useNoticeSync();
  // Keeps the saved copy fresh for offline, whichever screens are opened.
  useMyVisits('upcoming');
  useRereadOnPlanChange(
    me && [me.ownedShop?.tier, me.membership?.shop.tier].join(),
  );
  useReceiptRecovery();
  return null;
}
