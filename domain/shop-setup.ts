import type { ShopProfile } from './api/shops';
import { kmBetween, type Point } from './geo';
import { openDayCount } from './schedule/week';

/** What a shop needs before it is published, in the order that it is asked. */
export const setupParts = [
  'name',
  'address',
  'phone',
  'hours',
  'services',
] as const;
export type SetupPart = (typeof setupParts)[number];

export function missingToPublish(draft: ShopProfile): SetupPart[] {
  const given: Record<SetupPart, unknown> = {
    name: draft.name,
    address: draft.address && draft.city,
    phone: draft.phone,
    hours: openDayCount(draft.hours),
    services: draft.services.length,
  };
  return setupParts.filter((part) => !given[part]);
}

const CITY_REACH_KM = 50;

/** How far a pin lies from its city's point, when that is far enough to be a slip. */
export function doubtfulPinKm(city: Point, pin: Point): number | null {
  const km = kmBetween(city, pin);
  return km > CITY_REACH_KM ? km : null;
}
