import type { WaitingEntry } from '@aprumo/domain/api/waiting-list';
import { formatLongDay } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { IconRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useLeaveWaitingList } from '../../../hooks/use-waiting-list';

export function WaitingCard({ entry }: { entry: WaitingEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Badge label={t('appointments.waiting')} tone="warning" icon="bell" />
      <Stack gap="xs">
        <Text variant="card" numberOfLines={2}>
          {entry.shopName}
        </Text>
        <IconRow icon="calendar">
          {capitalize(formatLongDay(entry.date))}
        </IconRow>
        <IconRow icon="scissors">
          {t('appointments.withBarber', {
            services: entry.serviceNames.join(' + '),
            barber: entry.barberName ?? t('booking.barber.any').toLowerCase(),
          })}
        </IconRow>
      </Stack>
      <Button
        variant="outline"
        tone="neutral"
        small
        {...useLeaveWaitingList(entry)}
      />
    </Card>
  );
}
