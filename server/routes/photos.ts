import type { photoCalls } from '@aprumo/domain/api/photos';
import type { Routes } from '../http/route';
import { receivePhoto } from '../services/photos/files';
import {
  addToGallery,
  moveInGallery,
  removeFromGallery,
} from '../services/photos/gallery';
import { clearPhoto, setPhoto } from '../services/photos/single';

export const photoRoutes: Routes<typeof photoCalls> = {
  'POST /shops/:shopId/photos': {
    runBeforeTransaction: (ctx, { body }) =>
      receivePhoto(ctx, body, addToGallery),
  },
  'PATCH /shops/:shopId/photos/:photoId': (ctx, { params, body }) =>
    moveInGallery(ctx, params.photoId, body.position),
  'DELETE /shops/:shopId/photos/:photoId': (ctx, { params }) =>
    removeFromGallery(ctx, params.photoId),
  'PUT /shops/:shopId/services/:serviceId/photo': {
    runBeforeTransaction: (ctx, { params, body }) =>
      receivePhoto(ctx, body, (tx, fileId) =>
        setPhoto(tx, 'service', params.serviceId, fileId),
      ),
  },
  'DELETE /shops/:shopId/services/:serviceId/photo': (ctx, { params }) =>
    clearPhoto(ctx, 'service', params.serviceId),
  'PUT /shops/:shopId/barbers/:barberId/photo': {
    runBeforeTransaction: (ctx, { params, body }) =>
      receivePhoto(ctx, body, (tx, fileId) =>
        setPhoto(tx, 'barber', params.barberId, fileId),
      ),
  },
  'DELETE /shops/:shopId/barbers/:barberId/photo': (ctx, { params }) =>
    clearPhoto(ctx, 'barber', params.barberId),
};
