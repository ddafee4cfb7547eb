import { z } from 'zod';
import { brazilianZones } from '../brazilian-zones';
import { limits } from '../limits';
import { tiers } from '../premium';
import type { Calls, Errors } from './call';
import * as f from './fields';
import { dayHours, openNow, weekHours } from './hours';
import { galleryPhoto } from './photos';
import { service, serviceFields } from './services';

export const city = z.object({
  /** The municipality's IBGE code. */
  id: z.int(),
  name: z.string(),
  uf: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
});
export type City = z.infer<typeof city>;

export const shopProfile = z.object({
  id: z.string(),
  /** Given at publishing, and kept from then on. */
  slug: z.string().nullable(),
  name: z.string(),
  description: z.string(),
  address: z.string(),
  district: z.string(),
  city: city.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** False while the pin is only the city's point. */
  pinExact: z.boolean(),
  phone: z.string().nullable(),
  published: z.boolean(),
  tier: z.enum(tiers),
  timezone: z.string(),
  utcOffsetMin: z.int(),
  today: z.string(),
  openNow,
  hours: z.array(dayHours),
  /** From today on. */
  closures: z.array(
    z.object({ id: z.string(), date: z.string(), reason: z.string() }),
  ),
  cover: f.photo.nullable(),
  gallery: z.array(galleryPhoto),
  services: z.array(service),
  barbers: z.array(
    z.object({
      id: z.string(),
      displayName: z.string(),
      photo: f.photo.nullable(),
      /** Null: every service. */
      serviceIds: z.array(z.string()).nullable(),
    }),
  ),
});
export type ShopProfile = z.infer<typeof shopProfile>;

const shopFields = z.object({
  name: f.name,
  description: f.text(limits.descriptionLength).optional(),
  address: f.line(limits.addressLength).optional(),
  district: f.search.optional(),
  cityId: z.int().optional(),
  lat: z.number().min(-34).max(6).optional(),
  lng: z.number().min(-74).max(-28).optional(),
  phone: f.phone.optional(),
  hours: weekHours.optional(),
});

export const shopCalls = {
  'GET /cities': {
    summary: 'Municipalities by name, with or without the state',
    access: 'public',
    query: z.object({ q: f.search }),
    reply: f.list(city),
  },
  'POST /shops': {
    summary: 'Start a shop as a draft',
    access: 'user',
    body: shopFields,
    reply: shopProfile,
  },
  'GET /shops/:shopId': {
    summary: "A published shop's profile",
    access: 'public',
    reply: shopProfile,
  },
  'GET /shops/:shopId/setup': {
    summary: 'The profile as its staff see it, also while it is a draft',
    access: 'staff',
    reply: shopProfile,
  },
  'PATCH /shops/:shopId': {
    summary: 'Change a shop; says how many visits the new hours leave out',
    access: 'owner',
    query: f.previewQuery,
    body: shopFields.extend({ timezone: z.enum(brazilianZones) }).partial(),
    reply: shopProfile.extend({ affectedVisits: z.int() }),
  },
  'POST /shops/:shopId/publish': {
    summary: 'Open the shop to customers',
    access: 'owner',
    body: z.object({
      ownerIsBarber: z.boolean().default(true),
      /** These take the place of the draft's services. */
      services: z
        .array(serviceFields)
        .min(1)
        .max(limits.activeServices)
        .optional(),
    }),
    reply: shopProfile,
  },
} as const satisfies Calls;

export const shopErrors = {
  already_owner: [422, 'An account owns at most one open shop.'],
  already_barber: [422, 'An account is an active barber in at most one shop.'],
  shop_incomplete: [
    422,
    'A shop needs an address, a city, a phone, an open day and a service.',
  ],
} as const satisfies Errors;
