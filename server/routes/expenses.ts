import type { expenseCalls } from '@aprumo/domain/api/expenses';
import type { Routes } from '../http/route';
import {
  expensesByCategory,
  offeredCategories,
} from '../services/expenses/categories';
import {
  addExpense,
  changeExpense,
  deleteExpense,
} from '../services/expenses/editing';
import {
  changeRepeat,
  repeatsOf,
  stopRepeat,
} from '../services/expenses/repeats';

export const expenseRoutes: Routes<typeof expenseCalls> = {
  'POST /shops/:shopId/expenses': (ctx, { body }) => addExpense(ctx, body),
  'PATCH /shops/:shopId/expenses/:expenseId': (ctx, { params, body }) =>
    changeExpense(ctx, params.expenseId, body),
  'DELETE /shops/:shopId/expenses/:expenseId': (ctx, { params }) =>
    deleteExpense(ctx, params.expenseId),
  'GET /shops/:shopId/expense-categories': async (ctx) => ({
    items: await offeredCategories(ctx),
  }),
  'GET /shops/:shopId/expense-totals': async (ctx, { query }) => ({
    items: await expensesByCategory(ctx, query),
  }),
  'GET /shops/:shopId/expense-repeats': async (ctx) => ({
    items: await repeatsOf(ctx, ctx.shop),
  }),
  'PATCH /shops/:shopId/expense-repeats/:repeatId': (ctx, { params, body }) =>
    changeRepeat(ctx, params.repeatId, body),
  'DELETE /shops/:shopId/expense-repeats/:repeatId': (ctx, { params }) =>
    stopRepeat(ctx, params.repeatId),
};
