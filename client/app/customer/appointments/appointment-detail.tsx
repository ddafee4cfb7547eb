import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Row, Stack } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Tap } from '../../../components/tap';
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
  const upcoming = useIsUpcoming(visit);
  const { shop } = visit;
  const shopHeading = <ShopHeading shop={shop} subtitle={shop.address} />;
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
        {onOpenShop && shop.bookable ? (
          <Tap onPress={() => onOpenShop(shop.id)}>
            <Row gap="sm">
              <Stack grow>{shopHeading}</Stack>
              <Icon name="chevron-right" color="faint" />
            </Row>
          </Tap>
        ) : (
          shopHeading
        )}
        <ShopContact phone={shop.phone} />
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
