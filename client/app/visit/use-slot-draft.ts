import { startAt, type Day } from '@aprumo/domain/days';
import type { FieldProblem } from '@aprumo/domain/typed/parsed';
import { parseTime } from '@aprumo/domain/typed/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/use-confirm';
import { useWorkplace } from '../../hooks/use-workplace';
import type { ApiError } from '../../services/api/api-error';

/** Where a visit goes on the agenda. */
export interface Slot {
  barberId: string;
  date: Day;
  time: string;
}

export interface SlotDraft extends Omit<Slot, 'time'> {
  typedTime: string;
  /** Null while the typed time cannot be read. */
  at: { time: string; start: string } | null;
  timeProblem?: FieldProblem;
  change: (part: Partial<Slot>) => void;
}

export function useSlotDraft(
  initialSlot: Slot,
  onChange: () => void,
): SlotDraft {
  const { shop } = useWorkplace();
  const [{ barberId, date, time }, setSlot] = useState(initialSlot);
  const parsed = parseTime(time);
  return {
    barberId,
    date,
    typedTime: time,
    at: parsed.ok
      ? {
          time: parsed.value,
          start: startAt(date, parsed.value, shop.utcOffsetMin),
        }
      : null,
    timeProblem: parsed.ok ? undefined : { code: parsed.code },
    change(part) {
      setSlot((slot) => ({ ...slot, ...part }));
      onChange();
    },
  };
}

/** Resolves to true if the error is `outside_hours` and the user confirms the time. */
export function useConfirmOutsideHours(): (
  error: ApiError,
) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async ({ code }) =>
    code === 'outside_hours' &&
    confirm({
      title: t('visit.slot.outsideTitle'),
      message: t('visit.slot.outsideMessage'),
      confirmLabel: t('visit.slot.outsideConfirm'),
    });
}
