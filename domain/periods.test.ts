import { expect, test } from 'vitest';
import {
  comparisonPeriod,
  kindOf,
  periodAfter,
  periodBefore,
  periodOf,
  periodProblem,
} from './periods';

const range = (text) => ({ from: text.slice(0, 10), to: text.slice(11) });

test.each([
  ['day', '2027-03-31', '2027-03-31 2027-03-31'],
  ['week', '2027-01-03', '2026-12-28 2027-01-03'],
  ['week', '2027-01-04', '2027-01-04 2027-01-10'],
  ['fortnight', '2027-02-15', '2027-02-01 2027-02-15'],
  ['fortnight', '2028-02-16', '2028-02-16 2028-02-29'],
  ['month', '2027-02-10', '2027-02-01 2027-02-28'],
  ['month', '2027-12-31', '2027-12-01 2027-12-31'],
  ['year', '2028-06-01', '2028-01-01 2028-12-31'],
])('the %s of %s is %s', (kind, day, expected) => {
  expect(periodOf(kind, day)).toEqual(range(expected));
  expect(kindOf(range(expected))).toBe(kind);
});

test.each([
  ['2026-12-31 2026-12-31', '2027-01-01 2027-01-01'],
  ['2027-02-16 2027-02-28', '2027-03-01 2027-03-15'],
  ['2027-01-01 2027-01-31', '2027-02-01 2027-02-28'],
  ['2027-01-01 2027-12-31', '2028-01-01 2028-12-31'],
  ['2027-02-23 2027-03-04', '2027-03-05 2027-03-14'],
])('%s comes just before %s', (earlier, later) => {
  expect(periodBefore(range(later))).toEqual(range(earlier));
  expect(periodAfter(range(earlier))).toEqual(range(later));
});

test.each([
  ['2027-03-07', '2027-02-01 2027-02-07'],
  ['2027-03-30', '2027-02-01 2027-02-28'],
  ['2027-05-01', '2027-02-01 2027-02-28'],
])('on %s, March is compared with %s', (today, expected) => {
  expect(comparisonPeriod(periodOf('month', '2027-03-01'), today)).toEqual(
    range(expected),
  );
});

test.each([
  ['2028-01-01 2028-12-31', undefined],
  ['2028-01-01 2029-01-01', 'period_too_long'],
  ['2027-03-02 2027-03-01', 'ends_before_start'],
  ['2027-02-30 2027-03-05', 'invalid'],
  ['0202-03-01 2027-03-05', 'invalid'],
])('the problem of %s is %s', (text, code) => {
  expect(periodProblem(range(text))?.code).toBe(code);
});
