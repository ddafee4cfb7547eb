import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import { cancelDeadline } from '@aprumo/domain/visit-actions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/toast';
import { useConfirm } from '../../../components/use-confirm';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../hooks/use-api-mutation';
import { useSetMyVisit } from '../../../hooks/use-my-visits';
import { useNow } from '../../../hooks/use-now';
import { useVisitDay } from './visit-words';

interface VisitChanges {
  cancel: () => Promise<void>;
  cancellation: ApiMutation<'POST /appointments/:appointmentId/status'>;
  reschedule: () => void;
  /** What was asked for with less than 2 hours to go. */
  tooLateTo: 'cancel' | 'move' | null;
  dismiss: () => void;
}

/** Cancelling and rescheduling as a customer. */
export function useVisitChanges(
  visit: AppointmentWithShop,
  onReschedule: (visit: AppointmentWithShop) => void,
): VisitChanges {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setMyVisit = useSetMyVisit();
  const day = useVisitDay(visit);
  const [tooLateTo, setTooLateTo] = useState<VisitChanges['tooLateTo']>(null);
  // The visit's own `actions` are as old as the screen, which may be hours.
  const late = useNow() > cancelDeadline(new Date(visit.start));

  const write = useApiMutation('POST /appointments/:appointmentId/status', {
    onSuccess(cancelled) {
      setMyVisit(cancelled);
      toast.success(t('appointments.cancel.done'));
    },
    onError(error) {
      if (error.code === 'cancel_deadline_passed') setTooLateTo('cancel');
    },
  });

  async function cancel(): Promise<void> {
    if (late) return setTooLateTo('cancel');
    const agreed = await confirm({
      title: t('appointments.cancel.title'),
      message: t('appointments.cancel.message', { day, time: visit.time }),
      confirmLabel: t('appointments.cancel.confirm'),
      cancelLabel: t('appointments.cancel.keep'),
      danger: true,
    });
    if (!agreed) return;
    write.mutate({
      params: { appointmentId: visit.id },
      body: { status: 'cancelled' },
    });
  }

  return {
    cancel,
    cancellation: write,
    reschedule: () => (late ? setTooLateTo('move') : onReschedule(visit)),
    tooLateTo,
    dismiss: () => setTooLateTo(null),
  };
}
