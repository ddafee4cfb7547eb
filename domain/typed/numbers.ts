import { accepted, refused, type Parsed } from './parsed';
import { cleanLine } from './text';

// Built from the digits, since 19.99 * 100 is not 1999.
function hundredths(whole: string, fraction = ''): number {
  return Number(whole.replaceAll('.', '') + fraction.padEnd(2, '0'));
}

/** Reais as typed (`45`, `45,5`, `45.50`, `R$ 1.234,56`), in cents. */
export function parseMoney(typed: string): Parsed<number> {
  const amount = cleanLine(typed).replace(/^R?\$ ?/i, '');
  if (amount === '') return refused('required');
  const match =
    /^(\d{1,12})(?:[.,](\d{0,2}))?$/.exec(amount) ??
    /^([1-9]\d{0,2}(?:\.\d{3}){1,3})(?:,(\d{0,2}))?$/.exec(amount);
  return match?.[1]
    ? accepted(hundredths(match[1], match[2]))
    : refused('money_invalid');
}

/** A percent as typed (`40`, `40%`, `37,5`), from 0 to 100. */
export function parsePercent(typed: string): Parsed<number> {
  const text = cleanLine(typed);
  if (text === '') return refused('required');
  const match = /^(\d{1,3})(?:[.,](\d{0,2}))? ?%?$/.exec(text);
  const percent = match?.[1] ? hundredths(match[1], match[2]) / 100 : NaN;
  return percent <= 100 ? accepted(percent) : refused('percent_invalid');
}
