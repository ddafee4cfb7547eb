import type { AgendaColumn } from '@aprumo/domain/api/agenda';
import { timeOf } from '@aprumo/domain/days';
import { shortName } from '@aprumo/domain/format/text';
import { HOUR_MIN, gridRows } from '@aprumo/domain/schedule/day-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/avatar';
import { Row } from '../../components/layout';
import { styles } from './day-grid-styles';
import type { GridScale } from './grid-scale';
import { GridText } from './grid-text';

/** A narrower column keeps its room for the name. */
const AVATAR_COLUMN_WIDTH = 104;
/** The minutes that one label of the hours is high. */
const LABEL_MIN = 9;

export function BarberNames({
  columns,
  scale,
}: {
  columns: AgendaColumn[];
  scale: GridScale;
}): ReactElement[] {
  const { t } = useTranslation();
  const names = columns.map(({ name }) => name);
  function formatHeading(
    name: string,
    active: boolean,
    isDayOff: boolean,
  ): string {
    const heading = shortName(name, names);
    if (!active) return `${heading}\n${t('agenda.inactive')}`;
    return isDayOff ? `${heading}\n${t('hours.barber.closed')}` : heading;
  }

  return columns.map(({ barberId, name, photo, active, open }) => (
    <Row
      key={barberId}
      gap="xs"
      justify="center"
      style={[styles.name, { width: scale.columnWidth }]}
    >
      {scale.columnWidth >= AVATAR_COLUMN_WIDTH && (
        <Avatar name={name} photo={photo} size={28} />
      )}
      <GridText
        role="heading"
        aria-level={2}
        weight="semibold"
        color={active && open.length > 0 ? 'heading' : 'secondary'}
        align="center"
        numberOfLines={2}
      >
        {formatHeading(name, active, open.length === 0)}
      </GridText>
    </Row>
  ));
}

/** `now` is null unless it falls within the grid. */
export function HourLabels({
  scale,
  now,
}: {
  scale: GridScale;
  now: number | null;
}): ReactElement {
  const clearOfNow = ({ start }: { start: number }): boolean =>
    now === null || Math.abs(start + LABEL_MIN / 2 - now) > LABEL_MIN;
  return (
    <>
      {gridRows(scale.hours)
        .filter(clearOfNow)
        .map((row) => (
          <View key={row.start} style={[styles.hour, scale.getBounds(row)]}>
            <GridText
              tabular
              {...(row.start % HOUR_MIN === 0
                ? { weight: 'semibold', color: 'body' }
                : { weight: 'regular' })}
            >
              {timeOf(row.start)}
            </GridText>
          </View>
        ))}
      {now !== null && (
        <View
          style={[
            styles.nowLabel,
            { top: scale.getBounds({ start: now, end: now }).top },
          ]}
        >
          <GridText weight="semibold" color="inverse" tabular>
            {timeOf(now)}
          </GridText>
        </View>
      )}
    </>
  );
}
