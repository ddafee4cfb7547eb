import { addDays } from '@aprumo/domain/days';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  blockTime,
  everyDay,
  invite,
  openShop,
  setStatus,
  walkIn,
} from '../support/builders';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();
const homeOf = (shop) => shop.owner.must.get(`${shop.path}/home`);

test("shows the day, who is next, and each visit's last change", async () => {
  const shop = await openShop(server, { hours: everyDay('09:00', '14:00') });
  const owner = shop.owner.must;
  const visits = [];
  for (const time of ['09:00', '09:30', '10:00', '11:00'])
    visits.push(await walkIn(owner, shop, time));
  await walkIn(owner, shop, '09:15', { day: TOMORROW });
  server.clock.hold(at('09:45'));
  await setStatus(owner, visits[0], 'completed');
  await setStatus(owner, visits[1], 'no_show');

  server.clock.hold(at('10:10'));
  const home = await homeOf(shop);
  expect(home.today).toEqual({ visits: 3, completed: 1, occupancyPct: 30 });
  expect(home.visitsTomorrow).toBe(1);
  expect(home.next.map(({ time }) => time)).toEqual([
    '10:00',
    '11:00',
    '09:15',
  ]);
  expect(home.activity.slice(0, 3)).toMatchObject([
    { kind: 'no_show', minutesAgo: 25, visit: { time: '09:30' } },
    { kind: 'completed', minutesAgo: 25, visit: { time: '09:00' } },
    { kind: 'booked', minutesAgo: 190, visit: { date: TOMORROW } },
  ]);

  server.clock.hold(at('23:30'));
  expect(await homeOf(shop)).toMatchObject({
    date: TODAY,
    today: { visits: 3 },
  });
});

test('counts what needs attention', async () => {
  const shop = await openShop(server);
  const owner = shop.owner.must;
  const day = addDays(TODAY, 8);
  await invite(shop);
  const forgotten = await walkIn(owner, shop, '10:00');
  const justOver = await walkIn(owner, shop, '09:30', { day });
  await walkIn(owner, shop, '15:00', { day });
  await blockTime(owner, shop, shop.barberId, {
    from: day,
    startTime: '14:00',
  });
  server.clock.hold(at('10:00', day));
  await invite(shop);

  expect((await homeOf(shop)).attention).toEqual({
    noBarbers: false,
    flaggedVisits: 1,
    openVisits: 2,
    pendingInvites: 1,
    expiredInvites: 1,
  });
  const { items } = await owner.get(`${shop.path}/open-visits`);
  expect(items.map(({ id }) => id)).toEqual([justOver.id, forgotten.id]);
});

test('gives a new shop its next steps, for a month', async () => {
  const shop = await openShop(server, { ownerIsBarber: false });
  const toDo = async () =>
    (await homeOf(shop)).setup
      .filter(({ done }) => !done)
      .map(({ step }) => step);
  expect(await homeOf(shop)).toMatchObject({
    today: { occupancyPct: null },
    attention: { noBarbers: true },
  });
  expect(await toDo()).toEqual([
    'team',
    'photos',
    'pin',
    'description',
    'visit',
  ]);

  await invite(shop);
  await shop.owner.must.patch(shop.path, {
    description: 'Desde 1998.',
    lat: -3.13,
    lng: -60.02,
  });
  expect(await toDo()).toEqual(['photos', 'visit']);
  server.clock.hold(at('07:00', addDays(TODAY, 31)));
  expect(await toDo()).toEqual([]);
});
