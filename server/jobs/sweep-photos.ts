import { deleteUnusedPhotos } from '../services/photos/files';
import type { Job } from './job';

/** Queued for one shop when it drops a photo; the nightly run finds all the rest. */
export const sweepPhotos: Job<{ shopId: string } | undefined> = {
  cron: '40 6 * * *',
  run: (ctx, payload) => deleteUnusedPhotos(ctx, payload?.shopId),
};
