import { z } from 'zod';
import type { Calls, Errors } from './call';
import * as f from './fields';
import { serviceIds } from './slots';

const waitingEntry = z.object({
  id: z.string(),
  shopId: z.string(),
  shopName: z.string(),
  shopCover: f.photo.nullable(),
  date: z.string(),
  serviceIds: z.array(z.string()),
  serviceNames: z.array(z.string()),
  /** Null: any barber. */
  barberId: z.string().nullable(),
  barberName: z.string().nullable(),
});
export type WaitingEntry = z.infer<typeof waitingEntry>;

export const waitingListCalls = {
  'POST /waiting-list': {
    summary:
      "Ask to be told when a time opens on a full day, replacing the caller's entry for that shop and day",
    access: 'user',
    body: z.object({
      shopId: f.id,
      date: f.day,
      serviceIds,
      barberId: f.id.nullish(),
    }),
    reply: waitingEntry,
  },
  'GET /waiting-list': {
    summary: 'The days that the caller waits for, soonest first',
    access: 'user',
    reply: f.list(waitingEntry),
  },
  'DELETE /waiting-list/:entryId': {
    summary: 'Stop waiting',
    access: 'user',
  },
} as const satisfies Calls;

export const waitingListErrors = {
  day_has_room: [409, 'This day has a free time now.'],
  day_closed: [422, 'No time could open on this day.'],
  too_many_waiting: [422, 'A customer waits for at most 10 days at once.'],
} as const satisfies Errors;
