import type { Photo } from '@aprumo/domain/api/fields';

export const photoSizes = ['small', 'large'] as const;

export const fileName = (
  fileId: string,
  size: (typeof photoSizes)[number],
): string => `${fileId}-${size}.jpg`;

export const photoUrls = (fileId: string): Photo => ({
  smallUrl: `/photos/${fileName(fileId, 'small')}`,
  largeUrl: `/photos/${fileName(fileId, 'large')}`,
});

export const photoOf = (fileId: string | null): Photo | null =>
  fileId ? photoUrls(fileId) : null;
