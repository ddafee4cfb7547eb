import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePixKey } from '../typed/pix-key';
import {
  getCoveredPeriod,
  hasRoundedLine,
  roundShare,
  toBp,
} from './commission';
import { dueDates, isBarberPayCategory, monthlyAfter } from './expenses';
import { buildPixCode } from './pix';

test('half a cent rounds up, and anything less down', () => {
  expect([4999, 5000, 14_999, 15_000].map(roundShare)).toEqual([0, 1, 1, 2]);
});

test('every rate with two decimals is stored exactly', () => {
  const rates = Array.from({ length: 10_001 }, (_, bp) => bp);
  expect(rates.map((bp) => toBp(bp / 100))).toEqual(rates);
});

test.each([
  ['2027-03-05', '2027-03-05'],
  ['2027-04-02', '2027-03-31'],
])('a payout for March made on %s covers up to %s', (paidOn, expectedEnd) => {
  expect(
    getCoveredPeriod({
      periodStart: '2027-03-01',
      periodEnd: '2027-03-31',
      paidOn,
    }),
  ).toEqual({ from: '2027-03-01', to: expectedEnd });
});

test.each([
  [3490, 35, true],
  [5000, 37.5, false],
  [3490, null, false],
])(
  'a line of %i cents at %s percent is rounded: %s',
  (priceCents, commissionPct, expected) => {
    expect(hasRoundedLine([{ priceCents, commissionPct }])).toBe(expected);
  },
);

test.each([
  ['vale', true],
  ['Vale do Bruno', true],
  ['COMISSÕES', true],
  ['Adiantamento', true],
  ['Vale-transporte', false],
  ['Aluguel', false],
])('the category %j names an advance or a payout: %s', (category, expected) => {
  expect(isBarberPayCategory(category)).toBe(expected);
});

test('a monthly expense crosses the year and a leap February', () => {
  expect(dueDates(monthlyAfter('2027-12-30'), '2028-03-29')).toEqual({
    due: ['2028-01-30', '2028-02-29'],
    nextDate: '2028-03-30',
  });
});

test.each([
  ['123.456.789-09', '12345678909'],
  ['12345678909', '12345678909'],
  ['11.222.333/0001-81', '11222333000181'],
  [' Bruno@Exemplo.COM ', 'bruno@exemplo.com'],
  ['011 98765-4321', '+5511987654321'],
  ['\u202a+55 11 98765‑4321\u202c', '+5511987654321'],
  [
    '71C7D9BE-4B85-4E43-9F1C-1F3B8B4E9A2D',
    '71c7d9be-4b85-4e43-9f1c-1f3b8b4e9a2d',
  ],
  ['51998259765', 'pix_key_ambiguous'],
  ['519.982.597-65', '51998259765'],
  ['(51) 99825-9765', '+5551998259765'],
  ['51 99825-9765', '+5551998259765'],
  ['519.982.597-66', 'pix_key_invalid'],
  ['519982597-66', 'pix_key_invalid'],
  ['meu pix', 'pix_key_invalid'],
])('the Pix key %j is read as %s', (typed, read) => {
  const key = parsePixKey(typed);
  expect(key.ok ? key.value : key.code).toBe(read);
});

const payee = {
  key: '+5511987654321',
  name: 'Barbearia do João',
  city: 'São Paulo',
};

test('a Pix code follows the BR Code layout', () => {
  expect(buildPixCode(payee, 4500)).toBe(
    '00020126360014br.gov.bcb.pix0114+5511987654321520400005303986540545.005802BR5917Barbearia do Joao6009Sao Paulo62070503***63045A4E',
  );
});

test('an amount of zero has no Pix code', () => {
  expect(buildPixCode(payee, 0)).toBeNull();
});

test.each([
  ['💈', '5908Barbeiro60'],
  ['Zé "Navalha" & Cia 💈', '5914Ze Navalha Cia60'],
  ['Maximiliano Albuquerque Figueiredo', '5925Maximiliano Albuquerque F60'],
])('the payee name %j is encoded as %s', (name, expectedField) => {
  expect(buildPixCode({ ...payee, name }, 4500)).toContain(expectedField);
});

test('a Pix code holds any amount exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000_000 }), (cents) => {
      const amount = String(cents).padStart(3, '0').replace(/..$/, '.$&');
      expect(buildPixCode(payee, cents)).toContain(`${amount}5802BR`);
    }),
    { seed: 5, numRuns: 2000 },
  );
});
