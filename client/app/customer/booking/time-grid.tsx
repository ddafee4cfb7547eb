import {
  byDayPart,
  type BookableDay,
  type DayPart,
} from '@aprumo/domain/booking-choice';
import { startAt } from '@aprumo/domain/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/icon';
import { Grid, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { radii, space } from '../../../theme/tokens';
import { Tile } from './tile';

const icons: Record<DayPart, IconName> = {
  morning: 'sunrise',
  afternoon: 'sun',
  evening: 'moon',
};

interface TimeGridProps {
  day: BookableDay;
  value: string | undefined;
  heldStart?: string;
  onChange: (time: string) => void;
}

export function TimeGrid({
  day,
  value,
  heldStart,
  onChange,
}: TimeGridProps): ReactElement[] {
  const { t } = useTranslation();
  return byDayPart(day.times).map(({ part, times }) => (
    <Stack
      key={part}
      gap="sm"
      role="radiogroup"
      aria-label={t(`booking.when.parts.${part}`)}
      style={styles.part}
    >
      <Row gap="sm">
        <Icon name={icons[part]} size={16} />
        <Text variant="label" color="body">
          {t(`booking.when.parts.${part}`)}
        </Text>
      </Row>
      <Grid columns={4} gap="sm">
        {times.map((time) => (
          <Tile
            key={time}
            chosen={time === value}
            disabled={startAt(day.date, time, day.utcOffsetMin) === heldStart}
            onPress={() => onChange(time)}
            style={styles.time}
          >
            <Text
              variant="label"
              color={time === value ? 'inverse' : 'heading'}
              align="center"
              tabular
              maxFontSizeMultiplier={1.6}
            >
              {time}
            </Text>
          </Tile>
        ))}
      </Grid>
    </Stack>
  ));
}

const styles = StyleSheet.create({
  part: { marginTop: space.xs },
  time: { borderRadius: radii.sm },
});
