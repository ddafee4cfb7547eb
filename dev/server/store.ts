import { premiumProducts } from '@aprumo/domain/premium-products';
import type {
  Store,
  StoreSubscription,
} from '@aprumo/server/adapters/stores/store';
import { contextOf, type Runtime } from '@aprumo/server/context';
import { askStore } from '@aprumo/server/services/billing/stores';
import { syncSubscription } from '@aprumo/server/services/billing/syncing';
import { loadShop } from '@aprumo/server/services/shops/access';
import { addHours } from 'date-fns/addHours';

/** Each state's status, and the days of Premium that it has left. */
const STATES = {
  active: ['active', 30],
  lapsed: ['cancelled', -1],
  ending: ['cancelled', 12],
  grace: ['past_due', 3],
  on_hold: ['past_due', -1],
} as const;

type State = keyof typeof STATES;
export const devPlanStates = Object.keys(STATES) as State[];

/** Stands in for both stores. Its receipts read `dev:<state>:<account token>`. */
export function devStore(clock: () => Date): Store {
  const sold = new Map<string, StoreSubscription>();
  return {
    async verifyReceipt(token): Promise<{ id: string } | undefined> {
      const state = devPlanStates.find((each) =>
        token.startsWith(`dev:${each}:`),
      );
      const accountToken = token.split(':')[2];
      if (!state || !accountToken) return undefined;
      const [status, days] = STATES[state];
      const end = addHours(clock(), days * 24);
      sold.set(accountToken, {
        productId: premiumProducts[0].id,
        accountToken,
        status,
        periodEnd: end,
        premiumUntil: end,
      });
      return { id: accountToken };
    },
    verifyNotification: async () => undefined,
    read: async (id) => sold.get(id),
  };
}

/** Puts a shop's plan in a state by way of the store, and gives its `premiumUntil`. */
export async function setDevPlan(
  runtime: Runtime,
  shopId: string,
  state: State,
): Promise<Date | null> {
  const ctx = contextOf(runtime);
  const { billingToken } = await loadShop(ctx, shopId);
  await askStore(ctx, 'google', (store) =>
    store.verifyReceipt(`dev:${state}:${billingToken}`),
  );
  await syncSubscription(ctx, 'google', billingToken);
  return (await loadShop(ctx, shopId)).premiumUntil;
}
