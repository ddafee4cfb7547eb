import type { Call } from '@aprumo/domain/api/call';
import type { Request } from 'express';
import type { Context, UserContext } from '../context';
import { transact } from '../database/transaction';
import { authenticate } from '../services/auth/sessions';
import { authorise } from './access';
import {
  findStoredReply,
  readIdempotencyKey,
  runWriteOnce,
} from './idempotency';
import { readInput, type AnyInput } from './input';

/** A route with its input bound. */
type Handler = (ctx: Context) => unknown;

/** `Route` without its type parameter. `routes` is type-checked against every call. */
export type AnyRoute =
  | ((ctx: Context, input: AnyInput) => unknown)
  | {
      runBeforeTransaction: (ctx: Context, input: AnyInput) => Promise<Handler>;
    };

interface Invocation {
  call: Call;
  route: AnyRoute;
  request: Request;
  isWrite: boolean;
}

/** Binds `input` to `route`, running the route's `runBeforeTransaction` if it has one. */
export async function createHandler(
  ctx: Context,
  route: AnyRoute,
  input: AnyInput,
): Promise<Handler> {
  if (typeof route !== 'function')
    return route.runBeforeTransaction(ctx, input);
  return (handlerCtx) => route(handlerCtx, input);
}

async function dispatchPublicCall(
  ctx: Context,
  { call, route, request, isWrite }: Invocation,
): Promise<unknown> {
  const handler = await createHandler(ctx, route, readInput(call, request));
  return isWrite ? transact(ctx, async (tx) => handler(tx)) : handler(ctx);
}

async function dispatchRead(
  ctx: UserContext,
  { call, route, request }: Invocation,
): Promise<unknown> {
  const input = readInput(call, request);
  const { shopId } = input.params;
  const authorisedCtx = await authorise(ctx, call, { shopId, lock: false });
  const handler = await createHandler(authorisedCtx, route, input);
  return handler(authorisedCtx);
}

async function dispatchWrite(
  ctx: UserContext,
  { call, route, request }: Invocation,
): Promise<unknown> {
  const input = readInput(call, request);
  const { shopId } = input.params;
  const isPreview = input.query?.preview === true;
  const idempotencyKey = isPreview ? undefined : readIdempotencyKey(request);

  let outerCtx = ctx;
  if (typeof route !== 'function') {
    // `runBeforeTransaction` has side effects, so a retry or an unauthorised caller must not reach it.
    const stored =
      idempotencyKey && (await findStoredReply(ctx, idempotencyKey));
    if (stored) return stored.reply;
    outerCtx = await authorise(ctx, call, { shopId, lock: false });
  }
  const handler = await createHandler(outerCtx, route, input);

  async function runWrite(tx: UserContext): Promise<unknown> {
    return handler(await authorise(tx, call, { shopId, lock: true }));
  }
  if (isPreview) return transact(ctx, runWrite, 'rollback');
  if (!idempotencyKey) return transact(ctx, runWrite);
  return transact(ctx, (tx) => runWriteOnce(tx, idempotencyKey, runWrite));
}

/** Authenticates, validates and authorises a request, then returns its route's reply. */
export async function dispatchCall(
  ctx: Context,
  invocation: Invocation,
): Promise<unknown> {
  const { call, request, isWrite } = invocation;
  if (call.access === 'public') return dispatchPublicCall(ctx, invocation);
  const user = await authenticate(ctx, request.get('Authorization'));
  const dispatch = isWrite ? dispatchWrite : dispatchRead;
  return dispatch({ ...ctx, user }, invocation);
}
