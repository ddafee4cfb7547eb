import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { addDays, startAt, timeOf } from '@aprumo/domain/days';
import { dayAt } from '@aprumo/domain/zone';
import pg from 'pg';
import { afterAll, expect, test, vi } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { book, everyDay, openShop } from '../support/builders';
import { createApiClient, outcome, tally } from '../support/client';
import { overlappingVisits } from '../support/invariants';
import { startSmtp } from '../support/message-servers';
import {
  VIA_PROXY,
  buildProduction,
  startProduction,
} from '../support/production';
import { generateDatabaseUrl } from '../support/server';

const databaseUrl = generateDatabaseUrl();
await ensureDatabase(databaseUrl);
const build = await buildProduction();
const smtp = await startSmtp();
const everStarted = [];
async function startProcess() {
  const started = await startProduction(build, {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
  });
  everStarted.push(started);
  return started;
}
// Both migrate the empty database at once.
const processes = await Promise.all([startProcess(), startProcess()]);
const admin = new pg.Client(databaseUrl);
await admin.connect();
const sql = async (text, values) => (await admin.query(text, values)).rows;

afterAll(async () => {
  await Promise.all(everStarted.map((started) => started.stop('SIGKILL')));
  smtp.stop();
  await admin.end();
  await dropDatabase(databaseUrl);
  await rm(build, { recursive: true });
});

const PATIENCE = { timeout: 60_000, interval: 50 };
const PHONE = '92988887777';
const personal = [PHONE, 'Zeferino', '@example.com'];
let turn = 0;
const nextClient = (token) =>
  createApiClient(processes[turn++ % 2].url, token, VIA_PROXY);
const mailTo = (address) =>
  smtp.received.filter(({ to }) => to.includes(address));

async function signIn(identifier) {
  await nextClient().must.post('/auth/codes', { identifier });
  const [, code] = mailTo(identifier)
    .at(-1)
    .raw.match(/ (\d{6})\./);
  const { token } = await nextClient().must.post('/auth/sessions', {
    identifier,
    code,
  });
  await nextClient(token).must.patch('/me', { name: 'Zeferino', phone: PHONE });
  personal.push(token, new RegExp(`\\b${code}\\b`));
  return token;
}

/** As the app does: the same key again, through either process, until there is an answer. */
function write(token, path, body) {
  const headers = { 'Idempotency-Key': randomUUID() };
  return vi.waitFor(async () => {
    const answer = await nextClient(token).post(path, body, headers);
    if (answer.status === 503) throw new Error(outcome(answer));
    return answer;
  }, PATIENCE);
}

const cutConnections = () =>
  sql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);

test('two processes share the limits on codes', async () => {
  const answers = await Promise.all(
    Array.from({ length: 12 }, () =>
      nextClient().post('/auth/codes', { identifier: 'eager@example.com' }),
    ),
  );
  expect(tally(answers)).toEqual({ 200: 5, '429 too_many_codes': 7 });
});

test(
  'with a process killed and connections cut, every acknowledged write is there once',
  { timeout: 180_000 },
  async () => {
    const owner = await signIn('owner@example.com');
    const shop = await openShop(null, {
      owner: nextClient(owner),
      hours: everyDay('00:00', '24:00'),
      services: [{ name: 'Corte', priceCents: 5000, durationMin: 30 }],
    });
    const { path, barberId } = shop;
    const serviceIds = [shop.serviceId];
    await sql("update shops set premium_until = now() + interval '1 day'");
    await shop.owner.must.patch(`${path}/barbers/${barberId}`, {
      commissionPct: 40,
    });
    const today = () => dayAt(shop.timezone, new Date());
    const period = { from: today(), to: addDays(today(), 1) };
    const startOf = (days, quarter) =>
      startAt(
        addDays(today(), days),
        timeOf((quarter % 90) * 15),
        shop.utcOffsetMin,
      );

    const answers = [];
    const visits = new Map();
    const payouts = new Map();
    const mishaps = {
      40: cutConnections,
      90: async () => {
        await processes[0].stop('SIGKILL');
        processes[0] = await startProcess();
      },
      150: cutConnections,
      220: cutConnections,
    };
    async function act(acknowledged, ...request) {
      const answer = await write(...request);
      await mishaps[answers.push(answer)]?.();
      if (answer.status !== 200) return undefined;
      acknowledged.set(answer.body.id, answer.body);
      return answer.body;
    }

    async function customer(token, lane) {
      for (let step = 0; step < 10; step++) {
        const visit = await act(visits, token, '/appointments', {
          shopId: shop.id,
          serviceIds,
          start: startOf(2 + step, lane),
        });
        if (visit)
          await act(visits, token, `/appointments/${visit.id}/reschedule`, {
            start: startOf(2 + step, lane * 3 + step),
          });
      }
    }
    async function counter() {
      for (let step = 0; step < 40; step++) {
        const visit = await act(visits, owner, `${path}/appointments`, {
          serviceIds,
          barberId,
          start: startOf(0, 0),
          walkInName: 'Zeferino',
          walkInPhone: PHONE,
        });
        if (visit)
          await act(visits, owner, `/appointments/${visit.id}/status`, {
            status: 'completed',
          });
        const { items } = await vi.waitFor(
          () => nextClient(owner).must.get(`${path}/commissions`, period),
          PATIENCE,
        );
        await act(payouts, owner, `${path}/payouts`, {
          barberId,
          ...period,
          expectedCents: items[0]?.owedCents ?? 0,
        });
      }
    }
    const customers = await Promise.all(
      Array.from({ length: 8 }, (_, lane) =>
        signIn(`customer${lane}@example.com`),
      ),
    );
    await Promise.all([...customers.map(customer), counter(), counter()]);

    expect(answers.length).toBeGreaterThan(220);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await overlappingVisits({ sql })).toEqual([]);
    const states = (rows) =>
      new Map(
        [...rows].map(({ id, start, status }) => [
          id,
          [new Date(start), status],
        ]),
      );
    expect(
      states(await sql('select id, start, status from appointments')),
    ).toEqual(states(visits.values()));
    expect(
      (await sql('select id from payouts')).map(({ id }) => id).sort(),
    ).toEqual([...payouts.keys()].sort());

    const revenueCents =
      [...visits.values()].filter(({ status }) => status === 'completed')
        .length * 5000;
    const paidCents = [...payouts.values()].reduce(
      (sum, { amountCents }) => sum + amountCents,
      0,
    );
    expect(paidCents).toBeGreaterThan(0);
    for (const { must } of [nextClient(owner), nextClient(owner)]) {
      expect(await must.get(`${path}/finance`, period)).toMatchObject({
        revenueCents,
        expensesCents: paidCents,
      });
      const { items } = await must.get(`${path}/commissions`, period);
      expect(paidCents + items[0].owedCents).toBe(revenueCents * 0.4);
    }
  },
);

test('jobs go on after a connection is cut just as one is recorded', async () => {
  await sql(`
    create sequence cuts;
    create function cut() returns trigger language plpgsql as $$ begin
      if nextval('cuts') <= 2 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return null;
    end $$;
    create trigger cut after delete on graphile_worker._private_jobs execute function cut()`);
  const shop = await openShop(null, {
    owner: nextClient(await signIn('patient@example.com')),
  });
  const customer = await signIn('late@example.com');

  for (let booked = 1; booked <= 5; booked++) {
    const day = addDays(shop.today, booked);
    await book(nextClient(customer).must, shop, '10:00', { day });
    await expect
      .poll(() => mailTo('patient@example.com'), PATIENCE)
      .toHaveLength(1 + booked);
    await expect
      .poll(
        () =>
          sql('select from cuts where is_called and last_value >= $1', [
            booked,
          ]),
        PATIENCE,
      )
      .toHaveLength(1);
  }
  expect(processes.map(({ child }) => child.exitCode)).toEqual([null, null]);
});

test('the logs of that run hold no phone, name, e-mail, code or token', () => {
  const logs = everStarted
    .map((started) => started.output().replace(/"pid":\d+/g, ''))
    .join('');
  expect(logs).toContain('POST /auth/sessions');
  expect(logs).toContain('database connection lost');
  for (const secret of personal) expect(logs).not.toMatch(secret);
});
