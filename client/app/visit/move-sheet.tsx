import type { Appointment } from '@aprumo/domain/api/appointments';
import { wallMinuteAt } from '@aprumo/domain/days';
import { formatShortDay } from '@aprumo/domain/format/days';
import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { IconRow } from '../../components/detail-rows';
import { QueryView } from '../../components/query-view';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { toast } from '../../components/toast';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useWorkplace } from '../../hooks/use-workplace';
import { TimeGrid } from '../customer/booking/time-grid';
import { BarberChoice, SlotError, WhenFields } from './slot-fields';
import {
  useConfirmOutsideHours,
  useSlotDraft,
  type SlotDraft,
} from './use-slot-draft';
import { personOf } from './visit-look';

function FreeTimes({
  visit,
  slot,
}: {
  visit: Appointment;
  slot: SlotDraft;
}): ReactElement {
  const { t } = useTranslation();
  const { now } = useWorkplace();
  const availability = useApiQuery(
    'GET /appointments/:appointmentId/availability',
    {
      params: { appointmentId: visit.id },
      query: { barberId: slot.barberId },
    },
  );
  return (
    <QueryView query={availability}>
      {({ days }) => {
        const day = days.find(({ date }) => date === slot.date);
        const times = day?.times.filter(
          (time) => wallMinuteAt(day.date, time) > now - limits.slotStepMin,
        );
        return day && times?.length ? (
          <TimeGrid
            day={{ ...day, times }}
            value={slot.at?.time}
            onChange={(time) => slot.change({ time })}
          />
        ) : (
          <Text color="secondary">{t('visit.move.noFreeTimes')}</Text>
        );
      }}
    </QueryView>
  );
}

interface MoveSheetProps {
  visit: Appointment;
  /** Keeps the day and the time. */
  barberOnly?: boolean;
  onClose: () => void;
  onMoved?: () => void;
}

/** The form that changes the start, the barber or both of `visit`. */
export function MoveSheet({
  visit,
  barberOnly,
  onClose,
  onMoved = onClose,
}: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const confirmOutsideHours = useConfirmOutsideHours();
  const move = useApiMutation('POST /appointments/:appointmentId/reschedule', {
    onSuccess({ start, barberName }) {
      toast.success(
        start === visit.start
          ? t('visit.move.reassigned', { name: barberName })
          : t('visit.move.moved'),
      );
      onMoved();
    },
    async onError(error, { params, body }): Promise<void> {
      if (await confirmOutsideHours(error))
        move.mutate({ params, body: { ...body, outsideHours: true } });
    },
  });
  // Nothing can be booked before today, so a visit left open there changes day too.
  const isPastDay = visit.date < today;
  const keepsTime = barberOnly && !isPastDay;
  const slot = useSlotDraft(
    { ...visit, date: isPastDay ? today : visit.date },
    () => move.isError && move.reset(),
  );
  const { at, barberId } = slot;
  const newTime = at && at.start !== visit.start ? at.time : null;

  // Confirming a flagged visit unchanged keeps it outside the working hours.
  const isUnchanged = !newTime && barberId === visit.barberId && !visit.flag;
  const needsBarber = visit.flag === 'inactive' && barberId === visit.barberId;

  const submitMove = (): void => {
    if (!at) return;
    move.mutate({
      params: { appointmentId: visit.id },
      body: { start: at.start, barberId },
    });
  };
  const footer = (
    <>
      <SlotError write={move} />
      <Button
        label={
          newTime
            ? t('visit.move.confirm', {
                day: formatShortDay(slot.date),
                time: newTime,
              })
            : t('common.confirm')
        }
        busy={move.isPending}
        disabled={!at || isUnchanged || needsBarber}
        onPress={submitMove}
      />
    </>
  );
  return (
    <Sheet
      title={t(barberOnly ? 'visit.move.reassign' : 'visit.move.action')}
      subtitle={t('visit.move.now', {
        name: personOf(visit),
        day: formatShortDay(visit.date),
        time: visit.time,
      })}
      tall={!keepsTime}
      footer={footer}
      onClose={onClose}
    >
      {visit.actions.includes('reassign') && (
        <BarberChoice
          slot={slot}
          serviceIds={visit.services.map(({ serviceId }) => serviceId)}
          durationMin={visit.durationMin}
          moving={visit}
          alwaysWrap={keepsTime}
        />
      )}
      {!keepsTime && (
        <>
          <WhenFields slot={slot} />
          {needsBarber ? (
            <Text color="secondary">{t('visit.move.chooseBarber')}</Text>
          ) : (
            <FreeTimes visit={visit} slot={slot} />
          )}
        </>
      )}
      {visit.customerId ? (
        <IconRow icon="bell" color="secondary">
          {t('visit.move.customerIsTold')}
        </IconRow>
      ) : null}
    </Sheet>
  );
}
