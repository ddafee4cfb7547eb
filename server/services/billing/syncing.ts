import * as f from '@aprumo/domain/api/fields';
import { premiumProductIds } from '@aprumo/domain/premium-products';
import { nextStoreCheck, type StoreName } from '@aprumo/domain/subscription';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { StoreSubscription } from '../../adapters/stores/store';
import type { Context } from '../../context';
import { found } from '../../database/rows';
import { transact } from '../../database/transaction';
import { shops } from '../../models/shops';
import { storeReadings, subscriptions } from '../../models/subscriptions';
import { lockShop } from '../shops/access';
import { settlePremium } from './plan';
import { askStore } from './stores';

type Row = typeof subscriptions.$inferInsert;
type Payer = Pick<Row, 'shopId' | 'providerCustomerId'>;

const isSubscription = (store: StoreName, id: string): SQL | undefined =>
  and(eq(subscriptions.store, store), eq(subscriptions.providerSubId, id));

export async function checkAgainAt(
  { db }: Context,
  { store, providerSubId }: Pick<Row, 'store' | 'providerSubId'>,
  nextCheckAt: Date | null,
): Promise<void> {
  await db
    .update(subscriptions)
    .set({ nextCheckAt })
    .where(isSubscription(store, providerSubId));
}

async function knownPayer(
  { db }: Context,
  store: StoreName,
  id?: string,
): Promise<Payer | undefined> {
  if (!id) return undefined;
  const { shopId, providerCustomerId } = subscriptions;
  const [payer] = await db
    .select({ shopId, providerCustomerId })
    .from(subscriptions)
    .where(isSubscription(store, id));
  return payer;
}

/** A purchase made in the store's own app carries no token, and stays with its shop. */
async function payerOf(
  ctx: Context,
  store: StoreName,
  id: string,
  { accountToken, replacesId }: StoreSubscription,
): Promise<Payer | undefined> {
  const token = f.id.safeParse(accountToken).data;
  if (!token) {
    return (
      (await knownPayer(ctx, store, id)) ?? knownPayer(ctx, store, replacesId)
    );
  }
  const [payer] = await ctx.db
    .select({ shopId: shops.id, providerCustomerId: shops.billingToken })
    .from(shops)
    .where(eq(shops.billingToken, token));
  return payer;
}

async function record(ctx: Context, row: Row): Promise<void> {
  // Bought again for another shop, a subscription leaves the first one.
  const earlier = await knownPayer(ctx, row.store, row.providerSubId);
  const shopIds = new Set([row.shopId, earlier?.shopId ?? row.shopId].sort());
  for (const shopId of shopIds) await lockShop(ctx, shopId);
  await ctx.db
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.providerSubId],
      set: row,
      // A slow answer never overwrites one that was asked for later.
      setWhere: lt(subscriptions.reading, row.reading),
    });
  for (const shopId of shopIds) await settlePremium(ctx, shopId);
}

/**
 * Copies a subscription's state from its store, and gives the shop that it pays
 * for. Undefined: it is no Premium of any shop. Call it outside a transaction.
 */
export async function syncSubscription(
  ctx: Context,
  store: StoreName,
  id: string,
): Promise<string | undefined> {
  const { rows } = await ctx.db.execute(
    sql`select nextval(${storeReadings.seqName})`,
  );
  const state = await askStore(ctx, store, (asked) => asked.read(id));
  if (!state || !premiumProductIds.includes(state.productId)) return undefined;
  const payer = await payerOf(ctx, store, id, state);
  if (!payer || state.status === 'pending') return payer?.shopId;

  const nextCheckAt = nextStoreCheck(
    state.premiumUntil ?? state.periodEnd,
    ctx.now,
  );
  const row: Row = {
    ...payer,
    store,
    providerSubId: id,
    productId: state.productId,
    status: state.status,
    currentPeriodEnd: state.periodEnd,
    premiumUntil: state.premiumUntil,
    replacesId: state.replacesId,
    reading: Number(found(rows).nextval),
    // Google refunds what is not acknowledged, so it stays due until that is done.
    nextCheckAt: state.acknowledge ? ctx.now : nextCheckAt,
  };
  await transact(ctx, (tx) => record(tx, row));
  if (state.acknowledge) {
    await askStore(ctx, store, state.acknowledge);
    await checkAgainAt(ctx, row, nextCheckAt);
  }
  return payer.shopId;
}
