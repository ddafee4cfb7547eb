import type { Photo } from '@aprumo/domain/api/fields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../hooks/use-api';
import { useWrite } from '../hooks/use-api-mutation';
import { useWorkplace } from '../hooks/use-workplace';
import type { PickedPhoto } from '../services/photos';
import { Banner } from './banner';
import { Stack } from './layout';
import { PhotoField } from './photo-field';
import { toast } from './toast';

/** Saves a barber's photo as soon as it is chosen. */
export function BarberPhotoField({
  barberId,
  photo,
}: {
  barberId: string;
  photo: Photo | null;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const params = { shopId: useWorkplace().shopId, barberId };
  const [progress, onProgress] = useState(0);
  const save = useWrite(
    async (picked: PickedPhoto | null) => {
      onProgress(0);
      await (picked
        ? api.call('PUT /shops/:shopId/barbers/:barberId/photo', {
            params,
            bytes: picked.bytes,
            onProgress,
          })
        : api.call('DELETE /shops/:shopId/barbers/:barberId/photo', {
            params,
          }));
    },
    {
      onSuccess: (_, picked) =>
        toast.success(t(picked ? 'photos.saved' : 'photos.removed')),
    },
  );
  return (
    <Stack>
      <PhotoField
        portrait
        saved={photo}
        change={save.variables}
        onChange={save.mutate}
        progress={save.isPending ? progress : undefined}
      />
      {save.isError && save.errorText ? (
        <Banner
          tone="danger"
          message={save.errorText}
          action={{
            label: t('common.retry'),
            onPress: () => save.mutate(save.variables),
          }}
        />
      ) : null}
    </Stack>
  );
}
