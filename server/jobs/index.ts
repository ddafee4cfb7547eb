import { releaseReminders, sendNoticeCopy, sweepNotices } from './notices';
import { recheckSubscriptions } from './recheck-subscriptions';
import { postMonthlyExpenses } from './post-monthly-expenses';
import { sweepExpired } from './sweep-expired';
import { sweepPhotos } from './sweep-photos';

export const jobs = {
  releaseReminders,
  sendNoticeCopy,
  recheckSubscriptions,
  postMonthlyExpenses,
  sweepExpired,
  sweepPhotos,
  sweepNotices,
};
