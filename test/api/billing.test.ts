import { pino } from 'pino';
import { afterAll, describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  appleChain,
  appleNotification,
  appleReceipt,
  googleNotification,
  pushHeaders,
  rsaKeys,
  startAppStores,
} from '../support/app-stores';
import { openShop } from '../support/builders';
import { outcome } from '../support/client';
import { at } from '../support/time';

const stores = await startAppStores();
afterAll(stores.stop);
const server = await serverForFile({
  adapters: { stores: stores.adapters },
  log: pino({ level: 'silent' }),
});

// Late on the shop's 31 March, which in UTC is already April.
const END = at('22:00', '2027-03-31');
const NEXT_END = at('22:00', '2027-04-30');

const planOf = (shop) => shop.owner.must.get(`${shop.path}/plan`);

async function shopThatBought(fields = {}) {
  const shop = await openShop(server);
  const { accountToken } = await planOf(shop);
  return {
    shop,
    purchase: stores.sell({ accountToken, expires: END, ...fields }),
  };
}

const sendReceipt = async (shop, store, token) =>
  outcome(await shop.owner.post(`${shop.path}/receipts`, { store, token }));
const notify = async (store, body, headers = pushHeaders()) =>
  outcome(
    await server.guest.post(`/store-notifications/${store}`, body, headers),
  );

describe.each([
  ['apple', (purchase) => appleReceipt(purchase), appleNotification],
  ['google', (purchase) => purchase.id, googleNotification],
])('%s', (store, receiptOf, notificationOf) => {
  const present = (shop, purchase) =>
    sendReceipt(shop, store, receiptOf(purchase));
  const change = (purchase, fields) =>
    notify(store, notificationOf(Object.assign(purchase, fields)));

  async function premiumShop() {
    const { shop, purchase } = await shopThatBought();
    expect(await present(shop, purchase)).toBe('200');
    return { shop, purchase };
  }

  test('a genuine receipt unlocks Premium until its renewal day in the shop', async () => {
    const { shop } = await premiumShop();
    expect(await planOf(shop)).toMatchObject({
      tier: 'premium',
      state: 'renewing',
      until: '2027-03-31',
      period: 'month',
      store,
    });
    expect(outcome(await shop.owner.get(`${shop.path}/link`))).toBe('200');
  });

  test.each([
    ['an expired', { state: 'expired', expires: at('06:00') }, '200'],
    ['a refunded', { state: 'refunded' }, '200'],
    ["another app's", { app: 'com.example.other' }, '422 not_genuine'],
    ["another product's", { productId: 'coins' }, '422 not_genuine'],
    ["nobody's", { accountToken: undefined }, '422 not_genuine'],
    ['an unanswered', { down: true }, '503 store_unreachable'],
  ])('%s receipt grants nothing', async (_, fields, answer) => {
    const { shop, purchase } = await shopThatBought(fields);
    expect(await present(shop, purchase)).toBe(answer);
    expect(outcome(await shop.owner.get(`${shop.path}/link`))).toBe(
      '403 premium_required',
    );
  });

  test("a made-up receipt, or another shop's, grants nothing", async () => {
    const { purchase } = await premiumShop();
    const other = await openShop(server);
    expect(await sendReceipt(other, store, 'made.up.token')).toBe(
      '422 not_genuine',
    );
    expect(await present(other, purchase)).toBe('422 receipt_of_other_shop');
    expect(await planOf(other)).toMatchObject({ state: 'free' });
  });

  test('a receipt kept from before a refund does not bring Premium back', async () => {
    const { shop, purchase } = await premiumShop();
    const kept = receiptOf(purchase);
    await change(purchase, { state: 'refunded' });
    await sendReceipt(shop, store, kept);
    expect(await planOf(shop)).toMatchObject({ tier: 'free', state: 'lapsed' });
  });

  test('repeated and out-of-order notifications end in the true state, with no receipt', async () => {
    const { shop, purchase } = await shopThatBought();
    const [bought, renewed, cancelled] = [
      {},
      { expires: NEXT_END },
      { state: 'cancelled' },
    ].map((fields) => notificationOf(Object.assign(purchase, fields)));
    for (const body of [cancelled, renewed, renewed, bought]) {
      expect(await notify(store, body)).toBe('204');
    }
    expect(await planOf(shop)).toMatchObject({
      state: 'ending',
      until: '2027-04-30',
    });
  });

  test("the store's slow, stale answer does not undo a newer one", async () => {
    const { shop, purchase } = await premiumShop();
    await change(purchase, {
      delay: () => change(purchase, { state: 'refunded', delay: undefined }),
    });
    expect(await planOf(shop)).toMatchObject({ tier: 'free' });
  });

  test('a cancelled plan lasts to its end', async () => {
    const { shop, purchase } = await premiumShop();
    await change(purchase, { state: 'cancelled' });
    server.clock.hold(at('21:59', '2027-03-31'));
    expect(await planOf(shop)).toMatchObject({
      tier: 'premium',
      state: 'ending',
    });
    server.clock.hold(END);
    expect(await planOf(shop)).toMatchObject({ tier: 'free', state: 'lapsed' });
  });

  test('a failed renewal keeps Premium during grace, locks it on hold, and paying unlocks it', async () => {
    const { shop, purchase } = await premiumShop();
    server.clock.hold(at('09:00', '2027-04-01'));
    await change(purchase, {
      state: 'grace',
      graceEnds: at('22:00', '2027-04-03'),
    });
    expect(await planOf(shop)).toMatchObject({
      state: 'grace',
      until: '2027-04-03',
    });
    await change(purchase, { state: 'on_hold', graceEnds: undefined });
    expect(await planOf(shop)).toMatchObject({
      tier: 'free',
      state: 'on_hold',
    });
    await change(purchase, { state: 'active', expires: NEXT_END });
    expect(await planOf(shop)).toMatchObject({ state: 'renewing' });
  });

  test('a renewal with no notification is found before expiry, despite a store outage', async () => {
    const { shop, purchase } = await premiumShop();
    Object.assign(purchase, { expires: NEXT_END, down: true });
    server.clock.hold(at('21:00', '2027-03-31'));
    await server.runJobs();
    expect(await planOf(shop)).toMatchObject({ until: '2027-03-31' });
    purchase.down = false;
    server.clock.hold(at('21:30', '2027-03-31'));
    await server.runJobs();
    expect(await planOf(shop)).toMatchObject({ until: '2027-04-30' });
  });
});

describe('apple alone', () => {
  test('what another chain signed, or Xcode left unsigned, is refused', async () => {
    const { shop, purchase } = await shopThatBought();
    const forger = appleChain();
    const local = { ...purchase, environment: 'Xcode' };
    expect([
      await sendReceipt(shop, 'apple', appleReceipt(purchase, forger)),
      await sendReceipt(shop, 'apple', appleReceipt(local, forger)),
      await notify('apple', appleNotification(purchase, forger)),
    ]).toEqual(Array(3).fill('422 not_genuine'));
    expect(await planOf(shop)).toMatchObject({ state: 'free' });
  });

  test("App Review's sandbox purchase works, and so do its notifications", async () => {
    const { shop, purchase } = await shopThatBought({ environment: 'Sandbox' });
    await sendReceipt(shop, 'apple', appleReceipt(purchase));
    expect(await planOf(shop)).toMatchObject({ state: 'renewing' });
    purchase.state = 'cancelled';
    await notify('apple', appleNotification(purchase));
    expect(await planOf(shop)).toMatchObject({ state: 'ending' });
  });

  test('bought again for another shop, a subscription pays for that one only', async () => {
    const { shop, purchase } = await shopThatBought();
    await sendReceipt(shop, 'apple', appleReceipt(purchase));
    const other = await openShop(server);
    purchase.accountToken = (await planOf(other)).accountToken;
    await sendReceipt(other, 'apple', appleReceipt(purchase));
    expect([await planOf(shop), await planOf(other)]).toMatchObject([
      { tier: 'free' },
      { tier: 'premium' },
    ]);
  });
});

describe('google alone', () => {
  test.each([
    ['no token', {}],
    ['a token signed by someone else', pushHeaders({}, rsaKeys())],
    ["another account's token", pushHeaders({ email: 'other@example.com' })],
    ['an unverified sender', pushHeaders({ email_verified: false })],
    ["another audience's token", pushHeaders({ aud: 'other' })],
  ])('a push with %s is refused', async (_, headers) => {
    const { shop, purchase } = await shopThatBought();
    expect(await notify('google', googleNotification(purchase), headers)).toBe(
      '422 not_genuine',
    );
    expect(await planOf(shop)).toMatchObject({ state: 'free' });
  });

  test('a pending payment is neither granted nor acknowledged until it is paid', async () => {
    const { shop, purchase } = await shopThatBought({ state: 'pending' });
    await sendReceipt(shop, 'google', purchase.id);
    expect([(await planOf(shop)).state, purchase.acknowledged]).toEqual([
      'free',
      undefined,
    ]);
    purchase.state = 'active';
    await notify('google', googleNotification(purchase));
    expect([(await planOf(shop)).state, purchase.acknowledged]).toEqual([
      'renewing',
      true,
    ]);
  });

  test('a change of plan finds its shop through the old token, and retires it', async () => {
    const { shop, purchase } = await shopThatBought({
      productId: 'premium_yearly',
      expires: NEXT_END,
    });
    await sendReceipt(shop, 'google', purchase.id);
    const monthly = stores.sell({ replaces: purchase.id, expires: END });
    await notify('google', googleNotification(monthly));
    await notify('google', googleNotification(purchase));
    expect(await planOf(shop)).toMatchObject({
      period: 'month',
      until: '2027-03-31',
    });
  });
});
