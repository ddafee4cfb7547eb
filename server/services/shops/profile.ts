import type { ShopProfile } from '@aprumo/domain/api/shops';
import { dayOf } from '@aprumo/domain/days';
import { tierAt } from '@aprumo/domain/premium';
import { openState } from '@aprumo/domain/schedule/hours';
import { offsetAt, wallAt } from '@aprumo/domain/zone';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { barbers } from '../../models/barbers';
import { services } from '../../models/services';
import { closures, type Shop } from '../../models/shops';
import { Refusal } from '../../refusal';
import { findCity } from '../cities/cities';
import { galleryOf } from '../photos/gallery';
import { photoOf } from '../photos/urls';
import { loadShop } from './access';
import { serviceView } from './services';

const shopId = sql.placeholder('shopId');

const comingClosures = prepared('coming_closures', (db) =>
  db
    .select({ id: closures.id, date: closures.date, reason: closures.reason })
    .from(closures)
    .where(
      and(
        eq(closures.shopId, shopId),
        gte(closures.date, sql.placeholder('today')),
      ),
    )
    .orderBy(closures.date),
);
const offeredServices = prepared('offered_services', (db) =>
  db
    .select()
    .from(services)
    .where(and(eq(services.shopId, shopId), eq(services.archived, false)))
    .orderBy(services.sort),
);
const activeBarbers = prepared('active_barbers', (db) =>
  db
    .select()
    .from(barbers)
    .where(and(eq(barbers.shopId, shopId), eq(barbers.active, true)))
    .orderBy(barbers.sort),
);

export async function profileOf(
  { db, now }: Context,
  shop: Shop,
): Promise<ShopProfile> {
  const wallNow = wallAt(shop.timezone, now);
  const values = { shopId: shop.id, today: dayOf(wallNow) };
  const closed = await comingClosures(db).execute(values);
  const gallery = await galleryOf({ db }, shop.id);
  const offered = await offeredServices(db).execute(values);
  const team = await activeBarbers(db).execute(values);
  return {
    id: shop.id,
    slug: shop.slug,
    name: shop.name,
    description: shop.description,
    address: shop.address,
    district: shop.district,
    city: shop.cityId === null ? null : (findCity(shop.cityId) ?? null),
    lat: shop.lat,
    lng: shop.lng,
    pinExact: shop.pinExact,
    phone: shop.phone,
    published: shop.published,
    tier: tierAt(shop.premiumUntil, now),
    timezone: shop.timezone,
    utcOffsetMin: offsetAt(shop.timezone, now),
    today: values.today,
    openNow: openState(
      shop.hours,
      closed.map(({ date }) => date),
      wallNow,
    ),
    hours: shop.hours,
    closures: closed,
    cover: photoOf(shop.coverFileId),
    gallery,
    services: offered.map(serviceView),
    barbers: team.map(({ id, displayName, photoFileId, serviceIds }) => ({
      id,
      displayName,
      photo: photoOf(photoFileId),
      serviceIds,
    })),
  };
}

export async function publicProfile(
  ctx: Context,
  id: string,
): Promise<ShopProfile> {
  const shop = await loadShop(ctx, id);
  if (!shop.published) throw new Refusal('not_found');
  return profileOf(ctx, shop);
}
