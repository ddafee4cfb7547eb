import type { WaitingEntry } from '@aprumo/domain/api/waiting-list';
import { useTranslation } from 'react-i18next';
import type { Action } from '../components/button';
import { showErrorToast } from '../components/show-error-toast';
import { toast } from '../components/toast';
import { useSignedIn } from '../services/session';
import { useApiMutation } from './use-api-mutation';
import { useApiQuery } from './use-api-query';

/** The days that the customer waits for, in one shop or in all. */
export function useWaitingEntries(shopId?: string): WaitingEntry[] {
  const { data } = useApiQuery(
    'GET /waiting-list',
    {},
    { saved: true, enabled: useSignedIn() },
  );
  return (data?.items ?? []).filter(
    (entry) => !shopId || entry.shopId === shopId,
  );
}

export function useLeaveWaitingList({ id }: WaitingEntry): Action {
  const { t } = useTranslation();
  const leave = useApiMutation('DELETE /waiting-list/:entryId', {
    onSuccess: () => toast.success(t('booking.waiting.left')),
    onError: showErrorToast,
  });
  return {
    label: t('booking.waiting.leave'),
    busy: leave.isPending,
    onPress: () => leave.mutate({ params: { entryId: id } }),
  };
}
