import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useMyVisit } from '../../../hooks/use-my-visits';
import { AppointmentActions, type VisitLinks } from './appointment-actions';
import { BeforeTheVisit } from './before-the-visit';
import { ShopContact } from './shop-contact';
import { ShopHeading } from './shop-heading';
import { StatusBadge } from './status-badge';
import { useIsUpcoming } from './use-is-upcoming';
import { VisitSummary } from './visit-summary';
import { VisitTime } from './visit-time';

interface DetailsProps {
  visit: AppointmentWithShop;
  onOpenShop?: (shopId: string) => void;
}

function Details({ visit, onOpenShop }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  const upcoming = useIsUpcoming(visit);
  const { shop } = visit;
  return (
    <>
      <VisitSummary
        visit={visit}
        heading={
          <>
            <StatusBadge visit={visit} />
            <VisitTime visit={visit} />
          </>
        }
      />
      <Card>
        <ShopHeading shop={shop} subtitle={shop.address} />
        <ShopContact phone={shop.phone} />
        {onOpenShop && shop.bookable && (
          <Button
            label={t('appointments.openShop')}
            variant="soft"
            small
            onPress={() => onOpenShop(shop.id)}
          />
        )}
      </Card>
      {upcoming && <BeforeTheVisit visit={visit} />}
    </>
  );
}

interface AppointmentDetailProps
  extends VisitLinks, Pick<DetailsProps, 'onOpenShop'> {
  appointmentId: string;
}

export function AppointmentDetail({
  appointmentId,
  onOpenShop,
  ...links
}: AppointmentDetailProps): ReactElement {
  const { t } = useTranslation();
  const query = useMyVisit(appointmentId);
  return (
    <Screen
      title={t('appointments.detail')}
      subtitle={query.data?.shop.name}
      gap="md"
      onRefresh={query.refetch}
      footer={
        query.data && <AppointmentActions visit={query.data} {...links} />
      }
    >
      <QueryView query={query}>
        {(visit) => <Details visit={visit} onOpenShop={onOpenShop} />}
      </QueryView>
    </Screen>
  );
}
