import type { TeamBarber } from '@aprumo/domain/api/team';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/toast';
import { useApi } from '../../../hooks/use-api';
import { useWrite } from '../../../hooks/use-api-mutation';
import { useScheduleWrite } from '../../../hooks/use-schedule-write';
import { useWorkplace } from '../../../hooks/use-workplace';
import { wordError } from '../../../locales/wording';
import { nav } from '../../navigation/nav';

interface Standing {
  label: string;
  busy: boolean;
  toggle: () => void;
}

const UPDATE = 'PATCH /shops/:shopId/barbers/:barberId';
const onError = (error: unknown): void => toast.error(wordError(error));

/**
 * Takes a barber off the agenda, after asking, or puts them on it. No `barber`
 * means the owner, who does not cut.
 */
export function useStanding(barber?: TeamBarber): Standing {
  const { t } = useTranslation();
  const api = useApi();
  const params = { shopId: useWorkplace().shopId, barberId: barber?.id ?? '' };
  const who = !barber || barber.isOwner ? 'ownChair' : 'barber';

  const start = useWrite(
    () =>
      who === 'ownChair'
        ? api.call('POST /shops/:shopId/owner-chair', { params })
        : api.call(UPDATE, { params, body: { active: true } }),
    { onSuccess: () => toast.success(t(`team.${who}.started`)), onError },
  );
  const stop = useScheduleWrite(UPDATE, {
    question: {
      title: t(`team.${who}.stopTitle`, { name: barber?.displayName ?? '' }),
      message: t(`team.${who}.stopMessage`),
      confirmLabel: t(`team.${who}.stop`),
      danger: true,
    },
    onSuccess({ affectedVisits }) {
      toast.success(t(`team.${who}.stopped`));
      if (affectedVisits > 0) nav.go('FlaggedVisits');
    },
    onError,
  });

  return {
    label: t(`team.${who}.${barber?.active ? 'stop' : 'start'}`),
    busy: start.isPending || stop.isPending,
    toggle: () =>
      barber?.active
        ? stop.mutate({ params, body: { active: false } })
        : start.mutate(),
  };
}
