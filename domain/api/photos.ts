import { z } from 'zod';
import { limits } from '../limits';
import type { Calls, Errors } from './call';
import * as f from './fields';

export const galleryPhoto = f.photo.extend({ id: z.string() });
export type GalleryPhoto = z.infer<typeof galleryPhoto>;

export const photoCalls = {
  'POST /shops/:shopId/photos': {
    summary: 'Add a photo at the end of the gallery',
    access: 'owner',
    upload: true,
    reply: galleryPhoto,
  },
  'PATCH /shops/:shopId/photos/:photoId': {
    summary: 'Move a photo in the gallery; the one at position 0 is the cover',
    access: 'owner',
    body: z.object({
      position: z
        .int()
        .min(0)
        .max(limits.galleryPhotos - 1),
    }),
  },
  'DELETE /shops/:shopId/photos/:photoId': {
    summary: 'Remove a photo from the gallery',
    access: 'owner',
  },
  'PUT /shops/:shopId/services/:serviceId/photo': {
    summary: "Set a service's photo",
    access: 'owner',
    upload: true,
    reply: f.photo,
  },
  'DELETE /shops/:shopId/services/:serviceId/photo': {
    summary: "Remove a service's photo",
    access: 'owner',
  },
  'PUT /shops/:shopId/barbers/:barberId/photo': {
    summary: "Set a barber's photo",
    access: 'owner',
    upload: true,
    reply: f.photo,
  },
  'DELETE /shops/:shopId/barbers/:barberId/photo': {
    summary: "Remove a barber's photo",
    access: 'owner',
  },
} as const satisfies Calls;

export const photoErrors = {
  photo_unreadable: [422, 'The file is not a JPEG, PNG or WebP image.'],
  gallery_full: [422, 'A gallery holds at most 12 photos.'],
} as const satisfies Errors;
