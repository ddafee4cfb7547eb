import { addDays } from '@aprumo/domain/days';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  everyDay,
  hireBarber,
  move,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { at, TODAY, TOMORROW } from '../support/time';

const server = await serverForFile();
const day = TOMORROW;

/** A shop with two half hours a day, both taken tomorrow. */
async function fullShop() {
  const shop = await openShop(server, { hours: everyDay('09:00', '10:00') });
  const first = await walkIn(shop.owner.must, shop, '09:00', { day });
  const second = await walkIn(shop.owner.must, shop, '09:30', { day });
  const cancel = (visit) => setStatus(shop.owner.must, visit, 'cancelled');
  return { shop, first, second, cancel };
}

const wait = (customer, shop, more = {}) =>
  customer.post('/waiting-list', {
    shopId: shop.id,
    date: day,
    serviceIds: [shop.serviceId],
    ...more,
  });

async function waitingCustomer(shop, more = {}) {
  const customer = await signUp(server);
  return { ...customer, entry: await wait(customer.must, shop, more) };
}

const entries = async (customer) =>
  (await customer.must.get('/waiting-list')).items;
const offered = async (customer) =>
  (await customer.must.get('/notices')).items.map(({ time }) => time);

test('everyone waiting is told once, and the first to confirm has the time', async () => {
  const { shop, first, second, cancel } = await fullShop();
  const ana = await waitingCustomer(shop);
  const beto = await waitingCustomer(shop);
  expect(await entries(ana)).toMatchObject([
    {
      shopName: shop.name,
      date: day,
      serviceNames: ['Corte'],
      barberName: null,
    },
  ]);

  await cancel(second);
  await cancel(first);
  expect((await ana.must.get('/notices')).items).toMatchObject([
    {
      kind: 'time_opened',
      shopId: shop.id,
      date: day,
      time: '09:30',
      serviceIds: [shop.serviceId],
    },
  ]);
  expect(await offered(beto)).toEqual(['09:30']);
  await server.runJobs();
  expect(server.outbox.read(ana.identifier)[0].text).toContain(
    'Abriu uma vaga',
  );

  expect(outcome(await book(beto, shop, '09:30', { day }))).toBe('200');
  expect(outcome(await book(ana, shop, '09:30', { day }))).toBe(
    '409 slot_taken',
  );
});

test('a time too short for the services tells nobody', async () => {
  const { shop, first, second, cancel } = await fullShop();
  const customer = await waitingCustomer(shop, {
    serviceIds: shop.services.map(({ id }) => id),
  });
  await cancel(first);
  expect(await offered(customer)).toEqual([]);
  await move(shop.owner.must, second, '09:00');
  expect(await offered(customer)).toEqual(['09:00']);
});

test("another barber's time tells only those who take any, and booking that day ends the wait", async () => {
  const { shop, first, cancel } = await fullShop();
  const { barberId } = await hireBarber(server, shop);
  for (const time of ['09:00', '09:30'])
    await walkIn(shop.owner.must, shop, time, { day, barberId });
  const loyal = await waitingCustomer(shop, { barberId });
  const easy = await waitingCustomer(shop);

  await cancel(first);
  expect([await offered(loyal), await offered(easy)]).toEqual([[], ['09:00']]);
  expect(await entries(loyal)).toHaveLength(1);
  await book(loyal.must, shop, '09:00', { day });
  expect(await entries(loyal)).toEqual([]);
});

test('longer hours open a time, and a preview of them does not', async () => {
  const { shop } = await fullShop();
  const customer = await waitingCustomer(shop);
  const hours = everyDay('09:00', '11:00');
  await shop.owner.must.patch(`${shop.path}?preview=true`, { hours });
  expect(await offered(customer)).toEqual([]);
  await shop.owner.must.patch(shop.path, { hours });
  expect(await offered(customer)).toEqual(['10:00']);
});

test('an entry is withdrawn by its customer alone', async () => {
  const { shop, first, cancel } = await fullShop();
  const customer = await waitingCustomer(shop);
  const path = `/waiting-list/${customer.entry.id}`;
  expect(outcome(await shop.owner.delete(path))).toBe('404 not_found');
  expect(outcome(await customer.delete(path))).toBe('204');
  await cancel(first);
  expect(await offered(customer)).toEqual([]);
});

test('asking again replaces the entry, which lapses when its day ends in the shop', async () => {
  const { shop } = await fullShop();
  const customer = await waitingCustomer(shop);
  await wait(customer.must, shop, { barberId: shop.barberId });
  server.clock.hold(at('23:59', day));
  expect(await entries(customer)).toMatchObject([
    { barberName: 'Otávio Dono' },
  ]);
  server.clock.hold(at('00:00', addDays(day, 1)));
  expect(await entries(customer)).toEqual([]);
});

test('only a full day can be waited for, and ten at most', async () => {
  const shop = await openShop(server, { hours: everyDay('09:00', '09:30') });
  const customer = await signUp(server);
  const waitIn = async (days) =>
    outcome(await wait(customer, shop, { date: addDays(TODAY, days) }));
  expect([await waitIn(0), await waitIn(-1), await waitIn(31)]).toEqual([
    '409 day_has_room',
    '422 day_closed',
    '422 day_closed',
  ]);

  for (let days = 1; days <= 11; days++) {
    await walkIn(shop.owner.must, shop, '09:00', { day: addDays(TODAY, days) });
    expect(await waitIn(days)).toBe(
      days <= 10 ? '200' : '422 too_many_waiting',
    );
  }
  expect(await entries(customer)).toHaveLength(10);
});

test('shortening a service so that it fits notifies the waiting customer', async () => {
  const shop = await openShop(server, { hours: everyDay('09:00', '09:45') });
  await walkIn(shop.owner.must, shop, '09:00', { day });
  const customer = await waitingCustomer(shop);
  await shop.owner.must.patch(`${shop.path}/services/${shop.serviceId}`, {
    durationMin: 15,
  });
  expect(await offered(customer)).toEqual(['09:30']);
});

test('cancelling a visit that runs past midnight notifies a customer waiting for the next day', async () => {
  const shop = await openShop(server, { hours: everyDay('00:00', '00:30') });
  const overnightVisit = await walkIn(shop.owner.must, shop, '23:45', {
    outsideHours: true,
  });
  const customer = await waitingCustomer(shop);
  await setStatus(shop.owner.must, overnightVisit, 'cancelled');
  expect(await offered(customer)).toEqual(['00:00']);
});
