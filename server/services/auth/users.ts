import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../../context';
import { prepared } from '../../database/prepared';
import { found } from '../../database/rows';
import { type User, users } from '../../models/users';
import { Refusal } from '../../refusal';

export async function loadUser({ db }: Context, id: string): Promise<User> {
  return found(await db.select().from(users).where(eq(users.id, id)));
}

const lockedUser = prepared('lock_user', (db) =>
  db
    .select()
    .from(users)
    .where(
      and(
        eq(users.id, sql.placeholder('id')),
        isNull(users.deletionRequestedAt),
      ),
    )
    .for('no key update'),
);

/** Puts the caller's writes in line, across shops. Take it before any shop's lock. */
export async function lockUser(ctx: UserContext): Promise<User> {
  const [user] = await lockedUser(ctx.db).execute({ id: ctx.user.id });
  if (!user) throw new Refusal('signed_out');
  return user;
}

/** Serialises writes to one customer's visits across shops. Call it before `lockShop`. */
export async function lockCustomer(
  ctx: Context,
  customerId: string,
): Promise<void> {
  await lockedUser(ctx.db).execute({ id: customerId });
}
