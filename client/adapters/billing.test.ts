import * as Store from 'expo-iap';
import { Platform } from 'react-native';
import { createStoreBilling } from './billing';

jest.mock('expo-iap');
jest.mock('expo-constants', () => ({
  expoConfig: { android: { package: 'br.com.aprumo.app' } },
}));
const store = jest.mocked(Store);

const ACCOUNT = '5d1f0c1e-6a55-4c56-9d0e-3f6f5b1c2a77';
const plan = { id: 'premium_monthly', period: 'month', price: 'R$ 49,90' };
const paid = {
  productId: plan.id,
  purchaseState: 'purchased',
  purchaseToken: 'proof',
};
const unpaid = { ...paid, purchaseState: 'pending' };
const receipt = {
  store: Platform.select({ ios: 'apple', android: 'google' }),
  token: 'proof',
};

const googleOffer = (offerTokenAndroid, ...prices) => ({
  offerTokenAndroid,
  displayPrice: prices[0],
  pricingPhasesAndroid: {
    pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })),
  },
});
const product = Platform.select({
  ios: {
    id: plan.id,
    displayPrice: plan.price,
    subscriptionOffers: [{ displayPrice: 'Grátis' }],
  },
  android: {
    id: plan.id,
    displayPrice: 'Grátis',
    subscriptionOffers: [
      googleOffer('trial', 'Grátis', plan.price),
      googleOffer('base', plan.price),
    ],
  },
});

const remove = jest.fn();
let billing;

function answerThrough(listener, ...events) {
  store.requestPurchase.mockImplementation(async () => {
    events.forEach((event) => listener.mock.lastCall[0](event));
    return [];
  });
}

beforeEach(() => {
  store.initConnection.mockResolvedValue(true);
  store.fetchProducts.mockResolvedValue([product]);
  store.purchaseUpdatedListener.mockReturnValue({ remove });
  store.purchaseErrorListener.mockReturnValue({ remove });
  billing = createStoreBilling();
});

test('plans are those on sale, at the renewal price rather than a trial’s', async () => {
  expect(await billing.getPlans()).toEqual([plan]);
});

test('a purchase names the shop, and is finished only when asked', async () => {
  answerThrough(
    store.purchaseUpdatedListener,
    { ...paid, productId: 'other', purchaseToken: 'replay' },
    paid,
  );
  expect(await billing.purchase(plan, ACCOUNT)).toEqual({
    state: 'purchased',
    receipt,
  });
  expect(store.requestPurchase.mock.lastCall[0].request).toMatchObject(
    Platform.select({
      ios: { apple: { sku: plan.id, appAccountToken: ACCOUNT } },
      android: {
        google: {
          obfuscatedAccountId: ACCOUNT,
          subscriptionOffers: [{ sku: plan.id, offerToken: 'base' }],
        },
      },
    }),
  );
  expect(remove).toHaveBeenCalledTimes(2);
  expect(store.finishTransaction).not.toHaveBeenCalled();

  await billing.finish(receipt);
  expect(store.finishTransaction).toHaveBeenCalledWith({
    purchase: paid,
    isConsumable: false,
  });
});

test('a repeated transaction, which no listener reports, still ends the wait', async () => {
  store.requestPurchase.mockResolvedValue(paid);
  expect(await billing.purchase(plan, ACCOUNT)).toEqual({
    state: 'purchased',
    receipt,
  });
});

test('an unpaid purchase yields no receipt', async () => {
  answerThrough(store.purchaseUpdatedListener, unpaid);
  expect(await billing.purchase(plan, ACCOUNT)).toEqual({ state: 'pending' });
  store.getAvailablePurchases.mockResolvedValue([unpaid]);
  expect(await billing.status()).toEqual({ receipts: [], pending: true });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['already-owned', 'already_owned'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
])(
  'the error %s means "%s", whether reported or thrown',
  async (code, state) => {
    answerThrough(store.purchaseErrorListener, { code });
    expect(await billing.purchase(plan, ACCOUNT)).toEqual({ state });
    store.requestPurchase.mockRejectedValue(
      Object.assign(new Error(), { code }),
    );
    expect(await billing.purchase(plan, ACCOUNT)).toEqual({ state });
  },
);

test('a store that fails rejects, and leaves no listener behind', async () => {
  answerThrough(store.purchaseErrorListener, { code: 'network-error' });
  await expect(billing.purchase(plan, ACCOUNT)).rejects.toEqual({
    code: 'network-error',
  });
  expect(remove).toHaveBeenCalledTimes(2);

  store.initConnection.mockRejectedValue({ code: 'billing-unavailable' });
  await expect(billing.getPlans()).rejects.toEqual({
    code: 'billing-unavailable',
  });
});

test('only restoring asks the store to sync', async () => {
  store.getAvailablePurchases.mockResolvedValue([paid]);
  expect(await billing.status()).toEqual({
    receipts: [receipt],
    pending: false,
  });
  expect(store.restorePurchases).not.toHaveBeenCalled();
  expect(await billing.restore()).toEqual([receipt]);
  expect(store.restorePurchases).toHaveBeenCalled();
});

test('managing opens the page of the plan that is held', async () => {
  store.getAvailablePurchases.mockResolvedValue([
    { ...paid, productId: 'premium_yearly' },
  ]);
  await billing.manage();
  expect(store.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'premium_yearly',
    packageNameAndroid: 'br.com.aprumo.app',
  });
});
