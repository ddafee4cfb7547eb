import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { useConfirm } from '../../components/use-confirm';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useWorkplace } from '../../hooks/use-workplace';
import { wordError } from '../../locales/wording';

/** Asks, then frees blocked time. `what` names it in the question. */
export function useFreeTimeOff(): (
  timeOffId: string,
  what?: string,
) => Promise<void> {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const confirm = useConfirm();
  const remove = useApiMutation('DELETE /shops/:shopId/time-off/:timeOffId', {
    onSuccess: () => toast.success(t('team.timeOff.freed')),
    onError: (error) => toast.error(wordError(error)),
  });

  return async (timeOffId, what) => {
    const sure = await confirm({
      title: t('team.timeOff.freeTitle'),
      message: [what, t('team.timeOff.freeMessage')].filter(Boolean).join('\n'),
      confirmLabel: t('team.timeOff.free'),
    });
    if (sure) remove.mutate({ params: { shopId, timeOffId } });
  };
}
