import { addDays } from '@aprumo/domain/days';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  blockTime,
  book,
  changeBarber,
  everyDay,
  freeTimes,
  hireBarber,
  invite,
  openShop,
  setPlan,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();

/** A shop whose one barber is not its owner. */
async function shopWithBarber(options = {}) {
  const shop = await openShop(server, { ownerIsBarber: false, ...options });
  const barber = await hireBarber(server, shop);
  const { barberId } = barber;
  return {
    shop,
    barber,
    barberId,
    change: (changes) => changeBarber(shop.owner, shop, barberId, changes),
    listed: async () =>
      (await shop.owner.must.get(`${shop.path}/barbers`)).items[0],
    flagOf: async ({ id }) =>
      (await shop.owner.must.get(`/appointments/${id}`)).flag,
  };
}

describe("a barber's page", () => {
  test('sets the services that customers can book with them', async () => {
    const { shop, change } = await shopWithBarber();
    const beard = shop.services[1].id;
    await change({ serviceIds: [beard] });
    expect(await freeTimes(server, shop)).toEqual([]);
    expect(await freeTimes(server, shop, { serviceIds: beard })).toContain(
      '09:00',
    );

    const foreign = (await openShop(server)).serviceId;
    expect(outcome(await change({ serviceIds: [beard, foreign] }))).toBe(
      '404 not_found',
    );
    await change({ serviceIds: null });
    expect(await freeTimes(server, shop)).toContain('09:00');
  });

  test("sets hours with a break, which count only inside the shop's", async () => {
    const { shop, change, flagOf } = await shopWithBarber();
    const visit = await book((await signUp(server)).must, shop, '15:00');
    const hours = everyDay('07:00', '11:00', {
      breakStarts: '09:30',
      breakEnds: '10:30',
    });
    expect((await change({ hours })).body.affectedVisits).toBe(1);
    expect(await freeTimes(server, shop)).toEqual(['09:00', '10:30']);
    expect(await flagOf(visit)).toBe('outside_hours');
    await change({ hours: null });
    expect(await flagOf(visit)).toBeNull();
  });

  test('takes a rate as typed, and refuses what is none', async () => {
    const { change } = await shopWithBarber({ premium: true });
    for (const [typed, rate] of [
      [40, 40],
      ['40%', 40],
      ['37,5', 37.5],
      [19.99, 19.99],
      [0, 0],
    ]) {
      expect((await change({ commissionPct: typed })).body.commissionPct).toBe(
        rate,
      );
    }
    for (const typed of [101, -1, 33.333, 'metade']) {
      expect(outcome(await change({ commissionPct: typed }))).toBe(
        '422 invalid_input',
      );
    }
  });

  test('locks the rate alone when premium lapses, and keeps it', async () => {
    const { shop, change, listed } = await shopWithBarber({ premium: true });
    await change({ commissionPct: 40 });
    await setPlan(server, shop, 'lapsed');
    expect(outcome(await change({ commissionPct: 50 }))).toBe(
      '403 premium_required',
    );
    expect((await change({ displayName: ' Bruninho ' })).body).toMatchObject({
      displayName: 'Bruninho',
      commissionPct: null,
    });
    await setPlan(server, shop, 'active');
    expect((await listed()).commissionPct).toBe(40);
  });
});

describe('the team', () => {
  test("shows today's load against working time", async () => {
    const { shop, barberId, listed } = await shopWithBarber({
      hours: everyDay('09:00', '14:00'),
    });
    const owner = shop.owner.must;
    await blockTime(owner, shop, barberId, { startTime: '13:00' });
    const done = await walkIn(owner, shop, '09:00', { barberId });
    await walkIn(owner, shop, '10:00', { barberId });
    await walkIn(owner, shop, '20:00', { barberId, outsideHours: true });
    await setStatus(
      owner,
      await walkIn(owner, shop, '11:00', { barberId }),
      'cancelled',
    );
    server.clock.hold(at('09:30'));
    await setStatus(owner, done, 'completed');
    expect((await listed()).today).toEqual({ visits: 3, occupancyPct: 25 });
  });

  test('counts the affected visits before saving, and saves nothing', async () => {
    const { shop, barberId, listed, flagOf } = await shopWithBarber();
    const visit = await walkIn(shop.owner.must, shop, '10:00', { barberId });
    const preview = await shop.owner.must.patch(
      `${shop.path}/barbers/${barberId}?preview=true`,
      { active: false },
    );
    expect(preview.affectedVisits).toBe(1);
    expect([(await listed()).state, await flagOf(visit)]).toEqual([
      'active',
      null,
    ]);
  });

  test('reactivates a barber, unless they now work elsewhere', async () => {
    const { shop, barber, barberId, change, flagOf } = await shopWithBarber();
    const visit = await walkIn(shop.owner.must, shop, '10:00', { barberId });
    await change({ active: false });
    expect(outcome(await blockTime(barber, shop, barberId))).toBe(
      '404 not_found',
    );
    expect((await change({ active: true })).body.state).toBe('active');
    expect(await flagOf(visit)).toBeNull();

    await change({ active: false });
    const { code } = await invite(await openShop(server));
    await barber.must.post(`/invites/${code}/accept`);
    expect(outcome(await change({ active: true }))).toBe(
      '422 barber_elsewhere',
    );
  });

  test('lets a barber leave, and the owner cannot pull them back', async () => {
    const { shop, barber, barberId, change, listed, flagOf } =
      await shopWithBarber();
    const visit = await walkIn(barber.must, shop, '10:00', { barberId });
    expect(await barber.must.post(`${shop.path}/leave`)).toEqual({
      affectedVisits: 1,
    });
    expect(await listed()).toMatchObject({ state: 'left', phone: null });
    expect(await flagOf(visit)).toBe('inactive');
    expect(outcome(await change({ active: true }))).toBe(
      '422 barber_needs_invite',
    );
  });

  test('tells owner and barber what the other did', async () => {
    const { shop, barber, barberId, change } = await shopWithBarber();
    const kinds = async (person) =>
      (await person.must.get('/notices')).items
        .map(({ kind }) => kind)
        .filter((kind) => kind.startsWith('barber_'))
        .reverse();
    await walkIn(barber.must, shop, '10:00', { barberId });
    await blockTime(barber.must, shop, barberId, { from: TOMORROW });
    await blockTime(barber.must, shop, barberId);
    await change({ active: false });
    await change({ active: false });
    await change({ active: true });
    await barber.must.post(`${shop.path}/leave`);
    expect(await kinds(shop.owner)).toEqual([
      'barber_joined',
      'barber_away',
      'barber_left',
    ]);
    expect(await kinds(barber)).toEqual([
      'barber_deactivated',
      'barber_reactivated',
    ]);
  });

  test('lets the owner start, stop and start cutting in the same column', async () => {
    const shop = await openShop(server, { ownerIsBarber: false });
    const start = () => shop.owner.must.post(`${shop.path}/owner-chair`);
    const { id } = await start();
    expect(await freeTimes(server, shop)).toContain('09:00');
    await changeBarber(shop.owner.must, shop, id, { active: false });
    expect(await freeTimes(server, shop)).toEqual([]);
    expect(await start()).toMatchObject({ id, isOwner: true, active: true });
  });
});

describe('time off', () => {
  test('takes an hour out of the free times until it is freed', async () => {
    const { shop, barber, barberId } = await shopWithBarber();
    const { id } = await blockTime(barber.must, shop, barberId, {
      startTime: '10:00',
      endTime: '11:00',
    });
    expect((await freeTimes(server, shop)).join(' ')).toContain('09:30 11:00');
    expect(outcome(await book(await signUp(server), shop, '10:30'))).toBe(
      '422 slot_unavailable',
    );
    await barber.must.delete(`${shop.path}/time-off/${id}`);
    expect(await freeTimes(server, shop)).toContain('10:00');
  });

  test('as a holiday includes both end days, and flags without cancelling', async () => {
    const { shop, barberId, flagOf } = await shopWithBarber();
    const to = addDays(TODAY, 10);
    const visit = await walkIn(shop.owner.must, shop, '17:30', {
      barberId,
      day: to,
    });
    const holiday = { from: TOMORROW, to, reason: 'Férias' };
    expect(
      (await blockTime(shop.owner.must, shop, barberId, holiday))
        .affectedVisits,
    ).toBe(1);
    expect(await flagOf(visit)).toBe('time_off');
    for (const [date, count] of [
      [TODAY, 35],
      [TOMORROW, 0],
      [to, 0],
      [addDays(to, 1), 35],
    ]) {
      expect(await freeTimes(server, shop, { date })).toHaveLength(count);
    }

    const coming = () =>
      shop.owner.must.get(`${shop.path}/barbers/${barberId}/time-off`);
    server.clock.hold(at('23:59', to));
    expect((await coming()).items).toMatchObject([
      { ...holiday, startTime: '00:00', endTime: '24:00' },
    ]);
    server.clock.hold(at('00:00', addDays(to, 1)));
    expect((await coming()).items).toEqual([]);
  });

  test('names what is wrong with its dates', async () => {
    const { shop, barberId } = await shopWithBarber();
    const refusal = async (entry) =>
      (await blockTime(shop.owner, shop, barberId, entry)).body.error;
    expect(
      (await refusal({ startTime: '11:00', endTime: '11:00' })).fields,
    ).toEqual({ endTime: { code: 'ends_before_start' } });
    expect((await refusal({ from: TOMORROW, to: TODAY })).fields).toEqual({
      to: { code: 'ends_before_start' },
    });
    expect((await refusal({ to: addDays(TODAY, 366) })).fields.to.code).toBe(
      'period_too_long',
    );
    expect((await refusal({ endTime: '07:00' })).code).toBe('time_off_past');
  });

  test("is out of a colleague's and another shop's reach", async () => {
    const { shop, barberId } = await shopWithBarber();
    const { id } = await blockTime(shop.owner.must, shop, barberId);
    const colleague = await hireBarber(server, shop, 'Caio');
    const rival = await openShop(server);
    const answers = [
      await blockTime(colleague, shop, barberId),
      await colleague.get(`${shop.path}/barbers/${barberId}/time-off`),
      await colleague.delete(`${shop.path}/time-off/${id}`),
      await rival.owner.delete(`${rival.path}/time-off/${id}`),
    ];
    expect(answers.map(outcome)).toEqual(Array(4).fill('404 not_found'));
  });
});
