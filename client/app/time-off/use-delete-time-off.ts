import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/show-error-toast';
import { toast } from '../../components/toast';
import { useConfirm } from '../../components/use-confirm';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useWorkplace } from '../../hooks/use-workplace';

/** Deletes time off after a confirmation whose message starts with `description`. */
export function useDeleteTimeOff(): (
  timeOffId: string,
  description: string,
) => Promise<void> {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const confirm = useConfirm();
  const remove = useApiMutation('DELETE /shops/:shopId/time-off/:timeOffId', {
    onSuccess: () => toast.success(t('team.timeOff.freed')),
    onError: showErrorToast,
  });

  return async (timeOffId, description) => {
    const confirmed = await confirm({
      title: t('team.timeOff.freeTitle'),
      message: `${description}\n${t('team.timeOff.freeMessage')}`,
      confirmLabel: t('team.timeOff.free'),
    });
    if (confirmed) remove.mutate({ params: { shopId, timeOffId } });
  };
}
