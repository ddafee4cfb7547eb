import type { closureCalls } from '@aprumo/domain/api/closures';
import type { Routes } from '../http/route';
import {
  closeDays,
  reopenDays,
  suggestedHolidays,
} from '../services/shops/closures';

export const closureRoutes: Routes<typeof closureCalls> = {
  'GET /shops/:shopId/holidays': async (ctx) => ({
    items: await suggestedHolidays(ctx),
  }),
  'POST /shops/:shopId/closures': async (ctx, { body }) => ({
    affectedVisits: await closeDays(ctx, body),
  }),
  'DELETE /shops/:shopId/closures': (ctx, { query }) => reopenDays(ctx, query),
};
