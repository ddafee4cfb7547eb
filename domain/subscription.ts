import { MINUTE_MS } from './days';
import type { Tier } from './premium';

export const storeNames = ['apple', 'google'] as const;
export type StoreName = (typeof storeNames)[number];

export const subscriptionStatuses = [
  'active',
  'past_due',
  'cancelled',
] as const;
export type SubscriptionStatus = (typeof subscriptionStatuses)[number];

export const planStates = [
  'free',
  'renewing',
  /** Cancelled, but paid until its end. */
  'ending',
  /** A renewal failed, and the store still grants a few days. */
  'grace',
  /** A renewal failed, and Premium is locked until it is paid. */
  'on_hold',
  'lapsed',
] as const;
export type PlanState = (typeof planStates)[number];

/** The date decides what is unlocked; the status only explains it. */
export function planState(tier: Tier, status?: SubscriptionStatus): PlanState {
  if (status === 'past_due') return tier === 'premium' ? 'grace' : 'on_hold';
  if (tier === 'premium') return status === 'active' ? 'renewing' : 'ending';
  return status ? 'lapsed' : 'free';
}

const HOUR_MS = 60 * MINUTE_MS;
const SHORTEST_WAIT_MS = 10 * MINUTE_MS;
const LONGEST_WAIT_MS = 24 * HOUR_MS;
// By then both stores have given up charging.
const GIVE_UP_MS = 60 * LONGEST_WAIT_MS;

/**
 * When to ask the store again, in case its notification is lost: an hour before
 * the end, at the end, and then ever less often. Null is never.
 */
export function nextStoreCheck(end: Date | null, now: Date): Date | null {
  if (!end) return null;
  const sinceEnd = now.getTime() - end.getTime();
  if (sinceEnd < -HOUR_MS) return new Date(end.getTime() - HOUR_MS);
  if (sinceEnd < 0) return end;
  if (sinceEnd > GIVE_UP_MS) return null;
  const wait = Math.min(Math.max(sinceEnd, SHORTEST_WAIT_MS), LONGEST_WAIT_MS);
  return new Date(now.getTime() + wait);
}
