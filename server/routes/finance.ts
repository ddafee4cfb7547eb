import type { financeCalls } from '@aprumo/domain/api/finance';
import type { Routes } from '../http/route';
import { ledgerPage, ledgerTotals } from '../services/finance/ledger';
import { spreadsheetOf } from '../services/finance/spreadsheets';
import { getFinanceSummary } from '../services/finance/summary';

export const financeRoutes: Routes<typeof financeCalls> = {
  'GET /shops/:shopId/finance': (ctx, { query }) =>
    getFinanceSummary(ctx, query),
  'GET /shops/:shopId/ledger': (ctx, { query }) => ledgerPage(ctx, query),
  'GET /shops/:shopId/ledger/totals': (ctx, { query }) =>
    ledgerTotals(ctx, query),
  'GET /shops/:shopId/spreadsheet': (ctx, { query }) =>
    spreadsheetOf(ctx, query),
};
