import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../components/toast';
import type { PickedPhoto } from '../services/photos';
import { useApi } from './use-api';
import { useWrite } from './use-api-mutation';
import { usePickPhotos } from './use-pick-photos';
import { useShopSetup } from './use-shop-setup';

export interface GalleryUploads {
  /** Chosen and not yet sent. The first is the one on its way, or that failed. */
  waiting: PickedPhoto[];
  progress: number;
  busy: boolean;
  errorText: string | undefined;
  add: (most: number) => Promise<void>;
  retry: () => void;
  giveUp: (photo: PickedPhoto) => void;
}

/** Sends photos one by one, so that they keep their order. A failure keeps the rest. */
export function useGalleryUploads(shopId: string): GalleryUploads {
  const { t } = useTranslation();
  const api = useApi();
  const { refetch } = useShopSetup(shopId);
  const { pick, picking } = usePickPhotos();
  const [waiting, setWaiting] = useState<PickedPhoto[]>([]);
  const [progress, onProgress] = useState(0);
  const drop = (photo: PickedPhoto): void =>
    setWaiting((photos) => photos.filter((other) => other !== photo));

  const send = useWrite(
    async (photos: PickedPhoto[]) => {
      setWaiting(photos);
      for (const photo of photos) {
        onProgress(0);
        await api.call('POST /shops/:shopId/photos', {
          params: { shopId },
          bytes: photo.bytes,
          onProgress,
        });
        await refetch();
        drop(photo);
      }
    },
    {
      onSuccess: (_, { length }) =>
        toast.success(t('photos.gallery.added', { count: length })),
    },
  );

  return {
    waiting,
    progress,
    busy: picking || send.isPending,
    errorText: waiting.length > 0 ? send.errorText : undefined,
    async add(most) {
      const picked = await pick(most);
      if (picked.length > 0) send.mutate([...waiting, ...picked]);
    },
    retry: () => send.mutate(waiting),
    giveUp: drop,
  };
}
