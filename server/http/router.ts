import type { Call, Method } from '@aprumo/domain/api/call';
import { calls } from '@aprumo/domain/api/index';
import { openApiDocument } from '@aprumo/domain/api/openapi';
import type { CallName } from '@aprumo/domain/api/types';
import { limits } from '@aprumo/domain/limits';
import express, { type Request, type Router } from 'express';
import {
  contextOf,
  type Context,
  type Runtime,
  type UserContext,
} from '../context';
import { transact } from '../database/transaction';
import { routes } from '../routes/index';
import { authenticate } from '../services/auth/sessions';
import { authorise } from './access';
import { attemptOf, earlierReply, once } from './idempotency';
import { readInput, type AnyInput } from './input';

type Work = (ctx: Context) => unknown;

/** `Route` with its call forgotten; `routes` is checked against every call. */
export type AnyRoute =
  | ((ctx: Context, input: AnyInput) => unknown)
  | { first: (ctx: Context, input: AnyInput) => Promise<Work> };

async function answerGuest(
  ctx: Context,
  call: Call,
  route: AnyRoute,
  request: Request,
  write: boolean,
): Promise<unknown> {
  const input = readInput(call, request);
  const work: Work =
    'first' in route ? await route.first(ctx, input) : (tx) => route(tx, input);
  return write ? transact(ctx, async (tx) => work(tx)) : work(ctx);
}

async function answerUser(
  guest: Context,
  call: Call,
  route: AnyRoute,
  request: Request,
  write: boolean,
): Promise<unknown> {
  const ctx = {
    ...guest,
    user: await authenticate(guest, request.get('Authorization')),
  };
  const input = readInput(call, request);
  const admit = (caller: UserContext, lock: boolean): Promise<Context> =>
    authorise(caller, call, { shopId: input.params.shopId, lock });
  const preview = input.query?.preview;
  const attempt = write && !preview ? attemptOf(request) : undefined;

  let work: Work;
  if ('first' in route) {
    const earlier = attempt && (await earlierReply(ctx, attempt));
    if (earlier) return earlier.reply;
    work = await route.first(await admit(ctx, false), input);
  } else {
    work = (admitted) => route(admitted, input);
  }
  if (!write) return work(await admit(ctx, false));

  return transact(
    ctx,
    (tx) => {
      const run = async (): Promise<unknown> => work(await admit(tx, true));
      return attempt ? once(tx, attempt, run) : run();
    },
    preview ? 'rollback' : 'commit',
  );
}

/** Serves every declared call with its route. */
export function apiRouter(runtime: Runtime): Router {
  const router = express.Router();
  let openApi: object | undefined;
  const json = express.json({ limit: limits.jsonBytes, type: () => true });
  const bytes = express.raw({ limit: limits.photoBytes, type: () => true });

  for (const [name, call] of Object.entries<Call>(calls)) {
    const [method, path] = name.split(' ') as [Method, string];
    const route = routes[name as CallName] as unknown as AnyRoute;
    const write = method !== 'GET';
    const answer = call.access === 'public' ? answerGuest : answerUser;
    const bodyReaders = write ? [call.upload ? bytes : json] : [];

    router[method.toLowerCase() as Lowercase<Method>](
      path,
      ...bodyReaders,
      async (request, response) => {
        const ctx = contextOf(runtime);
        response.locals.call = name;
        // The app takes "now" from here, since a phone's clock can be wrong.
        response.setHeader('Date', ctx.now.toUTCString());
        response.setHeader('Cache-Control', 'no-store');
        const reply = await answer(ctx, call, route, request, write);
        if (call.reply) response.json(reply);
        else response.status(204).end();
      },
    );
  }
  router.get('/openapi.json', (_request, response) => {
    response.json((openApi ??= openApiDocument()));
  });
  return router;
}
