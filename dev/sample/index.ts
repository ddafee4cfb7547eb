import { dayAt } from '@aprumo/domain/zone';
import { contextOf, type Runtime } from '@aprumo/server/context';
import { transact } from '@aprumo/server/database/transaction';
import { shops } from '@aprumo/server/models/shops';
import { users } from '@aprumo/server/models/users';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { setDevPlan } from '../server/store';
import { keepBooks, setRates } from './books';
import { Chance } from './chance';
import { HISTORY_DAYS, addHistory } from './history';
import { openShop } from './opening';
import { addRegular } from './regular';
import { freeShop, otherShops, premiumShop } from './shops';

/** Fills a database that has no accounts, all at once or not at all. */
export async function addSampleData(runtime: Runtime): Promise<void> {
  if (await runtime.db.$count(users)) return;

  const premiumId = await transact(contextOf(runtime), async (ctx) => {
    const founding = { ...ctx, now: addDays(ctx.now, -HISTORY_DAYS) };
    const premium = await openShop(founding, premiumShop);
    const free = await openShop(founding, freeShop);
    for (const sample of otherShops) await openShop(founding, sample);

    await ctx.db
      .update(shops)
      .set({ premiumUntil: addDays(ctx.now, 1) })
      .where(eq(shops.id, premium.profile.id));
    await setRates(premium);

    const today = dayAt(premium.profile.timezone, ctx.now);
    const chance = new Chance(2009);
    await addHistory(ctx, premium, today, chance);
    await addHistory(ctx, free, today, chance);
    await keepBooks(premium, today, chance);
    await addRegular(ctx, premium);
    return premium.profile.id;
  });
  await setDevPlan(runtime, premiumId, 'active');
  await runtime.pool.query('analyze');
}
