import { z } from 'zod';
import { eventKinds } from '../visit';
import { appointment } from './appointments';
import type { Calls } from './call';
import * as f from './fields';

const setupSteps = ['team', 'photos', 'pin', 'description', 'visit'] as const;
export type SetupStep = (typeof setupSteps)[number];

const home = z.object({
  date: z.string(),
  today: z.object({
    /** Booked or completed. */
    visits: z.int(),
    completed: z.int(),
    /** Null on a day when nobody works. */
    occupancyPct: z.int().nullable(),
  }),
  visitsTomorrow: z.int(),
  /** Under way or coming, soonest first. */
  next: z.array(appointment),
  attention: z.object({
    /** Nobody can be booked. */
    noBarbers: z.boolean(),
    flaggedVisits: z.int(),
    openVisits: z.int(),
    pendingInvites: z.int(),
    expiredInvites: z.int(),
  }),
  setup: z.array(z.object({ step: z.enum(setupSteps), done: z.boolean() })),
  /** The latest changes to the visits of yesterday and after. */
  activity: z.array(
    z.object({
      id: z.int(),
      kind: z.enum(eventKinds),
      minutesAgo: z.int(),
      visit: appointment,
    }),
  ),
});
export type Home = z.infer<typeof home>;

const flaggedVisit = appointment.extend({
  /** Free at its time and doing its services; the least busy first. */
  freeBarbers: z.array(z.object({ id: z.string(), displayName: z.string() })),
});
export type FlaggedVisit = z.infer<typeof flaggedVisit>;

const page = z.object({ cursor: f.cursor.optional() });

export const homeCalls = {
  'GET /shops/:shopId/home': {
    summary: "The owner's day, and what needs their attention",
    access: 'owner',
    reply: home,
  },
  'GET /shops/:shopId/open-visits': {
    summary: 'Visits that are over but still booked, latest first',
    access: 'owner',
    query: page,
    reply: f.list(appointment),
  },
  'GET /shops/:shopId/flagged-visits': {
    summary: 'Visits that need another barber or time, soonest first',
    access: 'owner',
    query: page,
    reply: f.list(flaggedVisit),
  },
  'POST /shops/:shopId/flagged-visits/reassign': {
    summary: 'Give every flagged visit that fits to a free barber',
    access: 'owner',
    query: f.previewQuery,
    reply: z.object({ reassigned: z.int(), leftIds: z.array(z.string()) }),
  },
} as const satisfies Calls;
