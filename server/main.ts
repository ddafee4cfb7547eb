import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { driverError } from './database/failures';
import { createApp } from './http/app';
import { startWorker } from './jobs/worker';
import { describeError } from './log';
import { closeRuntime, openRuntime } from './runtime';
import { SettingsError, readSettings } from './settings';
import { publicSite } from './site/site';
import { realAdapters } from './startup/adapters';
import { httpsOnly, listen } from './startup/listener';

const SITE = join(import.meta.dirname, 'site');
const SHUTDOWN_MS = 20_000;

async function start(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings(process.env);
  const { publicUrl, secret } = settings;
  const log = pino({ level: settings.logLevel });

  const runtime = await openRuntime(
    { connectionString: settings.databaseUrl },
    {
      log,
      adapters: realAdapters(settings),
      config: { publicUrl, secret, limitByAddress: true },
    },
  );
  const app = createApp(runtime, {
    before: (early) =>
      early
        .set('trust proxy', settings.trustedProxies)
        .use(httpsOnly(publicUrl)),
    after: (late) => late.use(publicSite(runtime, settings.site, SITE)),
  });
  const worker = startWorker(runtime);
  const listener = await listen(app, settings);

  let stopping = false;
  async function stop(): Promise<void> {
    // Under `npm start` one Ctrl-C arrives twice.
    if (stopping) return;
    stopping = true;
    log.info('stopping');
    setTimeout(() => process.exit(1), SHUTDOWN_MS);
    await Promise.all([listener.close(), worker.stop()]);
    await closeRuntime(runtime);
    process.exit(0);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
  // Node would print the error whole, with whatever personal data it quotes.
  process.on('uncaughtException', (error) => {
    log.fatal({ error: describeError(error) }, 'crashed');
    process.exit(1);
  });
  log.info({ port: listener.port }, 'listening');
}

try {
  await start();
} catch (error) {
  const { message, code } = driverError(error) as NodeJS.ErrnoException;
  console.error(
    error instanceof SettingsError
      ? message
      : `Aprumo cannot start: ${message || code}`,
  );
  process.exit(1);
}
