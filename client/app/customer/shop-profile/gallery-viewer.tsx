import type { ShopProfile } from '@aprumo/domain/api/shops';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/icon-button';
import { Layer } from '../../../components/layer';
import { Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { PinchZoom } from '../../../components/pinch-zoom';
import { frame } from '../../../components/screen-styles';
import { Text } from '../../../components/text';
import { colors } from '../../../theme/tokens';

interface GalleryViewerProps {
  shop: ShopProfile;
  first: number;
  onClose: () => void;
}

export function GalleryViewer({
  shop: { name, gallery },
  first,
  onClose,
}: GalleryViewerProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const pager = useRef<ScrollView>(null);
  const [shown, setShown] = useState(first);

  const captionOf = (index: number): string =>
    t('shopProfile.gallery.photo', { place: index + 1, total: gallery.length });
  const turnTo = (index: number, animated = true): void =>
    pager.current?.scrollTo({ x: index * width, animated });

  return (
    <Layer
      label={t('shopProfile.gallery.viewer', { name })}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}>
        <Row padding="lg">
          <Text variant="card" color="inverse" numberOfLines={1} grow>
            {name}
          </Text>
          <IconButton
            icon="x"
            variant="glass"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onContentSizeChange={() => turnTo(shown, false)}
          onScroll={({ nativeEvent }) => {
            const index = Math.round(nativeEvent.contentOffset.x / width);
            if (gallery[index]) setShown(index);
          }}
        >
          {gallery.map((photo, index) => (
            <PinchZoom key={photo.id} style={[styles.page, { width }]}>
              <Photo
                photo={photo}
                // Only the current and adjacent photos load at full size.
                large={Math.abs(index - shown) <= 1}
                fit="contain"
                radius="none"
                label={captionOf(index)}
                style={frame.fill}
              />
            </PinchZoom>
          ))}
        </ScrollView>
        <Row padding="lg" justify="space-between">
          <IconButton
            icon="chevron-left"
            variant="glass"
            label={t('shopProfile.gallery.previous')}
            disabled={shown === 0}
            onPress={() => turnTo(shown - 1)}
          />
          <Text variant="label" color="inverse" aria-live="polite" tabular>
            {captionOf(shown)}
          </Text>
          <IconButton
            icon="chevron-right"
            variant="glass"
            label={t('shopProfile.gallery.next')}
            disabled={shown === gallery.length - 1}
            onPress={() => turnTo(shown + 1)}
          />
        </Row>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: colors.heading },
  page: { height: '100%' },
});
