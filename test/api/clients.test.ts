import { addDays } from '@aprumo/domain/days';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { book, openShop, setStatus, signUp, walkIn } from '../support/builders';
import { outcome } from '../support/client';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();
const page = (shop, query) =>
  shop.owner.must.get(`${shop.path}/clients`, query);
const names = async (shop, q = '') =>
  (await page(shop, { q })).items.map(({ name }) => name).sort();

test("counts a client's visits and no-shows in this shop alone", async () => {
  const [shop, other] = [await openShop(server), await openShop(server)];
  const customer = await signUp(server);
  const visits = [];
  for (const time of ['09:00', '10:00', '11:00', '12:00'])
    visits.push(await book(customer.must, shop, time));
  await book(customer.must, other, '14:00');
  await book(customer.must, shop, '09:00', { day: TOMORROW });
  server.clock.hold(at('13:00'));
  const endings = ['completed', 'completed', 'no_show', 'cancelled'];
  for (const [n, status] of endings.entries())
    await setStatus(shop.owner.must, visits[n], status);

  const client = {
    id: customer.id,
    kind: 'account',
    name: 'Carlos Cliente',
    phone: customer.phone,
    visits: 2,
    noShows: 1,
    lastVisitOn: TODAY,
    nextVisitOn: TOMORROW,
  };
  const path = `${shop.path}/clients/${client.id}`;
  expect((await page(shop)).items).toEqual([client]);
  expect(await shop.owner.must.get(path)).toEqual(client);
  const { items } = await shop.owner.must.get(`${path}/visits`);
  expect(items.map(({ status }) => status)).toEqual([
    'booked',
    ...endings.toReversed(),
  ]);
});

test('tells a shop nothing of someone who never booked there', async () => {
  const shop = await openShop(server);
  const path = `${shop.path}/clients/${(await signUp(server)).id}`;
  expect(outcome(await shop.owner.get(path))).toBe('404 not_found');
  expect(outcome(await shop.owner.get(`${path}/visits`))).toBe('404 not_found');
});

test('groups walk-ins by name and phone, and never with an account', async () => {
  const shop = await openShop(server);
  const customer = await signUp(server, 'João Luz');
  await book(customer.must, shop, '09:00');
  for (const [time, walkInName, walkInPhone] of [
    ['10:00', 'João Luz', customer.phone],
    ['11:00', 'JOAO  luz', customer.phone],
    ['12:00', 'João Luz', '(92) 98888-7777'],
    ['13:00', 'Filho do João', customer.phone],
  ]) {
    await walkIn(shop.owner.must, shop, time, { walkInName, walkInPhone });
  }
  server.clock.hold(at('18:00'));
  const { items } = await page(shop);
  expect(items.map(({ kind }) => kind)).toEqual([
    'walk_in',
    'walk_in',
    'walk_in',
    'account',
  ]);
  const history = await shop.owner.must.get(
    `${shop.path}/clients/${items[2].id}/visits`,
  );
  expect(history.items.map(({ time }) => time)).toEqual(['11:00', '10:00']);
});

test('shows deleted customers as one row that no search finds', async () => {
  const shop = await openShop(server);
  for (const time of ['09:00', '10:00']) {
    const customer = await signUp(server);
    await book(customer.must, shop, time);
    await customer.must.post('/me/deletion', { confirmation: 'EXCLUIR' });
  }
  expect((await page(shop)).items).toMatchObject([
    { kind: 'deleted', name: 'Cliente excluído', phone: null },
  ]);
  expect(await names(shop, 'carlos')).toEqual([]);
});

test('searches names and phones as people type them', async () => {
  const shop = await openShop(server);
  const [account, walker] = ['Antônio da Conceição', "Élio D'Ávila"];
  await book(
    (await signUp(server, account, '(92) 98123-4567')).must,
    shop,
    '09:00',
  );
  await walkIn(shop.owner.must, shop, '10:00', {
    walkInName: walker,
    walkInPhone: '11 97777-0000',
  });
  for (const q of [
    'antonio',
    'CONCEIÇÃO ant',
    '98123-4567',
    '092 98123 4567',
    '(92) 9812',
  ]) {
    expect(await names(shop, q), q).toEqual([account]);
  }
  for (const q of ['elio', 'd’avila', '7777'])
    expect(await names(shop, q), q).toEqual([walker]);
  for (const q of ['%', '_', '\\', 'zeca 9'])
    expect(await names(shop, q), q).toEqual([]);
});

test('pages through every client once', async () => {
  const shop = await openShop(server);
  for (let n = 0; n < 25; n++) {
    await walkIn(shop.owner.must, shop, '10:00', {
      day: addDays(TODAY, n),
      walkInName: `Cliente ${n}`,
    });
  }
  const first = await page(shop);
  const second = await page(shop, { cursor: first.nextCursor });
  const all = [...first.items, ...second.items].map(({ name }) => name);
  expect([all.length, new Set(all).size, second.nextCursor]).toEqual([
    25,
    25,
    undefined,
  ]);
});
