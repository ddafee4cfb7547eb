import type { ShopProfile } from '@aprumo/domain/api/shops';
import { formatAddress } from '@aprumo/domain/format/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/card';
import { Stack } from '../../../components/layout';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import {
  CITY_RADIUS_KM,
  MapView,
  STREET_RADIUS_KM,
  useHasMap,
} from '../../../components/map-view';

export function PinMap({ shop }: { shop: ShopProfile }): ReactElement | null {
  const { t } = useTranslation();
  const hasMap = useHasMap();
  const { id, name, lat, lng, pinExact } = shop;
  if (!hasMap || lat === null || lng === null) return null;
  const point = { lat, lng };
  return (
    <Section title={t('shopProfile.location.title')}>
      <Card gap="none" padding="none" style={styles.card}>
        <View testID="map" style={styles.map}>
          <MapView
            still
            label={t('shopProfile.location.map', { name })}
            center={point}
            radiusKm={pinExact ? STREET_RADIUS_KM : CITY_RADIUS_KM}
            pins={[{ id, title: name, point }]}
          />
        </View>
        <Stack gap="xs" padding="lg">
          <Text selectable>{formatAddress(shop)}</Text>
          {!pinExact && (
            <Text variant="caption" color="warning">
              {t('shopProfile.location.approximateHint')}
            </Text>
          )}
        </Stack>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: 160 },
});
