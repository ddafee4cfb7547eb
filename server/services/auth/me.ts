import type { Me, Workplace } from '@aprumo/domain/api/auth';
import type { Read } from '@aprumo/domain/api/types';
import { tierAt } from '@aprumo/domain/premium';
import { offsetAt } from '@aprumo/domain/zone';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../../context';
import { prepared } from '../../database/prepared';
import { found } from '../../database/rows';
import { barbers } from '../../models/barbers';
import { shops, type Shop } from '../../models/shops';
import { users, type User } from '../../models/users';
import { Refusal } from '../../refusal';

function workplaceOf(shop: Shop, now: Date): Workplace {
  return {
    id: shop.id,
    name: shop.name,
    published: shop.published,
    tier: tierAt(shop.premiumUntil, now),
    premiumUntil: shop.premiumUntil?.toISOString() ?? null,
    utcOffsetMin: offsetAt(shop.timezone, now),
  };
}

export async function readMe(
  { db, now }: Context,
  userId: string,
): Promise<Me> {
  const user = found(await db.select().from(users).where(eq(users.id, userId)));
  const [owned] = await db
    .select()
    .from(shops)
    .where(and(eq(shops.ownerId, userId), isNull(shops.closedAt)));
  const [member] = await db
    .select({ barberId: barbers.id, active: barbers.active, shop: shops })
    .from(barbers)
    .innerJoin(shops, eq(shops.id, barbers.shopId))
    .where(eq(barbers.userId, userId))
    .orderBy(desc(barbers.active), desc(barbers.sort))
    .limit(1);

  const roles: Me['roles'] = ['customer'];
  if (owned) roles.push('owner');
  if (member) roles.push('barber');
  return {
    id: user.id,
    authId: user.authId,
    name: user.name,
    phone: user.phone,
    provedPhone: user.provedPhone,
    email: user.email,
    roles,
    ownedShop: owned ? workplaceOf(owned, now) : null,
    membership: member
      ? { ...member, shop: workplaceOf(member.shop, now) }
      : null,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function updateMe(
  ctx: UserContext,
  changes: Read<'PATCH /me', 'body'>,
): Promise<Me> {
  const { id, name, phone } = await lockUser(ctx);
  await ctx.db
    .update(users)
    .set({ name, phone, ...changes })
    .where(eq(users.id, id));
  return readMe(ctx, id);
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
