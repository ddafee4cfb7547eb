import type { Photo } from '@aprumo/domain/api/fields';

export const photoUrls = (fileId: string): Photo => ({
  smallUrl: `/photos/${fileId}-small.jpg`,
  largeUrl: `/photos/${fileId}-large.jpg`,
});

export const photoOf = (fileId: string | null): Photo | null =>
  fileId ? photoUrls(fileId) : null;
