import { z } from 'zod';
import { eventKinds, roles } from '../visit';
import { appointment } from './appointments';
import type { Calls } from './call';
import * as f from './fields';

/** Minutes from the day's midnight, on the shop's wall. */
const span = z.object({ start: z.int(), end: z.int() });

const column = z.object({
  barberId: z.string(),
  name: z.string(),
  photo: f.photo.nullable(),
  /** A deactivated barber has a column only on days with visits. */
  active: z.boolean(),
  /** Null: every service. */
  serviceIds: z.array(z.string()).nullable(),
  /** The working hours; none on a closure. */
  open: z.array(span),
  /** Not cut to the day: a holiday starts below 0 or ends past 1440. */
  timeOff: z.array(
    span.extend({ id: z.string(), reason: z.string().nullable() }),
  ),
});
export type AgendaColumn = z.infer<typeof column>;

const agenda = z.object({
  items: z.array(appointment),
  date: z.string(),
  /** The reason, when the shop is closed that day. */
  closure: z.string().nullable(),
  columns: z.array(column),
  /** The number of booked or completed visits, from Monday to Sunday. */
  week: z.array(z.object({ date: z.string(), visits: z.int() })),
});
export type Agenda = z.infer<typeof agenda>;

/** A change, with the visit's barber, time and price as it left them. */
const visitEvent = z.object({
  kind: z.enum(eventKinds),
  actorRole: z.enum(roles),
  /** Null once the account is deleted. */
  actorName: z.string().nullable(),
  at: z.object({ date: z.string(), time: z.string() }),
  barberName: z.string(),
  date: z.string(),
  time: z.string(),
  priceCents: z.int(),
});
export type VisitEvent = z.infer<typeof visitEvent>;

const visitRecord = appointment.extend({
  /** The same client's earlier visits, among those that the caller sees. */
  earlier: z.object({ completed: z.int(), noShows: z.int() }),
  /** Oldest first. */
  events: z.array(visitEvent),
});
export type VisitRecord = z.infer<typeof visitRecord>;

const pastWalkIn = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  lastDate: z.string(),
});
export type PastWalkIn = z.infer<typeof pastWalkIn>;

export const agendaCalls = {
  'GET /shops/:shopId/appointments': {
    summary: "The caller's agenda for a day, by default today",
    access: 'formerStaff',
    query: z.object({ date: f.day.optional() }),
    reply: agenda,
  },
  'GET /shops/:shopId/appointments/:appointmentId': {
    summary: 'A visit as staff see it, with who changed it and when',
    access: 'formerStaff',
    reply: visitRecord,
  },
  'GET /shops/:shopId/walk-ins': {
    summary: "The last year's walk-ins by name; to a barber, only their own",
    access: 'staff',
    query: z.object({ q: f.search }),
    reply: f.list(pastWalkIn),
  },
  'GET /shops/:shopId/history': {
    summary: "The caller's past visits in a period, latest first",
    access: 'formerStaff',
    query: f.period.safeExtend({ cursor: f.cursor.optional() }),
    reply: f.list(appointment),
  },
  'GET /shops/:shopId/history/totals': {
    summary: 'How the visits of that history ended',
    access: 'formerStaff',
    query: f.period,
    reply: z.object({ completed: z.int(), noShows: z.int() }),
  },
} as const satisfies Calls;
