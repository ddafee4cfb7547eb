import type { Day } from '@aprumo/domain/days';
import { dayAt } from '@aprumo/domain/zone';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { FileStore } from './adapters/files';
import type { Mailer } from './adapters/mailer';
import type { PushService } from './adapters/push';
import type { SmsSender } from './adapters/sms';
import type { Stores } from './adapters/stores/store';
import type { Db } from './database/connection';
import type { Shop } from './models/shops';

/** The outside world, as an entry point hands it in. */
export interface Adapters {
  clock: () => Date;
  push: PushService;
  mailer: Mailer;
  /** Null where no SMS server is set. */
  sms: SmsSender | null;
  files: FileStore;
  stores: Stores;
}

export interface Config {
  /** The origin of links, with no trailing slash. */
  publicUrl: string;
  /** Keys the hashes of codes, phones and addresses. */
  secret: string;
  limitByAddress: boolean;
}

/** What lives as long as the server does. */
export interface Runtime {
  db: Db;
  pool: pg.Pool;
  /** For jobs and rate limits, which must not wait behind the requests they serve. */
  sidePool: pg.Pool;
  adapters: Adapters;
  config: Config;
  log: Logger;
}

/** One request or job. In a write, `db` is its transaction. */
export interface Context extends Runtime {
  now: Date;
}

export interface Caller {
  id: string;
  name: string | null;
  tokenHash: string;
  signedInAt: Date;
}

export interface UserContext extends Context {
  user: Caller;
}

/** What the caller is to a shop. */
export interface Staff {
  role: 'owner' | 'barber';
  /** False for a deactivated barber, who only reads their own past. */
  active: boolean;
  /** The caller's own membership; an owner may have none. */
  barberId: string | null;
}

/** In a write, `shop` is locked until the transaction ends. */
export interface StaffContext extends UserContext {
  shop: Shop;
  staff: Staff;
}

export const contextOf = (runtime: Runtime): Context => ({
  ...runtime,
  now: runtime.adapters.clock(),
});

/** A shop at an instant. A `StaffContext` is one. */
export type ShopMoment = Pick<StaffContext, 'shop' | 'now'>;

export const shopToday = ({ shop, now }: ShopMoment): Day =>
  dayAt(shop.timezone, now);
