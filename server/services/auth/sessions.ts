import { hash, randomBytes } from 'node:crypto';
import type { Reply } from '@aprumo/domain/api/types';
import { limits } from '@aprumo/domain/limits';
import { isEmail } from '@aprumo/domain/typed/identifier';
import { differenceInHours } from 'date-fns/differenceInHours';
import { eq, sql } from 'drizzle-orm';
import type { Caller, Context, UserContext } from '../../context';
import { prepared } from '../../database/prepared';
import { found } from '../../database/rows';
import { sessions } from '../../models/sessions';
import { users, type User } from '../../models/users';
import { Refusal } from '../../refusal';
import { readMe } from './me';

const hashOf = (token: string): string => hash('sha256', token, 'base64url');

export const provedColumns = (identifier: string): Partial<User> =>
  isEmail(identifier)
    ? { email: identifier }
    : { provedPhone: identifier, phone: identifier };

/** Creates a session for a verified phone or e-mail, and the account if it is new. */
export async function openSession(
  ctx: Context,
  identifier: string,
): Promise<Reply<'POST /auth/sessions'>> {
  const column = isEmail(identifier) ? 'email' : 'provedPhone';
  // The no-op update locks an existing row, so a concurrent deletion either
  // revokes this session or frees `identifier` for a new account.
  const { id } = found(
    await ctx.db
      .insert(users)
      .values({ ...provedColumns(identifier), createdAt: ctx.now })
      .onConflictDoUpdate({
        target: users[column],
        set: { [column]: identifier },
      })
      .returning({ id: users.id }),
  );

  const token = randomBytes(32).toString('base64url');
  await ctx.db.insert(sessions).values({
    tokenHash: hashOf(token),
    userId: id,
    createdAt: ctx.now,
    lastSeenAt: ctx.now,
  });
  return { token, user: await readMe(ctx, id) };
}

const sessionByToken = prepared('session_by_token', (db) =>
  db
    .select({
      id: users.id,
      name: users.name,
      signedInAt: sessions.createdAt,
      lastSeenAt: sessions.lastSeenAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export async function authenticate(
  ctx: Context,
  authorization = '',
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new Refusal('signed_out');
  const tokenHash = hashOf(token);
  const [session] = await sessionByToken(ctx.db).execute({ tokenHash });
  if (!session) throw new Refusal('signed_out');

  const idleHours = differenceInHours(ctx.now, session.lastSeenAt);
  if (idleHours >= limits.sessionIdleDays * 24) throw new Refusal('signed_out');
  // Once an hour is exact enough, and keeps reads from writing.
  if (idleHours >= 1) {
    await ctx.db
      .update(sessions)
      .set({ lastSeenAt: ctx.now })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return {
    id: session.id,
    name: session.name,
    signedInAt: session.signedInAt,
    tokenHash,
  };
}

export async function closeSession(ctx: UserContext): Promise<void> {
  await ctx.db
    .delete(sessions)
    .where(eq(sessions.tokenHash, ctx.user.tokenHash));
}
