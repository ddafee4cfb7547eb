import type { GalleryPhoto } from '@aprumo/domain/api/photos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/badge';
import { IconButton } from '../../../components/icon-button';
import { Grid } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { ProgressBar } from '../../../components/progress-bar';
import { Tap } from '../../../components/tap';
import type { GalleryUploads } from '../../../hooks/use-gallery-uploads';
import { colors, radii, space } from '../../../theme/tokens';

interface GalleryGridProps {
  gallery: GalleryPhoto[];
  uploads: GalleryUploads;
  onOpen: (photoId: string) => void;
}

export function GalleryGrid({
  gallery,
  uploads,
  onOpen,
}: GalleryGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Grid gap="sm">
      {gallery.map((photo, index) => (
        <Tap
          key={photo.id}
          aria-label={
            index === 0
              ? t('photos.gallery.coverPhoto')
              : t('photos.gallery.photo', { number: index + 1 })
          }
          onPress={() => onOpen(photo.id)}
        >
          <Photo photo={photo} style={styles.tile} />
          {index === 0 && (
            <View style={styles.badge}>
              <Badge label={t('photos.gallery.cover')} icon="star" />
            </View>
          )}
        </Tap>
      ))}
      {uploads.waiting.map((photo, index) => (
        <View key={photo.uri}>
          <Photo photo={null} localUri={photo.uri} style={styles.tile} />
          <View style={styles.veil}>
            {uploads.errorText ? (
              <IconButton
                icon="trash-2"
                tone="danger"
                label={t('photos.gallery.giveUp')}
                onPress={() => uploads.giveUp(photo)}
              />
            ) : (
              <ProgressBar
                label={t('photos.sending')}
                value={index === 0 ? uploads.progress : 0}
              />
            )}
          </View>
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', aspectRatio: 4 / 3 },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    borderRadius: radii.md,
    backgroundColor: colors.scrim,
  },
});
