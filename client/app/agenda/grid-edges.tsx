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

function ColumnHeading({
  column,
  name,
  width,
}: {
  column: AgendaColumn;
  name: string;
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const isWorking = column.active && column.open.length > 0;
  return (
    <Row gap="xs" justify="center" style={[styles.name, { width }]}>
      {width >= AVATAR_COLUMN_WIDTH && (
        <Avatar name={column.name} photo={column.photo} size={28} />
      )}
      <View style={styles.nameText}>
        <GridText
          role="heading"
          aria-level={2}
          weight="semibold"
          color={isWorking ? 'heading' : 'secondary'}
          align="center"
          numberOfLines={isWorking ? 2 : 1}
        >
          {name}
        </GridText>
        {!isWorking && (
          <GridText weight="regular" align="center">
            {t(column.active ? 'hours.barber.closed' : 'agenda.inactive')}
          </GridText>
        )}
      </View>
    </Row>
  );
}

export function BarberNames({
  columns,
  scale,
}: {
  columns: AgendaColumn[];
  scale: GridScale;
}): ReactElement[] {
  const names = columns.map(({ name }) => name);
  return columns.map((column) => (
    <ColumnHeading
      key={column.barberId}
      column={column}
      name={shortName(column.name, names)}
      width={scale.columnWidth}
    />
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
