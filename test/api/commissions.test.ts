import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { hireBarber } from '../support/builders';
import { outcome } from '../support/client';
import { MARCH, getMarchPeriod, march, openBooks } from '../support/money';

const server = await serverForFile();

describe('earning', () => {
  test('three visits of R$ 34,90 at 35% are rounded once, to R$ 36,65', async () => {
    const books = await openBooks(server, { rate: 35 });
    for (let visit = 0; visit < 3; visit++) await books.serve(3490);
    const { items } = await books.read('commissions');
    expect(items[1]).toMatchObject({
      barberId: books.barberId,
      earnedCents: 3665,
      owedCents: 3665,
    });
  });

  test('a visit keeps the rate of its completion', async () => {
    const books = await openBooks(server);
    await books.serve();
    await books.setRate(37.55);
    await books.serve();
    expect((await books.statement()).earnedCents).toBe(2000 + 1878);
    expect(
      await books.readAll(`commissions/${books.barberId}/visits`),
    ).toMatchObject([
      { priceCents: 5000, commissionPct: 37.55, state: 'unpaid' },
      { priceCents: 5000, commissionPct: 40, serviceNames: ['Corte'] },
    ]);
  });

  test('visits from before any rate earn nothing until the owner applies one', async () => {
    const books = await openBooks(server, { rate: null });
    await books.serve();
    await books.setRate(40);
    await books.serve();
    expect(await books.statement()).toMatchObject({
      earnedCents: 2000,
      unratedVisits: 1,
      unratedCents: 5000,
    });
    expect(outcome(await books.pay(2000))).toBe('200');

    const applyRate = (commissionPct) =>
      books.owner.post(`${books.path}/commissions/${books.barberId}/rate`, {
        ...MARCH,
        commissionPct,
      });
    expect(outcome(await applyRate(30.005))).toBe('422 invalid_input');
    expect((await applyRate(30)).body).toEqual({ visits: 1 });
    expect((await applyRate(90)).body).toEqual({ visits: 0 });
    expect(await books.statement()).toMatchObject({
      earnedCents: 3500,
      paidCents: 2000,
      owedCents: 1500,
      unratedVisits: 0,
    });
  });

  test("the cent that two payouts' roundings add is shown", async () => {
    const books = await openBooks(server, { rate: 35 });
    await books.serve(3490);
    await books.pay(1222);
    await books.serve(3490);
    expect(await books.statement()).toMatchObject({
      earnedCents: 2443,
      roundingCents: 1,
      paidCents: 1222,
      owedCents: 1222,
    });
  });

  test('unpaid commission before the period is pointed out', async () => {
    const books = await openBooks(server);
    await books.serve();
    expect((await books.statement(getMarchPeriod(8, 14))).unpaidSince).toBe(
      march(1),
    );
    await books.pay(2000);
    expect(
      (await books.read('commissions', getMarchPeriod(8, 14))).unpaidSince,
    ).toBeNull();
  });
});

describe('the barber', () => {
  test("reads the owner's very statement, and nothing of a colleague's", async () => {
    const books = await openBooks(server);
    const { barber, barberId, path } = books;
    const colleague = await hireBarber(server, books.shop, 'Caio Colega');
    await books.advance(500);
    await books.serve();
    const { body: payout } = await books.pay(1500);
    await books.serve();

    expect(
      await barber.must.get(`${path}/commissions/${barberId}`, MARCH),
    ).toEqual(await books.statement());
    expect(
      (await barber.must.get(`${path}/payouts/${payout.id}`)).undoable,
    ).toBe(false);
    expect(
      (await colleague.must.get(`${path}/commissions`, MARCH)).items,
    ).toMatchObject([{ barberId: colleague.barberId, earnedCents: 0 }]);
    expect(
      (await colleague.must.get(`${path}/commissions`, getMarchPeriod(8, 9)))
        .unpaidSince,
    ).toBeNull();
    expect((await colleague.must.get(`${path}/payouts`)).items).toEqual([]);
    for (const theirs of [
      `commissions/${barberId}`,
      `commissions/${barberId}/visits`,
      `payouts/${payout.id}`,
      'payouts',
    ]) {
      expect(
        outcome(
          await colleague.get(`${path}/${theirs}`, { ...MARCH, barberId }),
        ),
      ).toBe('404 not_found');
    }
  });

  test('is still paid, and told, after being deactivated', async () => {
    const books = await openBooks(server);
    await books.serve();
    await books.owner.must.patch(`${books.path}/barbers/${books.barberId}`, {
      active: false,
    });
    const { body: payout } = await books.pay(2000);
    await books.undo(payout);
    const { items } = await books.barber.must.get('/notices');
    expect(items.slice(0, 2)).toMatchObject([
      { kind: 'payout_undone', payoutId: payout.id },
      { title: 'Comissão paga', body: expect.stringMatching(/R\$\s20,00/) },
    ]);
    expect(
      (await books.barber.must.get(`${books.path}/payouts`)).items,
    ).toHaveLength(1);
  });

  test('saves a Pix key, and the owner gets a code for the exact amount', async () => {
    const books = await openBooks(server, { rate: 35 });
    await books.serve(3490);
    expect((await books.statement()).pixCode).toBeNull();
    await books.barber.must.put(`${books.path}/pix-key`, {
      pixKey: '(92) 99123-4567',
    });
    const { pixKey, pixCode } = await books.statement();
    expect(pixKey).toEqual({ type: 'phone', value: '+5592991234567' });
    expect(getPixPayloadInfo(pixCode)).toMatchObject({
      key: '+5592991234567',
      amount: 12.22,
      merchantCity: 'Manaus',
    });
    await books.barber.must.delete(`${books.path}/pix-key`);
    expect((await books.statement()).pixKey).toBeNull();
  });
});
