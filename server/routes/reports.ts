import type { reportCalls } from '@aprumo/domain/api/reports';
import type { Routes } from '../http/route';
import { reportOf } from '../services/reports/report';

export const reportRoutes: Routes<typeof reportCalls> = {
  'GET /shops/:shopId/reports': (ctx, { query }) => reportOf(ctx, query),
};
