import { z } from 'zod';
import { tiers } from '../premium';
import { planStates, storeNames } from '../subscription';
import type { Calls, Errors } from './call';

export const plan = z.object({
  tier: z.enum(tiers),
  state: z.enum(planStates),
  /** The shop's day on which Premium renews or ends; null on the free tier. */
  until: z.string().nullable(),
  period: z.enum(['month', 'year']).nullable(),
  /** Where the subscription was bought. */
  store: z.enum(storeNames).nullable(),
  /** The stores whose receipts this server can check. */
  soldIn: z.array(z.enum(storeNames)),
  /** Goes to the store with a purchase, and ties it to this shop. */
  accountToken: z.string(),
});
export type ShopPlan = z.infer<typeof plan>;

export const billingCalls = {
  'GET /shops/:shopId/plan': {
    summary: "The shop's plan",
    access: 'owner',
    reply: plan,
  },
  'POST /shops/:shopId/receipts': {
    summary: 'Check a receipt with its store, and bring the plan up to date',
    access: 'owner',
    body: z.object({
      store: z.enum(storeNames),
      token: z
        .string()
        .max(20_000)
        .regex(/^\w[!-~]*$/),
    }),
    reply: plan,
  },
  'POST /store-notifications/apple': {
    summary: 'An App Store Server Notification, version 2',
    access: 'public',
    body: z.object({ signedPayload: z.string() }),
  },
  'POST /store-notifications/google': {
    summary:
      'A Google Play notification, pushed by Pub/Sub with its signed token',
    access: 'public',
    body: z.object({ message: z.object({ data: z.string() }) }),
  },
} as const satisfies Calls;

export const billingErrors = {
  not_genuine: [
    422,
    'The store does not vouch for this receipt or notification.',
  ],
  receipt_of_other_shop: [422, 'This subscription pays for another shop.'],
  store_not_set_up: [422, 'This server takes no purchases from that store.'],
  store_unreachable: [503, 'The store did not answer. Try again.'],
} as const satisfies Errors;
