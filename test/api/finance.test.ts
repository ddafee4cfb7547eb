import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { everyDay, setPlan, walkIn } from '../support/builders';
import { outcome } from '../support/client';
import {
  MARCH,
  cellCents,
  getMarchPeriod,
  march,
  openBooks,
} from '../support/money';
import { at } from '../support/time';

const server = await serverForFile();
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

test('a week lived through comes out right to the cent', async () => {
  const books = await openBooks(server, { rate: 40 });
  const week = { from: march(1), to: march(7) };

  // Monday: two cuts at R$ 50, and the rent.
  await books.serve(5000, { paymentMethod: 'pix' });
  await books.serve(5000, { paymentMethod: 'cash' });
  await books.spend(12_000, {
    category: 'Aluguel',
    paymentMethod: 'pix',
    monthly: true,
  });
  // Tuesday: a discount. 40% of R$ 34,99 is R$ 13,996.
  books.eveningOf(march(2));
  await books.serve(3499, { paymentMethod: 'debit' });
  // Wednesday: the rate goes up. 42,5% of R$ 50 is R$ 21,25.
  books.eveningOf(march(3));
  await books.setRate(42.5);
  await books.serve(5000, { paymentMethod: 'credit' });
  // Thursday: an advance out of the till.
  books.eveningOf(march(4));
  await books.advance(3000, { paymentMethod: 'cash' });
  // Friday: one more cut, and pay day. 20 + 20 + 13,996 + 21,25 + 21,25 = 96,496.
  books.eveningOf(march(5));
  const mistaken = await books.serve(5000, { paymentMethod: 'pix' });
  expect(
    (await books.pay(9650 - 3000, { ...week, paymentMethod: 'pix' })).body,
  ).toMatchObject({
    commissionCents: 9650,
    amountCents: 6650,
    paidOn: march(5),
  });
  // Saturday: Friday's cut never happened, and without it 75,246 was due.
  books.eveningOf(march(6));
  await books.revert(mistaken);
  await books.serve(8000);

  const finance = {
    visits: 5,
    revenueCents: 5000 + 5000 + 3499 + 5000 + 8000,
    expensesCents: 12_000 + 3000 + 6650,
    balanceCents: 26_499 - 21_650,
    // 75,246 + 42,5% of R$ 80 = 109,246.
    commissionCents: 10_925,
    owedCents: 3400 - (9650 - 7525),
    costsCents: 12_000,
    resultCents: 26_499 - 10_925 - 12_000,
    open: { visits: 1, priceCents: 5000 },
    byMethod: [
      { method: 'pix', inCents: 5000, outCents: 12_000 + 6650 },
      { method: 'cash', inCents: 5000, outCents: 3000 },
      { method: 'debit', inCents: 3499, outCents: 0 },
      { method: 'credit', inCents: 5000, outCents: 0 },
      { method: 'none', inCents: 8000, outCents: 0 },
    ],
  };
  expect(await books.finance(week)).toMatchObject(finance);

  // Sunday: the plan lapses, a cut is done meanwhile, and the owner renews.
  books.eveningOf(march(7));
  await setPlan(server, books.shop, 'lapsed');
  expect(outcome(await books.owner.get(`${books.path}/finance`, week))).toBe(
    '403 premium_required',
  );
  expect(
    outcome(await books.barber.get(`${books.path}/commissions`, week)),
  ).toBe('403 premium_required');
  expect(outcome(await books.pay(1275, week))).toBe('403 premium_required');
  await books.serve(5000);
  await setPlan(server, books.shop, 'active');

  expect(await books.finance({ ...week, to: march(6) })).toMatchObject(finance);
  expect(outcome(await books.pay(1275 + 2125, week))).toBe('200');
  // With nothing owed, what is left in hand is the result.
  expect(await books.finance(week)).toMatchObject({
    owedCents: 0,
    balanceCents: 6449,
    resultCents: 6449,
  });
});

describe('finance', () => {
  test("paying March's commission in April changes neither month's result", async () => {
    const books = await openBooks(server);
    const april = { from: '2027-04-01', to: '2027-04-30' };
    await books.serve();
    books.eveningOf('2027-04-05');
    await setPlan(server, books.shop, 'active');
    await books.pay(2000);
    expect(await books.finance()).toMatchObject({
      balanceCents: 5000,
      resultCents: 3000,
    });
    expect(await books.finance(april)).toMatchObject({
      balanceCents: -2000,
      resultCents: 0,
      previous: {
        from: march(1),
        to: march(5),
        revenueCents: 5000,
        expensesCents: 0,
        balanceCents: 5000,
      },
    });
  });

  test('reports unpaid commission from before the period', async () => {
    const books = await openBooks(server);
    await books.serve();
    expect(await books.finance(getMarchPeriod(8, 14))).toMatchObject({
      owedCents: 0,
      unpaidSince: march(1),
    });
  });

  test("counts hired barbers' unrated visits, but not the owner's", async () => {
    const books = await openBooks(server, { rate: null });
    await books.serve();
    await books.serve(5000, { barberId: books.shop.barberId });
    expect((await books.finance()).unratedVisits).toBe(1);
  });

  test("a late visit and its payout belong to the shop's day, not to UTC's", async () => {
    const books = await openBooks(server, {
      hours: everyDay('09:00', '00:00'),
    });
    server.clock.hold(at('23:50'));
    await books.complete(
      await walkIn(books.owner.must, books.shop, '23:30', {
        barberId: books.barberId,
      }),
    );
    await books.pay(2000);
    expect(await books.finance({ from: march(1), to: march(1) })).toMatchObject(
      { revenueCents: 5000, expensesCents: 2000 },
    );
  });

  test('a period over 366 days, or backwards, is refused', async () => {
    const { owner, path } = await openBooks(server);
    for (const read of ['finance', 'ledger', 'commissions']) {
      const problem = async (period) =>
        (await owner.get(`${path}/${read}`, period)).body.error.fields.to;
      expect(await problem({ from: '2027-01-01', to: '2028-01-02' })).toEqual({
        code: 'period_too_long',
        limit: 366,
      });
      expect(await problem({ from: MARCH.to, to: MARCH.from })).toEqual({
        code: 'ends_before_start',
      });
    }
  });

  test('the ledger behind each figure adds up to it, over pages, with no entry twice', async () => {
    const books = await openBooks(server);
    for (const day of [1, 2]) {
      books.eveningOf(march(day));
      for (let n = 1; n <= 22; n++) {
        const paymentMethod = n % 2 ? 'cash' : undefined;
        await books.serve(3000 + n, { paymentMethod });
        await books.spend(n, {
          paymentMethod,
          category: n % 3 ? 'Café' : 'Água',
        });
      }
    }
    await books.advance(700);
    await walkIn(books.owner.must, books.shop, '10:00', { day: march(2) });
    await walkIn(books.owner.must, books.shop, '10:00', { day: march(3) });

    const finance = await books.finance();
    const [, cash, , , none] = finance.byMethod;
    const { items: categories } = await books.read('expense-totals');
    for (const [filter, cents] of [
      [{}, finance.balanceCents],
      [{ show: 'revenue' }, finance.revenueCents],
      [{ show: 'expenses' }, -finance.expensesCents],
      [{ show: 'costs' }, -finance.costsCents],
      [{ show: 'open' }, 5000],
      [{ method: 'cash' }, cash.inCents - cash.outCents],
      [{ method: 'none' }, none.inCents - none.outCents],
      ...categories.map(({ category, amountCents }) => [
        { category },
        -amountCents,
      ]),
    ]) {
      const entries = await books.readAll('ledger', filter);
      const totals = await books.read('ledger/totals', filter);
      const dates = entries.map(({ date }) => date);
      expect(sum(entries.map(({ amountCents }) => amountCents))).toBe(cents);
      expect(totals.inCents - totals.outCents).toBe(cents);
      expect(new Set(entries.map(({ id }) => id)).size).toBe(totals.entries);
      expect(dates).toEqual(dates.toSorted().reverse());
    }
  });
});

describe('spreadsheets', () => {
  test('keep a note in one cell with its accents, and run no formula', async () => {
    const books = await openBooks(server, { barberName: '@Bruno' });
    await books.serve(5000, {
      walkInName: '+SOMA(A1)',
      paymentMethod: 'debit',
    });
    await books.spend(125_050, { note: 'Loção; pós\n"barba"' });
    await books.spend(1990, { note: '=1+1', category: '-2+3' });

    const { name, text } = await books.read('spreadsheet', { of: 'ledger' });
    expect(name).toBe('extrato-2027-03-01-a-2027-03-31.csv');
    expect(text.split('\r\n')).toEqual([
      '\ufeffData;Hora;Tipo;Categoria;Descrição;Cliente;Barbeiro;Forma de pagamento;Valor (R$)',
      "01/03/2027;09:00;Receita;Atendimento;Corte;'+SOMA(A1);'@Bruno;Débito;50,00",
      '01/03/2027;;Despesa;Produtos;"Loção; pós\n""barba""";;;;-1250,50',
      "01/03/2027;;Despesa;'-2+3;'=1+1;;;;-19,90",
      '',
    ]);
  });

  test('of commissions add up to what was earned, with the rounding on a line', async () => {
    const books = await openBooks(server, { rate: 35 });
    for (let visit = 0; visit < 3; visit++) await books.serve(3490);
    await books.advance(1000);
    const lines = await books.spreadsheet('commission-visits');
    expect(
      lines.map((line) => [
        line['Descrição'],
        cellCents(line['Comissão (R$)']),
      ]),
    ).toEqual([...Array(3).fill(['Corte', 1222]), ['Arredondamento', -1]]);
    expect((await books.spreadsheet('commissions'))[1]).toMatchObject({
      Barbeiro: 'Bruno Barbeiro',
      Atendimentos: '3',
      'Comissão (R$)': '36,65',
      'Vales e estornos (R$)': '10,00',
      'A pagar (R$)': '26,65',
    });
  });
});
