import { startAt, type Day } from '@aprumo/domain/days';
import type { FieldProblem } from '@aprumo/domain/typed/parsed';
import { parseTime } from '@aprumo/domain/typed/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/use-confirm';
import { useWorkplace } from '../../hooks/use-workplace';
import type { ApiError } from '../../services/api/api-error';

/** Where a visit goes on the agenda. */
export interface Seat {
  barberId: string;
  date: Day;
  time: string;
}

export interface SeatDraft extends Omit<Seat, 'time'> {
  typedTime: string;
  /** Null while the typed time cannot be read. */
  at: { time: string; start: string } | null;
  timeProblem?: FieldProblem;
  change: (part: Partial<Seat>) => void;
}

export function useSeat(first: Seat, onChange: () => void): SeatDraft {
  const { shop } = useWorkplace();
  const [{ barberId, date, time }, setSeat] = useState(first);
  const read = parseTime(time);
  return {
    barberId,
    date,
    typedTime: time,
    at: read.ok
      ? {
          time: read.value,
          start: startAt(date, read.value, shop.utcOffsetMin),
        }
      : null,
    timeProblem: read.ok ? undefined : { code: read.code },
    change(part) {
      setSeat((seat) => ({ ...seat, ...part }));
      onChange();
    },
  };
}

/** Whether a refusal was only about working hours, and staff want the time anyway. */
export function useBookAnyway(): (error: ApiError) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async ({ code }) =>
    code === 'outside_hours' &&
    confirm({
      title: t('visit.seat.outsideTitle'),
      message: t('visit.seat.outsideMessage'),
      confirmLabel: t('visit.seat.outsideConfirm'),
    });
}
