import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/dev-server';
import { serverForFile } from '../support/api-suite';
import { walkIn } from '../support/builders';
import { openBusyShop } from '../support/busy-shop';
import { apiClient, outcome } from '../support/client';
import { NOW, TOMORROW } from '../support/time';

const server = await serverForFile();
const run = promisify(execFile);

/** Tables, rows, indexes and constraints as SQL, less the lines that differ in every dump. */
async function contents(url) {
  const { stdout } = await run('pg_dump', [url]);
  return stdout.split('\n').filter((line) => !/^\\(un)?restrict/.test(line));
}

test('a dump restored into an empty database is whole, and serves', async () => {
  const { shop, people, ids } = await openBusyShop(server);
  const copy = server.databaseUrl.replace('aprumo_test_', 'aprumo_test_copy_');
  const file = join(server.photoDirectory, 'aprumo.dump');
  await ensureDatabase(copy);
  onTestFinished(() => dropDatabase(copy));

  await run('pg_dump', [
    '--format=custom',
    `--file=${file}`,
    server.databaseUrl,
  ]);
  await run('pg_restore', [
    '--exit-on-error',
    '--no-owner',
    `--dbname=${copy}`,
    file,
  ]);
  const restored = await contents(copy);
  expect(restored).toEqual(await contents(server.databaseUrl));
  expect(restored.join()).toMatch(/appointments_no_overlap.*shops_point/);

  const second = await startDevServer({
    databaseUrl: copy,
    photoDirectory: server.photoDirectory,
    log: pino({ level: 'error' }),
  });
  onTestFinished(() => second.stop());
  second.clock.hold(NOW);
  const owner = apiClient(second.url, people.owner.token);
  expect(
    (await owner.must.get('/shops', { lat: shop.lat, lng: shop.lng })).items,
  ).toMatchObject([{ id: shop.id }]);
  expect(
    outcome(
      await walkIn(owner, shop, '09:00', {
        day: TOMORROW,
        barberId: ids.barberId,
      }),
    ),
  ).toBe('409 slot_taken');
});
