import { limits } from '@aprumo/domain/limits';
import type { Day } from '@aprumo/domain/days';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { prepared } from '../../database/prepared';
import { PAGE_ROWS } from '../../database/rows';
import { shops, type Shop } from '../../models/shops';

export type Hit = Pick<
  Shop,
  'id' | 'name' | 'district' | 'pinExact' | 'timezone' | 'hours' | 'coverFileId'
> & {
  // A published shop always has these three.
  cityId: number;
  lat: number;
  lng: number;
  distanceKm: number;
  fromPriceCents: number | null;
  closures: Day[];
};

export type SearchValues = {
  /** A cube literal: `(x, y, z)`. */
  origin: string;
  offset: number;
  /** Earlier closures are not read. */
  since: Day;
  text?: string;
  cityId?: number;
};

export type Search = (db: Db) => {
  execute: (values: SearchValues) => Promise<Hit[]>;
};

const text = sql.placeholder('text');
const offset = sql`${sql.placeholder('offset')}::int`;
const distance = sql`(point <-> ${sql.placeholder('origin')}::cube)`;

/** `ranked` orders the ids; the rest is read only for the page's own shops. */
function search(name: string, ranked: SQL): Search {
  const page = sql`${ranked} offset ${offset} limit ${sql.raw(String(PAGE_ROWS))}`;
  return prepared(name, (db) =>
    db
      .select({
        id: shops.id,
        name: shops.name,
        district: shops.district,
        pinExact: shops.pinExact,
        timezone: shops.timezone,
        hours: shops.hours,
        coverFileId: shops.coverFileId,
        cityId: sql<number>`city_id`,
        lat: sql<number>`lat`,
        lng: sql<number>`lng`,
        distanceKm: sql<number>`${distance}`,
        fromPriceCents: sql<number | null>`(
          select min(price_cents) from services
          where shop_id = hit.id and not archived)`,
        closures: sql<Day[]>`array(
          select date::text from closures
          where shop_id = hit.id and date >= ${sql.placeholder('since')})`,
      })
      .from(shops)
      .innerJoin(
        sql`unnest(array(${page})) with ordinality hit (id, place)`,
        sql`hit.id = ${shops.id}`,
      )
      .orderBy(sql`place`),
  );
}

/**
 * The nearest shops up to the page's end. The index cannot break ties, which
 * shops pinned at their city's point are full of, so all that tie come along
 * for the outer query to order by id.
 */
const nearest = (condition: SQL = sql`true`): SQL => sql`(
  select id, ${distance} as km from shops where published and ${condition}
  order by km fetch first (${offset} + ${sql.raw(String(PAGE_ROWS))}) rows with ties)`;

// The radius is applied outside, or a sparse area would walk the whole index.
const withinRadius = sql`(
  select * from ${nearest()} shop where km <= ${limits.nearbyKm})`;

const nearestFirst = (candidates: SQL): SQL =>
  sql`select id from ${candidates} candidate order by km, id`;

export const searchByPosition = search(
  'shops_by_position',
  nearestFirst(withinRadius),
);

// The best plan for the rest depends on how common the city or the text is. A
// statement with no name is planned afresh for each.
const UNNAMED = '';

export const searchByCity = search(
  UNNAMED,
  nearestFirst(
    sql`(${withinRadius} union ${nearest(sql`city_id = ${sql.placeholder('cityId')}`)})`,
  ),
);

export const searchByWordPrefix = search(
  UNNAMED,
  nearestFirst(
    nearest(
      sql`(folded_name like ${text} || '%' or folded_name like '% ' || ${text} || '%')`,
    ),
  ),
);

// `materialized` keeps the planner from computing the similarity once per shop.
export const searchBySimilarName = search(
  UNNAMED,
  sql`with similar_names as materialized (
      select search_name, ${text} <<-> search_name as name_distance
      from shop_search_names where ${text} <% search_name)
    select id from similar_names join shops using (search_name) where published
    order by name_distance, search_name <> ${text}, ${distance}, id`,
);
