import { timeOf } from '@aprumo/domain/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { outcome } from '../support/client';
import { MARCH, cellCents, march, openBooks } from '../support/money';
import { at } from '../support/time';

const server = await serverForFile();

const sum = (items, value) => items.reduce((all, item) => all + value(item), 0);
const within =
  ({ from, to }) =>
  ({ day }) =>
    from <= day && day <= to;
/** In ten-thousandths of a cent. */
const exact = (completions) =>
  sum(completions, ({ cents, bp }) => cents * (bp ?? 0));
const rounded = (completions) =>
  Number((BigInt(exact(completions)) + 5000n) / 10_000n);
const centsOf = (items) => sum(items, ({ cents }) => cents);

/**
 * A notebook kept beside the server. It has no deductions: what a barber has had
 * too much of is whatever was handed over beyond what their payouts still cover.
 */
class Notebook {
  bp = null;
  completions = [];
  reverted = [];
  payouts = [];
  advances = [];

  constructor(public id) {}

  handedOver() {
    return centsOf([...this.payouts, ...this.advances]);
  }

  paidBy(payout) {
    return this.completions.filter((done) => done.payout === payout);
  }

  unpaid(period) {
    return this.paidBy(null)
      .filter(within(period))
      .filter(({ bp }) => bp !== null);
  }

  owed(period) {
    const covered = sum(this.payouts, (payout) => rounded(this.paidBy(payout)));
    return Math.max(
      0,
      rounded(this.unpaid(period)) - (this.handedOver() - covered),
    );
  }
}

const price = fc.oneof(
  fc.constantFrom(0, 3490, 4500),
  fc.integer({ min: 1, max: 20_000 }),
);
const rate = fc.oneof(
  fc.constantFrom(0, 3500, 10_000),
  fc.integer({ min: 1, max: 9999 }),
);
const period = fc
  .tuple(fc.integer({ min: 1, max: 3 }), fc.nat(5))
  .map(([first, more]) => ({ from: march(first), to: march(first + more) }));

const weights = {
  serve: 8,
  pay: 6,
  revert: 4,
  completeAgain: 2,
  undo: 2,
  setRate: 2,
  advance: 1,
  rateUnrated: 1,
  spend: 1,
  nextDay: 2,
};
const step = fc.record({
  act: fc.oneof(
    ...Object.entries(weights).map(([act, weight]) => ({
      weight,
      arbitrary: fc.constant(act),
    })),
  ),
  who: fc.nat(1),
  pick: fc.nat(20),
  cents: price,
  bp: rate,
  period,
});

/** The hard cases that the sequences reached, so that the test cannot pass by missing them. */
const reached = new Set();

const acts = {
  async serve({ books, day }, barber, { cents }, index) {
    const start = at(timeOf(9 * 60 + 5 * index), day);
    const visit = await books.serve(cents, { barberId: barber.id, start });
    barber.completions.push({
      visit,
      day,
      doneOn: day,
      cents,
      bp: barber.bp,
      payout: null,
    });
  },
  async revert({ books, yesterday }, barber, { pick }) {
    const recent = barber.completions.filter(
      ({ doneOn }) => doneOn >= yesterday,
    );
    const done = recent[pick % recent.length];
    if (!done) return;
    await books.revert(done.visit);
    barber.completions.splice(barber.completions.indexOf(done), 1);
    barber.reverted.push(done);
    if (done.payout) done.payout.lostVisit = true;
  },
  async completeAgain({ books, day }, barber, { cents }) {
    const before = barber.reverted.pop();
    if (!before) return;
    await books.complete(before.visit, cents);
    barber.completions.push({
      ...before,
      doneOn: day,
      cents,
      bp: barber.bp,
      payout: null,
    });
    if (before.payout) reached.add('a paid visit completed again');
  },
  async setRate({ books }, barber, { bp }) {
    await books.setRate(bp / 100, barber.id);
    barber.bp = bp;
  },
  async rateUnrated({ books }, barber, { bp, period }) {
    await books.owner.must.post(`${books.path}/commissions/${barber.id}/rate`, {
      ...period,
      commissionPct: bp / 100,
    });
    for (const done of barber.completions.filter(within(period)))
      done.bp ??= bp;
  },
  async advance({ books, day }, barber, { bp }) {
    await books.advance(bp + 1, { barberId: barber.id });
    barber.advances.push({ day, cents: bp + 1 });
  },
  async pay({ books, day }, barber, { period }) {
    const unpaid = barber.unpaid(period);
    const cents = barber.owed(period);
    const answer = await books.pay(cents, { ...period, barberId: barber.id });
    expect(outcome(answer)).toBe(
      rounded(unpaid) > 0 ? '200' : '422 nothing_to_pay',
    );
    if (answer.status !== 200) return;
    if (cents === 0) reached.add('a payout wholly deducted');
    if (barber.completions.filter(within(period)).some((done) => done.payout)) {
      reached.add('overlapping payouts');
    }
    const payout = { id: answer.body.id, day, cents };
    barber.payouts.push(payout);
    for (const done of unpaid) done.payout = payout;
  },
  async undo({ books }, barber) {
    const payout = barber.payouts.pop();
    if (!payout) return;
    expect(outcome(await books.undo(payout))).toBe('200');
    for (const done of barber.paidBy(payout)) done.payout = null;
    if (payout.lostVisit) reached.add('an undo after a revert');
  },
  async spend({ books, day, costs }, _barber, { cents }) {
    await books.spend(cents + 1);
    costs.push({ day, cents: cents + 1 });
  },
  async nextDay(shop) {
    shop.yesterday = shop.day;
    shop.day = march(Number(shop.day.slice(8)) + 1);
    shop.books.eveningOf(shop.day);
  },
};

async function expectEachPaidOnce({ books }, barber) {
  const paid = [];
  for (const payout of barber.payouts) {
    const { visits } = await books.read(`payouts/${payout.id}`);
    paid.push(
      ...visits.filter(({ state }) => state === 'paid').map(({ id }) => id),
    );
  }
  const due = barber.completions
    .filter((done) => done.payout)
    .map(({ visit }) => visit.id);
  expect(paid.sort()).toEqual(due.sort());
}

async function expectEarningsAccountedFor({ books }, barber) {
  const { earnedCents, owedCents, carriedCents } = await books.statement(
    MARCH,
    barber.id,
  );
  expect([earnedCents, owedCents]).toEqual([
    rounded(barber.completions),
    barber.owed(MARCH),
  ]);
  const accounted = barber.handedOver() + owedCents - carriedCents;
  // Half a cent for each payout made, and for the one still to make.
  expect(
    Math.abs(accounted * 10_000 - exact(barber.completions)),
  ).toBeLessThanOrEqual(5000 * (barber.payouts.length + 1));
}

async function expectAllToAgree({ books, team, costs }, period) {
  const done = team.map(({ completions }) =>
    completions.filter(within(period)),
  );
  const handed = team.flatMap(({ payouts, advances }) => [
    ...payouts,
    ...advances,
  ]);
  const revenueCents = centsOf(done.flat());
  const costsCents = centsOf(costs.filter(within(period)));
  const expensesCents = costsCents + centsOf(handed.filter(within(period)));
  const commissionCents = sum(done, rounded);
  const owedCents = sum(team, (barber) => barber.owed(period));
  expect(await books.finance(period)).toMatchObject({
    revenueCents,
    expensesCents,
    commissionCents,
    owedCents,
    balanceCents: revenueCents - expensesCents,
    resultCents: revenueCents - commissionCents - costsCents,
  });

  const report = await books.read('reports', period);
  for (const rows of [
    [report],
    report.timeline,
    report.services,
    report.barbers,
  ]) {
    expect(sum(rows, (row) => row.revenueCents)).toBe(revenueCents);
  }
  expect(sum(report.expenses, (row) => row.amountCents)).toBe(expensesCents);

  const column = (rows, title) =>
    sum(rows, (row) => cellCents(row[`${title} (R$)`]));
  const ledger = await books.spreadsheet('ledger', period);
  const perBarber = await books.spreadsheet('commissions', period);
  const perVisit = await books.spreadsheet('commission-visits', period);
  expect(
    column(
      ledger.filter(({ Tipo }) => Tipo === 'Receita'),
      'Valor',
    ),
  ).toBe(revenueCents);
  expect(column(ledger, 'Valor')).toBe(revenueCents - expensesCents);
  expect(column(perBarber, 'A pagar')).toBe(owedCents);
  expect(column(perBarber, 'Comissão')).toBe(commissionCents);
  expect(column(perVisit, 'Comissão')).toBe(commissionCents);
}

test(
  'whatever happens, each completion is paid once and every figure agrees',
  { timeout: 180_000 },
  async () => {
    const sequences = fc.array(step, { minLength: 25, maxLength: 45 });
    await fc.assert(
      fc.asyncProperty(sequences, period, async (steps, somePeriod) => {
        server.clock.hold(at('07:00'));
        const books = await openBooks(server, {
          rate: 35,
          services: [{ name: 'Corte', priceCents: 5000, durationMin: 5 }],
        });
        // The owner cuts too, and starts with no rate.
        const team = [
          new Notebook(books.barberId),
          new Notebook(books.shop.barberId),
        ];
        team[0].bp = 3500;
        const shop = {
          books,
          team,
          costs: [],
          day: march(1),
          yesterday: march(1),
        };

        for (const [index, { act, who, ...values }] of steps.entries()) {
          await acts[act](shop, team[who], values, index);
          await expectEarningsAccountedFor(shop, team[who]);
        }
        for (const barber of team) await expectEachPaidOnce(shop, barber);
        await expectAllToAgree(shop, MARCH);
        await expectAllToAgree(shop, somePeriod);
      }),
      { seed: 20270301, numRuns: 20 },
    );
    expect([...reached].sort()).toEqual([
      'a paid visit completed again',
      'a payout wholly deducted',
      'an undo after a revert',
      'overlapping payouts',
    ]);
  },
);
