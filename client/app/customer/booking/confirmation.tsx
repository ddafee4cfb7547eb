import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { IconCircle } from '../../../components/icon';
import { Stack } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { useMyVisit } from '../../../hooks/use-my-visits';
import { BeforeTheVisit } from '../appointments/before-the-visit';
import { HeroCard } from '../appointments/hero-card';
import { ShopHeading } from '../appointments/shop-heading';
import { StatusBadge } from '../appointments/status-badge';
import { useIsUpcoming } from '../appointments/use-is-upcoming';
import { VisitSummary } from '../appointments/visit-summary';
import { VisitTime } from '../appointments/visit-time';

function Confirmed({ visit }: { visit: AppointmentWithShop }): ReactElement {
  const { t } = useTranslation();
  // Browser history can reopen this page after the visit was cancelled or ended.
  const upcoming = useIsUpcoming(visit);
  return (
    <>
      {upcoming ? (
        <HeroCard>
          <Stack gap="sm" align="center">
            <IconCircle name="check" tone="success" size={52} />
            <Text
              variant="title"
              role="heading"
              aria-level={2}
              color="inverse"
              align="center"
            >
              {t('booking.confirmation.heading')}
            </Text>
            <VisitTime visit={visit} hero />
          </Stack>
        </HeroCard>
      ) : (
        <Card>
          <StatusBadge visit={visit} />
          <VisitTime visit={visit} />
        </Card>
      )}
      {upcoming && <BeforeTheVisit visit={visit} />}
      <VisitSummary
        visit={visit}
        heading={
          <ShopHeading shop={visit.shop} subtitle={visit.shop.address} />
        }
      />
    </>
  );
}

interface ConfirmationProps {
  appointmentId: string;
  /** The visit is saved already, so leaving any other way loses nothing. */
  onDone: () => void;
}

export function Confirmation({
  appointmentId,
  onDone,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const query = useMyVisit(appointmentId);
  return (
    <Screen
      title={t('booking.confirmation.title')}
      gap="md"
      footer={
        query.data?.status === 'booked' && (
          <Button label={t('booking.confirmation.done')} onPress={onDone} />
        )
      }
    >
      <QueryView query={query}>
        {(visit) => <Confirmed visit={visit} />}
      </QueryView>
    </Screen>
  );
}
