import type { billingCalls } from '@aprumo/domain/api/billing';
import type { Routes } from '../http/route';
import { readPlan } from '../services/billing/plan';
import { takeNotification, takeReceipt } from '../services/billing/receipts';

const nothingMore = (): Promise<void> => Promise.resolve();

export const billingRoutes: Routes<typeof billingCalls> = {
  'GET /shops/:shopId/plan': readPlan,
  'POST /shops/:shopId/receipts': {
    runBeforeTransaction: async (ctx, { body }) => {
      await takeReceipt(ctx, body);
      return readPlan;
    },
  },
  'POST /store-notifications/apple': {
    runBeforeTransaction: async (ctx, { body }) => {
      await takeNotification(ctx, 'apple', { payload: body.signedPayload });
      return nothingMore;
    },
  },
  'POST /store-notifications/google': {
    runBeforeTransaction: async (ctx, { body, authorization }) => {
      const payload = body.message.data;
      await takeNotification(ctx, 'google', { payload, authorization });
      return nothingMore;
    },
  },
};
