import type { ShopPlan } from '@aprumo/domain/api/billing';
import type { StoreName } from '@aprumo/domain/subscription';
import {
  focusManager,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { ApiError } from '../services/api/api-error';
import type { Plan, Receipt } from '../services/billing';
import { useService } from '../services/services';
import { useApi } from './use-api';
import { useWrite, type Write } from './use-api-mutation';
import { useMe } from './use-me';

export const phoneStore: StoreName = Platform.OS === 'ios' ? 'apple' : 'google';

/** The stores' own errors are many, and in English. */
function storeFailed(): never {
  throw new ApiError('store_unreachable');
}

/** Nothing is offered in a store whose receipts the server could not check. */
export function useStorePlans({ soldIn }: ShopPlan): UseQueryResult<Plan[]> {
  const billing = useService('billing');
  const sold = soldIn.includes(phoneStore);
  return useQuery({
    queryKey: ['store plans', sold],
    queryFn: () => (sold ? billing.getPlans().catch(storeFailed) : []),
  });
}

export function usePaymentPending(): boolean {
  const billing = useService('billing');
  const { data } = useQuery({
    queryKey: ['store status'],
    queryFn: () => billing.status().catch(storeFailed),
  });
  return data?.pending ?? false;
}

export function useManageSubscription(): Write<void, void> {
  const billing = useService('billing');
  return useWrite(() => billing.manage().catch(storeFailed));
}

/** Hands receipts to the server, and says whether the shop then has Premium. */
function useRedeem(): (
  shopId: string,
  receipts: Receipt[],
) => Promise<boolean> {
  const api = useApi();
  const billing = useService('billing');
  return async (shopId, receipts) => {
    let premium = false;
    for (const body of receipts) {
      const { tier } = await api.call('POST /shops/:shopId/receipts', {
        params: { shopId },
        body,
      });
      // Only now: until it is finished, the store keeps offering the receipt.
      await billing.finish(body).catch(storeFailed);
      premium = tier === 'premium';
    }
    return premium;
  };
}

export type UpgradeOutcome =
  'premium' | 'pending' | 'on_hold' | 'cancelled' | 'nothing';

/** Buys a plan, or restores what the store account has already bought. */
export function useUpgrade(
  shopId: string,
  onSuccess: (outcome: UpgradeOutcome) => void,
): Write<UpgradeOutcome, Plan | 'restore'> {
  const api = useApi();
  const billing = useService('billing');
  const redeem = useRedeem();

  async function restorePurchases(): Promise<UpgradeOutcome> {
    const receipts = await billing.restore().catch(storeFailed);
    return (await redeem(shopId, receipts)) ? 'premium' : 'nothing';
  }

  async function purchasePlan(
    plan: Plan,
    accountToken: string,
  ): Promise<UpgradeOutcome> {
    // A store sells the yearly plan on top of a monthly one that the server has not seen.
    const storeStatus = await billing.status().catch(storeFailed);
    if (await redeem(shopId, storeStatus.receipts)) return 'premium';
    if (storeStatus.pending) return 'pending';

    const purchase = await billing
      .purchase(plan, accountToken)
      .catch(storeFailed);
    if (purchase.state === 'already_owned') return restorePurchases();
    if (purchase.state !== 'purchased') return purchase.state;
    return (await redeem(shopId, [purchase.receipt])) ? 'premium' : 'nothing';
  }

  async function upgradeShop(
    request: Plan | 'restore',
  ): Promise<UpgradeOutcome> {
    // Bypasses the cache, so that nobody pays while offline or already subscribed.
    const { tier, state, accountToken } = await api.call(
      'GET /shops/:shopId/plan',
      { params: { shopId } },
    );
    if (tier === 'premium') return 'premium';
    if (state === 'on_hold') return 'on_hold';
    return request === 'restore'
      ? restorePurchases()
      : purchasePlan(request, accountToken);
  }

  return useWrite(upgradeShop, { onSuccess });
}

/**
 * A purchase whose receipt never reached the server is sent again at launch
 * and, while the shop is still free, on each return to the app.
 */
export function useReceiptRecovery(): void {
  const billing = useService('billing');
  const redeem = useRedeem();
  const { id: shopId, tier } = useMe().data?.ownedShop ?? {};
  const { mutate: recover } = useWrite(
    async (id: string) =>
      redeem(id, (await billing.status().catch(storeFailed)).receipts),
    { refresh: ['GET /me'] },
  );

  useEffect(() => {
    if (shopId) recover(shopId);
  }, [recover, shopId]);

  useEffect(() => {
    if (!shopId || tier !== 'free') return;
    return focusManager.subscribe((focused) => focused && recover(shopId));
  }, [recover, shopId, tier]);
}
