import type { AgendaColumn } from '@aprumo/domain/api/agenda';
import {
  DAY_MIN,
  dayOf,
  startOfDay,
  timeOf,
  type Day,
  type WallMinute,
} from '@aprumo/domain/days';
import { formatPeriod } from '@aprumo/domain/format/days';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { Animated } from 'react-native';
import { Tap } from '../../components/tap';
import { useWorkplace } from '../../hooks/use-workplace';
import { useDeleteTimeOff } from '../time-off/use-delete-time-off';
import { styles } from './day-grid-styles';
import type { GridScale } from './grid-scale';
import { GridText } from './grid-text';
import { Hatch } from './hatch';
import { StickyLabel } from './sticky-label';

interface TimeOffBlockProps {
  timeOff: AgendaColumn['timeOff'][number];
  barberName: string;
  date: Day;
  scale: GridScale;
  scrollY: Animated.Value;
}

function formatRange(start: WallMinute, end: WallMinute): string {
  return end - start >= DAY_MIN
    ? formatPeriod(dayOf(start), dayOf(end - 1))
    : t('hours.span', { from: timeOf(start), to: timeOf(end) });
}

/** A barber's time off in the grid. Until it ends, a tap offers to delete it. */
export function TimeOffBlock({
  timeOff,
  barberName,
  date,
  scale,
  scrollY,
}: TimeOffBlockProps): ReactElement {
  const { now } = useWorkplace();
  const deleteTimeOff = useDeleteTimeOff();
  const midnight = startOfDay(date);
  const reason = timeOff.reason ?? t('agenda.timeOff');
  const label = t('agenda.timeOffOf', {
    reason,
    name: barberName,
    range: formatRange(midnight + timeOff.start, midnight + timeOff.end),
  });
  return (
    <Tap
      aria-label={label}
      disabled={midnight + timeOff.end <= now}
      onPress={() => void deleteTimeOff(timeOff.id, label)}
      style={[styles.timeOff, scale.getBounds(timeOff)]}
    >
      <Hatch />
      <StickyLabel span={timeOff} scale={scale} scrollY={scrollY}>
        <GridText color="body" numberOfLines={2}>
          {reason}
        </GridText>
      </StickyLabel>
    </Tap>
  );
}
