import { MINUTE_MS, type WallMinute } from '@aprumo/domain/days';
import { bigint, customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** The order of adding, which a time cannot give: the clock can stand still. */
export const position = () =>
  bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/** A sum of money, which can pass the 32 bits that hold a price. */
export const cents = () => bigint({ mode: 'number' }).notNull();

/** A time on the shop's wall, which stays put when the shop's zone changes. */
export const wallTime = customType<{ data: WallMinute; driverData: string }>({
  dataType: () => 'timestamp',
  toDriver: (minute) => new Date(minute * MINUTE_MS).toISOString().slice(0, 16),
  fromDriver: (text) => Date.parse(`${text}Z`) / MINUTE_MS,
});

export const cube = customType<{ data: string }>({ dataType: () => 'cube' });
