import { addDays } from '@aprumo/domain/days';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  MANAUS,
  book,
  everyDay,
  freeTimes,
  move,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();
const SAO_PAULO = 3550308;
const cut = { name: 'Corte', priceCents: 4500, durationMin: 30 };
const profile = (shop) => server.guest.must.get(shop.path);
const stored = async (visit) =>
  (
    await server.sql('select status, flag from appointments where id = $1', [
      visit.id,
    ])
  )[0];

describe('a draft', () => {
  test('stays hidden, says what it lacks, and is published with its services at once', async () => {
    const owner = await signUp(server);
    const { id } = await owner.must.post('/shops', { name: 'Toca do Leão' });
    const path = `/shops/${id}`;
    expect(outcome(await server.guest.get(path))).toBe('404 not_found');
    expect(outcome(await owner.post('/shops', { name: 'Outra' }))).toBe(
      '422 already_owner',
    );

    const refused = await owner.post(`${path}/publish`, { services: [cut] });
    expect(Object.keys(refused.body.error.fields)).toEqual([
      'address',
      'phone',
      'hours',
    ]);
    expect((await owner.must.get(`${path}/setup`)).services).toEqual([]);

    await owner.must.patch(path, { address: 'Rua A, 1', cityId: MANAUS });
    await owner.must.patch(path, { phone: '092 99123-4567' });
    await owner.must.patch(path, { hours: everyDay('09:00', '18:00') });
    const published = await owner.must.post(`${path}/publish`, {
      services: [cut],
    });
    expect(published).toMatchObject({
      slug: 'toca-do-leao',
      phone: '+5592991234567',
      services: [cut],
      barbers: [{ displayName: owner.name }],
    });
    expect(
      await owner.must.post(`${path}/publish`, { services: [cut, cut] }),
    ).toEqual(published);
  });
});

describe('the profile', () => {
  test('a renamed shop keeps its slug, and is found by its new name', async () => {
    const shop = await openShop(server, { name: 'Bigode Grosso' });
    await shop.owner.must.patch(shop.path, { name: '  Cavanhaque   Fino ' });
    expect(await profile(shop)).toMatchObject({
      name: 'Cavanhaque Fino',
      slug: 'bigode-grosso',
    });
    expect(
      (await server.guest.must.get('/shops', { q: 'cavanhaque' })).items,
    ).toMatchObject([{ id: shop.id }]);
  });

  test("the pin is the city's point until it is set, and again in a new city", async () => {
    const shop = await openShop(server);
    const change = (body) => shop.owner.must.patch(shop.path, body);
    expect(shop).toMatchObject({ pinExact: false, lat: shop.city.lat });

    await change({ lat: -3.13, lng: -60.02 });
    expect(await change({ cityId: MANAUS })).toMatchObject({
      pinExact: true,
      lat: -3.13,
    });
    const moved = await change({ cityId: SAO_PAULO });
    expect(moved).toMatchObject({
      pinExact: false,
      lat: moved.city.lat,
      timezone: 'America/Sao_Paulo',
    });
  });

  test.each([
    [{ lat: -3.1 }, 'lng', 'required'],
    [{ lat: 38.7, lng: -9.1 }, 'lat', 'too_big'],
    [{ cityId: 1 }, 'cityId', 'invalid'],
    [{ timezone: 'Asia/Tokyo' }, 'timezone', 'invalid'],
    [{ phone: '99123-4567' }, 'phone', 'phone_missing_ddd'],
    [{ description: 'a'.repeat(1001) }, 'description', 'too_long'],
    [
      { hours: everyDay('18:00', '09:00') },
      'hours.0.closes',
      'closes_before_opening',
    ],
    [
      {
        hours: everyDay('09:00', '12:00', {
          breakStarts: '12:00',
          breakEnds: '13:00',
        }),
      },
      'hours.0.breakEnds',
      'break_outside_hours',
    ],
  ])('bad change %# is refused at its field', async (body, field, code) => {
    const shop = await openShop(server);
    const answer = await shop.owner.patch(shop.path, body);
    expect(answer.body.error.fields[field].code).toBe(code);
  });

  test('new hours count the visits that they leave out before saving, and cancel none', async () => {
    const shop = await openShop(server);
    const late = await walkIn(shop.owner.must, shop, '17:00');
    await walkIn(shop.owner.must, shop, '12:00');
    await walkIn(shop.owner.must, shop, '10:00');
    const hours = everyDay('09:00', '16:00', {
      breakStarts: '12:00',
      breakEnds: '13:00',
    });

    expect(
      await shop.owner.must.patch(`${shop.path}?preview=true`, { hours }),
    ).toMatchObject({ affectedVisits: 2 });
    expect((await profile(shop)).hours).toEqual(shop.hours);
    expect((await stored(late)).flag).toBeNull();

    await shop.owner.must.patch(shop.path, { hours });
    expect(await stored(late)).toEqual({
      status: 'booked',
      flag: expect.any(String),
    });
    await shop.owner.must.patch(shop.path, {
      hours: everyDay('09:00', '00:00'),
    });
    expect((await stored(late)).flag).toBeNull();
    expect((await freeTimes(server, shop)).at(-1)).toBe('23:30');
  });

  test.each([
    [{ timezone: 'America/Sao_Paulo' }, '13:00'],
    [{ timezone: 'America/Rio_Branco' }, '15:00'],
    [{ cityId: SAO_PAULO }, '13:00'],
  ])(
    'after %j a full morning keeps its hours on the wall, and reminders follow',
    async (change, utc) => {
      const shop = await openShop(server);
      const customer = await signUp(server);
      const day = TOMORROW;
      const visit = await book(customer.must, shop, '10:00', { day });
      for (const time of ['11:00', '09:00', '10:30', '09:30'])
        await walkIn(shop.owner.must, shop, time, { day });
      const free = await freeTimes(server, shop, { date: day });

      await shop.owner.must.patch(shop.path, change);
      const start = `${day}T${utc}:00.000Z`;
      expect(
        await customer.must.get(`/appointments/${visit.id}`),
      ).toMatchObject({ start, time: '10:00' });
      expect(await freeTimes(server, shop, { date: day })).toEqual(free);
      const { reminders } = await customer.must.get('/notices/state');
      expect(Date.parse(start) - Date.parse(reminders.at(-1).at)).toBe(
        2 * 3_600_000,
      );
    },
  );
});

describe('closures', () => {
  test('close whole days, flag their visits, and can be taken back in part', async () => {
    const shop = await openShop(server);
    const visit = await walkIn(shop.owner.must, shop, '10:00', {
      day: TOMORROW,
    });
    const path = `${shop.path}/closures`;
    const body = {
      from: TOMORROW,
      to: addDays(TOMORROW, 2),
      reason: 'Reforma',
    };

    expect(await shop.owner.must.post(`${path}?preview=true`, body)).toEqual({
      affectedVisits: 1,
    });
    expect((await profile(shop)).closures).toEqual([]);

    await shop.owner.must.post(path, body);
    await shop.owner.must.post(path, {
      ...body,
      from: body.to,
      reason: 'Pintura',
    });
    expect(await freeTimes(server, shop, { date: TOMORROW })).toEqual([]);
    expect(await stored(visit)).toEqual({
      status: 'booked',
      flag: expect.any(String),
    });

    await shop.owner.must.delete(`${path}?from=${TOMORROW}&to=${TOMORROW}`);
    expect((await stored(visit)).flag).toBeNull();
    expect((await profile(shop)).closures).toMatchObject([
      { date: '2027-03-03', reason: 'Reforma' },
      { date: '2027-03-04', reason: 'Pintura' },
    ]);
  });

  test("lie between the shop's today and 366 days ahead", async () => {
    const shop = await openShop(server);
    server.clock.hold(at('23:00'));
    const close = async (days) => {
      const day = addDays(TODAY, days);
      return outcome(
        await shop.owner.post(`${shop.path}/closures`, { from: day, to: day }),
      );
    };
    expect(await Promise.all([-1, 0, 366, 367].map(close))).toEqual([
      '422 closure_out_of_range',
      '200',
      '200',
      '422 closure_out_of_range',
    ]);
  });

  test('holidays are suggested for open days, and never imposed', async () => {
    const notSunday = everyDay('09:00', '18:00').slice(1);
    const shop = await openShop(server, { hours: notSunday });
    const suggested = async () =>
      (await shop.owner.must.get(`${shop.path}/holidays`)).items;
    const goodFriday = '2027-03-26';
    const holidays = await suggested();
    expect(holidays.slice(0, 2)).toEqual([
      { date: goodFriday, name: 'Sexta-feira Santa' },
      { date: '2027-04-21', name: 'Tiradentes' },
    ]);
    expect(holidays.at(-1).date).toBe('2028-01-01');
    expect(await freeTimes(server, shop, { date: goodFriday })).toContain(
      '09:00',
    );

    await shop.owner.must.post(`${shop.path}/closures`, {
      from: goodFriday,
      to: goodFriday,
    });
    expect(await suggested()).toEqual(holidays.slice(1));
  });
});

describe('services', () => {
  const change = (shop, body, id = shop.serviceId) =>
    shop.owner.patch(`${shop.path}/services/${id}`, body);

  test('a booked visit keeps its terms when its service is changed and archived', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '10:00');
    await change(shop, { priceCents: 6000, durationMin: 60 });
    await change(shop, { archived: true });

    expect((await profile(shop)).services).toMatchObject([{ name: 'Barba' }]);
    expect(
      (await shop.owner.must.get(`${shop.path}/services`)).items,
    ).toMatchObject([
      { priceCents: 6000, archived: true },
      { archived: false },
    ]);
    expect((await book(customer, shop, '15:00')).body.error).toBeDefined();
    await move(customer.must, visit, '11:00');
    server.clock.hold(at('11:30'));
    expect(await setStatus(shop.owner.must, visit, 'completed')).toMatchObject({
      priceCents: 4500,
    });

    await change(shop, { archived: false });
    expect(await book(customer.must, shop, '15:00')).toMatchObject({
      priceCents: 6000,
    });
  });

  test('a 101st active service is refused, added or restored', async () => {
    const shop = await openShop(server, { services: Array(100).fill(cut) });
    const add = async () =>
      outcome(await shop.owner.post(`${shop.path}/services`, cut));
    expect(await add()).toBe('422 too_many_services');
    expect(outcome(await change(shop, { archived: false }))).toBe('200');
    await change(shop, { archived: true });
    expect(await add()).toBe('200');
    expect(outcome(await change(shop, { archived: false }))).toBe(
      '422 too_many_services',
    );
  });

  test("an empty change changes nothing, and another shop's service is not found", async () => {
    const [shop, other] = [await openShop(server), await openShop(server)];
    expect((await change(shop, {})).body).toEqual(shop.services[0]);
    expect(outcome(await change(shop, { name: 'Meu' }, other.serviceId))).toBe(
      '404 not_found',
    );
  });
});

test("publishing with `services` archives the draft's services", async () => {
  const { must: owner, phone } = await signUp(server);
  const { id } = await owner.post('/shops', {
    name: 'Rascunho',
    address: 'Rua A, 1',
    cityId: MANAUS,
    phone,
    hours: everyDay('09:00', '18:00'),
  });
  await owner.post(`/shops/${id}/services`, cut);
  await owner.post(`/shops/${id}/publish`, {
    services: [{ ...cut, name: 'Barba' }],
  });
  expect((await owner.get(`/shops/${id}/services`)).items).toMatchObject([
    { name: 'Corte', archived: true },
    { name: 'Barba', archived: false },
  ]);
});
