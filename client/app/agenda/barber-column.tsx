import type { AgendaColumn } from '@aprumo/domain/api/agenda';
import type { Appointment } from '@aprumo/domain/api/appointments';
import {
  dayOf,
  startOfDay,
  timeOf,
  type Day,
  type WallMinute,
} from '@aprumo/domain/days';
import { formatShortDate } from '@aprumo/domain/format/days';
import { blocks, emptySlots } from '@aprumo/domain/schedule/day-grid';
import { subtract } from '@aprumo/domain/schedule/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Tap } from '../../components/tap';
import { useFreeTimeOff } from '../time-off/use-free-time-off';
import type { Seat } from '../visit/use-seat';
import { styles } from './day-grid-styles';
import type { GridScale } from './grid-scale';
import { GridText } from './grid-text';
import { Hatch } from './hatch';
import { VisitBlock } from './visit-block';

export interface GridTaps {
  onVisit: (id: string) => void;
  /** Left out where nothing can be booked. */
  onSlot?: (seat: Seat) => void;
}

interface BarberColumnProps extends GridTaps {
  column: AgendaColumn;
  visits: Appointment[];
  date: Day;
  now: WallMinute;
  scale: GridScale;
}

function TimeOffBlock({
  timeOff,
  column,
  date,
  scale,
  onSlot,
}: BarberColumnProps & {
  timeOff: AgendaColumn['timeOff'][number];
}): ReactElement {
  const { t } = useTranslation();
  const free = useFreeTimeOff();
  const reason = timeOff.reason ?? t('agenda.timeOff');
  const moment = (minute: number): string => {
    const at = startOfDay(date) + minute;
    return dayOf(at) === date
      ? timeOf(at)
      : `${formatShortDate(dayOf(at))} ${timeOf(at)}`;
  };
  const label = t('agenda.timeOffOf', {
    reason,
    name: column.name,
    from: moment(timeOff.start),
    to: moment(timeOff.end),
  });
  return (
    <Tap
      aria-label={label}
      disabled={!onSlot}
      onPress={() => void free(timeOff.id, label)}
      style={[styles.timeOff, scale.place(timeOff)]}
    >
      <Hatch />
      <GridText color="body" numberOfLines={2}>
        {reason}
      </GridText>
    </Tap>
  );
}

export function BarberColumn(props: BarberColumnProps): ReactElement {
  const { column, visits, date, now, scale, onVisit, onSlot } = props;
  const { t } = useTranslation();
  const { barberId, name, open } = column;
  const slots =
    onSlot && column.active ? emptySlots(column, visits, scale.hours) : [];
  return (
    <View style={[styles.column, { width: scale.columnWidth }]}>
      {subtract([scale.hours], open).map((away) => (
        <View key={away.start} style={[styles.cell, scale.place(away)]}>
          <Hatch />
          {away.end === open[1]?.start && (
            <GridText style={styles.onHatch}>{t('agenda.break')}</GridText>
          )}
        </View>
      ))}
      {slots.map((slot) => {
        const time = timeOf(slot.start);
        return (
          <Tap
            key={time}
            aria-label={t(slot.working ? 'agenda.slot' : 'agenda.slotOutside', {
              name,
              time,
            })}
            onPress={() => onSlot?.({ barberId, date, time })}
            style={[styles.cell, scale.place(slot)]}
          >
            {slot.working && startOfDay(date) + slot.end > now && (
              <Icon name="plus" size={14} color="faint" />
            )}
          </Tap>
        );
      })}
      {column.timeOff.map((timeOff) => (
        <TimeOffBlock key={timeOff.id} timeOff={timeOff} {...props} />
      ))}
      {blocks(visits).map((block) => (
        <VisitBlock
          key={block.visit.id}
          block={block}
          scale={scale}
          now={now}
          onPress={() => onVisit(block.visit.id)}
        />
      ))}
    </View>
  );
}
