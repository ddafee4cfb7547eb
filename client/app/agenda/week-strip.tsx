import type { Agenda } from '@aprumo/domain/api/agenda';
import { addDays, eachDay, weekdayOf, type Day } from '@aprumo/domain/days';
import {
  dayOfMonth,
  formatLongDay,
  formatMonth,
  weekdayShort,
} from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import { isDay, periodOf } from '@aprumo/domain/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Row, Stack } from '../../components/layout';
import { Tap } from '../../components/tap';
import { Text } from '../../components/text';
import { DateTimePicker } from '../../components/date-time-picker';
import { colors, palettes, radii, sizes, space } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { TEXT_GROWTH } from './grid-scale';

interface DayTileProps {
  day: Day;
  visitCount?: number;
  selected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayTile({
  day,
  visitCount,
  selected,
  isToday,
  onPress,
}: DayTileProps): ReactElement {
  const { t } = useTranslation();
  const countLabel =
    visitCount === undefined ? [] : [t('agenda.visits', { count: visitCount })];
  const unselectedColor = isToday ? 'accent' : undefined;
  const textProps = {
    color: selected ? 'inverse' : unselectedColor,
    maxFontSizeMultiplier: TEXT_GROWTH,
  } as const;
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      aria-label={[formatLongDay(day), ...countLabel].join(', ')}
      onPress={onPress}
      style={[
        styles.tile,
        isToday && styles.today,
        selected && styles.selected,
      ]}
    >
      <Text variant="caption" {...textProps}>
        {isToday ? t('common.today') : capitalize(weekdayShort(weekdayOf(day)))}
      </Text>
      <Text variant="card" weight="bold" tabular {...textProps}>
        {dayOfMonth(day)}
      </Text>
      <View style={[styles.count, Boolean(visitCount) && styles.countFilled]}>
        <Text
          variant="caption"
          weight="semibold"
          color="accent"
          tabular
          allowFontScaling={false}
        >
          {visitCount || ''}
        </Text>
      </View>
    </Tap>
  );
}

interface WeekStripProps {
  date: Day;
  today: Day;
  week?: Agenda['week'];
  onChange: (date: Day) => void;
}

export function WeekStrip({
  date,
  today,
  week,
  onChange,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const { from, to } = periodOf('week', date);
  return (
    <Stack gap="none" style={styles.strip}>
      <Row gap="none" justify="space-between">
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('agenda.previousWeek')}
          onPress={() => onChange(addDays(date, -7))}
        />
        <DateTimePicker
          mode="date"
          label={t('agenda.chooseDay')}
          value={date}
          onChange={(day) => isDay(day) && onChange(day)}
        >
          <Row gap="xs" style={styles.month}>
            <Text variant="label" maxFontSizeMultiplier={TEXT_GROWTH}>
              {capitalize(formatMonth(date))}
            </Text>
            <Icon name="chevron-down" size={16} />
          </Row>
        </DateTimePicker>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('agenda.nextWeek')}
          onPress={() => onChange(addDays(date, 7))}
        />
      </Row>
      <Row gap="xs" role="radiogroup" aria-label={t('agenda.week')}>
        {eachDay(from, to).map((day) => (
          <DayTile
            key={day}
            day={day}
            visitCount={week?.find((counted) => counted.date === day)?.visits}
            selected={day === date}
            isToday={day === today}
            onPress={() => onChange(day)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const { shop } = palettes;

const styles = StyleSheet.create({
  // Negative margins fit seven touch targets and leave more height for the grid.
  strip: {
    marginHorizontal: -space.sm,
    marginTop: -space.md,
    marginBottom: -space.xs,
  },
  month: { minHeight: sizes.touch, paddingHorizontal: space.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  today: { borderColor: shop.main },
  selected: { borderColor: shop.main, backgroundColor: shop.main },
  count: {
    minWidth: space.xl,
    height: typography.caption.lineHeight,
    marginBottom: space.xxs,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
  },
  countFilled: { backgroundColor: shop.tint },
});
