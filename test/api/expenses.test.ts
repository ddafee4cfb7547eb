import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { setPlan } from '../support/builders';
import { outcome } from '../support/client';
import { march, openBooks } from '../support/money';
import { at } from '../support/time';

const server = await serverForFile();

async function postings(books) {
  await setPlan(server, books.shop, 'active');
  const entries = await books.readAll('ledger', {
    from: '2027-01-01',
    to: '2027-12-31',
  });
  return entries
    .reverse()
    .map(({ date, amountCents }) => `${date.slice(5)} ${-amountCents}`);
}

describe('an expense', () => {
  test('is added, changed and deleted', async () => {
    const books = await openBooks(server);
    const { id } = await books.spend(4500, {
      note: 'Pomada',
      paymentMethod: 'cash',
    });
    const path = `${books.path}/expenses/${id}`;
    expect(
      await books.owner.must.patch(path, { amountCents: 1990, note: '' }),
    ).toMatchObject({
      amountCents: 1990,
      category: 'Produtos',
      note: null,
      paymentMethod: 'cash',
    });
    expect((await books.finance()).balanceCents).toBe(-1990);
    await books.owner.must.delete(path);
    expect((await books.finance()).expensesCents).toBe(0);
  });

  test('is above zero and at most R$ 1.000.000', async () => {
    const { owner, path } = await openBooks(server);
    const problem = async (amountCents) =>
      (
        await owner.post(`${path}/expenses`, {
          amountCents,
          category: 'Obra',
          date: march(1),
        })
      ).body.error?.fields.amountCents;
    expect(await problem(0)).toEqual({ code: 'money_zero' });
    expect(await problem(100_000_000)).toBeUndefined();
    expect(await problem(100_000_001)).toEqual({
      code: 'money_too_big',
      limit: 100_000_000,
    });
  });

  test('joins a known category whatever its case and accents', async () => {
    const books = await openBooks(server);
    for (const category of [' agua ', 'ÁGUA', 'Café', 'cafe'])
      await books.spend(100, { category });
    expect((await books.read('expense-totals')).items).toEqual(
      expect.arrayContaining([
        { category: 'Água', amountCents: 200 },
        { category: 'Café', amountCents: 200 },
      ]),
    );
    expect((await books.read('expense-categories')).items.at(-1)).toBe('Café');
  });

  test('of a payout or an advance changes only through it', async () => {
    const books = await openBooks(server);
    await books.advance(500);
    await books.serve();
    await books.pay(1500);
    const linked = await books.readAll('ledger', { show: 'expenses' });
    expect(linked.map(({ expense }) => expense.kind)).toEqual([
      'payout',
      'advance',
    ]);
    for (const { id } of linked) {
      const path = `${books.path}/expenses/${id}`;
      expect(outcome(await books.owner.patch(path, { amountCents: 1 }))).toBe(
        '422 expense_linked',
      );
      expect(outcome(await books.owner.delete(path))).toBe(
        '422 expense_linked',
      );
    }
  });
});

describe('a monthly expense', () => {
  test('on the 31st posts once a month, short months and a lapse included', async () => {
    const books = await openBooks(server);
    await books.spend(900, { date: '2027-01-31', monthly: true });
    books.eveningOf('2027-05-01');
    await Promise.all([server.runJobs(), server.runJobs()]);
    await server.runJobs();
    expect(await postings(books)).toEqual([
      '01-31 900',
      '02-28 900',
      '03-31 900',
      '04-30 900',
    ]);
  });

  test("waits for the shop's own midnight, and stays deleted once deleted", async () => {
    const books = await openBooks(server);
    await books.spend(900, { date: '2027-02-05', monthly: true });
    server.clock.hold(at('23:59', march(4)));
    await server.runJobs();
    expect(await books.readAll('ledger')).toEqual([]);
    server.clock.hold(at('00:01', march(5)));
    await server.runJobs();
    const [posted] = await books.readAll('ledger');
    await books.owner.must.delete(`${books.path}/expenses/${posted.id}`);
    await server.runJobs();
    expect(await postings(books)).toEqual(['02-05 900']);
  });

  test('changes from its next posting on, and stops leaving the past alone', async () => {
    const books = await openBooks(server);
    const { repeatId } = await books.spend(900, { monthly: true });
    const path = `${books.path}/expense-repeats/${repeatId}`;
    await books.owner.must.patch(path, { amountCents: 950, dayOfMonth: 20 });
    books.eveningOf('2027-04-25');
    await server.runJobs();
    await setPlan(server, books.shop, 'active');
    await books.owner.must.delete(path);
    books.eveningOf('2027-05-25');
    await server.runJobs();
    expect(await postings(books)).toEqual(['03-01 900', '04-20 950']);
  });

  test('cannot start years back', async () => {
    const books = await openBooks(server);
    await expect(
      books.spend(900, { date: '2017-03-01', monthly: true }),
    ).rejects.toThrow('repeat_too_old');
  });
});
