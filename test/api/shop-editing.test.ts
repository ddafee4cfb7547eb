import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  MANAUS,
  book,
  everyDay,
  freeTimes,
  openShop,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { TOMORROW } from '../support/time';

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
