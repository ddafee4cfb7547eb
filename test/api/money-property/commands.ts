import { addDays, timeOf } from '@aprumo/domain/days';
import fc from 'fast-check';
import { expect } from 'vitest';
import { outcome } from '../../support/client';
import { getMarchPeriod } from '../../support/money';
import { at } from '../../support/time';
import { computeCommissionCents, filterByPeriod } from './model';

/** Each command applies one operation to both the server and the model. */
export const commands = {
  async completeVisit({ books, day }, barber, { cents }, stepIndex) {
    const start = at(timeOf(9 * 60 + 5 * stepIndex), day);
    const visit = await books.serve(cents, { barberId: barber.id, start });
    barber.completions.push({
      visit,
      day,
      completedOn: day,
      cents,
      bp: barber.bp,
      payout: null,
    });
  },

  async revertVisit({ books, day }, barber, { visitIndex }) {
    const revertible = barber.completions.filter(
      ({ completedOn }) => completedOn >= addDays(day, -1),
    );
    const completion = revertible[visitIndex % revertible.length];
    if (!completion) return;
    await books.revert(completion.visit);
    barber.completions.splice(barber.completions.indexOf(completion), 1);
    barber.revertedCompletions.push(completion);
    if (completion.payout) completion.payout.hasRevertedVisit = true;
  },

  async completeRevertedVisit({ books, day, coverage }, barber, { cents }) {
    const reverted = barber.revertedCompletions.pop();
    if (!reverted) return;
    await books.complete(reverted.visit, cents);
    barber.completions.push({
      ...reverted,
      completedOn: day,
      cents,
      bp: barber.bp,
      payout: null,
    });
    if (reverted.payout) coverage.add('a paid visit completed again');
  },

  async setRate({ books }, barber, { bp }) {
    await books.setRate(bp / 100, barber.id);
    barber.bp = bp;
  },

  async rateUnratedVisits({ books }, barber, { bp, period }) {
    await books.owner.must.post(`${books.path}/commissions/${barber.id}/rate`, {
      ...period,
      commissionPct: bp / 100,
    });
    for (const completion of filterByPeriod(barber.completions, period)) {
      completion.bp ??= bp;
    }
  },

  async createAdvance({ books, day }, barber, { amountCents }) {
    await books.advance(amountCents, { barberId: barber.id });
    barber.advances.push({ day, cents: amountCents });
  },

  async createPayout({ books, day, coverage }, barber, { period }) {
    const payable = barber.getPayableCompletions(period);
    const cents = barber.computeOwedCents(period);
    const response = await books.pay(cents, { ...period, barberId: barber.id });
    expect(outcome(response)).toBe(
      computeCommissionCents(payable) > 0 ? '200' : '422 nothing_to_pay',
    );
    if (response.status !== 200) return;
    if (cents === 0) coverage.add('a payout wholly deducted');
    if (
      filterByPeriod(barber.completions, period).some(({ payout }) => payout)
    ) {
      coverage.add('overlapping payouts');
    }
    const payout = { id: response.body.id, day, cents };
    barber.payouts.push(payout);
    for (const completion of payable) completion.payout = payout;
  },

  async undoPayout({ books, coverage }, barber) {
    const payout = barber.payouts.pop();
    if (!payout) return;
    expect(outcome(await books.undo(payout))).toBe('200');
    for (const completion of barber.getCompletionsOf(payout)) {
      completion.payout = null;
    }
    if (payout.hasRevertedVisit) coverage.add('an undo after a revert');
  },

  async createExpense({ books, day, expenses }, _barber, { amountCents }) {
    await books.spend(amountCents);
    expenses.push({ day, cents: amountCents });
  },

  async advanceClock(state) {
    state.day = addDays(state.day, 1);
    state.books.eveningOf(state.day);
  },
};

const commandWeights = {
  completeVisit: 8,
  createPayout: 6,
  revertVisit: 4,
  completeRevertedVisit: 2,
  undoPayout: 2,
  setRate: 2,
  createAdvance: 1,
  rateUnratedVisits: 1,
  createExpense: 1,
  advanceClock: 2,
};

export const periodArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 3 }), fc.nat(5))
  .map(([firstDay, extraDays]) =>
    getMarchPeriod(firstDay, firstDay + extraDays),
  );

export const stepArbitrary = fc.record({
  command: fc.oneof(
    ...Object.entries(commandWeights).map(([command, weight]) => ({
      weight,
      arbitrary: fc.constant(command),
    })),
  ),
  barberIndex: fc.nat(1),
  visitIndex: fc.nat(20),
  cents: fc.oneof(
    fc.constantFrom(0, 3490, 4500),
    fc.integer({ min: 1, max: 20_000 }),
  ),
  bp: fc.oneof(
    fc.constantFrom(0, 3500, 10_000),
    fc.integer({ min: 1, max: 9999 }),
  ),
  period: periodArbitrary,
  amountCents: fc.integer({ min: 1, max: 10_000 }),
});
