import type { authCalls } from '@aprumo/domain/api/auth';
import type { Routes } from '../http/route';
import { redeemCode, sendCode } from '../services/auth/codes';
import { readMe, updateMe } from '../services/auth/me';
import { closeSession, openSession } from '../services/auth/sessions';

export const authRoutes: Routes<typeof authCalls> = {
  'GET /auth/channels': ({ adapters }) => ({
    email: true,
    sms: adapters.sms !== null,
  }),
  'POST /auth/codes': {
    runBeforeTransaction: async (ctx, { body, address }) => {
      const sent = await sendCode(ctx, {
        ...body,
        purpose: 'sign-in',
        address,
      });
      return () => sent;
    },
  },
  'POST /auth/sessions': {
    runBeforeTransaction: async (ctx, { body, address }) => {
      await redeemCode(ctx, { ...body, purpose: 'sign-in', address });
      return (tx) => openSession(tx, body.identifier);
    },
  },
  'DELETE /auth/sessions/current': closeSession,
  'GET /me': (ctx) => readMe(ctx, ctx.user.id),
  'PATCH /me': (ctx, { body }) => updateMe(ctx, body),
};
