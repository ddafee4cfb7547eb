import { sql } from 'drizzle-orm';
import type { Job } from './job';

/**
 * graphile-worker keeps the locks of a killed process for 4 hours, which would
 * lose a reminder. Sending a notice times out in seconds, so a worker that has
 * held one for 5 minutes is dead, and all of its jobs can run again.
 */
export const unlockAbandonedJobs: Job = {
  cron: '* * * * *',
  async run({ db }): Promise<void> {
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where task_identifier = 'sendNoticeCopy'
          and locked_at < now() - interval '5 minutes'))`);
  },
};
