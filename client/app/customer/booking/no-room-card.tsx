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
import { ShopContact } from '../appointments/shop-contact';
import type { BookingChoice } from './use-booking-choice';

interface NoRoomCardProps {
  shop: ShopProfile;
  days: BookableDay[];
  day: BookableDay;
  choice: BookingChoice;
  children: ReactNode;
}

/** Why `day` has no free time, with the alternatives. */
export function NoRoomCard({
  shop,
  days,
  day,
  choice,
  children,
}: NoRoomCardProps): ReactElement | null {
  const { t } = useTranslation();
  const reason = whyNoRoom(shop, day);
  if (!reason) return null;

  const nextDay = nextFreeDay(days, day.date);
  const hintText = nextDay
    ? shop.closures.find(({ date }) => date === day.date)?.reason
    : t('booking.when.noneFree', { days: limits.bookingHorizonDays });
  const othersMayBeFree =
    reason !== 'closed' && choice.barber && choice.ableBarbers.length > 1;
  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="card" align="center">
          {t(`booking.when.noRoom.${reason}`)}
        </Text>
        {hintText ? (
          <Text color="secondary" align="center">
            {hintText}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="sm">
        {nextDay && (
          <Button
            label={t('booking.when.nextFree', {
              day: formatShortDay(nextDay.date),
            })}
            icon="calendar"
            variant="soft"
            small
            onPress={() => choice.chooseDay(nextDay.date)}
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
      {!nextDay && <ShopContact phone={shop.phone} />}
    </Card>
  );
}
