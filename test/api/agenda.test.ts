import { addDays, timeOf } from '@aprumo/domain/days';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  everyDay,
  hireBarber,
  invite,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();

async function twoChairs(options) {
  const shop = await openShop(server, options);
  const barber = await hireBarber(server, shop);
  const read = (person, what, query) =>
    person.must.get(`${shop.path}/${what}`, query);
  const edit = (changes) =>
    shop.owner.must.patch(`${shop.path}/barbers/${barber.barberId}`, changes);
  return {
    shop,
    owner: shop.owner,
    barber,
    barberId: barber.barberId,
    read,
    edit,
  };
}

const pluck = (items, key) => items.map((item) => item[key]);

describe('the day', () => {
  test('gives the owner every column, and a barber only their own', async () => {
    const { shop, owner, barber, barberId, read } = await twoChairs();
    await invite(shop, 'Ainda Convidado');
    await walkIn(owner.must, shop, '11:00');
    await walkIn(owner.must, shop, '10:00', { barberId });
    await walkIn(owner.must, shop, '10:00', { day: addDays(TODAY, 6) });
    await walkIn(owner.must, shop, '10:00', { day: addDays(TODAY, 7) });
    await setStatus(
      owner.must,
      await walkIn(owner.must, shop, '12:00'),
      'cancelled',
    );

    const whole = await read(owner, 'appointments', { date: TODAY });
    expect(pluck(whole.items, 'time')).toEqual(['10:00', '11:00', '12:00']);
    expect(pluck(whole.columns, 'barberId')).toEqual([shop.barberId, barberId]);
    expect(pluck(whole.week, 'visits')).toEqual([2, 0, 0, 0, 0, 0, 1]);

    const own = await read(barber, 'appointments', { date: TODAY });
    expect(pluck(own.items, 'time')).toEqual(['10:00']);
    expect(pluck(own.columns, 'barberId')).toEqual([barberId]);
    expect(pluck(own.week, 'visits')).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });

  test('shows each visit exactly as the call for one visit does', async () => {
    const { shop, owner, barberId, read, edit } = await twoChairs();
    const customer = await signUp(server);
    await book(customer.must, shop, '15:00', {
      barberId,
      guestName: 'Téo',
      note: 'Tesoura',
    });
    await setStatus(
      customer.must,
      await book(customer.must, shop, '16:00'),
      'cancelled',
    );
    const done = await walkIn(owner.must, shop, '09:07', {
      walkInPhone: '92991234567',
    });
    server.clock.hold(at('10:00'));
    await setStatus(owner.must, done, 'completed', {
      paymentMethod: 'pix',
      addedServiceIds: [shop.services[1].id],
    });
    await edit({ active: false });

    const { items } = await read(owner, 'appointments');
    expect(items).toHaveLength(3);
    for (const item of items) {
      expect(await owner.must.get(`/appointments/${item.id}`)).toEqual({
        ...item,
        shop: expect.anything(),
      });
    }
  });

  test("leaves no-shows out of the week's counts, as the home screen does", async () => {
    const { shop, owner, read } = await twoChairs();
    const missedVisit = await walkIn(owner.must, shop, '09:00');
    await walkIn(owner.must, shop, '11:00');
    server.clock.hold(at('10:00'));
    await setStatus(owner.must, missedVisit, 'no_show');

    expect((await read(owner, 'appointments')).week[0].visits).toBe(1);
    expect((await read(owner, 'home')).today.visits).toBe(1);
  });

  test('is compressed for a client that accepts gzip', async () => {
    const { shop, owner } = await twoChairs();
    await walkIn(owner.must, shop, '11:00');
    const response = await fetch(
      `${server.url}/api/v1${shop.path}/appointments`,
      {
        headers: {
          Authorization: `Bearer ${owner.token}`,
          'Accept-Encoding': 'gzip',
        },
      },
    );
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  test("is the shop's, also when it is tomorrow in UTC", async () => {
    const { shop, owner, read } = await twoChairs({
      hours: everyDay('09:00', '24:00'),
    });
    await walkIn(owner.must, shop, '23:30');
    server.clock.hold(at('23:00'));
    expect(await read(owner, 'appointments')).toMatchObject({
      date: TODAY,
      items: [{ time: '23:30' }],
    });
    expect(
      (await read(owner, 'appointments', { date: TOMORROW })).items,
    ).toEqual([]);
  });

  test('draws own hours, the break, time off and a closure', async () => {
    const lunch = { breakStarts: '12:00', breakEnds: '13:00' };
    const { shop, owner, barberId, read, edit } = await twoChairs({
      hours: everyDay('09:00', '18:00', lunch),
    });
    await edit({ hours: everyDay('10:00', '17:00') });
    await owner.must.post(`${shop.path}/barbers/${barberId}/time-off`, {
      from: TODAY,
      startTime: '15:00',
      to: TOMORROW,
      endTime: '11:00',
      reason: 'Curso',
    });
    await server.sql(
      "insert into closures (shop_id, date, reason) values ($1, $2, 'Feriado')",
      [shop.id, TOMORROW],
    );

    expect((await read(owner, 'appointments')).columns[1]).toMatchObject({
      open: [
        { start: 600, end: 720 },
        { start: 780, end: 1020 },
      ],
      timeOff: [{ start: 900, end: 2100, reason: 'Curso' }],
    });
    expect(await read(owner, 'appointments', { date: TOMORROW })).toMatchObject(
      {
        closure: 'Feriado',
        columns: [
          { open: [] },
          { open: [], timeOff: [{ start: -540, end: 660 }] },
        ],
      },
    );
  });

  test('keeps a deactivated barber where they have visits, and shows them only their past', async () => {
    const { shop, owner, barber, barberId, read, edit } = await twoChairs();
    const past = await walkIn(owner.must, shop, '09:00', {
      barberId,
      walkInPhone: '92991234567',
    });
    const coming = await walkIn(owner.must, shop, '15:00', { barberId });
    server.clock.hold(at('10:00'));
    await edit({ active: false });

    expect((await read(owner, 'appointments')).columns[1]).toMatchObject({
      active: false,
      open: [],
    });
    expect(
      (await read(owner, 'appointments', { date: TOMORROW })).columns,
    ).toHaveLength(1);

    const readOnly = {
      id: past.id,
      customerPhone: null,
      walkInPhone: null,
      actions: [],
    };
    const day = await read(barber, 'appointments');
    expect(day.items).toMatchObject([readOnly]);
    expect(day.week[0].visits).toBe(1);
    expect(await read(barber, `appointments/${past.id}`)).toMatchObject(
      readOnly,
    );
    server.clock.hold(at('14:59'));
    expect(
      (await barber.get(`${shop.path}/appointments/${coming.id}`)).status,
    ).toBe(404);
  });
});

test('suggestions are earlier walk-ins, never app customers, and for a barber their own', async () => {
  const { shop, owner, barber, barberId, read } = await twoChairs();
  await book((await signUp(server, 'João do App')).must, shop, '17:00');
  for (const time of ['09:00', '10:00']) {
    await walkIn(owner.must, shop, time, {
      walkInName: "João D'Ávila",
      walkInPhone: '92991234567',
    });
  }
  await walkIn(barber.must, shop, '09:00', {
    barberId,
    walkInName: 'Joaquim',
    day: TOMORROW,
  });

  const names = async (person, q) =>
    pluck((await read(person, 'walk-ins', { q })).items, 'name');
  expect(await names(owner, 'JOA')).toEqual(['Joaquim', "João D'Ávila"]);
  expect(await names(barber, 'joa')).toEqual(['Joaquim']);
  expect((await read(owner, 'walk-ins', { q: 'davila joão' })).items).toEqual([
    { name: "João D'Ávila", phone: '+5592991234567', lastDate: TODAY },
  ]);
  for (const q of ['', '%', 'quim']) expect(await names(owner, q)).toEqual([]);
});

test("a barber's history pages through their own past in the period", async () => {
  const { shop, owner, barber, barberId, read } = await twoChairs({
    services: [{ name: 'Pezinho', priceCents: 1000, durationMin: 15 }],
  });
  await walkIn(owner.must, shop, '09:00');
  const visits = [];
  for (let minute = 9 * 60; minute < 16 * 60; minute += 15) {
    visits.push(await walkIn(barber.must, shop, timeOf(minute), { barberId }));
  }
  server.clock.hold(at('15:00'));
  await setStatus(barber.must, visits[0], 'completed');
  await setStatus(barber.must, visits[1], 'no_show');

  const period = { from: TODAY, to: TOMORROW };
  const first = await read(barber, 'history', period);
  const second = await read(barber, 'history', {
    ...period,
    cursor: first.nextCursor,
  });
  expect(pluck([...first.items, ...second.items], 'id')).toEqual(
    pluck(visits.slice(0, 25), 'id').reverse(),
  );
  expect(second.nextCursor).toBeUndefined();
  expect(await read(barber, 'history/totals', period)).toEqual({
    completed: 1,
    noShows: 1,
  });
  expect(
    (await read(barber, 'history', { from: TOMORROW, to: TOMORROW })).items,
  ).toEqual([]);
});
