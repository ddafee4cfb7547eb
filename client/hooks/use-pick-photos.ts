import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../components/toast';
import type { PhotoService } from '../services/photos';
import { useService } from '../services/services';

/** The photo picker. A file that is no image is refused with a toast. */
export function usePickPhotos(): PhotoService & { picking: boolean } {
  const { t } = useTranslation();
  const photos = useService('photos');
  const [picking, setPicking] = useState(false);
  return {
    picking,
    async pick(most) {
      setPicking(true);
      try {
        return await photos.pick(most);
      } catch {
        toast.error(t('photos.errors.photo_unreadable'));
        return [];
      } finally {
        setPicking(false);
      }
    },
  };
}
