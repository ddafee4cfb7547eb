import { fileURLToPath } from 'node:url';
import { startWorker } from '@aprumo/server/jobs/worker';
import { pino } from 'pino';
import { addSampleData } from './sample/index';
import { devDatabaseUrl } from './server/databases';
import { startDevServer } from './server/dev-server';
import { devSite } from './server/site';

const databaseUrl = devDatabaseUrl();
const server = await startDevServer({
  databaseUrl,
  photoDirectory: fileURLToPath(new URL('../.data/photos', import.meta.url)),
  log: pino({ level: process.env.LOG_LEVEL || 'warn' }),
  pages: devSite,
  prepare: addSampleData,
  host: process.env.API_HOST,
  port: Number(process.env.API_PORT ?? 3000),
  config: { publicUrl: process.env.PUBLIC_URL ?? '' },
}).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
const worker = startWorker(server.runtime);
console.log(`API: ${server.url}/api/v1`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void worker.stop().finally(() => process.exit()));
}
