import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { searchableNames } from '@aprumo/domain/shop-name';
import { eq } from 'drizzle-orm';
import type { StaffContext, UserContext } from '../../context';
import { found } from '../../database/rows';
import { shops, type Shop } from '../../models/shops';
import { invalidFields } from '../../refusal';
import { lockUser } from '../auth/users';
import { findCity } from '../cities/cities';
import { applyScheduleChange } from '../schedule/changes';
import { indexShopName } from '../search/indexing';
import { profileOf } from './profile';
import { keepWallHours } from './zone-change';

type Changes = Read<'PATCH /shops/:shopId', 'body'>;

/** A new city brings its zone and, until the owner sets a pin, its point. */
function placeColumns(
  { cityId, lat, lng, timezone }: Changes,
  currentCityId: number | null,
): Partial<Shop> {
  if ((lat === undefined) !== (lng === undefined)) {
    throw invalidFields({
      [lat === undefined ? 'lat' : 'lng']: { code: 'required' },
    });
  }
  const pin = lat === undefined ? {} : { lat, lng, pinExact: true };
  if (cityId === undefined || cityId === currentCityId) return pin;

  const city = findCity(cityId);
  if (!city) throw invalidFields({ cityId: { code: 'invalid' } });
  return {
    timezone: timezone ?? city.timezone,
    lat: city.lat,
    lng: city.lng,
    pinExact: false,
    ...pin,
  };
}

export async function createShop(
  ctx: UserContext,
  fields: Read<'POST /shops', 'body'>,
): Promise<ShopProfile> {
  await lockUser(ctx);
  const created = await ctx.db
    .insert(shops)
    .values({
      ...fields,
      ...placeColumns(fields, null),
      ...searchableNames(fields.name),
      ownerId: ctx.user.id,
      createdAt: ctx.now,
    })
    .returning();
  return profileOf(ctx, found(created));
}

export async function updateShop(
  ctx: StaffContext,
  changes: Changes,
): Promise<Reply<'PATCH /shops/:shopId'>> {
  const shop = found(
    await ctx.db
      .update(shops)
      .set({
        ...changes,
        ...placeColumns(changes, ctx.shop.cityId),
        ...searchableNames(changes.name ?? ctx.shop.name),
      })
      .where(eq(shops.id, ctx.shop.id))
      .returning(),
  );
  await indexShopName(ctx, shop);
  await keepWallHours(ctx, shop.timezone);
  // A new time zone can move a past visit into the future, where it may need a flag.
  const affectsSchedule = changes.hours || shop.timezone !== ctx.shop.timezone;
  const affectedVisits = affectsSchedule
    ? await applyScheduleChange(ctx, shop)
    : 0;
  return { ...(await profileOf(ctx, shop)), affectedVisits };
}
