import { beforeAll, expect, test } from 'vitest';
import { addSampleData } from '../../dev/sample/index';
import { testLogins } from '../../dev/sample/logins';
import { serverForFile } from '../support/api-suite';
import { signUp } from '../support/builders';

const server = await serverForFile();
const accounts = {};

beforeAll(async () => {
  await addSampleData(server.runtime);
  for (const [login, { identifier }] of Object.entries(testLogins))
    accounts[login] = await signUp(server, 'Teste', identifier);
}, 180_000);

const getFromShop = (owner, path, query) =>
  owner.must.get(`/shops/${owner.ownedShop.id}/${path}`, query);

test('a second run adds no shops', async () => {
  await addSampleData(server.runtime);
  expect(await server.sql('select from shops where published')).toHaveLength(
    12,
  );
});

test('the staff logins cover both tiers', () => {
  expect(accounts).toMatchObject({
    freeOwner: { ownedShop: { tier: 'free' } },
    freeBarber: { membership: { shop: { tier: 'free' } } },
    premiumOwner: { ownedShop: { tier: 'premium' } },
    premiumBarber: { membership: { shop: { tier: 'premium' } } },
  });
});

test("the premium shop's last month has expenses and a positive balance", async () => {
  const february = await getFromShop(accounts.premiumOwner, 'finance', {
    from: '2027-02-01',
    to: '2027-02-28',
  });
  expect(february.expensesCents).toBeGreaterThan(0);
  expect(february.balanceCents).toBeGreaterThan(0);
});

test.each(['premiumOwner', 'freeOwner'])(
  '%s has visits on all seven days of the week',
  async (login) => {
    const { week } = await getFromShop(accounts[login], 'appointments');
    expect(week.filter(({ visits }) => visits > 0)).toHaveLength(7);
  },
);

test('no client has two visits on one day', async () => {
  expect(
    await server.sql(
      'select client_id from appointments group by shop_id, client_id, day having count(*) > 1',
    ),
  ).toEqual([]);
});

test('the customer login has past visits and one upcoming', async () => {
  const { must } = accounts.customer;
  expect((await must.get('/appointments')).items).toHaveLength(1);
  const past = await must.get('/appointments', { when: 'past' });
  expect(past.items.length).toBeGreaterThan(3);
});
