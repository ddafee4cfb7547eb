import type { ShopProfile } from '@aprumo/domain/api/shops';
import {
  nextFreeDay,
  whyNoRoom,
  type BookableDay,
} from '@aprumo/domain/booking-choice';
import { formatShortDay } from '@aprumo/domain/format/days';
import { limits } from '@aprumo/domain/limits';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import type { BookingChoice } from './use-booking-choice';

interface NoRoomCardProps {
  shop: ShopProfile;
  days: BookableDay[];
  day: BookableDay;
  choice: BookingChoice;
  children: ReactNode;
}

/** Why a day has no time, and the ways on from there. */
export function NoRoomCard({
  shop,
  days,
  day,
  choice,
  children,
}: NoRoomCardProps): ReactElement | null {
  const { t } = useTranslation();
  const why = whyNoRoom(shop, day);
  if (!why) return null;

  const next = nextFreeDay(days, day.date);
  const remark = next
    ? shop.closures.find(({ date }) => date === day.date)?.reason
    : t('booking.when.noneFree', { days: limits.bookingHorizonDays });
  const othersMayBeFree =
    why !== 'closed' && choice.barber && choice.ableBarbers.length > 1;
  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="card" align="center">
          {t(`booking.when.noRoom.${why}`)}
        </Text>
        {remark ? (
          <Text color="secondary" align="center">
            {remark}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="sm">
        {next && (
          <Button
            label={t('booking.when.nextFree', {
              day: formatShortDay(next.date),
            })}
            icon="calendar"
            variant="soft"
            small
            onPress={() => choice.chooseDay(next.date)}
          />
        )}
        {othersMayBeFree && (
          <Button
            label={t('booking.when.tryAnyBarber')}
            icon="users"
            variant="outline"
            small
            onPress={() => choice.chooseBarber()}
          />
        )}
        {children}
      </Stack>
    </Card>
  );
}
