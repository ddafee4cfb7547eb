import type { ShopPlan } from '@aprumo/domain/api/billing';
import { tierAt } from '@aprumo/domain/premium';
import { premiumProducts } from '@aprumo/domain/premium-products';
import { planState, storeNames } from '@aprumo/domain/subscription';
import { dayAt } from '@aprumo/domain/zone';
import { min } from 'date-fns/min';
import { eq, sql } from 'drizzle-orm';
import type { Context, StaffContext } from '../../context';
import { shops } from '../../models/shops';
import { subscriptions, type Subscription } from '../../models/subscriptions';

/** Of the shop's subscriptions that were not replaced, the one that lasts longest. */
async function leadingSubscription(
  { db }: Context,
  shopId: string,
): Promise<Subscription | undefined> {
  const rows = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.shopId, shopId))
    .orderBy(
      sql`${subscriptions.premiumUntil} desc nulls last`,
      sql`${subscriptions.currentPeriodEnd} desc nulls last`,
    );
  const replaced = rows.map((row) => row.replacesId);
  return rows.find((row) => !replaced.includes(row.providerSubId));
}

/** The only place that moves a shop's `premiumUntil`. The shop must be locked. */
export async function settlePremium(
  ctx: Context,
  shopId: string,
): Promise<void> {
  const leading = await leadingSubscription(ctx, shopId);
  // A locked plan keeps a past date, from which the app knows that there was one.
  const ended = leading && min([leading.currentPeriodEnd ?? ctx.now, ctx.now]);
  await ctx.db
    .update(shops)
    .set({ premiumUntil: leading?.premiumUntil ?? ended ?? null })
    .where(eq(shops.id, shopId));
}

export async function readPlan(ctx: StaffContext): Promise<ShopPlan> {
  const { id, premiumUntil, timezone, billingToken } = ctx.shop;
  const leading = await leadingSubscription(ctx, id);
  const product = premiumProducts.find(
    (each) => each.id === leading?.productId,
  );
  const tier = tierAt(premiumUntil, ctx.now);
  return {
    tier,
    state: planState(tier, leading?.status),
    until:
      premiumUntil && tier === 'premium' ? dayAt(timezone, premiumUntil) : null,
    period: product?.period ?? null,
    store: leading?.store ?? null,
    soldIn: storeNames.filter((name) => ctx.adapters.stores[name]),
    accountToken: billingToken,
  };
}
