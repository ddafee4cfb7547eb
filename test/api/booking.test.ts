import { addDays } from '@aprumo/domain/days';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  everyDay,
  freeTimes,
  hireBarber,
  openShop,
  order,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();
const lasting = (durationMin) => [
  { name: 'Corte', priceCents: 4500, durationMin },
];

describe('free times', () => {
  test('run from opening to the last start that fits', async () => {
    const shop = await openShop(server, { hours: everyDay('09:00', '12:00') });
    const times = await freeTimes(server, shop);
    expect([times[0], times.at(-1), times.length]).toEqual([
      '09:00',
      '11:30',
      11,
    ]);
  });

  test('a 50-minute service before an 18:00 closing last starts at 17:00', async () => {
    const shop = await openShop(server, { services: lasting(50) });
    expect((await freeTimes(server, shop)).at(-1)).toBe('17:00');
  });

  test('a 45-minute service skips from 11:15 to 13:00 over lunch', async () => {
    const hours = everyDay('09:00', '18:00', {
      breakStarts: '12:00',
      breakEnds: '13:00',
    });
    const shop = await openShop(server, { services: lasting(45), hours });
    expect((await freeTimes(server, shop)).join(' ')).toContain('11:15 13:00');
  });

  test('a day may close at midnight, and may not close before it opens', async () => {
    const shop = await openShop(server, { hours: everyDay('22:10', '00:00') });
    const times = await freeTimes(server, shop);
    expect([times[0], times.at(-1)]).toEqual(['22:15', '23:30']);
    const { body } = await shop.owner.patch(shop.path, {
      hours: everyDay('18:00', '09:00'),
    });
    expect(body.error.fields['hours.0.closes']).toEqual({
      code: 'closes_before_opening',
    });
  });

  test('the month tells closed days from full ones, late in the evening too', async () => {
    const hours = everyDay('09:00', '09:30').slice(1);
    const shop = await openShop(server, { hours });
    await walkIn(shop.owner.must, shop, '09:00', { day: TOMORROW });
    server.clock.hold(at('23:30'));
    const { days } = await server.guest.must.get(`${shop.path}/availability`, {
      serviceIds: shop.serviceId,
    });
    expect(days.slice(0, 7).map(({ state }) => state)).toEqual([
      'closed',
      'full',
      'open',
      'open',
      'open',
      'open',
      'closed',
    ]);
    expect(days.at(-1)).toEqual({
      date: '2027-03-31',
      state: 'open',
      utcOffsetMin: -240,
      times: ['09:00'],
    });
  });

  test('a cancelled time can be booked at once', async () => {
    const shop = await openShop(server);
    const [first, second] = [await signUp(server), await signUp(server)];
    const visit = await book(first.must, shop, '14:00', { day: TOMORROW });
    expect(await freeTimes(server, shop, { date: TOMORROW })).not.toContain(
      '14:00',
    );
    await setStatus(first.must, visit, 'cancelled');
    expect(outcome(await book(second, shop, '14:00', { day: TOMORROW }))).toBe(
      '200',
    );
  });
});

describe('a customer', () => {
  test("books on the shop's wall clock, and the same time again is 409 with fresh times", async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    expect(await book(customer.must, shop, '09:00')).toMatchObject({
      start: '2027-03-01T13:00:00.000Z',
      date: TODAY,
      time: '09:00',
      status: 'booked',
      priceCents: 4500,
      barberId: shop.barberId,
    });
    const again = await book(customer, shop, '09:00');
    expect(outcome(again)).toBe('409 slot_taken');
    expect(again.body.error.slots[0]).toEqual({
      start: at('09:30'),
      time: '09:30',
    });
  });

  test('books several services back to back', async () => {
    const shop = await openShop(server);
    const serviceIds = shop.services.map(({ id }) => id).reverse();
    const visit = await book((await signUp(server)).must, shop, '10:00', {
      serviceIds,
    });
    expect(visit).toMatchObject({
      serviceId: serviceIds[0],
      priceCents: 7500,
      endTime: '11:00',
    });
  });

  test('needs exactly 30 minutes of notice, and may book all of day 30', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    server.clock.hold(at('09:30:00.001'));
    expect(outcome(await book(customer, shop, '10:00'))).toBe('422 too_soon');
    server.clock.hold(at('09:30'));
    expect(outcome(await book(customer, shop, '10:00'))).toBe('200');
    expect(
      outcome(await book(customer, shop, '17:30', { day: addDays(TODAY, 30) })),
    ).toBe('200');
    expect(
      outcome(await book(customer, shop, '09:00', { day: addDays(TODAY, 31) })),
    ).toBe('422 too_far');
  });

  test('with any barber gets the one with the fewest booked minutes', async () => {
    const shop = await openShop(server);
    const { barberId } = await hireBarber(server, shop);
    await walkIn(shop.owner.must, shop, '15:00');
    expect(
      (await book((await signUp(server)).must, shop, '10:00')).barberId,
    ).toBe(barberId);
  });

  test('cannot be in two shops at once, but can book for another person', async () => {
    const [first, second] = [await openShop(server), await openShop(server)];
    const customer = await signUp(server);
    await book(customer.must, first, '10:00');
    expect(
      outcome(await book(customer, second, '10:15', { guestName: ' ' })),
    ).toBe('422 customer_overlap');
    expect(
      outcome(await book(customer, second, '10:15', { guestName: 'Davi' })),
    ).toBe('200');
  });

  test('holds at most 10 upcoming visits in a shop', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    for (let day = 0; day < 10; day++)
      await book(customer.must, shop, '10:00', { day: addDays(TODAY, day) });
    expect(outcome(await book(customer, shop, '15:00'))).toBe(
      '422 too_many_visits',
    );
  });

  test('cannot book over 480 minutes, nor through the link of a free shop', async () => {
    const shop = await openShop(server, {
      services: [...lasting(300), ...lasting(181)],
    });
    const customer = await signUp(server);
    const serviceIds = shop.services.map(({ id }) => id);
    expect(outcome(await book(customer, shop, '09:00', { serviceIds }))).toBe(
      '422 visit_too_long',
    );
    expect(
      outcome(await book(customer, shop, '09:00', { source: 'link' })),
    ).toBe('403 premium_required');
  });

  test('who retries after a lost reply gets the same visit', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const confirm = (time) =>
      customer.post('/appointments', order(shop, time), {
        'Idempotency-Key': 'once',
      });
    const answers = await Promise.all([
      confirm('10:00'),
      confirm('10:00'),
      confirm('10:00'),
    ]);
    answers.push(await confirm('10:00'));
    expect(answers.map(outcome)).toEqual(['200', '200', '200', '200']);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(outcome(await confirm('11:00'))).toBe('422 idempotency_key_reused');
  });
});

describe('staff', () => {
  test('cannot overlap a visit, even when confirming odd hours', async () => {
    const shop = await openShop(server);
    await walkIn(shop.owner.must, shop, '10:00');
    expect(
      outcome(await walkIn(shop.owner, shop, '10:15', { outsideHours: true })),
    ).toBe('409 slot_taken');
    expect(outcome(await walkIn(shop.owner, shop, '10:30'))).toBe('200');
  });

  test('book off the grid and earlier today, but not yesterday', async () => {
    const shop = await openShop(server);
    server.clock.hold(at('16:00'));
    expect((await walkIn(shop.owner.must, shop, '09:07')).endTime).toBe(
      '09:37',
    );
    expect(
      outcome(
        await walkIn(shop.owner, shop, '17:00', { day: addDays(TODAY, -1) }),
      ),
    ).toBe('422 in_the_past');
  });

  test('book outside the hours once confirmed, and a visit past midnight holds the next morning', async () => {
    const shop = await openShop(server, { hours: everyDay('00:00', '18:00') });
    expect(outcome(await walkIn(shop.owner, shop, '23:50'))).toBe(
      '422 outside_hours',
    );
    expect(
      (await walkIn(shop.owner.must, shop, '23:50', { outsideHours: true }))
        .flag,
    ).toBeNull();
    expect((await freeTimes(server, shop, { date: TOMORROW }))[0]).toBe(
      '00:30',
    );
  });
});

test('new hours count the visits they leave out, flag them, and cancel none', async () => {
  const shop = await openShop(server);
  const visit = await walkIn(shop.owner.must, shop, '17:00');
  await walkIn(shop.owner.must, shop, '19:00', { outsideHours: true });
  const read = () => shop.owner.must.get(`/appointments/${visit.id}`);
  const shorter = { hours: everyDay('09:00', '16:00') };

  expect(
    (await shop.owner.must.patch(`${shop.path}?preview=true`, shorter))
      .affectedVisits,
  ).toBe(1);
  expect((await read()).flag).toBeNull();
  await shop.owner.must.patch(shop.path, shorter);
  expect(await read()).toMatchObject({
    status: 'booked',
    flag: 'outside_hours',
  });
  await shop.owner.must.patch(shop.path, { hours: shop.hours });
  expect((await read()).flag).toBeNull();
});
