import type { Workplace } from '@aprumo/domain/api/auth';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/button';
import { showErrorToast } from '../../components/show-error-toast';
import { toast } from '../../components/toast';
import { useScheduleWrite } from '../../hooks/use-schedule-write';

/** The action that leaves the team of `shop`, after a confirmation. */
export function useLeaveTeam(shop: Workplace, onLeft?: () => void): Action {
  const { t } = useTranslation();
  const label = t('team.leave.action');
  const leave = useScheduleWrite('POST /shops/:shopId/leave', {
    question: {
      title: t('team.leave.title', { shop: shop.name }),
      message: t('team.leave.message'),
      confirmLabel: label,
      danger: true,
    },
    onSuccess() {
      toast.success(t('team.leave.done'));
      onLeft?.();
    },
    onError: showErrorToast,
  });
  return {
    label,
    busy: leave.isPending,
    onPress: () => leave.mutate({ params: { shopId: shop.id } }),
  };
}
