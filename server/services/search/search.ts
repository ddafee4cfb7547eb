import type { ListedShop } from '@aprumo/domain/api/shop-search';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { DAY_MIN, dayOf, wallAtOffset } from '@aprumo/domain/days';
import { formatCity } from '@aprumo/domain/format/text';
import { inSpace, overGroundKm, type Point } from '@aprumo/domain/geo';
import { limits } from '@aprumo/domain/limits';
import { openState } from '@aprumo/domain/schedule/hours';
import { readNameQuery } from '@aprumo/domain/shop-name';
import { wallAt } from '@aprumo/domain/zone';
import type { Context } from '../../context';
import { invalidFields } from '../../refusal';
import { findCity } from '../cities/cities';
import { photoOf } from '../photos/urls';
import {
  searchByCity,
  searchByPosition,
  searchBySimilarName,
  searchByWordPrefix,
  type Hit,
  type Search,
} from './queries';

type Query = Read<'GET /shops', 'query'>;

/** Orders equally good matches for a caller who gave no place. */
const BRASILIA: Point = { lat: -15.78, lng: -47.93 };

function selectSearch({ q, lat, cityId }: Query): {
  search: Search;
  text: string;
} {
  if (q) {
    const { text, distinctive } = readNameQuery(q);
    return {
      search: distinctive ? searchBySimilarName : searchByWordPrefix,
      text,
    };
  }
  if (lat !== undefined) return { search: searchByPosition, text: '' };
  return {
    search: cityId === undefined ? searchByWordPrefix : searchByCity,
    text: '',
  };
}

function listed(hit: Hit, now: Date, callerPlaced: boolean): ListedShop {
  const city = findCity(hit.cityId);
  return {
    id: hit.id,
    name: hit.name,
    district: hit.district,
    city: city ? formatCity(city) : '',
    lat: hit.lat,
    lng: hit.lng,
    pinExact: hit.pinExact,
    distanceMeters:
      callerPlaced && hit.pinExact
        ? Math.round(overGroundKm(hit.distanceKm) * 1000)
        : null,
    cover: photoOf(hit.coverFileId),
    openNow: openState(hit.hours, hit.closures, wallAt(hit.timezone, now)),
    fromPriceCents: hit.fromPriceCents,
  };
}

export async function searchShops(
  { db, now }: Context,
  query: Query,
): Promise<Reply<'GET /shops'>> {
  const { lat, lng, cityId, cursor: offset = 0 } = query;
  const city = cityId === undefined ? null : findCity(cityId);
  if (city === undefined) throw invalidFields({ cityId: { code: 'invalid' } });
  const position = lat === undefined || lng === undefined ? null : { lat, lng };

  const { search, text } = selectSearch(query);
  if (query.q && !text) return { items: [] };
  const hits = await search(db).execute({
    text,
    cityId,
    offset,
    origin: `(${inSpace(position ?? city ?? BRASILIA).join()})`,
    // Early enough to be today, or before it, in every zone.
    since: dayOf(wallAtOffset(now, -DAY_MIN)),
  });

  const next = offset + limits.pageSize;
  const more = hits.length > limits.pageSize && next <= limits.searchDepth;
  return {
    items: hits
      .slice(0, limits.pageSize)
      .map((hit) => listed(hit, now, position !== null)),
    nextCursor: more ? String(next) : undefined,
  };
}
