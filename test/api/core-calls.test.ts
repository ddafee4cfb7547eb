import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { newPhone } from '../support/builders';
import { createApiClient, outcome } from '../support/client';
import { at, TODAY } from '../support/time';

// The core calls as an external client makes them: over HTTP only, with minimal
// bodies, from accounts that have no name.
const { url, guest } = await serverForFile();

const MONDAY_HOURS = {
  weekday: 1,
  opens: '09:00',
  closes: '12:00',
  closed: false,
};

const setClock = (now) => guest.must.post('/dev/clock', { now });

async function signIn(identifier = newPhone()) {
  await guest.must.post('/auth/codes', { identifier });
  const { items } = await guest.must.get('/dev/outbox', { to: identifier });
  const [code] = items[0].text.match(/\d{6}/);
  const { token } = await guest.must.post('/auth/sessions', {
    identifier,
    code,
  });
  return createApiClient(url, token).must;
}

async function findCity(q) {
  return (await guest.must.get('/cities', { q })).items[0];
}

/** Publishes a shop with one R$ 34,90 service and one invited barber. */
async function publishShop(fields = {}) {
  const [owner, barber] = [await signIn(), await signIn()];
  const { id } = await owner.post('/shops', {
    name: 'Barbearia Central',
    address: 'Rua A, 1',
    cityId: (await findCity('manaus - am')).id,
    phone: '92 99100-0000',
    hours: [MONDAY_HOURS],
    ...fields,
  });
  const path = `/shops/${id}`;
  const service = await owner.post(`${path}/services`, {
    name: 'Corte',
    priceCents: 3490,
    durationMin: 30,
  });
  await owner.post(`${path}/publish`, { ownerIsBarber: false });
  const { barberId, code } = await owner.post(`${path}/invites`, {
    displayName: 'Bruno',
  });
  await barber.post(`/invites/${code}/accept`);
  return { id, path, owner, barber, barberId, serviceIds: [service.id] };
}

const bookWalkIn = ({ path, barber, barberId, serviceIds }, start) =>
  barber.post(`${path}/appointments`, {
    serviceIds,
    barberId,
    start,
    walkInName: 'Wagner',
  });

test('an e-mail signs in with the code from the outbox', async () => {
  const user = await signIn('dono@example.com');
  expect(await user.patch('/me', {})).toMatchObject({
    email: 'dono@example.com',
  });
});

test('a published shop is found by name, position and city', async () => {
  const { id: cityId, lat, lng } = await findCity('parintins');
  const { id } = await publishShop({ name: 'Navalha São Jorge', cityId });
  for (const query of [{ q: 'sao jorge' }, { lat, lng }, { cityId }]) {
    const { items } = await guest.must.get('/shops', query);
    expect(items).toMatchObject([{ id, name: 'Navalha São Jorge' }]);
  }
});

test.each([
  {},
  { opens: null, closes: null },
  { opens: '', closes: '' },
  { opens: '00:00', closes: '00:00' },
])('a closed day is accepted with the times %j', async (times) => {
  const sundayHours = { weekday: 0, closed: true };
  const { path } = await publishShop({
    hours: [{ ...sundayHours, ...times }, MONDAY_HOURS],
  });
  expect((await guest.must.get(path)).hours).toMatchObject([
    sundayHours,
    MONDAY_HOURS,
  ]);
});

test('an open day without times is refused', async () => {
  await expect(
    publishShop({ hours: [{ weekday: 1, closed: false }] }),
  ).rejects.toThrow('hours.0.opens is required. hours.0.closes is required.');
});

test.each([{}, { barberId: '' }])(
  'slots with the query %j are those of any barber',
  async (query) => {
    const { path, serviceIds } = await publishShop();
    const { items } = await guest.must.get(`${path}/slots`, {
      serviceIds,
      date: TODAY,
      ...query,
    });
    expect([items[0], items.at(-1)]).toEqual([
      { start: `${TODAY}T13:00:00.000Z`, time: '09:00' },
      { start: `${TODAY}T15:30:00.000Z`, time: '11:30' },
    ]);
  },
);

test.each([
  '13:30:00.000Z',
  '13:30:00Z',
  '13:30Z',
  '13:30:00.000000+00:00',
  '09:30:00-04:00',
  '09:30-04:00',
])('a visit is rescheduled to an ISO 8601 start ending in %s', async (time) => {
  const { id: shopId, serviceIds } = await publishShop();
  const customer = await signIn();
  const { id } = await customer.post('/appointments', {
    shopId,
    serviceIds,
    start: at('11:00'),
  });
  expect(
    await customer.post(`/appointments/${id}/reschedule`, {
      start: `${TODAY}T${time}`,
    }),
  ).toMatchObject({ id, start: `${TODAY}T13:30:00.000Z`, status: 'booked' });
});

test("a walk-in's start is truncated to the minute", async () => {
  const visit = await bookWalkIn(await publishShop(), at('10:05:42.123'));
  expect(visit.start).toBe(at('10:05'));
});

test('completed visits, a payout and an expense add up to the balance', async () => {
  const shop = await publishShop();
  const { path, owner, barber, barberId } = shop;
  await guest.must.post(`/dev/shops/${shop.id}/plan`, { state: 'active' });
  await owner.patch(`${path}/barbers/${barberId}`, { commissionPct: 35 });
  for (const time of ['09:00', '10:00', '11:00']) {
    await bookWalkIn(shop, at(time));
  }
  await setClock(at('12:00'));
  const agenda = await barber.get(`${path}/appointments`, { date: TODAY });
  for (const { id } of agenda.items) {
    await barber.post(`/appointments/${id}/status`, { status: 'completed' });
  }

  const period = { from: TODAY, to: TODAY };
  expect((await barber.get(`${path}/commissions`, period)).items).toMatchObject(
    [{ barberId, earnedCents: 3665, owedCents: 3665 }],
  );
  await owner.post(`${path}/payouts`, {
    barberId,
    ...period,
    expectedCents: 3665,
  });
  await owner.post(`${path}/expenses`, {
    amountCents: 1000,
    category: 'rent',
    date: TODAY,
  });
  expect(await owner.get(`${path}/finance`, period)).toMatchObject({
    revenueCents: 10470,
    expensesCents: 4665,
    balanceCents: 5805,
  });
});

describe('POST /dev/clock', () => {
  test('advances the rate limit on codes', async () => {
    const identifier = newPhone();
    const requestCode = () => guest.post('/auth/codes', { identifier });
    for (let count = 0; count < 5; count++) await requestCode();
    await setClock(at('07:30'));
    expect(outcome(await requestCode())).toBe('429 too_many_codes');
    await setClock(at('08:00'));
    expect(outcome(await requestCode())).toBe('200');
  });

  test.each([{ now: null }, null])(
    'with the body %j resumes the system time',
    async (body) => {
      const timeBefore = Date.now();
      const { now } = await guest.must.post('/dev/clock', body);
      expect(Date.parse(now)).toBeGreaterThanOrEqual(timeBefore);
      expect(Date.parse(now)).toBeLessThanOrEqual(Date.now());
    },
  );
});
