import { date, index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { barbers } from './barbers';
import { id } from './columns';
import { shopId } from './shops';
import { users } from './users';

export const waitingEntries = pgTable(
  'waiting_entries',
  {
    id: id(),
    shopId: shopId(),
    day: date().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    serviceIds: uuid().array().notNull(),
    /** Null: any barber. */
    barberId: uuid().references(() => barbers.id),
  },
  (table) => [
    uniqueIndex('waiting_entries_day').on(
      table.shopId,
      table.day,
      table.userId,
    ),
    index('waiting_entries_user').on(table.userId),
  ],
);

export type StoredEntry = typeof waitingEntries.$inferSelect;
