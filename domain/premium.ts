export const tiers = ['free', 'premium'] as const;
export type Tier = (typeof tiers)[number];

/** Premium is a date in the future, whatever the subscription's status says. */
export function tierAt(premiumUntil: Date | null, now: Date): Tier {
  return premiumUntil && premiumUntil > now ? 'premium' : 'free';
}
