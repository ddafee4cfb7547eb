import type { ShopProfile } from '@aprumo/domain/api/shops';
import { whyNoRoom, type BookableDay } from '@aprumo/domain/booking-choice';
import { weekdayOf, type Day } from '@aprumo/domain/days';
import {
  dayOfMonth,
  formatRelativeDay,
  monthShort,
  weekdayShort,
} from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/text';
import { colors, space } from '../../../theme/tokens';
import { ChoiceStrip } from './choice-strip';
import { Tile } from './tile';

interface DayStripProps {
  shop: ShopProfile;
  days: BookableDay[];
  value: BookableDay;
  onChange: (date: Day) => void;
}

/** A closed or full day says so before it is tapped. */
export function DayStrip({
  shop,
  days,
  value,
  onChange,
}: DayStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceStrip
      label={t('booking.when.days')}
      chosenIndex={days.indexOf(value)}
    >
      {days.map((day) => {
        const { date } = day;
        const noRoom = whyNoRoom(shop, day);
        const remark = noRoom && t(`booking.when.tile.${noRoom}`);
        const onAccent = day === value ? 'inverse' : undefined;
        return (
          <Tile
            key={date}
            chosen={day === value}
            aria-label={[formatRelativeDay(date, shop.today), remark]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onChange(date)}
            style={[styles.day, noRoom && styles.noRoom]}
          >
            <Text variant="caption" weight="medium" color={onAccent}>
              {date === shop.today
                ? t('common.today')
                : capitalize(weekdayShort(weekdayOf(date)))}
            </Text>
            <Text
              variant="figure"
              weight={noRoom ? 'medium' : 'bold'}
              color={onAccent ?? (noRoom ? 'secondary' : 'heading')}
              tabular
            >
              {dayOfMonth(date)}
            </Text>
            <Text
              variant="caption"
              color={onAccent ?? (noRoom === 'full' ? 'warning' : 'secondary')}
            >
              {remark ?? monthShort(date)}
            </Text>
          </Tile>
        );
      })}
    </ChoiceStrip>
  );
}

const styles = StyleSheet.create({
  day: {
    minWidth: 64,
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
  },
  noRoom: {
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.page,
  },
});
