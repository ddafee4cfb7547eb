import { startOfDay, timeOf } from '@aprumo/domain/days';
import { firstName } from '@aprumo/domain/format/text';
import { listFreeStarts } from '@aprumo/domain/schedule/free-starts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/chip';
import { Field } from '../../components/field';
import { Text } from '../../components/text';
import { useAgenda } from '../../hooks/use-agenda';
import { useWorkplace } from '../../hooks/use-workplace';
import { ChoiceStrip } from '../customer/booking/choice-strip';
import type { SlotDraft } from '../visit/use-slot-draft';

interface FreeTimeChoiceProps {
  slot: SlotDraft;
  durationMin: number;
}

/** The times at which `durationMin` fits on the day and with the barber of `slot`. */
export function FreeTimeChoice({
  slot,
  durationMin,
}: FreeTimeChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const { now } = useWorkplace();
  const agenda = useAgenda(slot.date).data;
  const column = agenda?.columns.find(
    ({ barberId }) => barberId === slot.barberId,
  );
  if (!agenda || !column) return null;

  const notBefore = now - startOfDay(slot.date);
  const times = listFreeStarts(
    column,
    agenda.items,
    durationMin,
    notBefore,
  ).map(timeOf);
  const selectedTime = slot.at?.time ?? '';
  const nearestIndex = times.filter((time) => time < selectedTime).length;
  const label = t('agenda.walkIn.freeTimes', { name: firstName(column.name) });
  return (
    <Field label={label}>
      {times.length === 0 ? (
        <Text color="secondary">{t('visit.move.noFreeTimes')}</Text>
      ) : (
        <ChoiceStrip label={label} chosenIndex={nearestIndex}>
          {times.map((time) => (
            <Chip
              key={time}
              label={time}
              selected={time === selectedTime}
              onPress={() => slot.change({ time })}
            />
          ))}
        </ChoiceStrip>
      )}
    </Field>
  );
}
