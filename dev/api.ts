import { fileURLToPath } from 'node:url';
import { startWorker } from '@aprumo/server/jobs/worker';
import { pino } from 'pino';
import { LOOPBACK, resolvePort } from './ports';
import { addSampleData } from './sample/index';
import { devDatabaseUrl } from './server/databases';
import { startDevServer } from './server/dev-server';
import { devSite } from './server/site';

const databaseUrl = devDatabaseUrl();
const host = process.env.API_HOST ?? LOOPBACK;
const port = await resolvePort(host, 'API_PORT', 3000);
const server = await startDevServer({
  databaseUrl,
  photoDirectory: fileURLToPath(new URL('../.data/photos', import.meta.url)),
  log: pino({ level: process.env.LOG_LEVEL || 'warn' }),
  pages: devSite,
  prepare: addSampleData,
  host,
  port,
  config: { publicUrl: process.env.PUBLIC_URL ?? '' },
}).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
const worker = startWorker(server.runtime);
console.log(`API: http://${host}:${port}/api/v1`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void worker.stop().finally(() => process.exit()));
}
