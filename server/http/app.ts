import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Runtime } from '../context';
import { Refusal } from '../refusal';
import { errorHandler } from './errors';
import { servePhoto } from './photos';
import { createApiRouter } from './router';

/** Logs the call's declared name: paths and queries can hold codes and names. */
function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const began = performance.now();
    response.on('finish', () =>
      log.info({
        call: response.locals.call ?? request.method,
        status: response.statusCode,
        ms: Math.round(performance.now() - began),
      }),
    );
    next();
  };
}

/** What an entry point serves around the API. */
export interface Surroundings {
  before?: (app: Express, runtime: Runtime) => void;
  after?: (app: Express, runtime: Runtime) => void;
}

export function createApp(
  runtime: Runtime,
  { before, after }: Surroundings = {},
): Express {
  const app = express();
  // API replies are never cached, so hashing them would be wasted.
  app.set('etag', false);
  app.use(requestLog(runtime.log));
  before?.(app, runtime);
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Phones poll the agenda on mobile data, and its reply can exceed 100 kB.
  app.use(compression());

  app.use('/api/v1', createApiRouter(runtime));
  app.get('/photos/:name', servePhoto(runtime.adapters.files));
  app.get('/health', async (_request, response) => {
    await runtime.pool.query('select 1');
    response.json({ status: 'ok' });
  });
  after?.(app, runtime);

  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(errorHandler(runtime.log));
  return app;
}
