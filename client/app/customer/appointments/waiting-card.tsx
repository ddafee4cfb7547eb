import type { WaitingEntry } from '@aprumo/domain/api/waiting-list';
import { formatLongDay } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Row } from '../../../components/layout';
import { useLeaveWaitingList } from '../../../hooks/use-waiting-list';
import type { BookingSelection } from '../booking/booking-form';
import { DateRow } from './date-row';
import { ShopHeading } from './shop-heading';

export interface WaitingCardProps {
  entry: WaitingEntry;
  onOpenBooking: (shopId: string, selection: BookingSelection) => void;
}

export function WaitingCard({
  entry,
  onOpenBooking,
}: WaitingCardProps): ReactElement {
  const { t } = useTranslation();
  const leaveAction = useLeaveWaitingList(entry);
  const selection = {
    serviceIds: entry.serviceIds,
    barberId: entry.barberId ?? undefined,
    date: entry.date,
  };
  return (
    <Card>
      <ShopHeading
        shop={{
          id: entry.shopId,
          name: entry.shopName,
          cover: entry.shopCover,
        }}
        subtitle={t('appointments.withBarber', {
          services: entry.serviceNames.join(' + '),
          barber: entry.barberName ?? t('booking.barber.any').toLowerCase(),
        })}
      >
        <Badge label={t('appointments.waiting')} tone="warning" icon="bell" />
      </ShopHeading>
      <DateRow>{capitalize(formatLongDay(entry.date))}</DateRow>
      <Row gap="sm" wrap>
        <Button variant="outline" tone="neutral" small grow {...leaveAction} />
        <Button
          label={t('booking.confirm.seeTimes')}
          variant="soft"
          small
          grow
          onPress={() => onOpenBooking(entry.shopId, selection)}
        />
      </Row>
    </Card>
  );
}
