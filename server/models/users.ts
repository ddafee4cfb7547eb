import {
  defaultNotificationSettings,
  type NotificationSettings,
} from '@aprumo/domain/notices';
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from './columns';

export const users = pgTable('users', {
  id: id(),
  authId: uuid().notNull().defaultRandom(),
  name: text(),
  /** Contact data, as typed into the profile. */
  phone: text(),
  /** These two were proved by a code, and only they sign in. */
  provedPhone: text().unique('users_proved_phone'),
  email: text().unique('users_email'),
  pushToken: text(),
  notificationSettings: jsonb()
    .$type<NotificationSettings>()
    .notNull()
    .default(defaultNotificationSettings),
  createdAt: instant().notNull(),
  deletionRequestedAt: instant(),
});

export type User = typeof users.$inferSelect;
