import { z } from 'zod';
import { limits } from '../limits';
import { expenseKinds } from '../money/expenses';
import { paymentMethods } from '../visit';
import type { Calls, Errors } from './call';
import * as f from './fields';

const spending = z.object({
  id: z.string(),
  amountCents: z.int(),
  category: z.string(),
  note: z.string().nullable(),
  paymentMethod: z.enum(paymentMethods).nullable(),
});

export const expense = spending.extend({
  kind: z.enum(expenseKinds),
  date: z.string(),
  /** The monthly expense that posted it, while that goes on. */
  repeatId: z.string().nullable(),
  payoutId: z.string().nullable(),
  /** Who was paid, for a payout or an advance. */
  barberId: z.string().nullable(),
  barberName: z.string().nullable(),
});
export type Expense = z.infer<typeof expense>;

const expenseRepeat = spending.extend({
  dayOfMonth: z.int(),
  nextDate: z.string(),
});
export type ExpenseRepeat = z.infer<typeof expenseRepeat>;

export const categoryTotal = z.object({
  category: z.string(),
  amountCents: z.int(),
});
export type CategoryTotal = z.infer<typeof categoryTotal>;

export const expenseFields = z.object({
  amountCents: f
    .cents(limits.expenseCents)
    .refine((cents) => cents > 0, f.problem('money_zero')),
  category: f.name,
  date: f.day,
  note: f.clearable(f.note),
  paymentMethod: z.enum(paymentMethods).nullish(),
});

const repeatFields = expenseFields
  .omit({ date: true })
  .extend({ dayOfMonth: z.int().min(1).max(31) });

export const expenseCalls = {
  'POST /shops/:shopId/expenses': {
    summary:
      'Record an expense; a monthly one comes again on that day of each later month',
    access: 'owner',
    premium: true,
    body: expenseFields.extend({ monthly: z.boolean().optional() }),
    reply: expense,
  },
  'PATCH /shops/:shopId/expenses/:expenseId': {
    summary: 'Change one expense',
    access: 'owner',
    premium: true,
    body: expenseFields.partial(),
    reply: expense,
  },
  'DELETE /shops/:shopId/expenses/:expenseId': {
    summary: 'Delete one expense',
    access: 'owner',
    premium: true,
  },
  'GET /shops/:shopId/expense-categories': {
    summary: "The usual categories, then the shop's own most recent ones",
    access: 'owner',
    premium: true,
    reply: f.list(z.string()),
  },
  'GET /shops/:shopId/expense-totals': {
    summary: "A period's expenses by category, largest first",
    access: 'owner',
    premium: true,
    query: f.period,
    reply: f.list(categoryTotal),
  },
  'GET /shops/:shopId/expense-repeats': {
    summary: 'The monthly expenses, next due first',
    access: 'owner',
    premium: true,
    reply: f.list(expenseRepeat),
  },
  'PATCH /shops/:shopId/expense-repeats/:repeatId': {
    summary: 'Change a monthly expense from its next posting on',
    access: 'owner',
    premium: true,
    body: repeatFields.partial(),
  },
  'DELETE /shops/:shopId/expense-repeats/:repeatId': {
    summary: 'Stop a monthly expense; what it has posted stays',
    access: 'owner',
    premium: true,
  },
} as const satisfies Calls;

export const expenseErrors = {
  expense_linked: [
    422,
    'This expense changes only through its payout or advance.',
  ],
  repeat_too_old: [422, 'A monthly expense starts at most 366 days ago.'],
  too_many_repeats: [422, 'A shop has at most 50 monthly expenses.'],
} as const satisfies Errors;
