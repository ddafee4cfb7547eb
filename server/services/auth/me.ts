import type { Me, Workplace } from '@aprumo/domain/api/auth';
import type { Read } from '@aprumo/domain/api/types';
import { tierAt } from '@aprumo/domain/premium';
import { offsetAt } from '@aprumo/domain/zone';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Context, UserContext } from '../../context';
import { barbers } from '../../models/barbers';
import { shops, type Shop } from '../../models/shops';
import { users } from '../../models/users';
import { loadUser, lockUser } from './users';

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

export async function readMe(ctx: Context, userId: string): Promise<Me> {
  const { db, now } = ctx;
  const user = await loadUser(ctx, userId);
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
