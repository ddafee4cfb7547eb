import type { Appointment } from '@aprumo/domain/api/appointments';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { capitalize } from '@aprumo/domain/format/text';
import { totals, type VisitService } from '@aprumo/domain/visit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { IconRow, ValueRow } from '../../../components/detail-rows';
import { Divider, Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useVisitDay, withZone, type VisitDay } from './visit-words';

/** A visit, saved or about to be. */
type Summarised = VisitDay &
  Pick<Appointment, 'time' | 'endTime' | 'barberName' | 'status'> &
  Partial<Pick<Appointment, 'guestName' | 'note'>> & {
    services: Omit<VisitService, 'serviceId'>[];
  };

export function WhenRows({ visit }: { visit: Summarised }): ReactElement {
  const { t } = useTranslation();
  const span = t('appointments.span', { from: visit.time, to: visit.endTime });
  return (
    <>
      <IconRow icon="calendar">{capitalize(useVisitDay(visit))}</IconRow>
      <IconRow icon="clock">{withZone(span, visit.shop.utcOffsetMin)}</IconRow>
      {visit.guestName ? (
        <IconRow icon="user">
          {t('appointments.forGuest', { name: visit.guestName })}
        </IconRow>
      ) : null}
    </>
  );
}

interface VisitSummaryProps {
  visit: Summarised;
  heading?: ReactElement;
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
        <WhenRows visit={visit} />
        <IconRow icon="scissors">{visit.barberName}</IconRow>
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
