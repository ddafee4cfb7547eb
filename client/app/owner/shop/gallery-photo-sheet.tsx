import type { GalleryPhoto } from '@aprumo/domain/api/photos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { useConfirm } from '../../../components/use-confirm';
import { WriteError } from '../../../components/write-error';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useShopSetup } from '../../../hooks/use-shop-setup';
import { useWorkplace } from '../../../hooks/use-workplace';
import { colors } from '../../../theme/tokens';

interface GalleryPhotoSheetProps {
  photo: GalleryPhoto;
  gallery: GalleryPhoto[];
  onClose: () => void;
}

export function GalleryPhotoSheet({
  photo,
  gallery,
  onClose,
}: GalleryPhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const params = { shopId: useWorkplace().shopId, photoId: photo.id };
  const { refetch } = useShopSetup(params.shopId);
  // Stays busy until the new order shows, since the next move counts from it.
  const move = useApiMutation('PATCH /shops/:shopId/photos/:photoId', {
    onSuccess: () => refetch({ cancelRefetch: false }),
  });
  const remove = useApiMutation('DELETE /shops/:shopId/photos/:photoId', {
    onSuccess: () => finish(t('photos.removed')),
  });
  const index = gallery.indexOf(photo);
  const title =
    index === 0
      ? t('photos.gallery.coverPhoto')
      : t('photos.gallery.photo', { number: index + 1 });

  function finish(message: string): void {
    toast.success(message);
    onClose();
  }

  const moveTo = (position: number, onSuccess?: () => void): void =>
    move.mutate({ params, body: { position } }, { onSuccess });

  async function askToRemove(): Promise<void> {
    const sure = await confirm({
      title: t('photos.removeQuestion'),
      message: t('photos.removeEffect'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (sure) remove.mutate({ params });
  }

  const footer = (
    <>
      <WriteError write={move} />
      <WriteError write={remove} />
      {index > 0 && (
        <Button
          label={t('photos.gallery.makeCover')}
          icon="star"
          busy={move.isPending}
          onPress={() => moveTo(0, () => finish(t('photos.gallery.coverSet')))}
        />
      )}
      <Button
        label={t('photos.remove')}
        icon="trash-2"
        variant="soft"
        tone="danger"
        busy={remove.isPending}
        onPress={askToRemove}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Photo
        photo={photo}
        label={title}
        large
        fit="contain"
        style={styles.photo}
      />
      <Row>
        <IconButton
          icon="arrow-left"
          label={t('photos.gallery.earlier')}
          disabled={index === 0 || move.isPending}
          onPress={() => moveTo(index - 1)}
        />
        <Text variant="label" align="center" aria-live="polite" grow>
          {t('photos.gallery.position', {
            number: index + 1,
            total: gallery.length,
          })}
        </Text>
        <IconButton
          icon="arrow-right"
          label={t('photos.gallery.later')}
          disabled={index === gallery.length - 1 || move.isPending}
          onPress={() => moveTo(index + 1)}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, backgroundColor: colors.fill },
});
