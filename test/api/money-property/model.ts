// The reference model. It shares no code with the server's calculations.

export const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);

export const sumCents = (items) => sumBy(items, ({ cents }) => cents);

export const filterByPeriod = (items, { from, to }) =>
  items.filter(({ day }) => from <= day && day <= to);

/** In ten-thousandths of a cent. */
export const computeExactCommission = (completions) =>
  sumBy(completions, ({ cents, bp }) => cents * (bp ?? 0));

export const computeCommissionCents = (completions) =>
  Number((BigInt(computeExactCommission(completions)) + 5000n) / 10_000n);

/**
 * Stores no deductions: the open amount is derived as the cash transferred
 * minus the commission of the completions that payouts still cover.
 */
export class BarberModel {
  completions = [];
  revertedCompletions = [];
  payouts = [];
  advances = [];

  constructor(
    public id,
    public bp,
  ) {}

  getTransfers() {
    return [...this.payouts, ...this.advances];
  }

  /** A null `payout` selects the unpaid completions. */
  getCompletionsOf(payout) {
    return this.completions.filter(
      (completion) => completion.payout === payout,
    );
  }

  getPayableCompletions(period) {
    return filterByPeriod(this.getCompletionsOf(null), period).filter(
      ({ bp }) => bp !== null,
    );
  }

  computeOwedCents(period) {
    const coveredCents = sumBy(this.payouts, (payout) =>
      computeCommissionCents(this.getCompletionsOf(payout)),
    );
    const deductionCents = sumCents(this.getTransfers()) - coveredCents;
    const unpaidCents = computeCommissionCents(
      this.getPayableCompletions(period),
    );
    return Math.max(0, unpaidCents - deductionCents);
  }
}
