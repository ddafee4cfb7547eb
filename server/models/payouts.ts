import { paymentMethods } from '@aprumo/domain/visit';
import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, text } from 'drizzle-orm/pg-core';
import { barberId } from './barbers';
import { cents, id, instant, position } from './columns';
import { shopId } from './shops';

export const payouts = pgTable(
  'payouts',
  {
    id: id(),
    position: position(),
    shopId: shopId(),
    barberId: barberId(),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    commissionCents: cents(),
    /** Handed over: the commission less the deductions absorbed. */
    amountCents: cents(),
    paymentMethod: text({ enum: paymentMethods }),
    paidAt: instant().notNull(),
    /** Days on the shop's wall. */
    paidOn: date().notNull(),
    undoneOn: date(),
  },
  (table) => [
    index('payouts_shop').on(table.shopId, table.position),
    index('payouts_barber').on(table.barberId, table.position),
    check('payouts_amount', sql`amount_cents between 0 and commission_cents`),
  ],
);
