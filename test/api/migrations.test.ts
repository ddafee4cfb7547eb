import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { ensureDatabase } from '../../dev/server/databases';
import { serverForFile } from '../support/api-suite';
import { book, signUp } from '../support/builders';
import { outcome } from '../support/client';
import { dumpDatabase } from '../support/dumps';
import { generateDatabaseUrl, startTestServer } from '../support/server';
import { TODAY, TOMORROW } from '../support/time';

async function restoreReleaseDump() {
  const dumpFile = new URL('../fixtures/release-1.0.sql', import.meta.url);
  const databaseUrl = generateDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(dumpFile, 'utf8'));
  await client.end();
  return databaseUrl;
}

// Starting the server applies every migration added since release 1.0.
const server = await serverForFile({ databaseUrl: await restoreReleaseDump() });

async function signInByName(name) {
  const [{ phone }] = await server.sql(
    'select phone from users where name = $1',
    [name],
  );
  return signUp(server, name, phone);
}

const owner = await signInByName('Otávio Dono');
const customer = await signInByName('Zuleica Freguesa');
const shopPath = `/shops/${owner.ownedShop.id}`;

test('the migrated schema equals that of a new database', async () => {
  const newServer = await startTestServer();
  onTestFinished(() => newServer.stop());
  expect(await dumpDatabase(server.databaseUrl, ['--schema-only'])).toEqual(
    await dumpDatabase(newServer.databaseUrl, ['--schema-only']),
  );
});

test('the shop is found by name', async () => {
  const { items } = await server.guest.must.get('/shops', { q: 'sao jorge' });
  expect(items).toMatchObject([{ id: owner.ownedShop.id }]);
});

test('the profile keeps its plan, services, team, closure and photo', async () => {
  expect(await server.guest.must.get(shopPath)).toMatchObject({
    tier: 'premium',
    services: [{ name: 'Corte' }, { name: 'Barba' }],
    barbers: { length: 3 },
    closures: [{ reason: 'Reforma' }],
    gallery: { length: 1 },
  });
});

test('the agenda keeps its visits', async () => {
  const { items } = await owner.must.get(`${shopPath}/appointments`, {
    date: TODAY,
  });
  expect(items).toMatchObject([
    { time: '09:00', customerName: 'Zuleica Freguesa', status: 'completed' },
    { time: '09:00', customerName: 'Wagner Avulso', status: 'completed' },
    { time: '09:30', customerName: 'Zeferino Avulso', status: 'booked' },
  ]);
});

test('the finance totals are unchanged', async () => {
  expect(
    await owner.must.get(`${shopPath}/finance`, { from: TODAY, to: TODAY }),
  ).toMatchObject({ revenueCents: 9000, expensesCents: 125756 });
});

test('the payout keeps its visit and deduction', async () => {
  const { items } = await owner.must.get(`${shopPath}/payouts`);
  expect(
    await owner.must.get(`${shopPath}/payouts/${items[0].id}`),
  ).toMatchObject({
    amountCents: 1500,
    visits: [{ priceCents: 4500 }],
    absorbed: [{ amountCents: 300 }],
  });
});

test('a new booking is accepted next to a stored visit but not over it', async () => {
  const { items } = await customer.must.get('/appointments');
  const visit = items.find(({ time }) => time === '14:00');
  const shop = { id: visit.shopId, serviceId: visit.serviceId };
  const options = { day: TOMORROW, barberId: visit.barberId };
  const newCustomer = await signUp(server, 'Nova Cliente', 'nova@example.com');
  expect(outcome(await book(newCustomer, shop, '14:00', options))).toBe(
    '409 slot_taken',
  );
  expect(outcome(await book(newCustomer, shop, '14:30', options))).toBe('200');
});

test('a job queued before the migration runs', async () => {
  await server.runJobs();
  expect(server.outbox.read(customer.phone)[0].text).toContain(
    'Agora é amanhã, 2 de março, às 14:00',
  );
});
