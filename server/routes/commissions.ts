import type { commissionCalls } from '@aprumo/domain/api/commissions';
import type { Routes } from '../http/route';
import { giveAdvance, voidAdvance } from '../services/commissions/advances';
import { statementLines } from '../services/commissions/lines';
import { saveOwnPixKey } from '../services/commissions/pix-key';
import { rateUnratedVisits } from '../services/commissions/rating';
import { statementOf } from '../services/commissions/statement';
import { listCommissions, unpaidSince } from '../services/commissions/totals';

export const commissionRoutes: Routes<typeof commissionCalls> = {
  'GET /shops/:shopId/commissions': async (ctx, { query }) => ({
    items: await listCommissions(ctx, query),
    unpaidSince: await unpaidSince(ctx, query),
  }),
  'GET /shops/:shopId/commissions/:barberId': (ctx, { params, query }) =>
    statementOf(ctx, params.barberId, query),
  'GET /shops/:shopId/commissions/:barberId/visits': (ctx, { params, query }) =>
    statementLines(ctx, params.barberId, query),
  'POST /shops/:shopId/commissions/:barberId/rate': (ctx, { params, body }) =>
    rateUnratedVisits(ctx, params.barberId, body),
  'POST /shops/:shopId/advances': (ctx, { body }) => giveAdvance(ctx, body),
  'DELETE /shops/:shopId/advances/:advanceId': (ctx, { params }) =>
    voidAdvance(ctx, params.advanceId),
  'PUT /shops/:shopId/pix-key': (ctx, { body }) =>
    saveOwnPixKey(ctx, body.pixKey),
  'DELETE /shops/:shopId/pix-key': (ctx) => saveOwnPixKey(ctx, null),
};
