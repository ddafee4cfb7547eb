import type { Commission, CommissionLine, Deduction } from '../api/commissions';
import type { Payout } from '../api/payouts';
import type { DayRange } from '../periods';
import { sumOf } from './sum';

/** A rate is stored in hundredths of a percent, so the whole is this many. */
const WHOLE_BP = 10_000;

export const toBp = (percent: number): number => Math.round(percent * 100);

export const toPercent = (bp: number | null): number | null =>
  bp === null ? null : bp / 100;

/**
 * Commission before rounding: cents × rate, an integer in ten-thousandths of a
 * cent. Shares are added up first and rounded once.
 */
export type Share = number;

export interface RatedVisit {
  priceCents: number;
  /** Null earns nothing. */
  commissionBp: number | null;
}

export const shareOf = ({ priceCents, commissionBp }: RatedVisit): Share =>
  priceCents * (commissionBp ?? 0);

/** To the nearest cent, half up. */
export function roundShare(share: Share): number {
  const raised = share + WHOLE_BP / 2;
  return (raised - (raised % WHOLE_BP)) / WHOLE_BP;
}

/** By how much a payout's rounded commission falls when it loses one visit. */
export function fallWithout(payout: Share, visit: Share): number {
  return roundShare(payout) - roundShare(payout - visit);
}

export interface Settlement<Debt> {
  /** What is handed over. Never below zero. */
  amountCents: number;
  deductedCents: number;
  /** The part taken of each deduction; whatever is left of it carries forward. */
  absorbed: { deduction: Debt; amountCents: number }[];
}

/** Takes the open deductions, in the order given, out of a commission. */
export function settle<Debt extends { openCents: number }>(
  commissionCents: number,
  deductions: Debt[],
): Settlement<Debt> {
  let left = commissionCents;
  const absorbed = deductions.flatMap((deduction) => {
    const amountCents = Math.min(left, deduction.openCents);
    left -= amountCents;
    return amountCents > 0 ? [{ deduction, amountCents }] : [];
  });
  return { amountCents: left, deductedCents: commissionCents - left, absorbed };
}

/** An advance ("vale"), or the commission of a paid visit that was reverted. */
export const deductionKinds = ['advance', 'revert'] as const;

/** A barber's visits in a period that one payout paid, or that none has. */
export interface Batch {
  payoutId: string | null;
  visits: number;
  ratedVisits: number;
  revenueCents: number;
  unratedCents: number;
  share: Share;
}

type CommissionTotals = Pick<
  Commission,
  Extract<keyof Commission, 'visits' | `${string}${'Cents' | 'Visits'}`>
>;

/** A barber's totals for a period. `openCents` is the sum of their open deductions. */
export function computeCommissionTotals(
  batches: Batch[],
  openCents: number,
): CommissionTotals {
  const unpaid = batches.filter(({ payoutId }) => !payoutId);
  const earnedCents = roundShare(sumOf(batches, 'share'));
  const unpaidCents = roundShare(sumOf(unpaid, 'share'));
  const paidCents = batches.reduce(
    (sum, { payoutId, share }) => sum + (payoutId ? roundShare(share) : 0),
    0,
  );
  const { amountCents, deductedCents } = settle(unpaidCents, [{ openCents }]);
  return {
    visits: sumOf(batches, 'visits'),
    unratedVisits: sumOf(batches, 'visits') - sumOf(batches, 'ratedVisits'),
    unratedCents: sumOf(batches, 'unratedCents'),
    unpaidVisits: sumOf(unpaid, 'ratedVisits'),
    revenueCents: sumOf(batches, 'revenueCents'),
    earnedCents,
    paidCents,
    unpaidCents,
    roundingCents: paidCents + unpaidCents - earnedCents,
    deductedCents,
    carriedCents: openCents - deductedCents,
    owedCents: amountCents,
  };
}

/** Only an advance can be taken back, and only until a payout absorbs some of it. */
export function isVoidable(
  deduction: Pick<Deduction, 'kind' | 'amountCents' | 'openCents'>,
): boolean {
  return (
    deduction.kind === 'advance' &&
    deduction.openCents === deduction.amountCents
  );
}

/** A payout made before `periodEnd` covers only the days up to `paidOn`. */
export function getCoveredPeriod({
  periodStart,
  periodEnd,
  paidOn,
}: Pick<Payout, 'periodStart' | 'periodEnd' | 'paidOn'>): DayRange {
  return { from: periodStart, to: paidOn < periodEnd ? paidOn : periodEnd };
}

/** True when a line has a fraction of a cent, so the lines may not sum to the total. */
export const hasRoundedLine = (
  lines: Pick<CommissionLine, 'priceCents' | 'commissionPct'>[],
): boolean =>
  lines.some(
    ({ priceCents, commissionPct }) =>
      (priceCents * toBp(commissionPct ?? 0)) % WHOLE_BP !== 0,
  );
