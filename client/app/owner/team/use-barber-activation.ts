import type { TeamBarber } from '@aprumo/domain/api/team';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/show-error-toast';
import { toast } from '../../../components/toast';
import { useApi } from '../../../hooks/use-api';
import { useWrite } from '../../../hooks/use-api-mutation';
import { useScheduleWrite } from '../../../hooks/use-schedule-write';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';

interface BarberActivation {
  label: string;
  busy: boolean;
  toggle: () => void;
}

const UPDATE_BARBER_CALL = 'PATCH /shops/:shopId/barbers/:barberId';

/**
 * Deactivates `barber` after a confirmation, or reactivates them. An undefined
 * `barber` is the owner without an active membership.
 */
export function useBarberActivation(barber?: TeamBarber): BarberActivation {
  const { t } = useTranslation();
  const api = useApi();
  const params = { shopId: useWorkplace().shopId, barberId: barber?.id ?? '' };
  const localeKey = !barber || barber.isOwner ? 'ownChair' : 'barber';

  const activate = useWrite(
    () =>
      localeKey === 'ownChair'
        ? api.call('POST /shops/:shopId/owner-chair', { params })
        : api.call(UPDATE_BARBER_CALL, { params, body: { active: true } }),
    {
      onSuccess: () => toast.success(t(`team.${localeKey}.started`)),
      onError: showErrorToast,
    },
  );
  const deactivate = useScheduleWrite(UPDATE_BARBER_CALL, {
    question: {
      title: t(`team.${localeKey}.stopTitle`, {
        name: barber?.displayName ?? '',
      }),
      message: t(`team.${localeKey}.stopMessage`),
      confirmLabel: t(`team.${localeKey}.stop`),
      danger: true,
    },
    onSuccess({ affectedVisits }) {
      toast.success(t(`team.${localeKey}.stopped`));
      if (affectedVisits > 0) nav.go('FlaggedVisits');
    },
    onError: showErrorToast,
  });

  return {
    label: t(`team.${localeKey}.${barber?.active ? 'stop' : 'start'}`),
    busy: activate.isPending || deactivate.isPending,
    toggle: () =>
      barber?.active
        ? deactivate.mutate({ params, body: { active: false } })
        : activate.mutate(),
  };
}
