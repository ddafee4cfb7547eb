import { addDays } from '@aprumo/domain/days';
import { beforeEach, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { blockTime, openShop, setStatus, walkIn } from '../support/builders';
import { outcome } from '../support/client';
import { takeSnapshot } from '../support/snapshot';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();
const shop = await openShop(server, {
  services: ['Corte', 'Barba', 'Pezinho', 'Luzes', 'Sobrancelha'].map(
    (name) => ({ name, priceCents: 3000, durationMin: 15 }),
  ),
});
const { owner, path } = shop;
const serviceIds = shop.services.map(({ id }) => id);
const restoreSnapshot = await takeSnapshot(server);
beforeEach(restoreSnapshot);

const updateService = (changes) =>
  owner.patch(`${path}/services/${shop.serviceId}`, changes);

/** Each function sends one field with the given length, count or value. */
const sendersByField = {
  name: (length) => owner.patch(path, { name: 'a'.repeat(length) }),
  description: (length) =>
    owner.patch(path, { description: 'a'.repeat(length) }),
  note: (length) => walkIn(owner, shop, '10:00', { note: 'a'.repeat(length) }),
  serviceIds: (count) =>
    walkIn(owner, shop, '10:00', { serviceIds: serviceIds.slice(0, count) }),
  priceCents: (priceCents) => updateService({ priceCents }),
  durationMin: (durationMin) => updateService({ durationMin }),
  to: (dayCount) =>
    owner.get(`${path}/history`, {
      from: TODAY,
      to: addDays(TODAY, dayCount - 1),
    }),
};

test.each([
  ['name', 80, 81],
  ['description', 1000, 1001],
  ['note', 500, 501],
  ['serviceIds', 1, 0],
  ['serviceIds', 4, 5],
  ['priceCents', 0, -1],
  ['priceCents', 1_000_000, 1_000_001],
  ['durationMin', 5, 4],
  ['durationMin', 480, 481],
  ['to', 366, 367],
])(
  '`%s` accepts %i, and refuses %i naming the limit',
  async (field, limit, pastLimit) => {
    const sendField = sendersByField[field];
    expect((await sendField(pastLimit)).body.error.fields).toMatchObject({
      [field]: { limit },
    });
    expect(outcome(await sendField(limit))).toBe('200');
  },
);

test('staff can book on day 30 but not on day 31', async () => {
  const bookOnDay = async (dayOffset) =>
    outcome(
      await walkIn(owner, shop, '17:45', { day: addDays(TODAY, dayOffset) }),
    );
  expect(await bookOnDay(30)).toBe('200');
  expect(await bookOnDay(31)).toBe('422 too_far');
});

test.each([
  ['a fifth service', serviceIds.slice(1)],
  ['a service that is already booked', [shop.serviceId]],
])('completing a visit cannot add %s', async (_, addedServiceIds) => {
  const visit = await walkIn(owner.must, shop, '10:00');
  server.clock.hold(at('10:00'));
  expect(
    outcome(await setStatus(owner, visit, 'completed', { addedServiceIds })),
  ).toBe('422 too_many_visit_services');
});

test('a barber has at most 200 upcoming time-off entries', async () => {
  await server.sql(
    `insert into time_off (barber_id, start, "end")
     select $1, $2, $3 from generate_series(1, 199)`,
    [shop.barberId, TODAY, TOMORROW],
  );
  expect(outcome(await blockTime(owner, shop, shop.barberId))).toBe('200');
  expect(outcome(await blockTime(owner, shop, shop.barberId))).toBe(
    '422 too_much_time_off',
  );
});
