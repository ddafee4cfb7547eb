import type { serviceCalls } from '@aprumo/domain/api/services';
import type { Routes } from '../http/route';
import { addService } from '../services/shops/services';

export const serviceRoutes: Routes<typeof serviceCalls> = {
  'POST /shops/:shopId/services': (ctx, { body }) => addService(ctx, body),
};
