import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { diskFileStore } from '@aprumo/server/adapters/files';
import { inboxPush } from '@aprumo/server/adapters/push';
import type { Adapters, Config, Runtime } from '@aprumo/server/context';
import { createApp, type Surroundings } from '@aprumo/server/http/app';
import { closeRuntime, openRuntime } from '@aprumo/server/runtime';
import cors from 'cors';
import type { Logger } from 'pino';
import { ensureDatabase } from './databases';
import { createDevRouter } from './routes';
import { HeldClock, Outbox } from './stand-ins';
import { devStore } from './store';

export interface DevServerOptions {
  databaseUrl: string;
  photoDirectory: string;
  log: Logger;
  host?: string;
  /** None: any free port. */
  port?: number;
  adapters?: Partial<Adapters>;
  config?: Partial<Config>;
  /** Runs on the migrated database before the first request is taken. */
  prepare?: (runtime: Runtime) => Promise<void>;
  /** Pages to serve beside the API. */
  pages?: Surroundings['after'];
}

export interface DevServer {
  url: string;
  runtime: Runtime;
  outbox: Outbox;
  clock: HeldClock;
  stop: () => Promise<void>;
}

/** Starts the real server and database with stand-ins for mail, SMS, the stores and the clock. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<DevServer> {
  await ensureDatabase(options.databaseUrl);
  const outbox = new Outbox();
  const clock = new HeldClock();
  const store = devStore(clock.now);
  const runtime = await openRuntime(
    { connectionString: options.databaseUrl },
    {
      log: options.log,
      adapters: {
        clock: clock.now,
        push: inboxPush,
        mailer: outbox,
        sms: outbox,
        files: diskFileStore(options.photoDirectory),
        stores: { apple: store, google: store },
        ...options.adapters,
      },
      config: {
        publicUrl: '',
        secret: 'for development only',
        limitByAddress: false,
        ...options.config,
      },
    },
  );
  await options.prepare?.(runtime);

  const app = createApp(runtime, {
    before: (early) =>
      early
        .use(cors({ exposedHeaders: ['Date'], maxAge: 600 }))
        .use('/dev', createDevRouter(runtime, outbox, clock)),
    after: options.pages,
  });
  const http = createServer(app).listen(
    options.port ?? 0,
    options.host ?? '127.0.0.1',
  );
  // Longer than a client's idle timeout, so no request races a closing connection.
  http.keepAliveTimeout = 60_000;
  await once(http, 'listening');
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  runtime.config.publicUrl ||= url;

  async function stop(): Promise<void> {
    http.close().closeAllConnections();
    await closeRuntime(runtime);
  }
  return { url, runtime, outbox, clock, stop };
}
