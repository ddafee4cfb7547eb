import type { ListedShop } from '@aprumo/domain/api/shop-search';
import { spreadOf, type Point } from '@aprumo/domain/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { MapView } from '../../../components/map-view';
import { frame } from '../../../components/screen-styles';
import type { PagedQuery } from '../../../hooks/use-api-query';
import { shadows, sizes, space } from '../../../theme/tokens';
import { ShopCard } from './shop-card';

interface ShopMapProps {
  shops: ListedShop[];
  here?: Point;
  paging: PagedQuery<ListedShop>['paging'];
}

/** Room around the outermost pins. */
const MARGIN = 1.3;
const CLOSEST_RADIUS_KM = 0.8;

export function ShopMap({ shops, here, paging }: ShopMapProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [tappedId, setTappedId] = useState<string>();
  const { center, radiusKm } = spreadOf(shops);
  const tapped = shops.find(({ id }) => id === tappedId);
  // Shops still pinned at their city's point hide each other.
  const underPin = shops.filter(
    ({ lat, lng }) => lat === tapped?.lat && lng === tapped.lng,
  );

  // The edge of the next card shows that there is one.
  const peek = underPin.length > 1 ? space.xl : 0;
  const cardWidth = Math.min(width, sizes.column) - 2 * space.gutter - peek;

  function tap(id?: string): void {
    Keyboard.dismiss();
    setTappedId(id);
  }

  return (
    <View testID="map" style={frame.fill}>
      <MapView
        label={t('discover.map')}
        center={center}
        radiusKm={Math.max(CLOSEST_RADIUS_KM, radiusKm * MARGIN)}
        pins={shops.map((shop) => ({
          id: shop.id,
          title: shop.name,
          point: shop,
        }))}
        selectedId={tappedId}
        here={here}
        onPinPress={tap}
        onPick={() => tap()}
      />
      {paging.hasMore && (
        <Button
          variant="outline"
          small
          label={t('discover.morePins')}
          busy={paging.loadingMore}
          onPress={paging.onLoadMore}
          style={styles.more}
        />
      )}
      {tapped && (
        <View style={styles.tray}>
          {!tapped.pinExact && (
            <View style={styles.gutters}>
              <Badge
                tone="warning"
                icon="map-pin"
                label={t('shopProfile.location.approximate')}
              />
            </View>
          )}
          <ScrollView
            key={tapped.id}
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.gutters}
          >
            {underPin.map((shop) => (
              <View key={shop.id} style={{ width: cardWidth }}>
                <ShopCard shop={shop} />
              </View>
            ))}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  more: {
    position: 'absolute',
    top: space.md,
    alignSelf: 'center',
    boxShadow: shadows.raised,
  },
  // Clear of the corner where Google's logo has to stay in view.
  tray: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.xxl,
    gap: space.sm,
  },
  gutters: { gap: space.sm, paddingHorizontal: space.gutter },
});
