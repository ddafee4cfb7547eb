import type { Appointment } from '@aprumo/domain/api/appointments';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { totals, type VisitService } from '@aprumo/domain/visit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { IconRow, ValueRow } from '../../../components/detail-rows';
import { Divider, Stack } from '../../../components/layout';
import { Text } from '../../../components/text';

interface VisitSummaryProps {
  /** Saved, or about to be. */
  visit: Pick<Appointment, 'barberName' | 'status'> &
    Partial<Pick<Appointment, 'guestName' | 'note'>> & {
      services: Omit<VisitService, 'serviceId'>[];
    };
  heading: ReactElement;
}

export function VisitSummary({
  visit,
  heading,
}: VisitSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {heading}
      <Stack gap="sm">
        <IconRow icon="scissors">{visit.barberName}</IconRow>
        {visit.guestName ? (
          <IconRow icon="user">
            {t('appointments.forGuest', { name: visit.guestName })}
          </IconRow>
        ) : null}
        {visit.note ? (
          <IconRow icon="message-square">{visit.note}</IconRow>
        ) : null}
      </Stack>
      <Divider />
      <Stack gap="xs">
        {visit.services.map(({ name, priceCents }, index) => (
          <ValueRow key={index} label={name} value={formatMoney(priceCents)} />
        ))}
        <ValueRow
          label={t('booking.summary.total')}
          value={formatMoney(totals(visit.services).priceCents)}
          color="money"
          strong
        />
        {visit.status === 'booked' && (
          <Text variant="caption">{t('booking.summary.payAtShop')}</Text>
        )}
      </Stack>
    </Card>
  );
}
