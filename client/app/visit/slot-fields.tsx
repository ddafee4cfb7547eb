import type { AgendaColumn } from '@aprumo/domain/api/agenda';
import type { Appointment } from '@aprumo/domain/api/appointments';
import { addDays } from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import { isDay } from '@aprumo/domain/periods';
import { columnObstacle, spanOf } from '@aprumo/domain/schedule/day-grid';
import { shortName } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/banner';
import { Chip } from '../../components/chip';
import { DateField } from '../../components/date-field';
import { Field } from '../../components/field';
import { Row } from '../../components/layout';
import { QueryView } from '../../components/query-view';
import { TimeField } from '../../components/typed-fields';
import { WriteError } from '../../components/write-error';
import { useAgenda } from '../../hooks/use-agenda';
import type { Write } from '../../hooks/use-api-mutation';
import { useWorkplace } from '../../hooks/use-workplace';
import { ChoiceStrip } from '../customer/booking/choice-strip';
import type { SlotDraft } from './use-slot-draft';

interface BarberChoiceProps {
  slot: SlotDraft;
  serviceIds: string[];
  durationMin: number;
  /** The visit being moved, which is excluded from the overlap check. */
  moving?: Appointment;
  /** Wraps the chips for any team size, where the form has no other field. */
  alwaysWrap?: boolean;
}

/** More chips than this scroll horizontally, which keeps the other fields in view. */
const MAX_WRAPPED_BARBERS = 6;

/** The active barbers, each marked free or not at the chosen time. */
export function BarberChoice({
  slot,
  serviceIds,
  durationMin,
  moving,
  alwaysWrap,
}: BarberChoiceProps): ReactElement {
  const { t } = useTranslation();
  const agenda = useAgenda(slot.date, { keepPrevious: true });
  const barbers = agenda.data?.columns.filter(({ active }) => active) ?? [];
  const visits = agenda.data?.items.filter(({ id }) => id !== moving?.id) ?? [];

  function formatChipLabel(barber: AgendaColumn): string {
    const name = shortName(
      barber.name,
      barbers.map((other) => other.name),
    );
    if (!slot.at) return name;
    const obstacle = columnObstacle(
      barber,
      visits,
      spanOf({ time: slot.at.time, durationMin }),
      barber.barberId === moving?.barberId ? [] : serviceIds,
    );
    if (!obstacle) return t('visit.slot.free', { name });
    const isWorking = obstacle === 'taken' || obstacle === 'service';
    return t(`visit.slot.${isWorking ? obstacle : 'away'}`, { name });
  }

  const label = t('visit.slot.barber');
  const selectedIndex = barbers.findIndex(
    ({ barberId }) => barberId === slot.barberId,
  );
  const chips = barbers.map((barber, index) => (
    <Chip
      key={barber.barberId}
      label={formatChipLabel(barber)}
      selected={index === selectedIndex}
      onPress={() => slot.change({ barberId: barber.barberId })}
    />
  ));
  return (
    <Field label={label}>
      <QueryView query={agenda}>
        {() =>
          alwaysWrap || barbers.length <= MAX_WRAPPED_BARBERS ? (
            <Row gap="sm" wrap role="radiogroup" aria-label={label}>
              {chips}
            </Row>
          ) : (
            <ChoiceStrip label={label} chosenIndex={selectedIndex}>
              {chips}
            </ChoiceStrip>
          )
        }
      </QueryView>
    </Field>
  );
}

export function WhenFields({ slot }: { slot: SlotDraft }): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  return (
    <Row align="flex-start">
      <DateField
        label={t('visit.slot.date')}
        value={slot.date}
        min={today}
        max={addDays(today, limits.bookingHorizonDays)}
        grow
        onChange={(date) => isDay(date) && slot.change({ date })}
      />
      <View style={styles.time}>
        <TimeField
          label={t('visit.slot.time')}
          value={slot.typedTime}
          error={slot.timeProblem}
          onChangeText={(time) => slot.change({ time })}
        />
      </View>
    </Row>
  );
}

interface SlotErrorProps<Result, Input> {
  write: Write<Result, Input>;
  fields?: string[];
}

/** Staff type any time, so a taken one was not "just" taken. Hours are asked about instead. */
export function SlotError<Result, Input>(
  props: SlotErrorProps<Result, Input>,
): ReactElement | null {
  const { t } = useTranslation();
  switch (props.write.error?.code) {
    case 'outside_hours':
      return null;
    case 'slot_taken':
      return <Banner tone="danger" message={t('visit.slot.overlaps')} />;
    default:
      return <WriteError {...props} />;
  }
}

const styles = StyleSheet.create({ time: { width: '40%' } });
