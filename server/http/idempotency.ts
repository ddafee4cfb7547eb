import { createHash } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { UserContext } from '../context';
import { prepared } from '../database/prepared';
import { idempotentReplies as replies } from '../models/requests';
import { Refusal, invalidFields } from '../refusal';

const KEY_LENGTH = 200;

export interface Attempt {
  key: string;
  requestHash: string;
}

export function attemptOf(request: Request): Attempt | undefined {
  const key = request.get('Idempotency-Key');
  if (!key) return undefined;
  if (key.length > KEY_LENGTH) {
    throw invalidFields({
      'Idempotency-Key': { code: 'too_long', limit: KEY_LENGTH },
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
const ofAttempt = and(eq(replies.userId, userId), eq(replies.key, key));

const claim = prepared('claim_attempt', (db) =>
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
const keep = prepared('keep_reply', (db) =>
  db
    .update(replies)
    .set({ reply: sql`${sql.placeholder('reply')}` })
    .where(ofAttempt),
);
const recall = prepared('recall_reply', (db) =>
  db.select().from(replies).where(ofAttempt),
);

export async function earlierReply(
  ctx: UserContext,
  attempt: Attempt,
): Promise<{ reply: unknown } | undefined> {
  const [row] = await recall(ctx.db).execute({
    ...attempt,
    userId: ctx.user.id,
  });
  if (row && row.requestHash !== attempt.requestHash) {
    throw new Refusal('idempotency_key_reused');
  }
  if (row?.erased) throw new Refusal('changed_meanwhile');
  return row;
}

/**
 * Does a write once for its key. The claim shares the write's transaction: a
 * twin request waits on it, and a failed write leaves the key free.
 */
export async function once(
  ctx: UserContext,
  attempt: Attempt,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const values = { ...attempt, userId: ctx.user.id, now: ctx.now };
  const { rowCount } = await claim(ctx.db).execute(values);
  if (rowCount === 0) return (await earlierReply(ctx, attempt))?.reply;

  const reply = await write();
  await keep(ctx.db).execute({
    ...values,
    reply: JSON.stringify(reply ?? null),
  });
  return reply;
}
