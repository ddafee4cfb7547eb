export const inviteStates = ['pending', 'expired', 'used', 'revoked'] as const;
export type InviteState = (typeof inviteStates)[number];

export function inviteStateAt(
  invite: { endedAs: 'used' | 'revoked' | null; expiresAt: Date },
  now: Date,
): InviteState {
  return invite.endedAs ?? (invite.expiresAt > now ? 'pending' : 'expired');
}

/**
 * The owner can reactivate an `inactive` barber. One who `left`, or deleted
 * their account, comes back only by accepting a new invite.
 */
export const barberStates = ['invited', 'active', 'inactive', 'left'] as const;
export type BarberState = (typeof barberStates)[number];

export function barberStateOf(barber: {
  active: boolean;
  userId: string | null;
  joinedAt: Date | null;
  leftAt: Date | null;
}): BarberState {
  if (barber.active) return 'active';
  if (!barber.joinedAt) return 'invited';
  return barber.leftAt || !barber.userId ? 'left' : 'inactive';
}
