import { createHash } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { UserContext } from '../context';
import { prepared } from '../database/prepared';
import { idempotentReplies as replies } from '../models/requests';
import { Refusal, invalidFields } from '../refusal';

const MAX_KEY_LENGTH = 200;

export interface IdempotencyKey {
  key: string;
  requestHash: string;
}

export function readIdempotencyKey(
  request: Request,
): IdempotencyKey | undefined {
  const key = request.get('Idempotency-Key');
  if (!key) return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalidFields({
      'Idempotency-Key': { code: 'too_long', limit: MAX_KEY_LENGTH },
    });
  }
  const body: unknown = request.body ?? {};
  const requestHash = createHash('sha256')
    .update(`${request.method} ${request.originalUrl} `)
    .update(Buffer.isBuffer(body) ? body : JSON.stringify(body))
    .digest('base64url');
  return { key, requestHash };
}

const userId = sql.placeholder('userId');
const key = sql.placeholder('key');
const keyFilter = and(eq(replies.userId, userId), eq(replies.key, key));

const claimKey = prepared('claim_idempotency_key', (db) =>
  db
    .insert(replies)
    .values({
      userId,
      key,
      requestHash: sql.placeholder('requestHash'),
      createdAt: sql.placeholder('now'),
    })
    .onConflictDoNothing(),
);
const storeReply = prepared('store_reply', (db) =>
  db
    .update(replies)
    .set({ reply: sql`${sql.placeholder('reply')}` })
    .where(keyFilter),
);
const selectReply = prepared('select_reply', (db) =>
  db.select().from(replies).where(keyFilter),
);

export async function findStoredReply(
  ctx: UserContext,
  idempotencyKey: IdempotencyKey,
): Promise<{ reply: unknown } | undefined> {
  const [row] = await selectReply(ctx.db).execute({
    ...idempotencyKey,
    userId: ctx.user.id,
  });
  if (row && row.requestHash !== idempotencyKey.requestHash) {
    throw new Refusal('idempotency_key_reused');
  }
  if (row?.erased) throw new Refusal('changed_meanwhile');
  return row;
}

/**
 * Calls `runWrite` at most once per key. The key is inserted in the transaction
 * of `ctx`, so a concurrent duplicate blocks on it and a rollback releases it.
 */
export async function runWriteOnce(
  ctx: UserContext,
  idempotencyKey: IdempotencyKey,
  runWrite: (ctx: UserContext) => Promise<unknown>,
): Promise<unknown> {
  const values = { ...idempotencyKey, userId: ctx.user.id, now: ctx.now };
  const { rowCount } = await claimKey(ctx.db).execute(values);
  if (rowCount === 0)
    return (await findStoredReply(ctx, idempotencyKey))?.reply;

  const reply = await runWrite(ctx);
  await storeReply(ctx.db).execute({
    ...values,
    reply: JSON.stringify(reply ?? null),
  });
  return reply;
}
