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
import { DateRow } from './date-row';
import { ShopHeading } from './shop-heading';
import { StatusBadge } from './status-badge';
import { useIsUpcoming } from './use-is-upcoming';
import {
  getZoneNameIfDifferent,
  servicesWithBarber,
  useDayAndTime,
} from './visit-words';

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
  const { shop } = visit;
  const upcoming = useIsUpcoming(visit);
  const unpaid = visit.status === 'cancelled' || visit.status === 'no_show';
  return (
    <Card style={highlighted && { borderColor: main }}>
      <Tap onPress={() => onOpen(visit)}>
        <Stack>
          <ShopHeading shop={shop} subtitle={servicesWithBarber(visit)}>
            <Row justify="space-between" gap="xs" wrap>
              <StatusBadge visit={visit} />
              {!unpaid && (
                <Text variant="card" color="money" tabular>
                  {formatMoney(visit.priceCents)}
                </Text>
              )}
            </Row>
          </ShopHeading>
          <Stack gap="xs">
            <DateRow zoneName={getZoneNameIfDifferent(shop.utcOffsetMin)}>
              {useDayAndTime(visit)}
            </DateRow>
            {upcoming && <IconRow icon="map-pin">{shop.address}</IconRow>}
          </Stack>
        </Stack>
      </Tap>
      <AppointmentActions visit={visit} small {...links} />
    </Card>
  );
}
