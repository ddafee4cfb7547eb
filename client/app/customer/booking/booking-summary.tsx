import type { Service } from '@aprumo/domain/api/services';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import { minutesOf, timeOf } from '@aprumo/domain/days';
import { totals } from '@aprumo/domain/visit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/section';
import { VisitSummary } from '../appointments/visit-summary';
import { VisitTime } from '../appointments/visit-time';
import type { ChosenSlot, ShopBarber } from './use-booking-choice';

interface BookingSummaryProps {
  shop: ShopProfile;
  services: Service[];
  barber: ShopBarber | undefined;
  slot: ChosenSlot;
  guestName: string | undefined;
}

export function BookingSummary({
  shop,
  services,
  barber,
  slot,
  guestName,
}: BookingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const endTime = timeOf(minutesOf(slot.time) + totals(services).durationMin);
  return (
    <Section title={t('booking.summary.title')}>
      <VisitSummary
        heading={<VisitTime visit={{ ...slot, shop, endTime }} />}
        visit={{
          services,
          guestName,
          status: 'booked',
          barberName: barber?.displayName ?? t('booking.barber.any'),
        }}
      />
    </Section>
  );
}
