import type { Appointment } from '@aprumo/domain/api/appointments';
import type { Sent } from '@aprumo/domain/api/types';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { useConfirm } from '../../components/use-confirm';
import { useApiMutation, type ApiMutation } from '../../hooks/use-api-mutation';
import { useService } from '../../services/services';

const CALL = 'POST /appointments/:appointmentId/status';

export type Completion = Omit<Sent<typeof CALL, 'body'>, 'status'>;

export interface StatusMoves {
  complete: (completion?: Completion) => void;
  cancel: () => Promise<void>;
  markNoShow: () => Promise<void>;
  revert: () => Promise<void>;
  write: ApiMutation<typeof CALL>;
}

const wording = {
  cancelled: 'cancel',
  no_show: 'noShow',
  booked: 'revert',
} as const;

/** Staff's changes of status. All but completing ask first. */
export function useVisitStatus(
  visit: Appointment,
  onDone?: () => void,
): StatusMoves {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const haptics = useService('haptics');
  const params = { appointmentId: visit.id };
  const write = useApiMutation(CALL, {
    onSuccess({ status }) {
      haptics.success();
      toast.success(
        t(
          status === 'completed'
            ? 'visit.bill.completed'
            : `visit.${wording[status]}.done`,
        ),
      );
      onDone?.();
    },
  });

  async function askThenSet(status: keyof typeof wording): Promise<void> {
    const confirmed = await confirm({
      title: t(`visit.${wording[status]}.title`),
      message: t(`visit.${wording[status]}.message`, {
        name: visit.customerName,
      }),
      confirmLabel: t(`visit.${wording[status]}.confirm`),
      danger: status !== 'booked',
    });
    if (confirmed) write.mutate({ params, body: { status } });
  }

  return {
    complete: (completion) =>
      write.mutate({ params, body: { ...completion, status: 'completed' } }),
    cancel: () => askThenSet('cancelled'),
    markNoShow: () => askThenSet('no_show'),
    revert: () => askThenSet('booked'),
    write,
  };
}
