import type { ServiceTerms } from '@aprumo/domain/typed/service';
import { useState } from 'react';
import type { PhotoChange } from '../components/photo-field';
import { useApi } from './use-api';
import { useWrite, type Write } from './use-api-mutation';
import { useWorkplace } from './use-workplace';

interface ServiceSave {
  body: ServiceTerms;
  photo: PhotoChange;
}

/** Saves a new or an existing service, and then its photo. */
export function useSaveService(
  existingId: string | undefined,
  onSuccess: () => void,
): Write<void, ServiceSave> & { progress: number } {
  const api = useApi();
  const { shopId } = useWorkplace();
  const [progress, onProgress] = useState(0);
  // Trying again after the photo failed must not add the service twice.
  const [savedId, setSavedId] = useState(existingId);

  const write = useWrite(
    async ({ body, photo }: ServiceSave) => {
      onProgress(0);
      const { id } = savedId
        ? await api.call('PATCH /shops/:shopId/services/:serviceId', {
            params: { shopId, serviceId: savedId },
            body,
          })
        : await api.call('POST /shops/:shopId/services', {
            params: { shopId },
            body,
          });
      setSavedId(id);

      const params = { shopId, serviceId: id };
      if (photo) {
        await api.call('PUT /shops/:shopId/services/:serviceId/photo', {
          params,
          bytes: photo.bytes,
          onProgress,
        });
      } else if (photo === null) {
        await api.call('DELETE /shops/:shopId/services/:serviceId/photo', {
          params,
        });
      }
    },
    { onSuccess },
  );
  return { ...write, progress };
}
