import { z } from 'zod';
import { limits } from '../limits';
import type { Calls, Errors } from './call';
import * as f from './fields';

export const service = z.object({
  id: z.string(),
  name: z.string(),
  priceCents: z.int(),
  durationMin: z.int(),
  photo: f.photo.nullable(),
  archived: z.boolean(),
});
export type Service = z.infer<typeof service>;

export const serviceFields = z.object({
  name: f.name,
  priceCents: f.cents(limits.priceCents),
  durationMin: z.int().min(limits.shortestVisitMin).max(limits.longestVisitMin),
});

export const serviceCalls = {
  'GET /shops/:shopId/services': {
    summary: 'Every service, archived ones included',
    access: 'owner',
    reply: f.list(service),
  },
  'POST /shops/:shopId/services': {
    summary: 'Add a service',
    access: 'owner',
    body: serviceFields,
    reply: service,
  },
  'PATCH /shops/:shopId/services/:serviceId': {
    summary:
      'Change, archive or restore a service; booked visits stay as they are',
    access: 'owner',
    body: serviceFields.extend({ archived: z.boolean() }).partial(),
    reply: service,
  },
} as const satisfies Calls;

export const serviceErrors = {
  too_many_services: [422, 'A shop has at most 100 active services.'],
} as const satisfies Errors;
