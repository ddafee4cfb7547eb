import type { Call, Method } from '@aprumo/domain/api/call';
import { calls } from '@aprumo/domain/api/index';
import { openApiDocument } from '@aprumo/domain/api/openapi';
import type { CallName } from '@aprumo/domain/api/types';
import { limits } from '@aprumo/domain/limits';
import express, { type Router } from 'express';
import { contextOf, type Runtime } from '../context';
import { routes } from '../routes/index';
import { dispatchCall, type AnyRoute } from './dispatch';

/** Registers one Express route for each call that `domain/api` declares. */
export function createApiRouter(runtime: Runtime): Router {
  const router = express.Router();
  const jsonParser = express.json({
    limit: limits.jsonBytes,
    type: () => true,
  });
  const uploadParser = express.raw({
    limit: limits.photoBytes,
    type: () => true,
  });

  for (const [name, call] of Object.entries<Call>(calls)) {
    const [method, path] = name.split(' ') as [Method, string];
    const route = routes[name as CallName] as unknown as AnyRoute;
    const isWrite = method !== 'GET';
    const bodyParser = call.upload ? uploadParser : jsonParser;

    router[method.toLowerCase() as Lowercase<Method>](
      path,
      ...(isWrite ? [bodyParser] : []),
      async (request, response) => {
        const ctx = contextOf(runtime);
        response.locals.call = name;
        // The app reads the time from this header, since a phone's clock can be wrong.
        response.setHeader('Date', ctx.now.toUTCString());
        response.setHeader('Cache-Control', 'no-store');
        const reply = await dispatchCall(ctx, {
          call,
          route,
          request,
          isWrite,
        });
        if (call.reply) response.json(reply);
        else response.status(204).end();
      },
    );
  }

  let cachedOpenApiDocument: object | undefined;
  router.get('/openapi.json', (_request, response) => {
    cachedOpenApiDocument ??= openApiDocument();
    response.json(cachedOpenApiDocument);
  });
  return router;
}
