import { expect, test } from 'vitest';
import { minutesOf, timeOf } from '../days';
import { listFreeStarts } from './free-starts';

const column = {
  barberId: 'bruno',
  active: true,
  serviceIds: null,
  open: [{ start: minutesOf('09:00'), end: minutesOf('11:00') }],
  timeOff: [],
};
const visits = [
  { barberId: 'bruno', time: '09:45', durationMin: 30, status: 'booked' },
];

test('a start is free only if the whole duration fits before a visit or closing', () => {
  expect(listFreeStarts(column, visits, 45, 0).map(timeOf)).toEqual([
    '09:00',
    '10:15',
  ]);
});

test('starts before notBefore are excluded', () => {
  expect(
    listFreeStarts(column, visits, 30, minutesOf('10:16')).map(timeOf),
  ).toEqual(['10:30']);
});
