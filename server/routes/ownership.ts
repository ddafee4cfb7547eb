import type { ownershipCalls } from '@aprumo/domain/api/ownership';
import type { Routes } from '../http/route';
import { requireRecentSignIn } from '../services/auth/identifiers';
import { closeShop } from '../services/ownership/closing';
import {
  acceptTransfer,
  dropTransfer,
  offerTransfer,
  readTransfer,
} from '../services/ownership/transfer';

export const ownershipRoutes: Routes<typeof ownershipCalls> = {
  'POST /shops/:shopId/close': async (ctx) => {
    requireRecentSignIn(ctx);
    return { cancelledVisits: await closeShop(ctx, ctx.shop) };
  },
  'GET /shops/:shopId/transfer': readTransfer,
  'PUT /shops/:shopId/transfer': (ctx, { body }) => {
    requireRecentSignIn(ctx);
    return offerTransfer(ctx, body.barberId);
  },
  'DELETE /shops/:shopId/transfer': dropTransfer,
  'POST /shops/:shopId/transfer/accept': acceptTransfer,
};
