import { timeOf } from '@aprumo/domain/days';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  changeBarber,
  hireBarber,
  move,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { overlappingVisits } from '../support/invariants';
import { TOMORROW } from '../support/time';

const server = await serverForFile();

const deactivate = (shop, { barberId }) =>
  changeBarber(shop.owner.must, shop, barberId, { active: false });
const flaggedPage = (shop, query) =>
  shop.owner.must.get(`${shop.path}/flagged-visits`, query);
const flagged = async (shop) => (await flaggedPage(shop)).items;
const reassignAll = (shop, query = '') =>
  shop.owner.must.post(`${shop.path}/flagged-visits/reassign${query}`);
const ids = (items) => items.map(({ id }) => id);

test('a removed barber is skipped by "any", and their visits are flagged', async () => {
  const shop = await openShop(server);
  const bruno = await hireBarber(server, shop);
  const customer = await signUp(server);
  const day = TOMORROW;
  const visit = await book(customer.must, shop, '10:00', {
    day,
    barberId: bruno.barberId,
  });
  await walkIn(shop.owner.must, shop, '14:00', { day });
  await walkIn(shop.owner.must, shop, '15:00', { day });

  expect((await deactivate(shop, bruno)).affectedVisits).toBe(1);
  expect(await flagged(shop)).toMatchObject([
    { id: visit.id, status: 'booked', flag: 'inactive' },
  ]);
  expect((await book(customer.must, shop, '11:00', { day })).barberId).toBe(
    shop.barberId,
  );
  expect(outcome(await book(customer, shop, '14:00', { day }))).toBe(
    '409 slot_taken',
  );
});

test('a booking that races a deactivation is refused or flagged', async () => {
  const customers = await Promise.all(
    Array.from({ length: 6 }, () => signUp(server)),
  );
  const shop = await openShop(server);
  const booked = [];
  for (let turn = 0; turn <= customers.length; turn++) {
    const { barberId } = await hireBarber(server, shop);
    const send = (customer) =>
      book(customer, shop, `1${customers.indexOf(customer)}:00`, {
        barberId,
        guestName: `Filho ${turn}`,
      });
    const [before, , after] = await Promise.all([
      Promise.all(customers.slice(0, turn).map(send)),
      deactivate(shop, { barberId }),
      Promise.all(customers.slice(turn).map(send)),
    ]);
    for (const answer of [...before, ...after]) {
      expect(['200', '422 barber_unavailable']).toContain(outcome(answer));
      if (answer.status === 200) booked.push(answer.body.id);
    }
  }
  const rows = await server.sql(
    "select id from appointments where shop_id = $1 and flag = 'inactive'",
    [shop.id],
  );
  expect(ids(rows).sort()).toEqual(booked.sort());
});

test('a flagged visit offers those who are free and do its services', async () => {
  const shop = await openShop(server);
  const [leaving, beardOnly, free] = await Promise.all(
    ['Bruno', 'Caio', 'Davi'].map((name) => hireBarber(server, shop, name)),
  );
  await changeBarber(shop.owner.must, shop, beardOnly.barberId, {
    serviceIds: [shop.services[1].id],
  });
  await walkIn(shop.owner.must, shop, '10:15');
  await walkIn(shop.owner.must, shop, '10:00', { barberId: leaving.barberId });
  await deactivate(shop, leaving);
  expect((await flagged(shop))[0].freeBarbers).toEqual([
    { id: free.barberId, displayName: 'Davi' },
  ]);
});

test('a visit stays listed until it is reassigned, moved or cancelled', async () => {
  const shop = await openShop(server, {
    services: [{ name: 'Pezinho', priceCents: 1500, durationMin: 15 }],
  });
  const { barberId } = await hireBarber(server, shop);
  const owner = shop.owner.must;
  const visits = [];
  for (let n = 0; n < 23; n++)
    visits.push(await walkIn(owner, shop, timeOf(540 + 15 * n), { barberId }));
  await deactivate(shop, { barberId });
  const first = await flaggedPage(shop);
  const second = await flaggedPage(shop, { cursor: first.nextCursor });
  expect(ids([...first.items, ...second.items])).toEqual(ids(visits));

  await move(owner, visits[0], '09:00', { barberId: shop.barberId });
  await move(owner, visits[1], '17:00', { barberId: shop.barberId });
  await setStatus(owner, visits[2], 'cancelled');
  expect(ids(await flagged(shop))).toEqual(ids(visits.slice(3)));
});

test('reassigning all places those that fit, says which are left, and tells everyone', async () => {
  const shop = await openShop(server, { ownerIsBarber: false });
  const leaving = await hireBarber(server, shop, 'Bruno');
  const staying = await hireBarber(server, shop, 'Caio');
  const customer = await signUp(server);
  const { barberId } = leaving;
  const fits = await book(customer.must, shop, '10:00', { barberId });
  const clashes = await book(customer.must, shop, '11:00', { barberId });
  await walkIn(staying.must, shop, '11:15', { barberId: staying.barberId });
  await deactivate(shop, leaving);
  const told = () =>
    Promise.all(
      [customer, leaving, staying].map(
        async (person) => (await person.must.get('/notices')).items.length,
      ),
    );
  const before = await told();

  const result = { reassigned: 1, leftIds: [clashes.id] };
  expect(await reassignAll(shop, '?preview=true')).toEqual(result);
  expect(await told()).toEqual(before);
  expect(await reassignAll(shop)).toEqual(result);
  expect(await told()).toEqual(before.map((count) => count + 1));
  expect(await customer.must.get(`/appointments/${fits.id}`)).toMatchObject({
    barberName: 'Caio',
    time: '10:00',
    priceCents: 4500,
  });
  expect(await flagged(shop)).toMatchObject([
    { id: clashes.id, freeBarbers: [] },
  ]);
});

test("reassigning all never overlaps, and leaves a visit's only barber to it", async () => {
  const shop = await openShop(server);
  const owner = shop.owner.must;
  const cutsOnly = await hireBarber(server, shop, 'Caio');
  await changeBarber(owner, shop, cutsOnly.barberId, {
    serviceIds: [shop.serviceId],
  });
  const visits = [];
  for (const [time, service] of [
    ['10:00', 0],
    ['10:05', 0],
    ['10:10', 1],
  ]) {
    const { barberId } = await hireBarber(server, shop);
    visits.push(
      await walkIn(owner, shop, time, {
        barberId,
        serviceIds: [shop.services[service].id],
      }),
    );
    await deactivate(shop, { barberId });
  }
  expect(await reassignAll(shop)).toEqual({
    reassigned: 2,
    leftIds: [visits[1].id],
  });
  expect(await overlappingVisits(server)).toEqual([]);
});
