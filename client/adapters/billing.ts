import {
  premiumProductIds,
  premiumProducts,
} from '@aprumo/domain/premium-products';
import Constants from 'expo-constants';
import * as Store from 'expo-iap';
import { Platform } from 'react-native';
import type {
  BillingService,
  BillingStatus,
  PurchaseOutcome,
  Receipt,
} from '../services/billing';
import { errorCode } from './error-code';

/** What the stores report as errors, though nothing failed. */
const HARMLESS: Partial<Record<string, PurchaseOutcome>> = {
  'user-cancelled': { state: 'cancelled' },
  'already-owned': { state: 'already_owned' },
  pending: { state: 'pending' },
  'deferred-payment': { state: 'pending' },
};

interface Offer {
  id: string;
  price: string;
  offerToken?: string | null;
}

async function offers(skus: string[]): Promise<Offer[]> {
  await Store.initConnection();
  const products = await Store.fetchProducts({ skus, type: 'subs' });
  return (products ?? []).map((product) => {
    // Google also lists trials and discounts. The offer with a single pricing
    // phase is the base plan, whose price is the one billed at each renewal.
    const basePlan = product.subscriptionOffers?.find(
      (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    return {
      id: product.id,
      price: (basePlan ?? product).displayPrice,
      offerToken: basePlan?.offerTokenAndroid,
    };
  });
}

async function owned(): Promise<Store.Purchase[]> {
  await Store.initConnection();
  return Store.getAvailablePurchases();
}

function receiptOf({
  purchaseState,
  purchaseToken,
}: Store.Purchase): Receipt | null {
  if (purchaseState !== 'purchased' || !purchaseToken) return null;
  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    token: purchaseToken,
  };
}

/** The outcome comes by a listener, unless the request itself throws. */
function buy(
  sku: string,
  request: Store.RequestSubscriptionPropsByPlatforms,
): Promise<Store.Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Store.Purchase>((resolve, reject) => {
    listeners.push(
      Store.purchaseUpdatedListener((purchase) => {
        if (purchase.productId === sku) resolve(purchase);
      }),
      Store.purchaseErrorListener(reject),
    );
    Store.requestPurchase({ type: 'subs', request }).then((returned) => {
      // iOS drops repeats of a transaction from the listener, but returns them.
      if (returned && !Array.isArray(returned)) resolve(returned);
    }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

export function createStoreBilling(): BillingService {
  const unfinished = new Map<string, Store.Purchase>();

  function handOver(purchase: Store.Purchase): Receipt | null {
    const receipt = receiptOf(purchase);
    if (receipt) unfinished.set(receipt.token, purchase);
    return receipt;
  }

  async function status(): Promise<BillingStatus> {
    const purchases = await owned();
    return {
      receipts: purchases.flatMap((purchase) => handOver(purchase) ?? []),
      pending: purchases.some(
        ({ purchaseState }) => purchaseState === 'pending',
      ),
    };
  }

  return {
    status,

    async getPlans() {
      const onSale = await offers(premiumProductIds);
      return premiumProducts.flatMap((product) => {
        const offer = onSale.find(({ id }) => id === product.id);
        return offer ? { ...product, price: offer.price } : [];
      });
    },

    async purchase({ id: sku }, accountToken) {
      const offerToken = (await offers([sku]))[0]?.offerToken;
      try {
        const receipt = handOver(
          await buy(sku, {
            apple: { sku, appAccountToken: accountToken },
            google: {
              skus: [sku],
              subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
              obfuscatedAccountId: accountToken,
            },
          }),
        );
        return receipt ? { state: 'purchased', receipt } : { state: 'pending' };
      } catch (error) {
        const outcome = HARMLESS[errorCode(error)];
        if (!outcome) throw error;
        return outcome;
      }
    },

    async restore() {
      await Store.initConnection();
      await Store.restorePurchases();
      return (await status()).receipts;
    },

    async finish({ token }) {
      const purchase = unfinished.get(token);
      if (!purchase) return;
      await Store.finishTransaction({ purchase, isConsumable: false });
      unfinished.delete(token);
    },

    async manage() {
      const [current] = await owned();
      await Store.deepLinkToSubscriptions({
        skuAndroid: current?.productId ?? premiumProducts[0].id,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
