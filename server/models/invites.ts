import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { barberId } from './barbers';
import { instant } from './columns';

/** Every code given out, so that an old link can say what became of it. */
export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    barberId: barberId(),
    expiresAt: instant().notNull(),
    /** Null while it is open: pending or expired. */
    endedAs: text({ enum: ['used', 'revoked'] }),
  },
  (table) => [
    index('invites_barber').on(table.barberId),
    uniqueIndex('invites_one_open_per_barber')
      .on(table.barberId)
      .where(sql`ended_as is null`),
  ],
);

export type InviteRow = typeof invites.$inferSelect;
