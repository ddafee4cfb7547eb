import type { VisitService } from '@aprumo/domain/visit';
import {
  boolean,
  date,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { appointments } from './appointments';
import { cents } from './columns';
import { deductions } from './deductions';
import { payouts } from './payouts';

const payoutId = () =>
  uuid()
    .notNull()
    .references(() => payouts.id);

/** A payout's visits as they were when paid. They outlast a revert and an undo. */
export const payoutVisits = pgTable(
  'payout_visits',
  {
    payoutId: payoutId(),
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id),
    day: date().notNull(),
    startMinute: integer().notNull(),
    services: jsonb().$type<VisitService[]>().notNull(),
    priceCents: integer().notNull(),
    commissionBp: integer().notNull(),
    reverted: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.payoutId, table.appointmentId] })],
);

/** How much of each deduction a payout absorbed. */
export const payoutDeductions = pgTable(
  'payout_deductions',
  {
    payoutId: payoutId(),
    deductionId: uuid()
      .notNull()
      .references(() => deductions.id),
    amountCents: cents(),
  },
  (table) => [primaryKey({ columns: [table.payoutId, table.deductionId] })],
);
