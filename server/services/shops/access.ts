import { tierAt } from '@aprumo/domain/premium';
import { and, eq, sql } from 'drizzle-orm';
import type { Context, Staff, UserContext } from '../../context';
import { prepared } from '../../database/prepared';
import { found } from '../../database/rows';
import { barbers } from '../../models/barbers';
import { shops, type Shop } from '../../models/shops';
import { Refusal } from '../../refusal';

const byId = eq(shops.id, sql.placeholder('shopId'));
const plainShop = prepared('load_shop', (db) =>
  db.select().from(shops).where(byId),
);
const lockedShop = prepared('lock_shop', (db) =>
  db.select().from(shops).where(byId).for('no key update'),
);

export async function loadShop(ctx: Context, shopId: string): Promise<Shop> {
  return found(await plainShop(ctx.db).execute({ shopId }));
}

/**
 * Every write to a shop's time or money takes this first and checks after it.
 * The overlap constraint alone would be safe too, but deadlocks in a race.
 */
export async function lockShop(ctx: Context, shopId: string): Promise<Shop> {
  return found(await lockedShop(ctx.db).execute({ shopId }));
}

const membership = prepared('membership', (db) =>
  db
    .select({ id: barbers.id, active: barbers.active })
    .from(barbers)
    .where(
      and(
        eq(barbers.shopId, sql.placeholder('shopId')),
        eq(barbers.userId, sql.placeholder('userId')),
      ),
    ),
);

export async function staffOf(
  ctx: UserContext,
  shop: Shop,
): Promise<Staff | null> {
  const [member] = await membership(ctx.db).execute({
    shopId: shop.id,
    userId: ctx.user.id,
  });
  if (shop.ownerId === ctx.user.id && !shop.closedAt) {
    return { role: 'owner', active: true, barberId: member?.id ?? null };
  }
  return member
    ? { role: 'barber', active: member.active, barberId: member.id }
    : null;
}

/** The premium gate. */
export function requirePremium(ctx: Context, shop: Shop): void {
  if (tierAt(shop.premiumUntil, ctx.now) === 'free')
    throw new Refusal('premium_required');
}
