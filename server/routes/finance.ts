import type { financeCalls } from '@aprumo/domain/api/finance';
import type { Routes } from '../http/route';
import { ledgerPage, ledgerTotals } from '../services/finance/ledger';
import { spreadsheetOf } from '../services/finance/spreadsheets';
import { financeOf } from '../services/finance/summary';

export const financeRoutes: Routes<typeof financeCalls> = {
  'GET /shops/:shopId/finance': (ctx, { query }) => financeOf(ctx, query),
  'GET /shops/:shopId/ledger': (ctx, { query }) => ledgerPage(ctx, query),
  'GET /shops/:shopId/ledger/totals': (ctx, { query }) =>
    ledgerTotals(ctx, query),
  'GET /shops/:shopId/spreadsheet': (ctx, { query }) =>
    spreadsheetOf(ctx, query),
};
