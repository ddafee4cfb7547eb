import { limits } from '@aprumo/domain/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Empty } from '../../../components/states';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { useGalleryUploads } from '../../../hooks/use-gallery-uploads';
import { useShopSetup } from '../../../hooks/use-shop-setup';
import { useWorkplace } from '../../../hooks/use-workplace';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { GalleryGrid } from './gallery-grid';
import { GalleryPhotoSheet } from './gallery-photo-sheet';

const most = limits.galleryPhotos;

export function ShopGalleryScreen(): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const setup = useShopSetup(shopId);
  const uploads = useGalleryUploads(shopId);
  const [openId, setOpenId] = useState<string | null>(null);
  useLeaveGuard(uploads.waiting.length > 0);

  const gallery = setup.data?.gallery ?? [];
  const opened = gallery.find(({ id }) => id === openId);
  const taken = gallery.length + uploads.waiting.length;
  const add = {
    label: t('photos.gallery.add'),
    icon: 'plus' as const,
    busy: uploads.busy,
    onPress: (): unknown =>
      taken < most
        ? uploads.add(most - taken)
        : toast.error(t('photos.errors.gallery_full')),
  };

  const footer = taken > 0 && (
    <>
      {uploads.errorText ? (
        <Banner
          tone="danger"
          title={t('photos.gallery.failed', { count: uploads.waiting.length })}
          message={uploads.errorText}
          action={{ label: t('common.retry'), onPress: uploads.retry }}
        />
      ) : null}
      <Button {...add} />
    </>
  );
  return (
    <Screen
      title={t('photos.gallery.title')}
      subtitle={
        setup.data && t('photos.gallery.count', { used: gallery.length, most })
      }
      onRefresh={setup.refetch}
      footer={footer}
      gap="lg"
    >
      <QueryView query={setup}>
        {() =>
          taken === 0 ? (
            <Empty
              icon="image"
              title={t('photos.gallery.emptyTitle')}
              message={t('photos.gallery.emptyMessage', { most })}
              action={add}
            />
          ) : (
            <>
              <Text color="secondary">{t('photos.gallery.hint')}</Text>
              <GalleryGrid
                gallery={gallery}
                uploads={uploads}
                onOpen={setOpenId}
              />
            </>
          )
        }
      </QueryView>
      {opened && (
        <GalleryPhotoSheet
          photo={opened}
          gallery={gallery}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}
