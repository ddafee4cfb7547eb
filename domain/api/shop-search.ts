import { z } from 'zod';
import { limits } from '../limits';
import type { Calls } from './call';
import * as f from './fields';
import { openNow } from './hours';

export const listedShop = z.object({
  id: z.string(),
  name: z.string(),
  district: z.string(),
  /** With its state: `Manaus – AM`. */
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  pinExact: z.boolean(),
  /** Null unless both the caller's position and the shop's pin are known. */
  distanceMeters: z.int().nullable(),
  cover: f.photo.nullable(),
  openNow,
  fromPriceCents: z.int().nullable(),
});
export type ListedShop = z.infer<typeof listedShop>;

/** A number in a query string, where a blank must not pass for zero. */
const numeric = (
  bounds: z.ZodNumber,
): z.ZodOptional<z.ZodType<number, number | string>> =>
  z
    .union([z.number(), z.string().trim().min(1)])
    .transform(Number)
    .pipe(bounds)
    .optional();

export const shopSearchCalls = {
  'GET /shops': {
    summary:
      'Published shops: by name anywhere, else within 10 km of a position, else in and around a city',
    access: 'public',
    query: z
      .object({
        q: f.search.optional(),
        lat: numeric(z.number().min(-90).max(90)),
        lng: numeric(z.number().min(-180).max(180)),
        cityId: numeric(z.int()),
        cursor: numeric(z.int().min(0).max(limits.searchDepth)),
      })
      .refine(
        ({ lat, lng }) => lat === undefined || lng !== undefined,
        f.problem('required', { path: 'lng' }),
      )
      .refine(
        ({ lat, lng }) => lng === undefined || lat !== undefined,
        f.problem('required', { path: 'lat' }),
      ),
    reply: f.list(listedShop),
  },
} as const satisfies Calls;
