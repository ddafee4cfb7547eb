import type { ListedShop } from '@aprumo/domain/api/shop-search';
import { formatDistance, formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card } from '../../../components/card';
import { Row, Stack } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { Text } from '../../../components/text';
import { nav } from '../../navigation/nav';
import { OpenNow } from '../shop-profile/open-now';

interface ShopCardProps {
  shop: ListedShop;
  /** For results that may lie anywhere in the country. */
  withCity?: boolean;
}

export function ShopCard({ shop, withCity }: ShopCardProps): ReactElement {
  const { t } = useTranslation();
  const whereabouts = [
    shop.distanceMeters !== null && formatDistance(shop.distanceMeters),
    shop.district,
    (withCity || !shop.district) && shop.city,
  ];

  function open(): void {
    Keyboard.dismiss();
    nav.go('ShopProfile', { shopId: shop.id });
  }

  return (
    <Card padding="md" onPress={open}>
      <Row>
        <Photo photo={shop.cover} seed={shop.id} size={80} />
        <Stack gap="xxs" grow>
          <Text variant="card" numberOfLines={2}>
            {shop.name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {whereabouts.filter(Boolean).join(' · ')}
          </Text>
          <OpenNow state={shop.openNow} variant="caption" />
          {shop.fromPriceCents !== null && (
            <Text variant="label" color="money">
              {t('shopProfile.fromPrice', {
                price: formatMoney(shop.fromPriceCents),
              })}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
