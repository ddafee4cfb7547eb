import { z } from 'zod';
import { wallMinuteAt } from '../days';
import { limits } from '../limits';
import { barberStates } from '../team';
import type { Calls, Errors } from './call';
import * as f from './fields';
import { dayHours, weekHours } from './hours';
import { invite } from './invites';

const barber = z.object({
  id: z.string(),
  displayName: z.string(),
  photo: f.photo.nullable(),
  phone: z.string().nullable(),
  state: z.enum(barberStates),
  active: z.boolean(),
  isOwner: z.boolean(),
  /** Null until a rate is set, and while the shop is not premium. */
  commissionPct: z.number().nullable(),
  /** Null: every service. */
  serviceIds: z.array(z.string()).nullable(),
  /** Null: the shop's hours. */
  hours: z.array(dayHours).nullable(),
  /** The pending or expired invite of an `invited` barber. */
  invite: invite.nullable(),
});
export type TeamBarber = z.infer<typeof barber>;

const teamMember = barber.extend({
  today: z.object({
    /** Booked or completed. */
    visits: z.int(),
    /** Null on a day without working time. */
    occupancyPct: z.int().nullable(),
  }),
});
export type TeamMember = z.infer<typeof teamMember>;

const timeOff = z.object({
  id: z.string(),
  barberId: z.string(),
  /** From `startTime` on `from` to `endTime` on `to`; whole days run 00:00 to 24:00. */
  from: z.string(),
  startTime: z.string(),
  to: z.string(),
  endTime: z.string(),
  reason: z.string().nullable(),
});
export type TimeOff = z.infer<typeof timeOff>;

const affected = { affectedVisits: z.int() };

export const teamCalls = {
  'GET /shops/:shopId/barbers': {
    summary: "The team, with open invites and each barber's load today",
    access: 'owner',
    reply: f.list(teamMember),
  },
  'PATCH /shops/:shopId/barbers/:barberId': {
    summary:
      'Change a barber; says how many visits that flags. The rate needs premium',
    access: 'owner',
    query: f.previewQuery,
    body: z
      .object({
        displayName: f.name,
        active: z.boolean(),
        commissionPct: f.percent,
        serviceIds: z.array(f.id).min(1).max(limits.activeServices).nullable(),
        hours: weekHours.nullable(),
      })
      .partial(),
    reply: barber.extend(affected),
  },
  'POST /shops/:shopId/owner-chair': {
    summary: 'The owner starts cutting; deactivating their membership stops it',
    access: 'owner',
    reply: barber,
  },
  'POST /shops/:shopId/leave': {
    summary: 'Leave the team; says how many visits that flags',
    access: 'staff',
    query: f.previewQuery,
    reply: z.object(affected),
  },
  'GET /shops/:shopId/barbers/:barberId/time-off': {
    summary: "A barber's present and coming time off",
    access: 'staff',
    reply: f.list(timeOff),
  },
  'POST /shops/:shopId/barbers/:barberId/time-off': {
    summary: "Block a barber's time; says how many visits that flags",
    access: 'staff',
    query: f.previewQuery,
    body: f.period
      .safeExtend({
        startTime: f.time.default('00:00'),
        endTime: f.time.default('24:00'),
        reason: f.clearable(f.name),
      })
      .refine(
        ({ from, to, startTime, endTime }) =>
          from > to ||
          wallMinuteAt(from, startTime) < wallMinuteAt(to, endTime),
        f.problem('ends_before_start', { path: 'endTime' }),
      ),
    reply: timeOff.extend(affected),
  },
  'DELETE /shops/:shopId/time-off/:timeOffId': {
    summary: 'Free blocked time',
    access: 'staff',
  },
} as const satisfies Calls;

export const teamErrors = {
  too_many_barbers: [422, 'A shop has at most 50 active or invited barbers.'],
  barber_needs_invite: [
    422,
    'This barber joins the team only by accepting an invite.',
  ],
  barber_elsewhere: [422, 'This barber is now active in another shop.'],
  time_off_past: [422, 'This time off is already over.'],
  too_much_time_off: [422, 'A barber has at most 200 coming time-off entries.'],
} as const satisfies Errors;
