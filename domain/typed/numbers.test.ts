import { expect, test } from 'vitest';
import { parseMoney, parsePercent } from './numbers';

test.each([
  ['45', 4500],
  ['45,5', 4550],
  ['45.50', 4550],
  ['19,90', 1990],
  ['19.99', 1999],
  ['0', 0],
  ['1.234', 123400],
  ['1.250,5', 125050],
  ['1.234,56', 123456],
  ['R$ 45,00', 4500],
  ['R$\u00a045,00', 4500],
  [' r$45 ', 4500],
  ['1.000.000,00', 100000000],
  [',50', 50],
  ['.5', 50],
  ['45,', 4500],
  ['1.234.56', 123456],
  ['1 234,56', 123456],
  ['45 reais', 4500],
  ['45,00 R$', 4500],
  ['R$: 45', 4500],
])('%s is %i cents', (typed, value) => {
  expect(parseMoney(typed)).toEqual({ ok: true, value });
});

test.each([
  '45,555',
  '1,234.56',
  '1.23.4',
  '12.3456',
  '0.500',
  '.500',
  ',',
  '45 50',
  '-45',
  '4 5',
  '1e3',
  'abc',
])('%s is no amount', (typed) => {
  expect(parseMoney(typed)).toEqual({ ok: false, code: 'money_invalid' });
});

test.each([
  ['40', 40],
  ['40%', 40],
  ['37,5', 37.5],
  ['33.33 %', 33.33],
  ['100', 100],
])('%s is %d percent', (typed, value) => {
  expect(parsePercent(typed)).toEqual({ ok: true, value });
});

test.each(['100,01', '37,555', '-1', 'meio'])('%s is no percent', (typed) => {
  expect(parsePercent(typed)).toEqual({ ok: false, code: 'percent_invalid' });
});
