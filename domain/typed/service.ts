import { limits } from '../limits';
import { readForm, type Problems, type ReadForm } from './form';
import { parseMoney } from './numbers';
import { accepted, refused } from './parsed';
import { cleanLine } from './text';
import { parseDuration } from './time';

export interface ServiceTerms {
  name: string;
  priceCents: number;
  durationMin: number;
}

export type TypedService = Record<keyof ServiceTerms, string>;

/** A service as typed. The wizard holds several before any is sent, so the limits are told here too. */
export function parseService(typed: TypedService): ReadForm<ServiceTerms> {
  const name = cleanLine(typed.name);
  const read = readForm((field) => ({
    name: field('name', name ? accepted(name) : refused('required')),
    priceCents: field('priceCents', parseMoney(typed.priceCents)),
    durationMin: field('durationMin', parseDuration(typed.durationMin)),
  }));
  if (!read.ok) return read;

  const { priceCents, durationMin } = read.value;
  const problems: Problems = {};
  if (priceCents > limits.priceCents) {
    problems.priceCents = { code: 'money_too_big', limit: limits.priceCents };
  }
  if (durationMin < limits.shortestVisitMin) {
    problems.durationMin = {
      code: 'too_small',
      limit: limits.shortestVisitMin,
    };
  }
  if (durationMin > limits.longestVisitMin) {
    problems.durationMin = { code: 'too_big', limit: limits.longestVisitMin };
  }
  return Object.keys(problems).length > 0 ? { ok: false, problems } : read;
}
