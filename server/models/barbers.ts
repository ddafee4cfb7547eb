import type { DayHours } from '@aprumo/domain/schedule/hours';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, instant, wallTime } from './columns';
import { shopId } from './shops';
import { users } from './users';

/** A person's membership of a shop's team. */
export const barbers = pgTable(
  'barbers',
  {
    id: id(),
    shopId: shopId(),
    /** Lists keep the order of adding. */
    sort: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    displayName: text().notNull(),
    photoFileId: uuid(),
    /** Bookable. False until the invite is accepted, and once deactivated. */
    active: boolean().notNull(),
    /** Null while the invite is pending. */
    joinedAt: instant(),
    /** They left by their own choice, so the owner cannot reactivate them. */
    leftAt: instant(),
    /** Hundredths of a percent; null until the owner sets a rate. */
    commissionBp: integer(),
    /** Null: every service of the shop. */
    serviceIds: uuid().array(),
    /** Null: the shop's hours. */
    hours: jsonb().$type<DayHours[]>(),
    pixKey: text(),
  },
  (table) => [
    uniqueIndex('barbers_shop_user').on(table.shopId, table.userId),
    uniqueIndex('barbers_one_active_per_user')
      .on(table.userId)
      .where(sql`active`),
    index('barbers_user').on(table.userId),
    check('barbers_rate', sql`commission_bp between 0 and 10000`),
  ],
);

export type Barber = typeof barbers.$inferSelect;

export const barberId = () =>
  uuid()
    .notNull()
    .references(() => barbers.id);

export const timeOff = pgTable(
  'time_off',
  {
    id: id(),
    barberId: barberId(),
    start: wallTime().notNull(),
    end: wallTime().notNull(),
    reason: text(),
  },
  (table) => [index('time_off_barber').on(table.barberId, table.end)],
);
