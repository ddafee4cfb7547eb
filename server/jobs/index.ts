import { releaseReminders, sendNoticeCopy, sweepNotices } from './notices';
import { sweepExpired } from './sweep-expired';
import { sweepPhotos } from './sweep-photos';

export const jobs = {
  releaseReminders,
  sendNoticeCopy,
  sweepExpired,
  sweepPhotos,
  sweepNotices,
};
