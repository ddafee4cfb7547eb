import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { newPhone } from '../support/builders';
import { apiClient, outcome } from '../support/client';
import { at, TODAY } from '../support/time';

// The core calls as another program uses them: over HTTP alone, with the
// smallest bodies, and with accounts that never give a name.
const { url, guest } = await serverForFile();

const setClock = (now) => guest.must.post('/dev/clock', { now });

async function signIn(identifier = newPhone()) {
  await guest.must.post('/auth/codes', { identifier });
  const { items } = await guest.must.get('/dev/outbox', { to: identifier });
  const [code] = items[0].text.match(/\d{6}/);
  const { token } = await guest.must.post('/auth/sessions', {
    identifier,
    code,
  });
  return apiClient(url, token).must;
}

async function openShop(owner) {
  const [city] = (await guest.must.get('/cities', { q: 'manaus - am' })).items;
  const { id } = await owner.post('/shops', {
    name: 'Navalha São Jorge',
    address: 'Rua A, 1',
    cityId: city.id,
    phone: '92 99100-0000',
    hours: [
      { weekday: 0, closed: true },
      { weekday: 1, opens: '09:00', closes: '12:00', closed: false },
      { weekday: 2, opens: null, closes: null, closed: true },
    ],
  });
  const path = `/shops/${id}`;
  const service = await owner.post(`${path}/services`, {
    name: 'Corte',
    priceCents: 3490,
    durationMin: 30,
  });
  await owner.post(`${path}/publish`, { ownerIsBarber: false });
  return { id, path, city, serviceIds: [service.id] };
}

test('a shop opens, is booked, and pays its barber', async () => {
  const owner = await signIn('dono@example.com');
  const [barber, customer] = [await signIn(), await signIn()];
  const { id, path, city, serviceIds } = await openShop(owner);
  const { barberId, code } = await owner.post(`${path}/invites`, {
    displayName: 'Bruno',
  });
  await barber.post(`/invites/${code}/accept`);

  const { lat, lng } = city;
  for (const query of [{ q: 'sao jorge' }, { lat, lng }, { cityId: city.id }])
    expect((await guest.must.get('/shops', query)).items).toMatchObject([
      { id },
    ]);
  const slots = (
    await guest.must.get(`${path}/slots`, { serviceIds, date: TODAY })
  ).items;
  expect([slots[0], slots.at(-1).time]).toEqual([
    { start: `${TODAY}T13:00:00.000Z`, time: '09:00' },
    '11:30',
  ]);

  const visit = await customer.post('/appointments', {
    shopId: id,
    serviceIds,
    start: slots[0].start,
  });
  await customer.post(`/appointments/${visit.id}/reschedule`, {
    start: `${TODAY}T09:30:00-04:00`,
  });
  for (const time of ['10:05', '11:00'])
    await barber.post(`${path}/appointments`, {
      serviceIds,
      barberId,
      start: at(time),
      walkInName: 'Wagner',
    });

  await guest.must.post(`/dev/shops/${id}/plan`, { state: 'active' });
  await owner.patch(`${path}/barbers/${barberId}`, { commissionPct: 35 });
  await setClock(at('12:00'));
  const agenda = await barber.get(`${path}/appointments`, { date: TODAY });
  for (const item of agenda.items)
    await barber.post(`/appointments/${item.id}/status`, {
      status: 'completed',
    });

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

test('the limit on codes lifts when the dev clock passes the hour', async () => {
  const identifier = newPhone();
  const ask = async () =>
    outcome(await guest.post('/auth/codes', { identifier }));
  for (let sent = 0; sent < 5; sent++) await ask();
  await setClock(at('07:30'));
  expect(await ask()).toBe('429 too_many_codes');
  await setClock(at('08:00'));
  expect(await ask()).toBe('200');
});

test('idle days count from the last use, also after the clock was set back', async () => {
  const person = await signIn();
  await setClock('2026-01-01T12:00:00Z');
  await person.get('/me');
  await setClock('2026-04-01T12:00:00Z');
  await expect(person.get('/me')).rejects.toThrow('401');
});

test.each([{ now: null }, null])('%j lets the dev clock go', async (body) => {
  const before = Date.now();
  const { now } = await guest.must.post('/dev/clock', body);
  expect(Date.parse(now)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(now)).toBeLessThanOrEqual(Date.now());
});
