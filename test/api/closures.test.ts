import { addDays } from '@aprumo/domain/days';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { everyDay, freeTimes, openShop, walkIn } from '../support/builders';
import { outcome } from '../support/client';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();

const getProfile = (shop) => server.guest.must.get(shop.path);
const getVisit = (shop, visit) =>
  shop.owner.must.get(`/appointments/${visit.id}`);

const THREE_DAY_CLOSURE = {
  from: TOMORROW,
  to: addDays(TOMORROW, 2),
  reason: 'Reforma',
};

async function openShopWithVisitTomorrow() {
  const shop = await openShop(server);
  const visit = await walkIn(shop.owner.must, shop, '10:00', { day: TOMORROW });
  return { shop, visit, closuresPath: `${shop.path}/closures` };
}

describe('closures', () => {
  test('a preview counts the affected visits and saves nothing', async () => {
    const { shop, closuresPath } = await openShopWithVisitTomorrow();
    expect(
      await shop.owner.must.post(
        `${closuresPath}?preview=true`,
        THREE_DAY_CLOSURE,
      ),
    ).toEqual({ affectedVisits: 1 });
    expect((await getProfile(shop)).closures).toEqual([]);
  });

  test('a closed day has no free times', async () => {
    const { shop, closuresPath } = await openShopWithVisitTomorrow();
    await shop.owner.must.post(closuresPath, THREE_DAY_CLOSURE);
    expect(await freeTimes(server, shop, { date: TOMORROW })).toEqual([]);
  });

  test('a visit is flagged only while its day is closed', async () => {
    const { shop, visit, closuresPath } = await openShopWithVisitTomorrow();
    await shop.owner.must.post(closuresPath, THREE_DAY_CLOSURE);
    expect(await getVisit(shop, visit)).toMatchObject({
      status: 'booked',
      flag: expect.any(String),
    });

    await shop.owner.must.delete(
      `${closuresPath}?from=${TOMORROW}&to=${TOMORROW}`,
    );
    expect((await getVisit(shop, visit)).flag).toBeNull();
  });

  test('each day of a range is overwritten or deleted on its own', async () => {
    const { shop, closuresPath } = await openShopWithVisitTomorrow();
    await shop.owner.must.post(closuresPath, THREE_DAY_CLOSURE);
    await shop.owner.must.post(closuresPath, {
      ...THREE_DAY_CLOSURE,
      from: THREE_DAY_CLOSURE.to,
      reason: 'Pintura',
    });
    await shop.owner.must.delete(
      `${closuresPath}?from=${TOMORROW}&to=${TOMORROW}`,
    );
    expect((await getProfile(shop)).closures).toMatchObject([
      { date: '2027-03-03', reason: 'Reforma' },
      { date: '2027-03-04', reason: 'Pintura' },
    ]);
  });

  test("a closure must lie between the shop's today and 366 days ahead", async () => {
    const shop = await openShop(server);
    server.clock.hold(at('23:00'));
    const closeDay = async (dayOffset) => {
      const day = addDays(TODAY, dayOffset);
      return outcome(
        await shop.owner.post(`${shop.path}/closures`, { from: day, to: day }),
      );
    };
    expect(await Promise.all([-1, 0, 366, 367].map(closeDay))).toEqual([
      '422 closure_out_of_range',
      '200',
      '200',
      '422 closure_out_of_range',
    ]);
  });

  test('holidays are suggested for open days, and stay bookable until closed', async () => {
    const hoursWithoutSunday = everyDay('09:00', '18:00').slice(1);
    const shop = await openShop(server, { hours: hoursWithoutSunday });
    const getHolidays = async () =>
      (await shop.owner.must.get(`${shop.path}/holidays`)).items;
    const goodFriday = '2027-03-26';
    const holidays = await getHolidays();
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
    expect(await getHolidays()).toEqual(holidays.slice(1));
  });
});
