import type { AgendaColumn } from '@aprumo/domain/api/agenda';
import type { Appointment } from '@aprumo/domain/api/appointments';
import {
  startOfDay,
  timeOf,
  type Day,
  type WallMinute,
} from '@aprumo/domain/days';
import { emptySlots } from '@aprumo/domain/schedule/day-grid';
import { overlaps, subtract } from '@aprumo/domain/schedule/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type Animated } from 'react-native';
import { Icon } from '../../components/icon';
import { Tap } from '../../components/tap';
import type { Slot } from '../visit/use-slot-draft';
import { layoutBlocks } from './block-layout';
import { styles } from './day-grid-styles';
import type { GridScale } from './grid-scale';
import { GridText } from './grid-text';
import { Hatch } from './hatch';
import { TimeOffBlock } from './time-off-block';
import { VisitBlock } from './visit-block';

export interface GridTaps {
  onVisit: (id: string) => void;
  /** Left out where nothing can be booked. */
  onSlot?: (slot: Slot) => void;
}

interface BarberColumnProps extends GridTaps {
  column: AgendaColumn;
  visits: Appointment[];
  date: Day;
  now: WallMinute;
  scale: GridScale;
  scrollY: Animated.Value;
}

export function BarberColumn({
  column,
  visits,
  date,
  now,
  scale,
  scrollY,
  onVisit,
  onSlot,
}: BarberColumnProps): ReactElement {
  const { t } = useTranslation();
  const { barberId, name, open } = column;
  const nowMinute = now - startOfDay(date);
  const innerWidth = scale.columnWidth - styles.column.borderRightWidth;
  const visibleTimeOff = column.timeOff.filter((span) =>
    overlaps(span, scale.hours),
  );
  const slots =
    onSlot && column.active ? emptySlots(column, visits, scale.hours) : [];
  return (
    <View style={[styles.column, { width: scale.columnWidth }]}>
      {subtract([scale.hours], open).map((closedSpan) => (
        <View
          key={closedSpan.start}
          style={[styles.cell, scale.getBounds(closedSpan)]}
        >
          <Hatch />
          {closedSpan.end === open[1]?.start && (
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
            style={[styles.cell, scale.getBounds(slot)]}
          >
            {slot.working && slot.end > nowMinute && (
              <Icon name="plus" size={14} color="faint" />
            )}
          </Tap>
        );
      })}
      {visibleTimeOff.map((timeOff) => (
        <TimeOffBlock
          key={timeOff.id}
          timeOff={timeOff}
          barberName={name}
          date={date}
          scale={scale}
          scrollY={scrollY}
        />
      ))}
      {layoutBlocks(visits, innerWidth, nowMinute).map((block) => (
        <VisitBlock
          key={block.visit.id}
          block={block}
          scale={scale}
          scrollY={scrollY}
          now={now}
          onPress={() => onVisit(block.visit.id)}
        />
      ))}
    </View>
  );
}
