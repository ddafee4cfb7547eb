import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/icon';
import { Row, Strip } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { Section } from '../../../components/section';
import { Tap } from '../../../components/tap';
import { Text } from '../../../components/text';
import { colors, radii, space } from '../../../theme/tokens';

interface GalleryProps {
  shop: ShopProfile;
  onOpen: (index: number) => void;
}

/** The gallery's first photo, or a lower drawing for a shop that has none. */
export function Cover({ shop, onOpen }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const cover = (
    <Photo
      photo={shop.cover}
      seed={shop.id}
      large
      radius="none"
      style={shop.cover ? styles.cover : styles.drawing}
    />
  );
  if (shop.gallery.length === 0) return cover;
  return (
    <Tap onPress={() => onOpen(0)}>
      {cover}
      <Row gap="sm" style={styles.invitation}>
        <Icon name="camera" size={16} color="inverse" />
        <Text variant="label" color="inverse">
          {t('shopProfile.gallery.open')}
        </Text>
      </Row>
    </Tap>
  );
}

export function Gallery({
  shop: { gallery },
  onOpen,
}: GalleryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('shopProfile.gallery.title')}>
      <Strip>
        {gallery.map((photo, index) => (
          <Tap
            key={photo.id}
            aria-label={t('shopProfile.gallery.photo', {
              place: index + 1,
              total: gallery.length,
            })}
            onPress={() => onOpen(index)}
          >
            <Photo photo={photo} style={styles.thumbnail} />
          </Tap>
        ))}
      </Strip>
    </Section>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 10 },
  drawing: { aspectRatio: 5 / 2 },
  invitation: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.heading,
  },
  thumbnail: { width: 136, height: 102 },
});
