import { expect, test } from 'vitest';
import { formatPeriodTitle } from './periods';

test.each([
  ['2027-03-31', '2027-03-31', 'Hoje, 31 de março'],
  ['2027-03-16', '2027-03-31', '16 a 31 de março de 2027'],
  ['2027-03-29', '2027-04-04', '29/03/2027 a 04/04/2027'],
  ['2027-03-01', '2027-03-31', 'Março de 2027'],
  ['2027-01-01', '2027-12-31', '2027'],
])('the period from %s to %s is titled %s', (from, to, expected) => {
  expect(formatPeriodTitle({ from, to }, '2027-03-31')).toBe(expected);
});
