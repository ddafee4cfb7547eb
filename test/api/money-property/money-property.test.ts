import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../../support/api-suite';
import { MARCH, cellCents, march, openBooks } from '../../support/money';
import { at } from '../../support/time';
import { commands, periodArbitrary, stepArbitrary } from './commands';
import {
  BarberModel,
  computeCommissionCents,
  computeExactCommission,
  filterByPeriod,
  sumBy,
  sumCents,
} from './model';

const server = await serverForFile();

async function createState(coverage) {
  server.clock.hold(at('07:00'));
  const books = await openBooks(server, {
    rate: 35,
    services: [{ name: 'Corte', priceCents: 5000, durationMin: 5 }],
  });
  // The second barber is the owner, who starts with no rate.
  const barbers = [
    new BarberModel(books.barberId, 3500),
    new BarberModel(books.shop.barberId, null),
  ];
  return { books, barbers, coverage, expenses: [], day: march(1) };
}

async function expectCompletionsPaidOnce({ books }, barber) {
  const paidIds = [];
  for (const payout of barber.payouts) {
    const { visits } = await books.read(`payouts/${payout.id}`);
    paidIds.push(
      ...visits.filter(({ state }) => state === 'paid').map(({ id }) => id),
    );
  }
  const expectedIds = barber.completions
    .filter(({ payout }) => payout)
    .map(({ visit }) => visit.id);
  expect(paidIds.sort()).toEqual(expectedIds.sort());
}

async function expectEarningsToReconcile({ books }, barber) {
  const { earnedCents, owedCents, carriedCents } = await books.statement(
    MARCH,
    barber.id,
  );
  expect(earnedCents).toBe(computeCommissionCents(barber.completions));
  expect(owedCents).toBe(barber.computeOwedCents(MARCH));

  const accountedCents =
    sumCents(barber.getTransfers()) + owedCents - carriedCents;
  const roundingError = Math.abs(
    accountedCents * 10_000 - computeExactCommission(barber.completions),
  );
  // Half a cent for each existing payout, and for the pending one.
  expect(roundingError).toBeLessThanOrEqual(5000 * (barber.payouts.length + 1));
}

function computeExpectedTotals({ barbers, expenses }, period) {
  const completionsByBarber = barbers.map(({ completions }) =>
    filterByPeriod(completions, period),
  );
  const transfers = barbers.flatMap((barber) => barber.getTransfers());
  const revenueCents = sumCents(completionsByBarber.flat());
  const costsCents = sumCents(filterByPeriod(expenses, period));
  const expensesCents =
    costsCents + sumCents(filterByPeriod(transfers, period));
  const commissionCents = sumBy(completionsByBarber, computeCommissionCents);
  return {
    revenueCents,
    expensesCents,
    commissionCents,
    owedCents: sumBy(barbers, (barber) => barber.computeOwedCents(period)),
    balanceCents: revenueCents - expensesCents,
    resultCents: revenueCents - commissionCents - costsCents,
  };
}

async function expectReportTotals(books, period, expected) {
  const report = await books.read('reports', period);
  for (const rows of [
    [report],
    report.timeline,
    report.services,
    report.barbers,
  ]) {
    expect(sumBy(rows, (row) => row.revenueCents)).toBe(expected.revenueCents);
  }
  expect(sumBy(report.expenses, (row) => row.amountCents)).toBe(
    expected.expensesCents,
  );
}

async function expectCsvTotals(books, period, expected) {
  const sumColumn = (rows, title) =>
    sumBy(rows, (row) => cellCents(row[`${title} (R$)`]));
  const ledger = await books.spreadsheet('ledger', period);
  const perBarber = await books.spreadsheet('commissions', period);
  const perVisit = await books.spreadsheet('commission-visits', period);
  const revenueRows = ledger.filter(({ Tipo }) => Tipo === 'Receita');
  expect(sumColumn(revenueRows, 'Valor')).toBe(expected.revenueCents);
  expect(sumColumn(ledger, 'Valor')).toBe(expected.balanceCents);
  expect(sumColumn(perBarber, 'A pagar')).toBe(expected.owedCents);
  expect(sumColumn(perBarber, 'Comissão')).toBe(expected.commissionCents);
  expect(sumColumn(perVisit, 'Comissão')).toBe(expected.commissionCents);
}

async function expectTotalsToMatchModel(state, period) {
  const expected = computeExpectedTotals(state, period);
  expect(await state.books.finance(period)).toMatchObject(expected);
  await expectReportTotals(state.books, period, expected);
  await expectCsvTotals(state.books, period, expected);
}

test(
  'after any command sequence, each completion is paid once and all totals match the model',
  { timeout: 180_000 },
  async () => {
    // The edge cases generated, so that the test cannot pass by missing them.
    const coverage = new Set();
    const sequenceArbitrary = fc.array(stepArbitrary, {
      minLength: 25,
      maxLength: 45,
    });
    await fc.assert(
      fc.asyncProperty(
        sequenceArbitrary,
        periodArbitrary,
        async (steps, period) => {
          const state = await createState(coverage);
          for (const [stepIndex, step] of steps.entries()) {
            const barber = state.barbers[step.barberIndex];
            await commands[step.command](state, barber, step, stepIndex);
            await expectEarningsToReconcile(state, barber);
          }
          for (const barber of state.barbers) {
            await expectCompletionsPaidOnce(state, barber);
          }
          await expectTotalsToMatchModel(state, MARCH);
          await expectTotalsToMatchModel(state, period);
        },
      ),
      { seed: 20270301, numRuns: 20 },
    );
    expect([...coverage].sort()).toEqual([
      'a paid visit completed again',
      'a payout wholly deducted',
      'an undo after a revert',
      'overlapping payouts',
    ]);
  },
);
