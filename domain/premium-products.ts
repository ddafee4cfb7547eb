/** Premium's product ids, the same in both stores. */
export const premiumProducts = [
  { id: 'premium_monthly', period: 'month' },
  { id: 'premium_yearly', period: 'year' },
] as const;

export const premiumProductIds: string[] = premiumProducts.map(({ id }) => id);
