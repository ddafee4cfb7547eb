import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fixedBilling } from '../../dev/app/stand-ins/billing';
import { mountApp } from './mount-app';

const [platformStore, otherStore] =
  Platform.OS === 'ios' ? ['apple', 'google'] : ['google', 'apple'];
const FREE_PLAN = {
  tier: 'free',
  state: 'free',
  soldIn: [platformStore],
  accountToken: 'shop-token',
};
const PREMIUM_PLAN = {
  ...FREE_PLAN,
  tier: 'premium',
  state: 'renewing',
  until: '2099-03-31',
  period: 'year',
  store: platformStore,
};

beforeEach(() => jest.useFakeTimers());

const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function openPlan(plan, billingOverrides = {}) {
  const server = { plan, receipts: [], isStoreUnreachable: false };
  function handleRequest({ url, body }) {
    const shop = {
      id: 'shop',
      name: 'Navalha',
      published: true,
      tier: server.plan.tier,
      utcOffsetMin: -240,
    };
    if (url.endsWith('/me'))
      return [
        200,
        { id: 'owner', name: 'Otávio', roles: ['owner'], ownedShop: shop },
      ];
    if (url.endsWith('/plan')) return [200, server.plan];
    if (!url.endsWith('/receipts'))
      return [404, { error: { code: 'not_found' } }];
    if (server.isStoreUnreachable)
      return [503, { error: { code: 'store_unreachable' } }];
    server.receipts.push(JSON.parse(body).token);
    return [200, (server.plan = PREMIUM_PLAN)];
  }
  const billing = {
    ...fixedBilling('active'),
    manage: jest.fn(async () => {}),
    ...billingOverrides,
  };
  jest.spyOn(billing, 'purchase');
  jest.spyOn(billing, 'finish');
  await mountApp(
    async (request) => {
      const [status, reply] = handleRequest(request);
      return { status, text: JSON.stringify(reply), header: () => null };
    },
    { path: '/loja/plano', token: 'token', services: { billing } },
  );
  return { server, billing };
}

test('an unverified purchase stays unfinished, and is resent when the app regains focus', async () => {
  const { server, billing } = await openPlan(FREE_PLAN);
  server.isStoreUnreachable = true;
  fireEvent.press(await screen.findByRole('radio', { name: /por ano/ }));
  await pressButton('Assinar Premium');
  await screen.findByText(/A loja de aplicativos não respondeu/);
  expect(billing.purchase).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'premium_yearly' }),
    'shop-token',
  );
  expect(billing.finish).not.toHaveBeenCalled();

  server.isStoreUnreachable = false;
  await act(async () => focusManager.onFocus());
  await screen.findByText('Renova em 31/03/2099');
  expect(server.receipts).toEqual(['dev:active:shop-token']);
  expect(billing.finish).toHaveBeenCalledTimes(1);
});

test('a shop that got Premium on another phone is not charged again', async () => {
  const { server, billing } = await openPlan(FREE_PLAN);
  await screen.findByText('Plano Grátis');
  server.plan = PREMIUM_PLAN;
  await pressButton('Assinar Premium');
  await screen.findByText('Plano Premium');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('a second plan is not sold while the receipt of the first is unsent', async () => {
  const { server, billing } = await openPlan(FREE_PLAN);
  server.isStoreUnreachable = true;
  await pressButton('Assinar Premium');
  await screen.findByText(/A loja de aplicativos não respondeu/);

  server.isStoreUnreachable = false;
  fireEvent.press(screen.getByRole('radio', { name: /por ano/ }));
  await pressButton('Assinar Premium');
  await screen.findByText('Renova em 31/03/2099');
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test('a second plan is not sold while the first is on hold', async () => {
  const { server, billing } = await openPlan(FREE_PLAN);
  await screen.findByText('Plano Grátis');
  server.plan = { ...FREE_PLAN, state: 'on_hold' };
  await pressButton('Assinar Premium');
  await screen.findByText('Premium suspenso');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('a pending payment is explained, and cannot be made twice', async () => {
  const { server } = await openPlan(FREE_PLAN, {
    purchase: async () => ({ state: 'pending' }),
  });
  await pressButton('Assinar Premium');
  await screen.findByText('Pagamento pendente');
  expect(
    screen.getByRole('button', { name: 'Assinar Premium' }),
  ).toBeDisabled();
  expect(server.receipts).toEqual([]);
});

test('what the store account already owns is restored', async () => {
  const { server } = await openPlan(FREE_PLAN, {
    purchase: async () => ({ state: 'already_owned' }),
    restore: async () => [{ store: platformStore, token: 'earlier' }],
  });
  await pressButton('Assinar Premium');
  await screen.findByText('Plano Premium');
  expect(server.receipts).toEqual(['earlier']);
});

test.each([
  [
    'the server cannot check this store',
    { soldIn: [otherStore] },
    {},
    /não está à venda/,
  ],
  [
    'the store gives no prices',
    {},
    { getPlans: () => Promise.reject(new Error()) },
    /buscar os preços/,
  ],
])(
  'nothing is sold when %s',
  async (_, plan, billingOverrides, expectedText) => {
    await openPlan({ ...FREE_PLAN, ...plan }, billingOverrides);
    await screen.findByText(expectedText);
    expect(
      screen.getByRole('button', { name: 'Assinar Premium' }),
    ).toBeDisabled();
  },
);

test("cancelling opens the store's own page", async () => {
  const { billing } = await openPlan(PREMIUM_PLAN);
  await pressButton('Cancelar assinatura');
  await waitFor(() => expect(billing.manage).toHaveBeenCalled());
});

test('a plan bought in the other store says where to cancel', async () => {
  await openPlan({ ...PREMIUM_PLAN, store: otherStore });
  await screen.findByText(/Altere ou cancele por lá/);
  expect(screen.queryByText('Cancelar assinatura')).toBeNull();
});
