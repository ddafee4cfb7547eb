import type { ShopProfile } from '@aprumo/domain/api/shops';
import { acceptsBookings } from '@aprumo/domain/booking-choice';
import { formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { nav } from '../../navigation/nav';

export function BookingBar({ shop }: { shop: ShopProfile }): ReactElement {
  const { t } = useTranslation();
  if (!acceptsBookings(shop)) {
    return <Banner tone="neutral" message={t('booking.none.message')} />;
  }
  const prices = shop.services.map(({ priceCents }) => priceCents);
  return (
    <Row gap="xl">
      <Stack gap="none" accessible>
        <Text variant="caption">{t('shopProfile.from')}</Text>
        <Text variant="section" tabular>
          {formatMoney(Math.min(...prices))}
        </Text>
      </Stack>
      <Button
        grow
        icon="calendar"
        label={t('shopProfile.book')}
        onPress={() => nav.go('Booking', { shopId: shop.id })}
      />
    </Row>
  );
}
