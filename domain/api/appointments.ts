import { z } from 'zod';
import { limits } from '../limits';
import { absences } from '../schedule/workday';
import {
  cancellers,
  paymentMethods,
  visitSources,
  visitStatuses,
} from '../visit';
import { visitActions } from '../visit-actions';
import type { Calls, Errors } from './call';
import * as f from './fields';
import { serviceIds } from './slots';

export const appointment = z.object({
  id: z.string(),
  shopId: z.string(),
  barberId: z.string(),
  barberName: z.string(),
  /** The first of `services`. */
  serviceId: z.string(),
  services: z.array(
    z.object({
      serviceId: z.string(),
      name: z.string(),
      priceCents: z.int(),
      durationMin: z.int(),
    }),
  ),
  start: z.string(),
  end: z.string(),
  /** `date`, `time` and `endTime` are on the shop's wall. */
  date: z.string(),
  time: z.string(),
  endTime: z.string(),
  durationMin: z.int(),
  priceCents: z.int(),
  bookedPriceCents: z.int(),
  paymentMethod: z.enum(paymentMethods).nullable(),
  status: z.enum(visitStatuses),
  source: z.enum(visitSources),
  cancelledBy: z.enum(cancellers).nullable(),
  customerId: z.string().nullable(),
  /** The account's or the walk-in's, ready to show. */
  customerName: z.string(),
  customerPhone: z.string().nullable(),
  walkInName: z.string().nullable(),
  walkInPhone: z.string().nullable(),
  /** Who gets the cut, when it is not the customer. */
  guestName: z.string().nullable(),
  note: z.string().nullable(),
  /** For staff: why the visit needs another barber or time. */
  flag: z.enum(absences).nullable(),
  /** What the caller may do to it now. */
  actions: z.array(z.enum(visitActions)),
});
export type Appointment = z.infer<typeof appointment>;

export const appointmentWithShop = appointment.extend({
  shop: z.object({
    id: z.string(),
    slug: z.string().nullable(),
    name: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    cover: f.photo.nullable(),
    timezone: z.string(),
    utcOffsetMin: z.int(),
    /** False once the shop has closed for good. */
    bookable: z.boolean(),
  }),
});
export type AppointmentWithShop = z.infer<typeof appointmentWithShop>;

const start = f.instant.refine((at) => at.getTime() % 60_000 === 0);

export const appointmentCalls = {
  'POST /appointments': {
    summary: 'Book a visit as a customer',
    access: 'user',
    body: z.object({
      shopId: f.id,
      serviceIds,
      start,
      barberId: f.id.nullish(),
      note: f.clearable(f.note),
      guestName: f.clearable(f.name),
      source: z.enum(['app', 'link']).default('app'),
    }),
    reply: appointmentWithShop,
  },
  'GET /appointments': {
    summary: "The caller's visits as a customer",
    access: 'user',
    query: z.object({
      when: z.enum(['upcoming', 'past']).default('upcoming'),
      shopId: f.id.optional(),
      cursor: f.cursor.optional(),
    }),
    reply: f.list(appointmentWithShop),
  },
  'GET /appointments/:appointmentId': {
    summary: 'One visit, for its customer, its barber or the owner',
    access: 'user',
    reply: appointmentWithShop,
  },
  'POST /appointments/:appointmentId/reschedule': {
    summary:
      'Move or reassign a visit. Without barberId the barber stays; null means any',
    access: 'user',
    body: z.object({
      start,
      barberId: f.id.nullish(),
      outsideHours: z.boolean().optional(),
    }),
    reply: appointmentWithShop,
  },
  'POST /appointments/:appointmentId/status': {
    summary:
      'Cancel, complete, mark a no-show, or revert a completion to booked',
    access: 'user',
    body: z.object({
      status: z.enum(visitStatuses),
      paymentMethod: z.enum(paymentMethods).nullish(),
      addedServiceIds: z.array(f.id).max(limits.servicesPerVisit).optional(),
      prices: z
        .array(
          z.object({ serviceId: f.id, priceCents: f.cents(limits.priceCents) }),
        )
        .max(limits.servicesPerVisit)
        .optional(),
    }),
    reply: appointmentWithShop,
  },
  'POST /shops/:shopId/appointments': {
    summary:
      'Book a walk-in; outsideHours confirms a time outside working hours',
    access: 'staff',
    body: z.object({
      serviceIds,
      /** Seconds are dropped, so the current instant is valid. */
      start: f.instant,
      barberId: f.id,
      walkInName: f.name,
      walkInPhone: f.clearable(f.phone),
      note: f.clearable(f.note),
      outsideHours: z.boolean().optional(),
    }),
    reply: appointmentWithShop,
  },
} as const satisfies Calls;

export const appointmentErrors = {
  slot_taken: [409, 'This time was just taken.'],
  revert_overlaps: [
    409,
    'The barber now has another visit booked at that time.',
  ],
  slot_unavailable: [422, 'The shop does not offer this time.'],
  too_soon: [422, 'A visit must start at least 30 minutes from now.'],
  too_far: [422, 'A visit can be booked at most 30 days ahead.'],
  in_the_past: [422, 'A visit cannot start before today.'],
  outside_hours: [
    422,
    'This time is outside working hours. Send outsideHours to confirm.',
  ],
  barber_unavailable: [
    422,
    'No such active barber does all of these services.',
  ],
  service_archived: [422, 'The shop no longer offers this service.'],
  visit_too_long: [422, 'A visit lasts at most 480 minutes.'],
  too_many_visit_services: [422, 'A visit has at most 4 services, each once.'],
  customer_overlap: [422, 'The customer already has a visit at this time.'],
  too_many_visits: [
    422,
    'A customer holds at most 10 upcoming visits in one shop.',
  ],
  status_not_allowed: [422, "The visit's status does not allow this."],
  cancel_deadline_passed: [
    422,
    'Less than 2 hours remain. Only the shop can cancel or move it.',
  ],
  not_started: [422, 'The visit has not started yet.'],
  revert_window_passed: [422, 'A completion can be reverted for 24 hours.'],
} as const satisfies Errors;
