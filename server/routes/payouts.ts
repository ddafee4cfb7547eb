import type { payoutCalls } from '@aprumo/domain/api/payouts';
import type { Routes } from '../http/route';
import { payBarber, undoPayout } from '../services/commissions/paying';
import { payoutHistory, receiptOf } from '../services/commissions/payouts';

export const payoutRoutes: Routes<typeof payoutCalls> = {
  'POST /shops/:shopId/payouts': (ctx, { body }) => payBarber(ctx, body),
  'GET /shops/:shopId/payouts': (ctx, { query }) => payoutHistory(ctx, query),
  'GET /shops/:shopId/payouts/:payoutId': (ctx, { params }) =>
    receiptOf(ctx, params.payoutId),
  'POST /shops/:shopId/payouts/:payoutId/undo': (ctx, { params }) =>
    undoPayout(ctx, params.payoutId),
};
