import { noticeKinds, type NoticeFacts } from '@aprumo/domain/notices';
import { roles } from '@aprumo/domain/visit';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, instant } from './columns';
import { users } from './users';

/** The inbox. Shops, barbers and visits are joined when a notice is worded. */
export const notices = pgTable(
  'notices',
  {
    id: id(),
    sort: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    audience: text({ enum: roles }).notNull(),
    kind: text({ enum: noticeKinds }).notNull(),
    shopId: uuid().notNull(),
    appointmentId: uuid(),
    barberId: uuid(),
    facts: jsonb().$type<NoticeFacts>(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notices_user').on(table.userId, table.sort),
    index('notices_unread')
      .on(table.userId, table.sort)
      .where(sql`not read`),
  ],
);

export type StoredNotice = typeof notices.$inferSelect;

/** Reminders still to come. Each becomes a notice when its time arrives. */
export const reminders = pgTable(
  'reminders',
  { appointmentId: uuid().notNull(), at: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.appointmentId, table.at] }),
    index('reminders_at').on(table.at),
  ],
);
