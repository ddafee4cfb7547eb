import { timeOf } from '@aprumo/domain/days';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  hireBarber,
  move,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome, tally } from '../support/client';
import { overlappingVisits } from '../support/invariants';
import { TOMORROW } from '../support/time';

const server = await serverForFile();
const crowd = await Promise.all(
  Array.from({ length: 200 }, () => signUp(server)),
);

async function shopOf(barbers) {
  const shop = await openShop(server);
  for (let hired = 1; hired < barbers; hired++) await hireBarber(server, shop);
  return shop;
}

test('200 simultaneous requests for one slot make one booking', async () => {
  const shop = await shopOf(1);
  const answers = await Promise.all(
    crowd.map((customer) =>
      book(customer, shop, '09:00', { barberId: shop.barberId }),
    ),
  );
  expect(tally(answers)).toEqual({ 200: 1, '409 slot_taken': 199 });
});

test('for any barber with five free, exactly five win', async () => {
  const shop = await shopOf(5);
  const answers = await Promise.all(
    crowd.map((customer) => book(customer, shop, '11:00')),
  );
  expect(tally(answers)).toEqual({ 200: 5, '409 slot_taken': 195 });
  expect(
    new Set(answers.map(({ body }) => body.barberId).filter(Boolean)).size,
  ).toBe(5);
});

test('10:00 and 10:15 confirmed together make one booking', async () => {
  const shop = await shopOf(1);
  const answers = await Promise.all([
    book(crowd[0], shop, '10:00'),
    book(crowd[1], shop, '10:15'),
  ]);
  expect(tally(answers)).toEqual({ 200: 1, '409 slot_taken': 1 });
});

test('one customer confirming in two shops at once gets one visit', async () => {
  const shops = [await shopOf(1), await shopOf(1)];
  const answers = await Promise.all(
    shops.map((shop) => book(crowd[0], shop, '13:00')),
  );
  expect(tally(answers)).toEqual({ 200: 1, '422 customer_overlap': 1 });
});

test('a visit moved from two screens at once stays one visit', async () => {
  const shop = await shopOf(1);
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '14:00');
  await Promise.all([
    move(customer.must, visit, '15:00'),
    move(customer.must, visit, '16:00'),
  ]);
  const { items } = await customer.must.get('/appointments');
  expect(items).toMatchObject([
    { id: visit.id, time: expect.stringMatching(/^1[56]:00$/) },
  ]);
});

test('sixty simultaneous books, moves and cancels lose nothing and overlap nothing', async () => {
  const shop = await shopOf(3);
  const day = { day: TOMORROW };
  const quarter = (index) => timeOf(9 * 60 + (index % 20) * 15);
  const visits = [];
  for (let index = 0; index < 30; index++) {
    visits.push(await book(crowd[index].must, shop, quarter(index * 2), day));
  }

  const answers = await Promise.all(
    visits.flatMap((visit, index) => [
      index % 3 === 0
        ? setStatus(crowd[index], visit, 'cancelled')
        : move(crowd[index], visit, quarter(index * 7), {
            ...day,
            barberId: null,
          }),
      book(crowd[30 + index], shop, quarter(index * 3), day),
    ]),
  );

  expect(Object.keys(tally(answers)).sort()).toEqual(['200', '409 slot_taken']);
  expect(await overlappingVisits(server)).toEqual([]);
  const acknowledged = [
    ...visits,
    ...answers
      .filter((answer) => outcome(answer) === '200')
      .map(({ body }) => body),
  ];
  const stored = await server.sql(
    'select id, start, status from appointments where shop_id = $1',
    [shop.id],
  );
  const states = (rows) =>
    new Map(
      rows.map(({ id, start, status }) => [id, [new Date(start), status]]),
    );
  expect(states(stored)).toEqual(states(acknowledged));
});

test('the database itself refuses an overlap', async () => {
  const shop = await shopOf(1);
  await walkIn(shop.owner.must, shop, '10:00');
  const later = await walkIn(shop.owner.must, shop, '10:30');
  await expect(
    server.sql(
      "update appointments set start = start - interval '1 minute' where id = $1",
      [later.id],
    ),
  ).rejects.toMatchObject({ constraint: 'appointments_no_overlap' });
});

test("concurrent moves by two shops cannot overlap one customer's visits", async () => {
  const shops = [await openShop(server), await openShop(server)];
  const customer = await signUp(server);
  const visits = [
    await book(customer.must, shops[0], '09:00'),
    await book(customer.must, shops[1], '10:00'),
  ];
  for (const time of ['11:00', '12:00', '13:00', '14:00', '15:00']) {
    const responses = await Promise.all(
      shops.map(({ owner }, index) => move(owner, visits[index], time)),
    );
    expect(tally(responses)).toEqual({ 200: 1, '422 customer_overlap': 1 });
  }
});
