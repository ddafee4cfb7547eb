export interface Plan {
  /** The store's product id. */
  id: string;
  period: 'month' | 'year';
  /** As the store words it, in the buyer's currency. */
  price: string;
}

/** A store's proof of purchase. Only the server can tell what it is worth. */
export interface Receipt {
  store: 'apple' | 'google';
  token: string;
}

export type PurchaseOutcome =
  | { state: 'purchased'; receipt: Receipt }
  | { state: 'pending' | 'cancelled' | 'already_owned' };

export interface BillingStatus {
  /** The paid subscriptions of the phone's store account. */
  receipts: Receipt[];
  /** A payment awaits the bank or a parent's approval. */
  pending: boolean;
}

/** The stores' own billing. Every call rejects when the store is out of reach. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** `accountToken` is the shop's UUID, which ties the purchase to it. */
  purchase(plan: Plan, accountToken: string): Promise<PurchaseOutcome>;
  /** Asks the store again, which may prompt for its password. */
  restore(): Promise<Receipt[]>;
  /** Never prompts. */
  status(): Promise<BillingStatus>;
  /** Tells the store that the server has accepted the receipt. */
  finish(receipt: Receipt): Promise<void>;
  /** Opens the store's page for changing or cancelling a plan. */
  manage(): Promise<void>;
}
