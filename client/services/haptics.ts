export interface HapticsService {
  /** Something that matters went through: a booking, a completion, a payout. */
  success(): void;
}
