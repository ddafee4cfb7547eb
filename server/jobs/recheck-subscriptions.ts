import { nextStoreCheck } from '@aprumo/domain/subscription';
import { addMinutes } from 'date-fns/addMinutes';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { subscriptions, type Subscription } from '../models/subscriptions';
import { Refusal } from '../refusal';
import { checkAgainAt, syncSubscription } from '../services/billing/syncing';
import type { Job } from './job';

// Asked side by side, so that a store that times out delays the job only once.
const BATCH = 50;
const RETRY_MIN = 30;

async function recheck(ctx: Context, row: Subscription): Promise<void> {
  try {
    if (await syncSubscription(ctx, row.store, row.providerSubId)) return;
    // The store does not know it now. What was paid for stands.
    await checkAgainAt(ctx, row, nextStoreCheck(row.currentPeriodEnd, ctx.now));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await checkAgainAt(ctx, row, addMinutes(ctx.now, RETRY_MIN));
  }
}

export const recheckSubscriptions: Job = {
  cron: '*/5 * * * *',
  async run(ctx): Promise<void> {
    const due = await ctx.db
      .select()
      .from(subscriptions)
      .where(lte(subscriptions.nextCheckAt, ctx.now))
      .orderBy(subscriptions.nextCheckAt)
      .limit(BATCH);
    await Promise.all(due.map((row) => recheck(ctx, row)));
  },
};
