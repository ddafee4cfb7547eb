import { limits } from '@aprumo/domain/limits';
import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import { idempotentReplies, rateLimits } from '../models/requests';
import { codes, sessions } from '../models/sessions';
import type { Job } from './job';

export const sweepExpired: Job = {
  cron: '17 * * * *',
  async run({ db, now }): Promise<void> {
    await db.delete(codes).where(lt(codes.expiresAt, now));
    await db
      .delete(sessions)
      .where(lt(sessions.lastSeenAt, subDays(now, limits.sessionIdleDays)));
    await db
      .delete(idempotentReplies)
      .where(lt(idempotentReplies.createdAt, subDays(now, 1)));
    // The limiter keeps the machine's time.
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};
