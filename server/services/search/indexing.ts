import type { Context } from '../../context';
import { shopSearchNames, type Shop } from '../../models/shops';

/** Makes a published shop searchable by its current name. A draft's name stays private. */
export async function indexShopName(
  { db }: Context,
  shop: Shop,
): Promise<void> {
  if (!shop.published) return;
  await db
    .insert(shopSearchNames)
    .values({ searchName: shop.searchName })
    .onConflictDoNothing();
}
