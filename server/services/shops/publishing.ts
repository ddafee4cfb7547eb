import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { Read } from '@aprumo/domain/api/types';
import { missingToPublish } from '@aprumo/domain/shop-setup';
import { slugOf } from '@aprumo/domain/shop-name';
import { eq, sql } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { services } from '../../models/services';
import { shops } from '../../models/shops';
import { Refusal } from '../../refusal';
import { indexShopName } from '../search/indexing';
import { seatOwner } from '../team/owner-chair';
import { profileOf } from './profile';
import { addService } from './services';

/** The name itself for the first shop to take it; namesakes add part of their id. */
async function freeSlug({ db, shop }: StaffContext): Promise<string> {
  const slug = slugOf(shop.name);
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${slug}))`);
  const taken = await db.$count(shops, eq(shops.slug, slug));
  return taken ? `${slug}-${shop.id.slice(0, 8)}` : slug;
}

export async function publishShop(
  ctx: StaffContext,
  {
    ownerIsBarber,
    services: firstServices,
  }: Read<'POST /shops/:shopId/publish', 'body'>,
): Promise<ShopProfile> {
  if (ctx.shop.published) return profileOf(ctx, ctx.shop);
  if (firstServices) {
    // Archived rather than deleted, because a draft's walk-ins may reference them.
    await ctx.db
      .update(services)
      .set({ archived: true })
      .where(eq(services.shopId, ctx.shop.id));
    for (const service of firstServices) await addService(ctx, service);
  }

  const missing = missingToPublish(await profileOf(ctx, ctx.shop));
  if (missing.length > 0) {
    throw new Refusal('shop_incomplete', {
      fields: Object.fromEntries(
        missing.map((field) => [field, { code: 'required' }]),
      ),
    });
  }

  if (ownerIsBarber) await seatOwner(ctx);
  const shop = found(
    await ctx.db
      .update(shops)
      .set({ published: true, slug: await freeSlug(ctx) })
      .where(eq(shops.id, ctx.shop.id))
      .returning(),
  );
  await indexShopName(ctx, shop);
  return profileOf(ctx, shop);
}
