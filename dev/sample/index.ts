import { contextOf, type Runtime } from '@aprumo/server/context';
import { transact } from '@aprumo/server/database/transaction';
import { notices } from '@aprumo/server/models/notices';
import { shops } from '@aprumo/server/models/shops';
import { users } from '@aprumo/server/models/users';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { setDevPlan } from '../server/store';
import { Chance } from './chance';
import { addFinancialRecords, setRates } from './financial-records';
import { HISTORY_DAYS, addHistory } from './history';
import { openShop } from './opening';
import { addRecentBookings, addTeamChanges } from './recent-activity';
import { freeShop, otherShops, premiumShop } from './shops';
import { addTestCustomer } from './test-customer';

/** Seeds a database that has no accounts, in one transaction. */
export async function addSampleData(runtime: Runtime): Promise<void> {
  if (await runtime.db.$count(users)) return;

  const premiumId = await transact(contextOf(runtime), async (ctx) => {
    const historyStart = { ...ctx, now: addDays(ctx.now, -HISTORY_DAYS) };
    const premium = await openShop(historyStart, premiumShop);
    const free = await openShop(historyStart, freeShop);
    for (const sample of otherShops) await openShop(historyStart, sample);

    await ctx.db
      .update(shops)
      .set({ premiumUntil: addDays(ctx.now, 1) })
      .where(eq(shops.id, premium.profile.id));
    await setRates(premium);

    const random = new Chance(2009);
    await addHistory(ctx, premium, ['app', 'link', 'manual'], random);
    await addHistory(ctx, free, ['app', 'manual'], random);
    await addFinancialRecords(premium, ctx.now, random);
    await ctx.db.update(notices).set({ read: true });

    await addRecentBookings(ctx, premium);
    await addRecentBookings(ctx, free);
    await addTeamChanges(ctx, premium, 'Everton Dias');
    await addTeamChanges(ctx, free, 'Bia Monteiro');
    await addTestCustomer(ctx, premium);
    return premium.profile.id;
  });
  await setDevPlan(runtime, premiumId, 'active');
  await runtime.pool.query('analyze');
}
