import { smtpMailer } from '@aprumo/server/adapters/mailer';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { book, openShop, signUp } from '../support/builders';
import { startSmtp } from '../support/message-servers';
import { at } from '../support/time';

let smtp = await startSmtp();
afterAll(() => smtp.stop());

const server = await serverForFile({
  adapters: {
    mailer: smtpMailer({ url: smtp.url, from: 'avisos@aprumo.example' }),
  },
  // Failed deliveries are expected here.
  log: pino({ level: 'silent' }),
});

async function restartSmtp() {
  smtp = await startSmtp({ port: Number(new URL(smtp.url).port) });
}

async function createUserWithEmail(email) {
  const user = await signUp(server);
  await server.sql('update users set email = $1 where id = $2', [
    email,
    user.id,
  ]);
  return { ...user, email };
}

const getReceivedMail = ({ email }) =>
  smtp.received.filter(({ to }) => to.includes(email));

test('a booking succeeds while SMTP is down, and its mail arrives once after the restart', async () => {
  const owner = await createUserWithEmail('outage@example.com');
  const shop = await openShop(server, { owner });
  const customer = await signUp(server);

  await smtp.stop();
  expect((await book(customer, shop, '10:00')).status).toBe(200);
  await server.runJobs();
  expect(getReceivedMail(owner)).toEqual([]);

  await restartSmtp();
  await server.runJobs();
  await server.runJobs();
  expect(getReceivedMail(owner)).toMatchObject([
    { raw: expect.stringContaining('Carlos Cliente') },
  ]);
});

test.each([
  ['09:59', 1],
  ['10:00', 0],
])(
  'if SMTP restarts at %s, a 10:00 visit gets %i delayed reminder(s)',
  async (restartTime, expectedCount) => {
    const customer = await createUserWithEmail(
      `reminder${expectedCount}@example.com`,
    );
    await book(customer.must, await openShop(server), '10:00');
    await smtp.stop();
    server.clock.hold(at('08:00'));
    await server.runJobs();

    await restartSmtp();
    server.clock.hold(at(restartTime));
    await server.runJobs();
    expect(getReceivedMail(customer)).toHaveLength(expectedCount);
  },
);

test.each([
  [4, 0],
  [6, 1],
])(
  'a mail job that another worker locked %i minutes ago is delivered %i time(s)',
  async (lockAgeMin, expectedCount) => {
    const owner = await createUserWithEmail(`lock${lockAgeMin}@example.com`);
    const shop = await openShop(server, { owner });
    await book((await signUp(server)).must, shop, '10:00');
    await server.sql(
      `update graphile_worker._private_jobs
       set locked_by = 'killed-worker', locked_at = now() - make_interval(mins => $1)`,
      [lockAgeMin],
    );

    await server.runJobs();
    expect(getReceivedMail(owner)).toHaveLength(expectedCount);
  },
);
