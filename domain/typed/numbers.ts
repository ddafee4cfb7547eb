import { accepted, refused, type Parsed } from './parsed';
import { cleanLine } from './text';

// Built from the digits, since 19.99 * 100 is not 1999.
function toHundredths(whole: string, fraction = ''): number {
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}

const CURRENCY_AFFIX = /^R?\$:? ?| ?(?:R\$|reais|real)$/gi;
const LEADING_FRACTION = /^[.,]\d/;
const PLAIN_AMOUNT = /^(\d{1,12})(?:[.,](\d{0,2}))?$/;
// Some decimal keypads have no comma, so `1.234.56` is accepted too.
const GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:[. ]\d{3}){1,3})(?:[.,](\d{0,2}))?$/;

/** Parses reais as typed (`45`, `45,5`, `45.50`, `,50`, `R$ 1.234,56`) into cents. */
export function parseMoney(typed: string): Parsed<number> {
  const amount = cleanLine(typed)
    .replace(CURRENCY_AFFIX, '')
    .replace(LEADING_FRACTION, (fraction) => `0${fraction}`);
  if (amount === '') return refused('required');
  const match = PLAIN_AMOUNT.exec(amount) ?? GROUPED_AMOUNT.exec(amount);
  return match?.[1]
    ? accepted(toHundredths(match[1], match[2]))
    : refused('money_invalid');
}

/** A percent as typed (`40`, `40%`, `37,5`), from 0 to 100. */
export function parsePercent(typed: string): Parsed<number> {
  const text = cleanLine(typed);
  if (text === '') return refused('required');
  const match = /^(\d{1,3})(?:[.,](\d{0,2}))? ?%?$/.exec(text);
  const percent = match?.[1] ? toHundredths(match[1], match[2]) / 100 : NaN;
  return percent <= 100 ? accepted(percent) : refused('percent_invalid');
}
