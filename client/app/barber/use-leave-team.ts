import type { Workplace } from '@aprumo/domain/api/auth';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/button';
import { toast } from '../../components/toast';
import { useScheduleWrite } from '../../hooks/use-schedule-write';
import { wordError } from '../../locales/wording';

/** Leaving a shop's team, which asks first. */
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
    onError: (error) => toast.error(wordError(error)),
  });
  return {
    label,
    busy: leave.isPending,
    onPress: () => leave.mutate({ params: { shopId: shop.id } }),
  };
}
