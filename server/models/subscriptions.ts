import { storeNames, subscriptionStatuses } from '@aprumo/domain/subscription';
import {
  bigint,
  index,
  pgSequence,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { shopId } from './shops';

export const storeReadings = pgSequence('store_readings');

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({ enum: storeNames }).notNull(),
    providerSubId: text().notNull(),
    /** The shop's billing token, which is all that a store tells of its customer. */
    providerCustomerId: text().notNull(),
    shopId: shopId(),
    productId: text().notNull(),
    status: text({ enum: subscriptionStatuses }).notNull(),
    currentPeriodEnd: instant(),
    premiumUntil: instant(),
    /** The earlier subscription that this one retired. */
    replacesId: text(),
    /** From `store_readings`, drawn before the store was asked. */
    reading: bigint({ mode: 'number' }).notNull(),
    nextCheckAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.providerSubId] }),
    index('subscriptions_shop').on(table.shopId),
    index('subscriptions_next_check').on(table.nextCheckAt),
  ],
);

export type Subscription = typeof subscriptions.$inferSelect;
