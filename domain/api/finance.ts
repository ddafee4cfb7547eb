import { z } from 'zod';
import { paymentMethods } from '../visit';
import { appointment } from './appointments';
import type { Calls } from './call';
import { unpaidSince } from './commissions';
import { expense } from './expenses';
import * as f from './fields';

/** `none` stands for whatever was recorded without a method. */
const method = z.enum([...paymentMethods, 'none']);

const cashFlow = z.object({
  from: z.string(),
  to: z.string(),
  revenueCents: z.int(),
  /** Payouts and advances included. */
  expensesCents: z.int(),
  balanceCents: z.int(),
});
export type CashFlow = z.infer<typeof cashFlow>;

export const finance = cashFlow.extend({
  previous: cashFlow,
  visits: z.int(),
  /** Earned in the period, paid or not. */
  commissionCents: z.int(),
  owedCents: z.int(),
  unpaidSince,
  /** Hired barbers' visits with no rate, whose commission the result omits. */
  unratedVisits: z.int(),
  /** The expenses that are not payouts or advances. */
  costsCents: z.int(),
  /** Revenue − commission − costs. */
  resultCents: z.int(),
  byMethod: z.array(z.object({ method, inCents: z.int(), outCents: z.int() })),
  /** Past visits that are still booked, and so missing from the revenue. */
  open: z.object({ visits: z.int(), priceCents: z.int() }),
});
export type Finance = z.infer<typeof finance>;

const entry = z.object({
  id: z.string(),
  date: z.string(),
  /** Negative for an expense. */
  amountCents: z.int(),
});
const ledgerEntry = z.discriminatedUnion('type', [
  entry.extend({ type: z.literal('visit'), visit: appointment }),
  entry.extend({ type: z.literal('expense'), expense }),
]);
export type LedgerEntry = z.infer<typeof ledgerEntry>;

const ledgerFilter = z.object({
  /** The figure of Finance whose entries are wanted. */
  show: z.enum(['all', 'revenue', 'expenses', 'costs', 'open']).default('all'),
  method: method.optional(),
  category: f.name.optional(),
});
export type LedgerFilter = z.infer<typeof ledgerFilter>;

/** An entry's day, its place in that day, and its id. */
const ledgerCursor = z
  .string()
  .transform((value) => value.split('_'))
  .pipe(z.tuple([f.day, f.position, f.id]));

const spreadsheet = z.enum(['ledger', 'commissions', 'commission-visits']);
export type Spreadsheet = z.infer<typeof spreadsheet>;

export const financeCalls = {
  'GET /shops/:shopId/finance': {
    summary: "A period's revenue, expenses, balance and result",
    access: 'owner',
    premium: true,
    query: f.period,
    reply: finance,
  },
  'GET /shops/:shopId/ledger': {
    summary: 'The visits and expenses behind a figure, latest first',
    access: 'owner',
    premium: true,
    query: f.period.safeExtend({
      ...ledgerFilter.shape,
      cursor: ledgerCursor.optional(),
    }),
    reply: f.list(ledgerEntry),
  },
  'GET /shops/:shopId/ledger/totals': {
    summary: 'What the same entries add up to',
    access: 'owner',
    premium: true,
    query: f.period.safeExtend(ledgerFilter.shape),
    reply: z.object({ entries: z.int(), inCents: z.int(), outCents: z.int() }),
  },
  'GET /shops/:shopId/spreadsheet': {
    summary: 'The ledger or the commissions as a CSV file for Brazilian Excel',
    access: 'owner',
    premium: true,
    query: f.period.safeExtend({ of: spreadsheet }),
    reply: z.object({ name: z.string(), text: z.string() }),
  },
} as const satisfies Calls;
