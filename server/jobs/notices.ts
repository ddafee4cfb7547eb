import { limits } from '@aprumo/domain/limits';
import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import { transact } from '../database/transaction';
import { notices } from '../models/notices';
import { waitingEntries } from '../models/waiting-list';
import { sendCopy } from '../services/notices/copies';
import { releaseDueReminders } from '../services/notices/reminders';
import { bookableRange } from '../services/schedule/slots';
import type { Job } from './job';

export const sendNoticeCopy: Job<{ noticeId: string }> = {
  run: (ctx, { noticeId }) => sendCopy(ctx, noticeId),
};

export const releaseReminders: Job = {
  cron: '* * * * *',
  run: (ctx) => transact(ctx, releaseDueReminders),
};

export const sweepNotices: Job = {
  cron: '43 6 * * *',
  async run(ctx): Promise<void> {
    await ctx.db
      .delete(notices)
      .where(lt(notices.createdAt, subDays(ctx.now, limits.noticeLifeDays)));
    await ctx.db
      .delete(waitingEntries)
      .where(lt(waitingEntries.day, bookableRange(ctx).from));
  },
};
