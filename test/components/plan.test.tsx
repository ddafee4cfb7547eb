import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fixedBilling } from '../../dev/app/stand-ins/billing';
import { mountApp } from './mount-app';

const [thisStore, otherStore] =
  Platform.OS === 'ios' ? ['apple', 'google'] : ['google', 'apple'];
const FREE = {
  tier: 'free',
  state: 'free',
  soldIn: [thisStore],
  accountToken: 'shop-token',
};
const PREMIUM = {
  ...FREE,
  tier: 'premium',
  state: 'renewing',
  until: '2099-03-31',
  period: 'year',
  store: thisStore,
};

beforeEach(() => jest.useFakeTimers());

const tap = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function openPlan(plan, store = {}) {
  const server = { plan, receipts: [], storeDown: false };
  function answer({ url, body }) {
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
    if (server.storeDown)
      return [503, { error: { code: 'store_unreachable' } }];
    server.receipts.push(JSON.parse(body).token);
    return [200, (server.plan = PREMIUM)];
  }
  const billing = {
    ...fixedBilling('active'),
    manage: jest.fn(async () => {}),
    ...store,
  };
  jest.spyOn(billing, 'purchase');
  jest.spyOn(billing, 'finish');
  await mountApp(
    async (request) => {
      const [status, reply] = answer(request);
      return { status, text: JSON.stringify(reply), header: () => null };
    },
    { path: '/loja/plano', token: 'token', services: { billing } },
  );
  return { server, billing };
}

test('a paid purchase that the server could not take is kept, and sent again on return', async () => {
  const { server, billing } = await openPlan(FREE);
  server.storeDown = true;
  fireEvent.press(await screen.findByRole('radio', { name: /por ano/ }));
  await tap('Assinar Premium');
  await screen.findByText(/A loja de aplicativos não respondeu/);
  expect(billing.purchase).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'premium_yearly' }),
    'shop-token',
  );
  expect(billing.finish).not.toHaveBeenCalled();

  server.storeDown = false;
  await act(async () => focusManager.onFocus());
  await screen.findByText('Renova em 31/03/2099');
  expect(server.receipts).toEqual(['dev:active:shop-token']);
  expect(billing.finish).toHaveBeenCalledTimes(1);
});

test('a shop that got Premium on another phone is not charged again', async () => {
  const { server, billing } = await openPlan(FREE);
  await screen.findByText('Plano Grátis');
  server.plan = PREMIUM;
  await tap('Assinar Premium');
  await screen.findByText('Plano Premium');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('a pending payment is explained, and cannot be made twice', async () => {
  const { server } = await openPlan(FREE, {
    purchase: async () => ({ state: 'pending' }),
  });
  await tap('Assinar Premium');
  await screen.findByText('Pagamento pendente');
  expect(
    screen.getByRole('button', { name: 'Assinar Premium' }),
  ).toBeDisabled();
  expect(server.receipts).toEqual([]);
});

test('what the store account already owns is restored', async () => {
  const { server } = await openPlan(FREE, {
    purchase: async () => ({ state: 'already_owned' }),
    restore: async () => [{ store: thisStore, token: 'earlier' }],
  });
  await tap('Assinar Premium');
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
])('nothing is sold when %s', async (_, plan, store, words) => {
  await openPlan({ ...FREE, ...plan }, store);
  await screen.findByText(words);
  expect(
    screen.getByRole('button', { name: 'Assinar Premium' }),
  ).toBeDisabled();
});

test("cancelling opens the store's own page", async () => {
  const { billing } = await openPlan(PREMIUM);
  await tap('Cancelar assinatura');
  await waitFor(() => expect(billing.manage).toHaveBeenCalled());
});

test('a plan bought in the other store says where to cancel', async () => {
  await openPlan({ ...PREMIUM, store: otherStore });
  await screen.findByText(/Altere ou cancele por lá/);
  expect(screen.queryByText('Cancelar assinatura')).toBeNull();
});
