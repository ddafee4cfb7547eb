import type { ShopProfile } from './api/shops';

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
    hours: draft.hours.some(({ closed }) => !closed),
    services: draft.services.length,
  };
  return setupParts.filter((part) => !given[part]);
}
