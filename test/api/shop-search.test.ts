import { movedBy } from '@aprumo/domain/geo';
import { findCity } from '@aprumo/server/services/cities/cities';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { MANAUS, openShop, signUp } from '../support/builders';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();

const IRANDUBA = 1301852;
const SAO_PAULO = 3550308;
const east = (eastKm) => movedBy(findCity(MANAUS), { eastKm, northKm: 0 });

const search = (query) => server.guest.must.get('/shops', query);
const names = async (query) =>
  (await search(query)).items.map(({ name }) => name);
const hideEarlierShops = async () => {
  await server.sql('update shops set published = false');
};

describe('by name', () => {
  beforeAll(async () => {
    await hideEarlierShops();
    for (const name of [
      'Navalha São Jorge',
      'Barbearia do Zé',
      'Zeca Barber Shop',
      "D'Ávila Barbearia",
      'Salão Imperial',
      'A Barbearia',
    ]) {
      await openShop(server, { name });
    }
  });

  test.each([
    ['sao jorge', 'Navalha São Jorge'],
    ['  SÃO   JORGE ', 'Navalha São Jorge'],
    ['jorge navalha', 'Navalha São Jorge'],
    ['navalia', 'Navalha São Jorge'],
    ['nav', 'Navalha São Jorge'],
    ['n', 'Navalha São Jorge'],
    ['barbearia são jorge', 'Navalha São Jorge'],
    ['jorge barbear', 'Navalha São Jorge'],
    ['barbaria jorge', 'Navalha São Jorge'],
    ['davila', "D'Ávila Barbearia"],
    ['d’ávila', "D'Ávila Barbearia"],
    ['d avila', "D'Ávila Barbearia"],
    ['inperial', 'Salão Imperial'],
    ['salao', 'Salão Imperial'],
    ['a barbearia', 'A Barbearia'],
  ])('"%s" finds %s alone', async (q, name) => {
    expect(await names({ q })).toEqual([name]);
  });

  test('a whole word comes before a word that only starts alike', async () => {
    expect(await names({ q: 'barbearia do zé' })).toEqual([
      'Barbearia do Zé',
      'Zeca Barber Shop',
    ]);
  });

  test('a generic word alone finds the names that hold it', async () => {
    expect((await names({ q: 'Barbearia' })).sort()).toEqual([
      'A Barbearia',
      'Barbearia do Zé',
      "D'Ávila Barbearia",
    ]);
  });

  test.each([
    'Barbearia do Zé',
    'Zeca Barber Shop',
    'Navalha São Jorge',
    "D'Ávila Barbearia",
  ])('%s stays in view at every letter of typing it', async (name) => {
    for (let length = 1; length <= name.length; length++) {
      const q = name.slice(0, length);
      expect(await names({ q }), q).toContain(name);
    }
  });

  test.each(['tesoura de ouro', '%', '_', '\\', '💈'])(
    '"%s" finds nothing',
    async (q) => {
      expect(await names({ q })).toEqual([]);
    },
  );
});

describe('by place', () => {
  beforeEach(hideEarlierShops);

  test('a position gives the shops within 10 km, nearest first', async () => {
    for (const km of [9.9, 0.35, 10.1, -4]) {
      await openShop(server, { name: `${km} km`, ...east(km) });
    }
    expect((await search(east(0))).items).toMatchObject([
      { name: '0.35 km', distanceMeters: 350 },
      { name: '-4 km', distanceMeters: 4000 },
      { name: '9.9 km', distanceMeters: 9900 },
    ]);
    expect(await names({ lat: 35.68, lng: 139.69 })).toEqual([]);
  });

  test('no distance is claimed for a shop pinned at its city’s point', async () => {
    await openShop(server);
    expect((await search(east(2))).items).toMatchObject([
      { pinExact: false, distanceMeters: null },
    ]);
  });

  test('a city gives its own shops however far, and others within 10 km', async () => {
    await openShop(server, { name: 'Outskirts', ...east(25) });
    await openShop(server, { name: 'Centre', ...east(1) });
    await openShop(server, {
      name: 'Next door',
      cityId: IRANDUBA,
      ...east(-8),
    });
    await openShop(server, {
      name: 'Next town',
      cityId: IRANDUBA,
      ...east(-12),
    });
    expect((await search({ cityId: MANAUS })).items).toMatchObject([
      { name: 'Centre', distanceMeters: null },
      { name: 'Next door', city: 'Iranduba – AM' },
      { name: 'Outskirts' },
    ]);
  });

  test('a name is found anywhere, the nearest namesake first', async () => {
    const saoPaulo = { lat: -23.55, lng: -46.63 };
    const north = await openShop(server, { lat: -3.1, lng: -60.02 });
    const south = await openShop(server, { cityId: SAO_PAULO, ...saoPaulo });
    expect(
      (await search({ q: 'navalha', cityId: MANAUS })).items,
    ).toMatchObject([{ id: north.id }, { id: south.id }]);
    expect((await search({ q: 'navalha', ...saoPaulo })).items).toMatchObject([
      { id: south.id, distanceMeters: 0 },
      { id: north.id, distanceMeters: expect.closeTo(2_690_000, -4) },
    ]);
  });

  test('pages hold each shop once, even when all share one point and name', async () => {
    const shops = await Promise.all(
      Array.from({ length: 43 }, () => openShop(server)),
    );
    for (const query of [
      east(1),
      { cityId: MANAUS },
      { q: 'navalha' },
      { q: 'n' },
      {},
    ]) {
      const pages = [await search(query)];
      while (pages.at(-1).nextCursor) {
        pages.push(await search({ ...query, cursor: pages.at(-1).nextCursor }));
      }
      expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 3]);
      expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(
        shops.map(({ id }) => id).sort(),
      );
    }
  });
});

describe('what is listed', () => {
  beforeEach(hideEarlierShops);

  test('a draft never shows', async () => {
    const owner = await signUp(server);
    await owner.must.post('/shops', { name: 'Rascunho', cityId: MANAUS });
    for (const query of [
      east(0),
      { cityId: MANAUS },
      { q: 'rascunho' },
      { q: 'r' },
      {},
    ]) {
      expect(await names(query)).toEqual([]);
    }
  });

  test('a renamed shop answers to its new name only', async () => {
    const shop = await openShop(server);
    await shop.owner.must.patch(shop.path, { name: 'Studio Fio' });
    expect(await names({ q: 'fio' })).toEqual(['Studio Fio']);
    expect(await names({ q: 'studio' })).toEqual(['Studio Fio']);
    expect(await names({ q: 'navalha' })).toEqual([]);
  });

  test('the starting price leaves out archived services', async () => {
    const shop = await openShop(server);
    expect((await search({})).items[0].fromPriceCents).toBe(3000);
    await server.sql('update services set archived = true where id = $1', [
      shop.services[1].id,
    ]);
    expect((await search({})).items[0].fromPriceCents).toBe(4500);
  });

  test('open or closed follows the shop’s own clock and closures', async () => {
    const shop = await openShop(server);
    server.clock.hold(at('17:30'));
    expect((await search({})).items[0].openNow).toMatchObject({
      open: true,
      until: { time: '18:00' },
    });
    await server.sql(
      "insert into closures (shop_id, date, reason) values ($1, $2, 'Reforma')",
      [shop.id, TODAY],
    );
    expect((await search({})).items[0].openNow).toMatchObject({
      open: false,
      until: { date: TOMORROW, time: '09:00' },
    });
  });
});

test.each([
  [{ lat: -3.1 }, 'lng'],
  [{ lng: -60 }, 'lat'],
  [{ lat: 91, lng: 0 }, 'lat'],
  [{ lat: '', lng: -60 }, 'lat'],
  [{ lat: 'perto', lng: -60 }, 'lat'],
  [{ cityId: 1 }, 'cityId'],
  [{ cursor: -20 }, 'cursor'],
  [{ cursor: 1e12 }, 'cursor'],
  [{ q: 'a'.repeat(81) }, 'q'],
])('%j is refused at %s', async (query, field) => {
  const { status, body } = await server.guest.get('/shops', query);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});
