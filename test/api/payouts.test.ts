import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { setStatus } from '../support/builders';
import { outcome } from '../support/client';
import { getMarchPeriod, march, openBooks } from '../support/money';

const server = await serverForFile();

describe('paying', () => {
  test('paying days 1–7 and then 5–11 pays days 5–7 once', async () => {
    const books = await openBooks(server);
    for (let day = 1; day <= 11; day++) {
      books.eveningOf(march(day));
      await books.serve();
    }
    expect(
      (await books.pay(14_000, getMarchPeriod(1, 7))).body.amountCents,
    ).toBe(14_000);
    expect(await books.statement(getMarchPeriod(5, 11))).toMatchObject({
      earnedCents: 14_000,
      paidCents: 6000,
      owedCents: 8000,
    });
    expect(
      (await books.pay(8000, getMarchPeriod(5, 11))).body.amountCents,
    ).toBe(8000);
    expect((await books.finance()).expensesCents).toBe(11 * 2000);
  });

  test('an amount that has changed is refused, with the new one', async () => {
    const books = await openBooks(server);
    await books.serve();
    await books.serve();
    const response = await books.pay(2000);
    expect(outcome(response)).toBe('409 amount_changed');
    expect(response.body.error.amountCents).toBe(4000);
    expect(await books.readAll('payouts')).toEqual([]);
  });

  test('a period with no unpaid visit is refused', async () => {
    const books = await openBooks(server);
    await books.serve();
    expect(outcome(await books.pay(0, getMarchPeriod(2, 3)))).toBe(
      '422 nothing_to_pay',
    );
  });

  test('twenty simultaneous requests make one payout and one expense', async () => {
    const books = await openBooks(server);
    await books.serve();
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => books.pay(2000)),
    );
    expect(responses.map(outcome).sort()).toEqual([
      '200',
      ...Array(19).fill('409 amount_changed'),
    ]);
    expect(await books.readAll('payouts')).toHaveLength(1);
    expect(await books.readAll('ledger', { show: 'expenses' })).toMatchObject([
      { amountCents: -2000 },
    ]);
  });

  test('a payout concurrent with a revert is either refused or deducted in full', async () => {
    const books = await openBooks(server);
    const visit = await books.serve();
    await Promise.all([
      books.pay(2000),
      setStatus(books.barber.must, visit, 'booked'),
    ]);
    expect((await books.statement()).carriedCents).toBe(
      (await books.finance()).expensesCents,
    );
  });

  test('R$ 600 earned less a R$ 100 advance pays R$ 500, and expenses total R$ 600', async () => {
    const books = await openBooks(server);
    await books.advance(10_000);
    books.eveningOf(march(9));
    await books.serve(150_000);
    const { body: payout } = await books.pay(50_000, getMarchPeriod(8, 14));
    expect(await books.read(`payouts/${payout.id}`)).toMatchObject({
      commissionCents: 60_000,
      amountCents: 50_000,
      absorbed: [
        {
          amountCents: 10_000,
          deduction: { kind: 'advance', customerName: null },
        },
      ],
    });
    expect(await books.readAll('ledger', { show: 'expenses' })).toMatchObject([
      { date: march(9), amountCents: -50_000 },
      { date: march(1), amountCents: -10_000 },
    ]);
    await books.serve();
    expect((await books.statement()).owedCents).toBe(2000);
  });

  test('an advance above the commission carries forward', async () => {
    const books = await openBooks(server);
    await books.advance(3000);
    await books.serve();
    expect(await books.statement()).toMatchObject({
      owedCents: 0,
      deductedCents: 2000,
      carriedCents: 1000,
    });
    expect(outcome(await books.pay(0))).toBe('200');
    expect((await books.finance()).expensesCents).toBe(3000);
    await books.serve();
    expect(await books.statement()).toMatchObject({
      owedCents: 1000,
      deductions: [{ amountCents: 3000, openCents: 1000 }],
    });
  });

  test('an advance dated in the future is refused', async () => {
    const books = await openBooks(server);
    await expect(books.advance(500, { date: march(2) })).rejects.toThrow(
      'advance_in_future',
    );
  });
});

describe('deleting an advance that a payout absorbed', () => {
  async function createAbsorbedAdvance() {
    const books = await openBooks(server);
    const { id } = await books.advance(500);
    await books.serve();
    const { body: payout } = await books.pay(1500);
    const deleteAdvance = async () =>
      outcome(await books.owner.delete(`${books.path}/advances/${id}`));
    return { books, payout, deleteAdvance };
  }

  test('is refused', async () => {
    const { deleteAdvance } = await createAbsorbedAdvance();
    expect(await deleteAdvance()).toBe('422 advance_absorbed');
  });

  test('removes it and its expense once the payout is undone', async () => {
    const { books, payout, deleteAdvance } = await createAbsorbedAdvance();
    await books.undo(payout);
    expect(await deleteAdvance()).toBe('204');
    expect(await deleteAdvance()).toBe('404 not_found');
    expect(await books.finance()).toMatchObject({
      expensesCents: 0,
      owedCents: 2000,
    });
  });
});

describe('reverting a paid visit', () => {
  test('keeps its payout, and deducts R$ 20 from the next', async () => {
    const books = await openBooks(server);
    const visit = await books.serve();
    const { body: payout } = await books.pay(2000);
    await books.revert(visit);
    await books.serve(15_000);
    expect(await books.read(`payouts/${payout.id}`)).toMatchObject({
      amountCents: 2000,
      visits: [{ priceCents: 5000, commissionPct: 40, state: 'reverted' }],
    });
    expect(await books.statement()).toMatchObject({
      owedCents: 6000 - 2000,
      deductions: [{ kind: 'revert', customerName: 'Wagner Avulso' }],
    });
  });

  test("deducts the decrease in its payout's rounded total", async () => {
    const books = await openBooks(server, { rate: 35 });
    const visits = [
      await books.serve(3490),
      await books.serve(3490),
      await books.serve(3490),
    ];
    await books.pay(3665);
    for (const visit of visits) await books.revert(visit);
    const { deductions } = await books.statement();
    expect(deductions.map(({ amountCents }) => amountCents)).toEqual([
      3665 - 2443,
      2443 - 1222,
      1222,
    ]);
  });

  test('makes completing it again a new completion', async () => {
    const books = await openBooks(server);
    const visit = await books.serve();
    await books.pay(2000);
    await books.revert(visit);
    await books.setRate(50);
    await books.complete(visit);
    expect((await books.pay(2500 - 2000)).body.commissionCents).toBe(2500);
  });
});

describe('undoing', () => {
  /** The first payout absorbs an advance; the second, the deduction of a reverted visit. */
  async function createTwoPayouts() {
    const books = await openBooks(server);
    await books.advance(300);
    const revertedVisit = await books.serve();
    await books.serve();
    const { body: firstPayout } = await books.pay(4000 - 300);
    await books.revert(revertedVisit);
    await books.serve(10_000);
    const { body: secondPayout } = await books.pay(4000 - 2000);
    return { books, firstPayout, secondPayout };
  }

  async function createTwoUndonePayouts() {
    const { books, firstPayout, secondPayout } = await createTwoPayouts();
    expect(outcome(await books.undo(secondPayout))).toBe('200');
    expect(outcome(await books.undo(firstPayout))).toBe('200');
    return { books, firstPayout, secondPayout };
  }

  test('is refused for a payout that is not the latest', async () => {
    const { books, firstPayout } = await createTwoPayouts();
    expect(outcome(await books.undo(firstPayout))).toBe(
      '422 payout_not_latest',
    );
  });

  test('is refused for a payout that is already undone', async () => {
    const { books, secondPayout } = await createTwoPayouts();
    expect(outcome(await books.undo(secondPayout))).toBe('200');
    expect(outcome(await books.undo(secondPayout))).toBe('409 payout_undone');
  });

  test('reopens the deductions that the payout absorbed', async () => {
    const { books, secondPayout } = await createTwoPayouts();
    await books.undo(secondPayout);
    expect((await books.statement()).deductions).toMatchObject([
      { kind: 'revert', openCents: 2000 },
    ]);
  });

  test('every payout leaves the statement as if none had been made', async () => {
    const { books } = await createTwoUndonePayouts();
    expect(await books.statement()).toMatchObject({
      paidCents: 0,
      owedCents: 6000 - 300,
      deductions: [{ kind: 'advance', openCents: 300 }],
    });
  });

  test("removes the payouts' expenses but not the advance's", async () => {
    const { books } = await createTwoUndonePayouts();
    expect((await books.finance()).expensesCents).toBe(300);
  });

  test('keeps the payouts and their receipts in the history', async () => {
    const { books, firstPayout, secondPayout } = await createTwoUndonePayouts();
    expect(await books.readAll('payouts')).toMatchObject([
      { id: secondPayout.id, undoneOn: march(1) },
      { id: firstPayout.id, undoneOn: march(1) },
    ]);
    expect(await books.read(`payouts/${secondPayout.id}`)).toMatchObject({
      undoable: false,
      visits: [{ priceCents: 10_000 }],
      absorbed: [{ amountCents: 2000 }],
    });
  });
});
