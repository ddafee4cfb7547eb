import { releaseReminders, sendNoticeCopy, sweepNotices } from './notices';
import { recheckSubscriptions } from './recheck-subscriptions';
import { postMonthlyExpenses } from './post-monthly-expenses';
import { purgeAccounts } from './purge-accounts';
import { sweepExpired } from './sweep-expired';
import { sweepPhotos } from './sweep-photos';
import { unlockAbandonedJobs } from './unlock-abandoned-jobs';

export const jobs = {
  purgeAccounts,
  releaseReminders,
  sendNoticeCopy,
  recheckSubscriptions,
  postMonthlyExpenses,
  sweepExpired,
  sweepPhotos,
  sweepNotices,
  unlockAbandonedJobs,
};
