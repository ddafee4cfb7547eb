import type { WaitingEntry } from '@aprumo/domain/api/waiting-list';
import { formatLongDay } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { useLeaveWaitingList } from '../../../hooks/use-waiting-list';
import { ShopHeading } from './shop-heading';
import { WhenRow } from './when-row';

export function WaitingCard({ entry }: { entry: WaitingEntry }): ReactElement {
  const { t } = useTranslation();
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
      <WhenRow>{capitalize(formatLongDay(entry.date))}</WhenRow>
      <Button
        variant="outline"
        tone="neutral"
        small
        {...useLeaveWaitingList(entry)}
      />
    </Card>
  );
}
