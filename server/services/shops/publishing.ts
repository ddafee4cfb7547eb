import type { ShopProfile } from '@aprumo/domain/api/shops';
import { slugOf } from '@aprumo/domain/shop-name';
import { eq, sql } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { shops } from '../../models/shops';
import { Refusal } from '../../refusal';
import { seatOwner } from '../team/owner-chair';
import { profileOf } from './profile';

/** The name itself for the first shop to take it; namesakes add part of their id. */
async function freeSlug({ db, shop }: StaffContext): Promise<string> {
  const slug = slugOf(shop.name);
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${slug}))`);
  const taken = await db.$count(shops, eq(shops.slug, slug));
  return taken ? `${slug}-${shop.id.slice(0, 8)}` : slug;
}

export async function publishShop(
  ctx: StaffContext,
  ownerIsBarber: boolean,
): Promise<ShopProfile> {
  const draft = await profileOf(ctx, ctx.shop);
  const missing = Object.entries({
    address: draft.address,
    cityId: draft.city,
    phone: draft.phone,
    hours: draft.hours.some(({ closed }) => !closed),
    services: draft.services.length,
  }).filter(([, given]) => !given);
  if (missing.length > 0) {
    throw new Refusal('shop_incomplete', {
      fields: Object.fromEntries(
        missing.map(([field]) => [field, { code: 'required' }]),
      ),
    });
  }

  if (ownerIsBarber) await seatOwner(ctx);
  const published = await ctx.db
    .update(shops)
    .set({ published: true, slug: ctx.shop.slug ?? (await freeSlug(ctx)) })
    .where(eq(shops.id, ctx.shop.id))
    .returning();
  return profileOf(ctx, found(published));
}
