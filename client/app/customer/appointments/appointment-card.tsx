import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import { formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { Card } from '../../../components/card';
import { IconRow } from '../../../components/detail-rows';
import { Row, Stack } from '../../../components/layout';
import { Tap } from '../../../components/tap';
import { Text } from '../../../components/text';
import { usePalette } from '../../../theme/accent';
import { AppointmentActions, type VisitLinks } from './appointment-actions';
import { ShopHeading } from './shop-heading';
import { StatusBadge, useIsUpcoming } from './status-badge';
import { VisitTime } from './visit-time';
import { servicesWithBarber } from './visit-words';

export interface CardLinks extends VisitLinks {
  onOpen: (visit: AppointmentWithShop) => void;
}

interface AppointmentCardProps extends CardLinks {
  visit: AppointmentWithShop;
  highlighted: boolean;
}

export function AppointmentCard({
  visit,
  highlighted,
  onOpen,
  ...links
}: AppointmentCardProps): ReactElement {
  const { main } = usePalette();
  const upcoming = useIsUpcoming(visit);
  const unpaid = visit.status === 'cancelled' || visit.status === 'no_show';
  return (
    <Card style={highlighted && { borderColor: main }}>
      <Tap onPress={() => onOpen(visit)}>
        <Stack>
          <Row justify="space-between" gap="sm" wrap>
            <StatusBadge visit={visit} />
            <Text
              variant="card"
              color={unpaid ? 'secondary' : 'money'}
              struck={unpaid}
              tabular
            >
              {formatMoney(visit.priceCents)}
            </Text>
          </Row>
          <VisitTime visit={visit} />
          <ShopHeading shop={visit.shop} subtitle={servicesWithBarber(visit)} />
          {upcoming && <IconRow icon="map-pin">{visit.shop.address}</IconRow>}
        </Stack>
      </Tap>
      <AppointmentActions visit={visit} small {...links} />
    </Card>
  );
}
