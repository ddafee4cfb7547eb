import { expect, test } from 'vitest';
import { nextStoreCheck } from './subscription';

const instant = (time: string) => new Date(`2027-${time}Z`);

test.each([
  ['03-01T12:00', '03-31T11:00'],
  ['03-31T11:00', '03-31T12:00'],
  ['03-31T12:00', '03-31T12:10'],
  ['03-31T15:00', '03-31T18:00'],
  ['04-10T12:00', '04-11T12:00'],
  ['05-31T12:00', null],
])(
  'a plan that ends at noon on 31 March, checked at %s, is next checked at %s',
  (now, next) => {
    expect(nextStoreCheck(instant('03-31T12:00'), instant(now))).toEqual(
      next && instant(next),
    );
  },
);
