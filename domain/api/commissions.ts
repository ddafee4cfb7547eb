import { z } from 'zod';
import { deductionKinds } from '../money/commission';
import { parsePixKey } from '../typed/pix-key';
import type { Calls, Errors } from './call';
import { expenseFields } from './expenses';
import * as f from './fields';

/** One barber in one period: earned + rounding − paid − deducted = owed. */
export const commission = z.object({
  barberId: z.string(),
  barberName: z.string(),
  photo: f.photo.nullable(),
  active: z.boolean(),
  isOwner: z.boolean(),
  /** The rate now; each visit keeps its own. */
  commissionPct: z.number().nullable(),
  visits: z.int(),
  /** Completed before any rate was set, so they earn nothing. */
  unratedVisits: z.int(),
  /** The total price of those visits. */
  unratedCents: z.int(),
  revenueCents: z.int(),
  earnedCents: z.int(),
  /** The commission that payouts have settled, in money or against deductions. */
  paidCents: z.int(),
  /** What rounding each payout by itself adds to the period. */
  roundingCents: z.int(),
  unpaidVisits: z.int(),
  unpaidCents: z.int(),
  /** The open deductions that a payout would absorb now, and the rest. */
  deductedCents: z.int(),
  carriedCents: z.int(),
  owedCents: z.int(),
});
export type Commission = z.infer<typeof commission>;

export const deduction = z.object({
  id: z.string(),
  kind: z.enum(deductionKinds),
  date: z.string(),
  note: z.string().nullable(),
  /** The customer of a reverted visit. */
  customerName: z.string().nullable(),
  amountCents: z.int(),
  /** The part that no payout has absorbed. */
  openCents: z.int(),
});
export type Deduction = z.infer<typeof deduction>;

export const commissionLine = z.object({
  /** The visit's. */
  id: z.string(),
  date: z.string(),
  time: z.string(),
  customerName: z.string(),
  serviceNames: z.array(z.string()),
  priceCents: z.int(),
  commissionPct: z.number().nullable(),
  /** For showing only: totals are rounded once, not line by line. */
  commissionCents: z.int(),
  state: z.enum(['unrated', 'unpaid', 'paid', 'reverted']),
});
export type CommissionLine = z.infer<typeof commissionLine>;

const pixKey = z.object({
  type: z.enum(['cpf', 'cnpj', 'email', 'phone', 'evp']),
  value: z.string(),
});
export type PixKey = z.infer<typeof pixKey>;

/** The first day with unpaid commission, when it lies before the period. */
export const unpaidSince = z.string().nullable();

const statement = commission.extend({
  unpaidSince,
  deductions: z.array(deduction),
  pixKey: pixKey.nullable(),
  /** "Pix copia e cola" for exactly `owedCents`. */
  pixCode: z.string().nullable(),
});
export type Statement = z.infer<typeof statement>;

const advanceFields = expenseFields.omit({ category: true });
const pixKeyFields = z.object({ pixKey: f.typed(parsePixKey) });

export const commissionCalls = {
  'GET /shops/:shopId/commissions': {
    summary: "Each barber's commission in a period; to a barber, their own",
    access: 'formerStaff',
    premium: true,
    query: f.period,
    reply: f.list(commission).extend({ unpaidSince }),
  },
  'GET /shops/:shopId/commissions/:barberId': {
    summary: "One barber's statement for a period",
    access: 'formerStaff',
    premium: true,
    query: f.period,
    reply: statement,
  },
  'GET /shops/:shopId/commissions/:barberId/visits': {
    summary: "The statement's visits with price and rate, latest first",
    access: 'formerStaff',
    premium: true,
    query: f.period.safeExtend({ cursor: f.cursor.optional() }),
    reply: f.list(commissionLine),
  },
  'POST /shops/:shopId/commissions/:barberId/rate': {
    summary:
      "Apply a rate to a period's visits that were completed without one",
    access: 'owner',
    premium: true,
    body: f.period.safeExtend({ commissionPct: f.percent }),
    reply: z.object({ visits: z.int() }),
  },
  'POST /shops/:shopId/advances': {
    summary: "Record an advance, to be deducted from the barber's next payout",
    access: 'owner',
    premium: true,
    body: advanceFields.partial({ date: true }).extend({ barberId: f.id }),
    reply: z.object({ id: z.string() }),
  },
  'DELETE /shops/:shopId/advances/:advanceId': {
    summary: 'Void an advance that no payout has absorbed, and its expense',
    access: 'owner',
    premium: true,
  },
  'PUT /shops/:shopId/pix-key': {
    summary: "Save the caller's own Pix key",
    access: 'staff',
    premium: true,
    body: pixKeyFields,
  },
  'DELETE /shops/:shopId/pix-key': {
    summary: "Remove the caller's own Pix key",
    access: 'staff',
    premium: true,
  },
} as const satisfies Calls;

export const commissionErrors = {
  advance_in_future: [422, 'An advance cannot be dated after today.'],
  advance_absorbed: [
    422,
    'A payout has deducted this advance. Undo that payout first.',
  ],
} as const satisfies Errors;
