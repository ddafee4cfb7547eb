import { deductionKinds } from '@aprumo/domain/money/commission';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { appointments } from './appointments';
import { barberId } from './barbers';
import { cents, id, position } from './columns';
import { payouts } from './payouts';
import { shopId } from './shops';

/** What a barber has had already, to come out of their next payouts. */
export const deductions = pgTable(
  'deductions',
  {
    id: id(),
    position: position(),
    shopId: shopId(),
    barberId: barberId(),
    kind: text({ enum: deductionKinds }).notNull(),
    date: date().notNull(),
    amountCents: cents(),
    /** The part that no payout has absorbed. */
    openCents: cents(),
    note: text(),
    /** For a revert: the visit, and the payout that had paid it. */
    appointmentId: uuid().references(() => appointments.id),
    payoutId: uuid().references(() => payouts.id),
    /** Kept rather than deleted, since an undone payout's receipt may list it. */
    voided: boolean().notNull().default(false),
  },
  (table) => [
    index('deductions_open')
      .on(table.shopId)
      .where(sql`open_cents > 0 and not voided`),
    index('deductions_barber').on(table.barberId),
    index('deductions_payout').on(table.payoutId),
    check('deductions_open_part', sql`open_cents between 0 and amount_cents`),
  ],
);
