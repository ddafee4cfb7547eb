import { expect, test } from 'vitest';
import { minutesOf, timeOf } from '../days';
import { blocks, emptySlots, gridHours, soonestSeat } from './day-grid';

const span = (from, to) => ({ start: minutesOf(from), end: minutesOf(to) });
const column = (more) => ({
  barberId: 'a',
  active: true,
  serviceIds: null,
  open: [span('09:00', '12:00')],
  timeOff: [],
  ...more,
});
const visit = (time, durationMin, status = 'booked') => ({
  barberId: 'a',
  time,
  durationMin,
  status,
});

test('the hours hold visits outside the working day, up to midnight', () => {
  expect(gridHours([column()], [])).toEqual(span('09:00', '13:00'));
  expect(
    gridHours([column()], [visit('07:40', 30), visit('23:45', 60)]),
  ).toEqual(span('07:00', '24:00'));
});

test('an empty slot starts where a visit ends, and a no-show leaves its own', () => {
  const slots = emptySlots(
    column({ timeOff: [span('11:00', '12:00')] }),
    [
      visit('09:00', 45),
      visit('10:00', 20, 'completed'),
      visit('10:30', 30, 'no_show'),
    ],
    span('09:00', '12:30'),
  );
  expect(slots.map(({ start, working }) => [timeOf(start), working])).toEqual([
    ['09:45', true],
    ['10:30', true],
    ['12:00', false],
  ]);
});

test('visits booked over a no-show stand beside it', () => {
  const laid = blocks([
    visit('09:00', 60, 'no_show'),
    visit('09:00', 30, 'cancelled'),
    visit('09:10', 20),
    visit('09:30', 45),
    visit('10:15', 30),
  ]);
  expect(laid.map(({ lane, lanes }) => `${lane}/${lanes}`)).toEqual([
    '0/2',
    '1/2',
    '1/2',
    '0/1',
  ]);
});

test.each([
  ['07:00', 'a', '09:00'],
  ['09:07', 'a', '09:07'],
  ['09:40', 'b', '10:15'],
  ['19:05', 'a', '19:05'],
])('at %s a walk-in is offered barber %s at %s', (now, barberId, time) => {
  const columns = [
    column(),
    column({ barberId: 'b', open: [span('10:15', '12:00')] }),
  ];
  expect(soonestSeat(columns, [visit('10:00', 60)], minutesOf(now))).toEqual({
    barberId,
    start: minutesOf(time),
  });
});
