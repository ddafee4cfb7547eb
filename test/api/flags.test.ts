import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  blockTime,
  changeBarber,
  everyDay,
  openShop,
  setStatus,
  walkIn,
} from '../support/builders';
import { at, TODAY } from '../support/time';

const server = await serverForFile();

const getFlag = async ({ owner }, visit) =>
  (await owner.must.get(`/appointments/${visit.id}`)).flag;

const today = { from: TODAY, to: TODAY };
const addTimeOff = (shop, times) =>
  blockTime(shop.owner.must, shop, shop.barberId, times);
const setHours = ({ owner, path }, ...hours) =>
  owner.must.patch(path, { hours: everyDay(...hours) });
const scheduleChanges = {
  nothing: async () => {},
  'a lunch block': (shop) =>
    addTimeOff(shop, { startTime: '12:00', endTime: '13:00' }),
  'a day off': (shop) => addTimeOff(shop),
  'a closure': ({ owner, path }) => owner.must.post(`${path}/closures`, today),
  'an earlier opening': (shop) => setHours(shop, '08:00', '18:00'),
  'closing that weekday': (shop) =>
    setHours(shop, '09:00', '18:00', { closed: true }),
};

describe('a visit that staff confirmed outside working time', () => {
  test.each([
    ['12:00', 'a lunch block', 'a day off', 'time_off'],
    ['12:00', 'a lunch block', 'an earlier opening', null],
    ['12:00', 'a closure', 'a day off', 'time_off'],
    ['18:00', 'nothing', 'a closure', 'closure'],
    ['18:00', 'nothing', 'closing that weekday', 'outside_hours'],
    ['18:00', 'nothing', 'an earlier opening', null],
    ['18:00', 'closing that weekday', 'an earlier opening', null],
  ])(
    'at %s after %s, then %s, has the flag %s',
    async (time, changeBefore, changeAfter, expectedFlag) => {
      const shop = await openShop(server);
      await scheduleChanges[changeBefore](shop);
      const visit = await walkIn(shop.owner.must, shop, time, {
        outsideHours: true,
      });
      expect((await scheduleChanges[changeAfter](shop)).affectedVisits).toBe(
        expectedFlag ? 1 : 0,
      );
      expect(await getFlag(shop, visit)).toBe(expectedFlag);
    },
  );

  test('is not flagged when one of two waived absences is removed', async () => {
    const shop = await openShop(server);
    await scheduleChanges['a closure'](shop);
    const visit = await walkIn(shop.owner.must, shop, '19:00', {
      outsideHours: true,
    });
    await shop.owner.must.delete(
      `${shop.path}/closures?${new URLSearchParams(today)}`,
    );
    expect(await getFlag(shop, visit)).toBeNull();
  });
});

test('reverting a visit in progress flags it if its barber is now inactive', async () => {
  const shop = await openShop(server);
  const owner = shop.owner.must;
  const visit = await walkIn(owner, shop, '10:00');
  server.clock.hold(at('10:05'));
  await setStatus(owner, visit, 'completed');
  await changeBarber(owner, shop, shop.barberId, { active: false });
  expect((await setStatus(owner, visit, 'booked')).flag).toBe('inactive');
});

test("a time zone change flags an inactive barber's visit that it moves into the future", async () => {
  const shop = await openShop(server);
  const owner = shop.owner.must;
  const visit = await walkIn(owner, shop, '10:00');
  server.clock.hold(at('10:45'));
  await changeBarber(owner, shop, shop.barberId, { active: false });
  await owner.patch(shop.path, { timezone: 'America/Rio_Branco' });
  expect(await getFlag(shop, visit)).toBe('inactive');
});
