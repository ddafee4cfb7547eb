import type { Waiver } from '@aprumo/domain/schedule/waiver';
import { absences } from '@aprumo/domain/schedule/workday';
import {
  cancellers,
  eventKinds,
  paymentMethods,
  roles,
  visitSources,
  visitStatuses,
  type VisitService,
} from '@aprumo/domain/visit';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { folded } from '../database/text';
import { barberId } from './barbers';
import { id, instant } from './columns';
import { payouts } from './payouts';
import { shopId } from './shops';
import { users } from './users';

/** A completed visit whose commission no payout has paid. */
export const awaitsPayout = sql`payout_id is null and commission_bp > 0 and price_cents > 0`;

/** The `clientId` that all deleted customers share. */
export const deletedClientId = sql`md5('')::uuid`;

/**
 * The migration adds what Drizzle cannot declare: `appointments_no_overlap`,
 * which excludes two `booked` visits of one barber at the same time.
 */
export const appointments = pgTable(
  'appointments',
  {
    id: id(),
    shopId: shopId(),
    barberId: barberId(),
    customerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    start: instant().notNull(),
    end: instant().notNull(),
    /** `start` on the shop's wall, so that no query converts time zones. */
    day: date().notNull(),
    startMinute: integer().notNull(),
    durationMin: integer().notNull(),
    /** The total of `services`. */
    priceCents: integer().notNull(),
    status: text({ enum: visitStatuses }).notNull().default('booked'),
    source: text({ enum: visitSources }).notNull(),
    services: jsonb().$type<VisitService[]>().notNull(),
    /** Reports group visits by this, which is much quicker than by the JSON. */
    servicesKey: uuid().generatedAlwaysAs(sql`md5(services::text)::uuid`),
    /** While completed with other services or prices: what had been booked. */
    bookedServices: jsonb().$type<VisitService[]>(),
    paymentMethod: text({ enum: paymentMethods }),
    completedAt: instant(),
    /** The barber's rate at completion, in hundredths of a percent. */
    commissionBp: integer(),
    /** The payout that paid this completion. */
    payoutId: uuid().references(() => payouts.id),
    cancelledBy: text({ enum: cancellers }),
    walkInName: text(),
    walkInPhone: text(),
    guestName: text(),
    note: text(),
    /** The person had their data deleted. */
    anonymised: boolean().notNull().default(false),
    /**
     * Who the shop's client list counts it for: the account, the walk-ins of
     * that name and phone, or all deleted customers.
     */
    clientId: uuid().generatedAlwaysAs(
      sql`case when anonymised then ${deletedClientId} else coalesce(customer_id, md5(coalesce(${folded(sql`walk_in_name`)}, '') || coalesce(walk_in_phone, ''))::uuid) end`,
    ),
    /** Why a booked visit needs the owner's attention. */
    flag: text({ enum: absences }),
    waiver: jsonb().$type<Waiver>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // The last three columns cover the agenda's and the history's counts.
    index('appointments_shop_day').on(
      table.shopId,
      table.day,
      table.status,
      table.barberId,
      table.start,
    ),
    index('appointments_booked')
      .on(table.shopId, table.day)
      .where(sql`status = 'booked'`),
    // Holds all that the money sums and reports read, so that they never touch the table.
    index('appointments_completed')
      .on(
        table.shopId,
        table.day,
        table.barberId,
        table.priceCents,
        table.commissionBp,
        table.paymentMethod,
        table.payoutId,
        table.startMinute,
        table.servicesKey,
      )
      .where(sql`status = 'completed'`),
    index('appointments_missed')
      .on(table.shopId, table.day, table.barberId)
      .where(sql`status = 'no_show'`),
    // Covers the client list and the walk-in suggestions, which aggregate a shop's history.
    index('appointments_client').on(
      table.shopId,
      table.clientId,
      table.status,
      table.day,
      table.start,
      table.end,
      table.createdAt,
      table.anonymised,
      table.barberId,
      table.walkInName,
      table.walkInPhone,
    ),
    index('appointments_unpaid')
      .on(table.shopId, table.day, table.barberId)
      .where(awaitsPayout),
    index('appointments_customer')
      .on(table.customerId, table.start)
      .where(sql`customer_id is not null`),
    index('appointments_walk_in_phone')
      .on(table.walkInPhone)
      .where(sql`walk_in_phone is not null`),
    check(
      'appointments_paid',
      sql`payout_id is null or commission_bp is not null`,
    ),
    check('appointments_span', sql`"end" > start`),
    check(
      'appointments_completion',
      sql`(status = 'completed') = (completed_at is not null)`,
    ),
  ],
);

export type Visit = typeof appointments.$inferSelect;

/** Who changed a visit and when, with the visit as the change left it. */
export const appointmentEvents = pgTable(
  'appointment_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id),
    kind: text({ enum: eventKinds }).notNull(),
    at: instant().notNull(),
    /** No foreign key: the event outlives the account, and then has no name. */
    actorId: uuid().notNull(),
    actorRole: text({ enum: roles }).notNull(),
    barberId: uuid().notNull(),
    day: date().notNull(),
    startMinute: integer().notNull(),
    priceCents: integer().notNull(),
  },
  (table) => [index('appointment_events_visit').on(table.appointmentId)],
);
