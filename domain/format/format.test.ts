import { expect, test } from 'vitest';
import {
  formatDate,
  formatPeriod,
  formatRelativeDay,
  formatShortDay,
} from './days';
import {
  formatDistance,
  formatDuration,
  formatMoney,
  formatPercent,
} from './numbers';
import { formatPhone } from './phone';
import { formatList, initials } from './text';

test.each([
  [formatMoney(0), 'R$ 0,00'],
  [formatMoney(4505), 'R$ 45,05'],
  [formatMoney(12345678), 'R$ 123.456,78'],
  [formatMoney(-100000), '-R$ 1.000,00'],
  [formatPercent(40), '40%'],
  [formatPercent(37.5), '37,5%'],
  [formatDuration(45), '45 min'],
  [formatDuration(65), '1h05'],
  [formatDuration(120), '2h'],
  [formatDistance(347), '350 m'],
  [formatDistance(997), '1 km'],
  [formatDistance(1234), '1,2 km'],
  [formatDistance(2_689_400), '2.689 km'],
  [formatPhone('+5555990000001'), '(55) 99000-0001'],
  [formatPhone('+551133334444'), '(11) 3333-4444'],
  [initials('ana de Ávila'), 'AÁ'],
  [initials('💈 Rui'), 'R'],
  [formatList(['Corte']), 'Corte'],
  [formatList(['Corte', 'Barba', 'Pezinho']), 'Corte, Barba e Pezinho'],
  [formatDate('2027-03-31'), '31/03/2027'],
  [formatShortDay('2027-01-09'), 'sáb, 9 jan'],
  [formatRelativeDay('2027-01-01', '2026-12-31'), 'amanhã, 1 de janeiro'],
  [formatRelativeDay('2027-03-31', '2027-03-01'), 'quarta, 31 de março'],
  [
    formatRelativeDay('2026-12-20', '2027-01-07'),
    'domingo, 20 de dezembro de 2026',
  ],
  [formatPeriod('2027-03-01', '2027-03-15'), '1 a 15 de março de 2027'],
  [
    formatPeriod('2027-03-29', '2027-04-04'),
    '29 de março a 4 de abril de 2027',
  ],
])('%s', (shown, expected) => {
  expect(shown.replaceAll('\u00a0', ' ')).toBe(expected);
});
