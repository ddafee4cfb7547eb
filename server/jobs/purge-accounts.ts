import { isNotNull } from 'drizzle-orm';
import { users } from '../models/users';
import type { Job } from './job';

/** Removes each night the rows that deleting an account left empty. */
export const purgeAccounts: Job = {
  cron: '40 6 * * *',
  async run({ db }): Promise<void> {
    await db.delete(users).where(isNotNull(users.deletionRequestedAt));
  },
};
