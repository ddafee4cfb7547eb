import type { DayHours } from '@aprumo/domain/schedule/hours';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { cube, id, instant } from './columns';
import { users } from './users';

export const shops = pgTable(
  'shops',
  {
    id: id(),
    /** Null only for a closed shop whose owner deleted their account. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    searchName: text().notNull(),
    foldedName: text().notNull(),
    slug: text().unique('shops_slug'),
    description: text().notNull().default(''),
    address: text().notNull().default(''),
    district: text().notNull().default(''),
    cityId: integer(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    pinExact: boolean().notNull().default(false),
    /** The pin as x, y, z in km, which GiST can walk nearest first. */
    point: cube().generatedAlwaysAs(
      sql`case when lat is not null and lng is not null then cube(array[6371 * cos(radians(lat)) * cos(radians(lng)), 6371 * cos(radians(lat)) * sin(radians(lng)), 6371 * sin(radians(lat))]) end`,
    ),
    phone: text(),
    timezone: text().notNull().default('America/Sao_Paulo'),
    hours: jsonb().$type<DayHours[]>().notNull().default([]),
    coverFileId: uuid(),
    premiumUntil: instant(),
    /** Rides on a store purchase, to say which shop it pays for. */
    billingToken: uuid()
      .notNull()
      .defaultRandom()
      .unique('shops_billing_token'),
    /** Customers see a shop only while this holds. Closing clears it. */
    published: boolean().notNull().default(false),
    closedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('shops_one_open_per_owner')
      .on(table.ownerId)
      .where(sql`closed_at is null`),
    index('shops_owner').on(table.ownerId),
    index('shops_city')
      .on(table.cityId)
      .where(sql`published`),
    index('shops_point')
      .using('gist', table.point)
      .where(sql`published`),
    index('shops_folded_name')
      .using('gin', table.foldedName.op('gin_trgm_ops'))
      .where(sql`published`),
    // Covers the ranking of a name search, which then needs no heap access.
    index('shops_search_name')
      .on(table.searchName, table.point, table.id)
      .where(sql`published`),
  ],
);

export type Shop = typeof shops.$inferSelect;

/**
 * The distinct `searchName`s that shops have been published under. Thousands of
 * shops share a name, so trigram similarity is computed here, once per name.
 */
export const shopSearchNames = pgTable(
  'shop_search_names',
  { searchName: text().primaryKey() },
  (table) => [
    index('shop_search_names_trigrams').using(
      'gin',
      table.searchName.op('gin_trgm_ops'),
    ),
  ],
);

export const shopId = () =>
  uuid()
    .notNull()
    .references(() => shops.id);

export const closures = pgTable(
  'closures',
  {
    id: id(),
    shopId: shopId(),
    date: date().notNull(),
    reason: text().notNull(),
  },
  (table) => [uniqueIndex('closures_shop_date').on(table.shopId, table.date)],
);
