import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { serverForFile } from '../support/api-suite';
import { walkIn } from '../support/builders';
import { openBusyShop } from '../support/busy-shop';
import { createApiClient, outcome } from '../support/client';
import { dumpDatabase } from '../support/dumps';
import { generateDatabaseUrl, startTestServer } from '../support/server';
import { TOMORROW } from '../support/time';

const server = await serverForFile();
const runCommand = promisify(execFile);

test('a dump restored into an empty database is complete and serves requests', async () => {
  const { shop, people, ids } = await openBusyShop(server);
  const restoredUrl = generateDatabaseUrl();
  const file = join(server.photoDirectory, 'aprumo.dump');
  await ensureDatabase(restoredUrl);
  onTestFinished(() => dropDatabase(restoredUrl));

  await runCommand('pg_dump', [
    '--format=custom',
    `--file=${file}`,
    server.databaseUrl,
  ]);
  await runCommand('pg_restore', [
    '--exit-on-error',
    '--no-owner',
    `--dbname=${restoredUrl}`,
    file,
  ]);
  const restoredDump = await dumpDatabase(restoredUrl);
  expect(restoredDump).toEqual(await dumpDatabase(server.databaseUrl));
  expect(restoredDump.join()).toMatch(/appointments_no_overlap.*shops_point/);

  const restoredServer = await startTestServer({ databaseUrl: restoredUrl });
  onTestFinished(() => restoredServer.stop());
  const owner = createApiClient(restoredServer.url, people.owner.token);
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
