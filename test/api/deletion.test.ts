import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  freeTimes,
  hireBarber,
  lastCode,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { at, TODAY, TOMORROW } from '../support/time';

const server = await serverForFile({
  clientHeaders: {
    // Like the app, send a new key with each request, so that replies are stored.
    get 'Idempotency-Key'() {
      return randomUUID();
    },
  },
});

const erase = (person) =>
  person.post('/me/deletion', { confirmation: 'EXCLUIR' });

const agenda = async ({ owner, path }, date = TODAY) =>
  (await owner.must.get(`${path}/appointments`, { date })).items;

/** The tables, the job queue's among them, with any of these words in any column. */
async function tablesHolding(words) {
  const tables = await server.sql(
    "select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')",
  );
  const holding = [];
  for (const { schemaname, tablename } of tables) {
    const rows = await server.sql(
      `select from ${schemaname}.${tablename} each where each::text ilike any ($1)`,
      [words.map((word) => `%${word.replace('+55', '')}%`)],
    );
    if (rows.length > 0) holding.push(tablename);
  }
  return holding.sort();
}

async function withEmail(person, identifier) {
  await person.must.post('/me/identifiers/codes', { identifier });
  await person.must.post('/me/identifiers', {
    identifier,
    code: lastCode(server, identifier),
  });
  return person;
}

const period = { from: TODAY, to: TOMORROW };
const finance = ({ owner, path }) => owner.must.get(`${path}/finance`, period);

test('a customer leaves no trace, and the shop keeps its money', async () => {
  const shop = await openShop(server, { premium: true });
  const person = await withEmail(
    await signUp(server, 'Zuleica Quaresma'),
    'zq@example.com',
  );
  const visit = await book(person.must, shop, '09:00', {
    note: 'Alergia a talco',
    guestName: 'Teobaldo',
  });
  await book(person.must, shop, '11:00');
  const atCounter = { walkInName: 'Dona Zuzu', walkInPhone: person.phone };
  const counter = await walkIn(shop.owner.must, shop, '09:30', atCounter);
  await walkIn(shop.owner.must, shop, '12:00', atCounter);
  await walkIn(shop.owner.must, shop, '13:00');
  server.clock.hold(at('10:00'));
  await setStatus(shop.owner.must, visit, 'completed');
  await setStatus(shop.owner.must, counter, 'completed');
  const before = await finance(shop);
  const traces = [
    'Zuleica',
    'Zuzu',
    'Teobaldo',
    'Alergia',
    'zq@example.com',
    person.phone,
  ];
  expect(await tablesHolding(traces)).toEqual([
    'appointments',
    'idempotent_replies',
    'users',
  ]);

  expect(outcome(await erase(person))).toBe('204');

  expect(await tablesHolding(traces)).toEqual([]);
  expect(outcome(await person.get('/me'))).toBe('401 signed_out');
  expect(await finance(shop)).toEqual({ ...before, revenueCents: 9000 });
  const gone = { customerName: 'Cliente excluído', customerPhone: null };
  const history = [
    { ...gone, status: 'completed' },
    { ...gone, status: 'completed' },
    { ...gone, status: 'cancelled', cancelledBy: 'customer' },
    { ...gone, status: 'cancelled', cancelledBy: 'customer' },
    { customerName: 'Wagner Avulso', status: 'booked' },
  ];
  expect(await agenda(shop)).toMatchObject(history);
  expect(await freeTimes(server, shop)).toContain('11:00');
  for (const { body } of (await shop.owner.must.get('/notices')).items) {
    expect(body).toContain('Cliente excluído');
  }

  await server.runJobs();
  expect(
    await server.sql('select from users where id = $1', [person.id]),
  ).toEqual([]);
  expect(await agenda(shop)).toMatchObject(history);
  const again = await signUp(server, 'Nova Conta', person.identifier);
  expect(
    (await again.must.get('/appointments', { when: 'past' })).items,
  ).toEqual([]);
});

test("a barber leaves no trace, and the shop's totals and payouts stay", async () => {
  const shop = await openShop(server, { premium: true });
  const { owner, path } = shop;
  const person = await hireBarber(server, shop, 'Wanderlei Xavante');
  const { barberId } = person;
  await owner.must.patch(`${path}/barbers/${barberId}`, { commissionPct: 40 });
  await person.must.put(`${path}/pix-key`, { pixKey: 'wx@example.com' });
  await person.must.post(`${path}/barbers/${barberId}/time-off`, {
    from: TOMORROW,
    to: TOMORROW,
    reason: 'Fisioterapia',
  });
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '09:00', { barberId });
  await book(customer.must, shop, '15:00', { barberId });
  server.clock.hold(at('10:00'));
  await setStatus(person.must, visit, 'completed');
  await owner.must.post(`${path}/advances`, {
    barberId,
    amountCents: 500,
    date: TODAY,
    note: 'Vale do Wanderlei',
  });
  await owner.must.post(`${path}/payouts`, {
    barberId,
    ...period,
    expectedCents: 1300,
  });
  const before = await finance(shop);

  await erase(person.must);

  expect(
    await tablesHolding([
      'Wanderlei',
      'Fisioterapia',
      'wx@example.com',
      person.phone,
    ]),
  ).toEqual([]);
  await server.runJobs();
  expect(await finance(shop)).toEqual({ ...before, balanceCents: 2700 });
  expect(
    (await owner.must.get(`${path}/commissions`, period)).items,
  ).toContainEqual(
    expect.objectContaining({ barberId, earnedCents: 1800, owedCents: 0 }),
  );
  expect(await agenda(shop)).toMatchObject([
    { barberName: 'Barbeiro excluído', status: 'completed' },
    { status: 'booked', flag: expect.any(String) },
  ]);
});

test.each(['closing', 'transferring'])(
  'an owner leaves no trace after %s the shop',
  async (how) => {
    const owner = await withEmail(
      await signUp(server, 'Ubirajara Yamada'),
      `${how}@example.com`,
    );
    const shop = await openShop(server, {
      owner,
      phone: owner.phone,
      premium: true,
    });
    const heir = await hireBarber(server, shop);
    const customer = await signUp(server);
    await book(customer.must, shop, '15:00', { barberId: shop.barberId });
    await book(customer.must, shop, '16:00', { barberId: heir.barberId });
    expect(outcome(await erase(owner))).toBe('422 shop_still_open');

    if (how === 'closing') {
      await owner.must.post(`${shop.path}/close`);
    } else {
      await owner.must.put(`${shop.path}/transfer`, {
        barberId: heir.barberId,
      });
      await heir.must.post(`${shop.path}/transfer/accept`);
    }
    await erase(owner.must);

    expect(
      await tablesHolding(['Ubirajara', `${how}@example.com`, owner.phone]),
    ).toEqual([]);
    await server.runJobs();
    const when = how === 'closing' ? 'past' : 'upcoming';
    expect(
      (await customer.must.get('/appointments', { when })).items,
    ).toMatchObject(Array(2).fill({ shop: { name: shop.name } }));
  },
);

test('a draft does not stand in the way, and goes too', async () => {
  const person = await signUp(server, 'Gumercindo');
  await person.must.post('/shops', {
    name: 'Barbearia do Gumercindo',
    phone: person.phone,
  });
  await erase(person.must);
  expect(await tablesHolding(['Gumercindo', person.phone])).toEqual([]);
});

test('a phone that was only typed takes no walk-ins with it', async () => {
  const shop = await openShop(server);
  const person = await signUp(server, 'Ana', 'so-digitou@example.com');
  await walkIn(shop.owner.must, shop, '10:00', { walkInPhone: person.phone });
  await erase(person.must);
  expect(await agenda(shop)).toMatchObject([
    { customerName: 'Wagner Avulso', status: 'booked' },
  ]);
});

test('a retried write whose reply was erased is not done again', async () => {
  const shop = await openShop(server);
  const person = await signUp(server);
  const retrying = {
    post: (path, body) =>
      shop.owner.post(path, body, { 'Idempotency-Key': 'one' }),
  };
  const enter = () =>
    walkIn(retrying, shop, '10:00', { walkInPhone: person.phone });
  await enter();
  await erase(person.must);
  expect(outcome(await enter())).toBe('409 changed_meanwhile');
  expect(await agenda(shop)).toHaveLength(1);
});

test('bookings that race a deletion are refused or cancelled', async () => {
  const shop = await openShop(server);
  const person = await signUp(server);
  const answers = await Promise.all([
    book(person, shop, '10:00', { note: 'Corrida' }),
    erase(person),
    book(person, shop, '11:00', { note: 'Corrida' }),
  ]);
  expect(answers.map(outcome).join()).toMatch(
    /^(200|401 signed_out),204,(200|401 signed_out)$/,
  );
  expect(
    (await agenda(shop)).filter(({ status }) => status === 'booked'),
  ).toEqual([]);
  expect(await tablesHolding(['Corrida'])).toEqual([]);
});

test('the confirmation must be typed, in any letter case', async () => {
  const person = await signUp(server);
  expect(
    outcome(await person.post('/me/deletion', { confirmation: 'sim' })),
  ).toBe('422 invalid_input');
  expect(
    outcome(await person.post('/me/deletion', { confirmation: 'Excluir ' })),
  ).toBe('204');
});

test('the owner is notified when an active barber deletes their account', async () => {
  const shop = await openShop(server);
  const barber = await hireBarber(server, shop);
  await barber.must.post('/me/deletion', { confirmation: 'EXCLUIR' });
  expect((await shop.owner.must.get('/notices')).items[0].body).toMatch(
    /^Barbeiro excluído saiu da equipe/,
  );
});

test("a deleted owner's closed shop keeps its name but no address or phone", async () => {
  const shop = await openShop(server);
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '10:00');
  await shop.owner.must.post(`${shop.path}/close`);
  await shop.owner.must.post('/me/deletion', { confirmation: 'EXCLUIR' });
  expect(
    (await customer.must.get(`/appointments/${visit.id}`)).shop,
  ).toMatchObject({ name: shop.name, address: '', phone: null });
});
