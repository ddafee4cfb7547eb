import { pgTable } from 'drizzle-orm/pg-core';
import { barberId } from './barbers';
import { instant } from './columns';
import { shopId } from './shops';

/** An owner's offer of their shop, until the barber answers it. */
export const transfers = pgTable('transfers', {
  shopId: shopId().primaryKey(),
  barberId: barberId(),
  expiresAt: instant().notNull(),
});
