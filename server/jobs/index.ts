import { releaseReminders, sendNoticeCopy, sweepNotices } from './notices';
import { sweepExpired } from './sweep-expired';

export const jobs = {
  releaseReminders,
  sendNoticeCopy,
  sweepExpired,
  sweepNotices,
};
