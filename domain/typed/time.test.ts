import { expect, test } from 'vitest';
import { parseDuration, parseEndTime, parseTime } from './time';

test.each([
  ['9', '09:00'],
  ['18', '18:00'],
  ['930', '09:30'],
  ['1830', '18:30'],
  ['9h', '09:00'],
  ['9H30', '09:30'],
  ['9h30min', '09:30'],
  [' 09:30 ', '09:30'],
  ['9.30', '09:30'],
  ['19:00h', '19:00'],
  ['24', '24:00'],
])('%j is %s', (typed, value) => {
  expect(parseTime(typed)).toEqual({ ok: true, value });
});

test.each(['25', '93', '9:3', '9,5', '960', '24:01', 'nove', '-9'])(
  '%j is refused',
  (typed) => {
    expect(parseTime(typed)).toEqual({ ok: false, code: 'time_invalid' });
  },
);

test('midnight as an end closes the day', () => {
  expect(parseEndTime('0h')).toEqual({ ok: true, value: '24:00' });
});

test('durations are read in minutes, and a fraction is refused', () => {
  const read = ['30', '45 min', '1h', '1h30', '1:30', '1,5', 'min'].map(
    parseDuration,
  );
  expect(read.map((each) => each.value ?? each.code)).toEqual([
    30,
    45,
    60,
    90,
    90,
    'duration_invalid',
    'duration_invalid',
  ]);
});
