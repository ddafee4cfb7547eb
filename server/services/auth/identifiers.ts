import type { Me } from '@aprumo/domain/api/auth';
import { limits } from '@aprumo/domain/limits';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, ne } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { sessions } from '../../models/sessions';
import { users } from '../../models/users';
import { Refusal } from '../../refusal';
import { readMe } from './me';
import { provedColumns } from './sessions';
import { lockUser } from './users';

/** Keeps whoever borrows the counter's phone from taking the account or the shop. */
export function requireRecentSignIn({ user, now }: UserContext): void {
  if (now > addMinutes(user.signedInAt, limits.recentSignInMin)) {
    throw new Refusal('sign_in_not_recent');
  }
}

/** Makes a phone or e-mail that the caller has just proved sign them in. */
export async function setIdentifier(
  ctx: UserContext,
  identifier: string,
): Promise<Me> {
  const { db, user } = ctx;
  await lockUser(ctx);
  await db
    .update(users)
    .set(provedColumns(identifier))
    .where(eq(users.id, user.id));
  await db
    .delete(sessions)
    .where(
      and(eq(sessions.userId, user.id), ne(sessions.tokenHash, user.tokenHash)),
    );
  return readMe(ctx, user.id);
}
