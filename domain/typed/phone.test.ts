import { expect, test } from 'vitest';
import { parseIdentifier } from './identifier';
import { parsePhone } from './phone';

test.each([
  '(11) 98765-4321',
  '11987654321',
  '11 9 8765-4321',
  '11.98765.4321',
  '011 98765-4321',
  '0 15 11 98765-4321',
  '(0xx11) 98765-4321',
  '+55 11 98765-4321',
  '5511987654321',
  '+55 011 98765-4321',
  '0055 11 98765-4321',
  '00 21 55 11 98765-4321',
  '\u202a+55 11 98765\u20114321\u202c',
  '+55\u00a011 987\u200e65-4321',
  'Tel: 11 98765-4321',
  'https://wa.me/5511987654321',
])('reads %s as one mobile', (typed) => {
  expect(parsePhone(typed)).toEqual({ ok: true, value: '+5511987654321' });
  expect(parseIdentifier(typed)).toEqual(parsePhone(typed));
});

test.each([
  ['(55) 99000-0001', '+5555990000001'],
  ['55991234567', '+5555991234567'],
  ['5555991234567', '+5555991234567'],
  ['(55) 3222-1234', '+555532221234'],
  ['(11) 3333-4444', '+551133334444'],
])('reads %s as %s', (typed, value) => {
  expect(parsePhone(typed)).toEqual({ ok: true, value });
});

test.each([
  ['98765-4321', 'phone_missing_ddd'],
  ['+55 99123-4567', 'phone_missing_ddd'],
  ['3333-4444', 'phone_missing_ddd'],
  ['(11) 8765-4321', 'phone_missing_ninth_digit'],
  ['+55 31 9876-5432', 'phone_missing_ninth_digit'],
  ['(11) 7012-3456', 'phone_missing_ninth_digit'],
  ['(20) 98765-4321', 'phone_invalid'],
  ['0800 123 4567', 'phone_invalid'],
  ['119876543210', 'phone_invalid'],
  ['+351 912 345 678', 'phone_invalid'],
  ['11987654321@gmail.com', 'phone_invalid'],
])('refuses %s with %s', (typed, code) => {
  expect(parsePhone(typed)).toEqual({ ok: false, code });
});

test.each([
  [' Ana.Lima@Gmail.COM ', { ok: true, value: 'ana.lima@gmail.com' }],
  ['11987654321@gmail.com', { ok: true, value: '11987654321@gmail.com' }],
  ['ana@gmail', { ok: false, code: 'email_invalid' }],
  ['ana.gmail.com', { ok: false, code: 'email_invalid' }],
  ['ana@a.com\r\nBcc: b@b.com', { ok: false, code: 'email_invalid' }],
  ['(11) 3333-4444', { ok: false, code: 'phone_not_mobile' }],
])('as a sign-in, %j gives %j', (typed, parsed) => {
  expect(parseIdentifier(typed)).toEqual(parsed);
});
