import type {
  StoreName,
  SubscriptionStatus,
} from '@aprumo/domain/subscription';

/** What an app store says of one subscription, right now. */
export interface StoreSubscription {
  productId: string;
  /** The shop's token, which the app attached to the purchase. */
  accountToken?: string;
  /** The earlier subscription that this one continues. */
  replacesId?: string;
  status: SubscriptionStatus | 'pending';
  periodEnd: Date | null;
  /** Null when it gives no access: unpaid, paused, expired or refunded. */
  premiumUntil: Date | null;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export interface StoreNotification {
  payload: string;
  authorization?: string;
}

/**
 * Receipts and notifications only name a subscription. Its state always comes
 * from `read`, so stale, repeated or reordered messages do no harm. Each method
 * gives undefined for what is not genuine, and rejects if the store is down.
 */
export interface Store {
  verifyReceipt(token: string): Promise<{ id: string } | undefined>;
  /** A genuine notification may be about no subscription at all. */
  verifyNotification(
    notification: StoreNotification,
  ): Promise<{ id?: string } | undefined>;
  read(id: string): Promise<StoreSubscription | undefined>;
}

/** A store that is not set up sells nothing. */
export type Stores = Partial<Record<StoreName, Store>>;

export const STORE_TIMEOUT_MS = 10_000;
