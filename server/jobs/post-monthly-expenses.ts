import { dayAt } from '@aprumo/domain/zone';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { transact } from '../database/transaction';
import { expenseRepeats } from '../models/expenses';
import { shops } from '../models/shops';
import { postDueRepeats } from '../services/expenses/repeats';
import { lockShop } from '../services/shops/access';
import type { Job } from './job';

/** It runs for lapsed shops too, so that their books are whole when they renew. */
export const postMonthlyExpenses: Job = {
  // Every Brazilian midnight falls on the hour.
  cron: '1 * * * *',
  async run(ctx): Promise<void> {
    const { shopId, nextDate } = expenseRepeats;
    const nearlyDue = await ctx.db
      .selectDistinct({ shopId, nextDate, timezone: shops.timezone })
      .from(expenseRepeats)
      .innerJoin(shops, eq(shops.id, shopId))
      .where(and(lte(nextDate, dayAt('UTC', ctx.now)), isNull(shops.closedAt)));
    for (const repeat of nearlyDue) {
      if (repeat.nextDate > dayAt(repeat.timezone, ctx.now)) continue;
      await transact(ctx, async (tx) =>
        postDueRepeats(tx, await lockShop(tx, repeat.shopId)),
      );
    }
  },
};
