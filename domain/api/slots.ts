import { z } from 'zod';
import { limits } from '../limits';
import { dayStates } from '../schedule/slots';
import type { Calls } from './call';
import * as f from './fields';

export const serviceIds = z
  .array(f.id)
  .min(1)
  .max(limits.servicesPerVisit)
  .refine((ids) => new Set(ids).size === ids.length, f.problem('repeated'));

const slotQuery = z.object({
  serviceIds: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(serviceIds),
  /** Omitted or blank: any barber. */
  barberId: f.clearable(f.id),
});

const slot = z.object({ start: z.string(), time: z.string() });
export type Slot = z.infer<typeof slot>;

const availability = z.object({
  /** Today to day 30. `startAt` turns a day's time into the `start` to book. */
  days: z.array(
    z.object({
      date: z.string(),
      state: z.enum(dayStates),
      utcOffsetMin: z.int(),
      times: z.array(z.string()),
    }),
  ),
});
export type Availability = z.infer<typeof availability>;

export const slotCalls = {
  'GET /shops/:shopId/slots': {
    summary: "One day's free times, for one barber or any",
    access: 'public',
    query: slotQuery.extend({ date: f.day }),
    reply: f.list(slot),
  },
  'GET /shops/:shopId/availability': {
    summary: 'The free times of every bookable day, for one barber or any',
    access: 'public',
    query: slotQuery,
    reply: availability,
  },
  'GET /appointments/:appointmentId/availability': {
    summary: 'The times that a visit can move to, for one barber or any',
    access: 'user',
    query: slotQuery.pick({ barberId: true }),
    reply: availability,
  },
} as const satisfies Calls;
