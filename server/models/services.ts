import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { id } from './columns';
import { shopId } from './shops';

export const services = pgTable(
  'services',
  {
    id: id(),
    shopId: shopId(),
    /** Lists keep the order of adding. */
    sort: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    name: text().notNull(),
    priceCents: integer().notNull(),
    durationMin: integer().notNull(),
    photoFileId: uuid(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    index('services_shop').on(table.shopId, table.archived, table.priceCents),
  ],
);

export type ServiceRow = typeof services.$inferSelect;
