import { formatCity } from '@aprumo/domain/format/text';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import { formatPhone } from '@aprumo/domain/format/phone';
import { openDayCount } from '@aprumo/domain/schedule/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Stack } from '../../../components/layout';
import { ListRow, RowGroup } from '../../../components/list-row';
import { Photo } from '../../../components/photo';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { useShopSetup } from '../../../hooks/use-shop-setup';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import { FlaggedBanner } from '../team/flagged-banner';

function Parts({ shop }: { shop: ShopProfile }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="image"
        title={t('photos.gallery.title')}
        subtitle={t('shop.editor.photos', { count: shop.gallery.length })}
        onPress={() => nav.go('ShopGallery')}
      />
      <ListRow
        icon="edit-3"
        title={t('shop.editor.details')}
        subtitle={shop.phone && formatPhone(shop.phone)}
        onPress={() => nav.go('ShopDetails')}
      />
      <ListRow
        icon="map-pin"
        tone={shop.pinExact ? 'accent' : 'warning'}
        title={t('shop.editor.address')}
        subtitle={shop.pinExact ? shop.address : t('shop.editor.pinMissing')}
        onPress={() => nav.go('ShopAddress')}
      />
      <ListRow
        icon="clock"
        title={t('shop.editor.hours')}
        subtitle={t('shop.editor.openDays', {
          count: openDayCount(shop.hours),
        })}
        onPress={() => nav.go('ShopHours')}
      />
      <ListRow
        icon="calendar"
        title={t('shop.closures.title')}
        subtitle={t('shop.editor.closedDays', { count: shop.closures.length })}
        onPress={() => nav.go('ShopClosures')}
      />
    </RowGroup>
  );
}

export function ShopEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const setup = useShopSetup(shopId);
  return (
    <Screen title={t('shop.editor.title')} gap="md" onRefresh={setup.refetch}>
      <QueryView query={setup}>
        {(shop) => (
          <>
            <FlaggedBanner />
            <Card padding="none" gap="none" style={styles.card}>
              <Photo
                photo={shop.cover}
                seed={shop.id}
                large
                radius="none"
                style={styles.cover}
              />
              <Stack padding="lg" gap="xxs">
                <Text variant="section">{shop.name}</Text>
                {shop.city && (
                  <Text color="secondary">{formatCity(shop.city)}</Text>
                )}
              </Stack>
            </Card>
            <Parts shop={shop} />
            <Button
              label={t('shop.editor.preview')}
              icon="eye"
              variant="outline"
              onPress={() => nav.go('ShopProfile', { shopId })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  cover: { aspectRatio: 2.6 },
});
