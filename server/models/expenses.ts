import { expenseKinds } from '@aprumo/domain/money/expenses';
import { paymentMethods } from '@aprumo/domain/visit';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { barbers } from './barbers';
import { cents, id, position } from './columns';
import { deductions } from './deductions';
import { payouts } from './payouts';
import { shopId } from './shops';

const spending = () => ({
  id: id(),
  shopId: shopId(),
  amountCents: cents(),
  category: text().notNull(),
  note: text(),
  paymentMethod: text({ enum: paymentMethods }),
});

/** A monthly expense. Posting one moves `nextDate` on, so each month posts once. */
export const expenseRepeats = pgTable(
  'expense_repeats',
  {
    ...spending(),
    dayOfMonth: integer().notNull(),
    nextDate: date().notNull(),
  },
  (table) => [
    index('expense_repeats_shop').on(table.shopId),
    index('expense_repeats_due').on(table.nextDate),
  ],
);

/** Money that left the shop. Every row counts: a voided expense is deleted. */
export const expenses = pgTable(
  'expenses',
  {
    ...spending(),
    position: position(),
    kind: text({ enum: expenseKinds }).notNull().default('manual'),
    date: date().notNull(),
    repeatId: uuid().references(() => expenseRepeats.id, {
      onDelete: 'set null',
    }),
    barberId: uuid().references(() => barbers.id),
    payoutId: uuid()
      .unique('expenses_payout')
      .references(() => payouts.id),
    advanceId: uuid()
      .unique('expenses_advance')
      .references(() => deductions.id),
  },
  (table) => [
    index('expenses_shop_date').on(table.shopId, table.date),
    index('expenses_repeat').on(table.repeatId),
    check('expenses_amount', sql`amount_cents > 0`),
  ],
);
