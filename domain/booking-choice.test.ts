import { expect, test } from 'vitest';
import {
  byDayPart,
  dayToShow,
  nextFreeDay,
  getLostTimeReason,
} from './booking-choice';

const daysOf = (...states) =>
  states.map((state, index) => ({
    date: `2027-03-0${index + 1}`,
    state,
    utcOffsetMin: -240,
    times: [],
  }));

test('a day that has passed gives way to the first with room, or else a full one', () => {
  expect(dayToShow(daysOf('closed', 'full', 'open'), '2027-02-28').date).toBe(
    '2027-03-03',
  );
  expect(dayToShow(daysOf('closed', 'full', 'closed')).date).toBe('2027-03-02');
});

test('with no free day after, the closest one before is offered', () => {
  expect(nextFreeDay(daysOf('open', 'open', 'full'), '2027-03-03').date).toBe(
    '2027-03-02',
  );
  expect(nextFreeDay(daysOf('full'), '2027-03-01')).toBeUndefined();
});

test('the afternoon starts at noon and the evening at 18:00', () => {
  expect(byDayPart(['12:00', '17:45', '18:00', '23:45'])).toEqual([
    { part: 'afternoon', times: ['12:00', '17:45'] },
    { part: 'evening', times: ['18:00', '23:45'] },
  ]);
});

test.each([
  ['09:31', false, 'too_soon'],
  ['08:00', false, 'slot_taken'],
  ['08:00', true, 'no_longer_fits'],
])(
  '10:00 gone at %s, with other services %s, is %s',
  (time, filterChanged, why) => {
    const now = new Date(`2027-03-01T${time}-04:00`);
    expect(
      getLostTimeReason(daysOf('open')[0], '10:00', { now, filterChanged }),
    ).toBe(why);
  },
);
