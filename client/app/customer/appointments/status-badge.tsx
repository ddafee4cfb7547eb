import type { Appointment } from '@aprumo/domain/api/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import type { Tone } from '../../../theme/accent';
import { useIsUpcoming } from './use-is-upcoming';

const tones = {
  booked: 'success',
  over: 'neutral',
  completed: 'completed',
  no_show: 'warning',
  cancelled: 'neutral',
  cancelledByShop: 'danger',
} satisfies Record<string, Tone>;

/** A visit's status as its customer reads it. */
export function StatusBadge({ visit }: { visit: Appointment }): ReactElement {
  const { t } = useTranslation();
  const upcoming = useIsUpcoming(visit);
  let status: keyof typeof tones = visit.status;
  if (visit.cancelledBy === 'shop') status = 'cancelledByShop';
  if (status === 'booked' && !upcoming) status = 'over';
  return (
    <Badge label={t(`appointments.status.${status}`)} tone={tones[status]} />
  );
}
