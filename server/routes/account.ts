import type { accountCalls } from '@aprumo/domain/api/account';
import type { Routes } from '../http/route';
import { deleteAccount } from '../services/account/deletion';
import { exportAccount } from '../services/account/export';
import { redeemCode, sendCode } from '../services/auth/codes';
import {
  requireRecentSignIn,
  setIdentifier,
} from '../services/auth/identifiers';

export const accountRoutes: Routes<typeof accountCalls> = {
  'POST /me/identifiers/codes': {
    runBeforeTransaction: async (ctx, { body, address }) => {
      requireRecentSignIn(ctx);
      const purpose = `prove:${ctx.user.id}` as const;
      const sent = await sendCode(ctx, { ...body, purpose, address });
      return () => sent;
    },
  },
  'POST /me/identifiers': {
    runBeforeTransaction: async (ctx, { body, address }) => {
      requireRecentSignIn(ctx);
      const purpose = `prove:${ctx.user.id}` as const;
      await redeemCode(ctx, { ...body, purpose, address });
      return (tx) => setIdentifier(tx, body.identifier);
    },
  },
  'GET /me/export': exportAccount,
  'POST /me/deletion': deleteAccount,
};
