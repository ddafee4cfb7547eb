import type { serviceCalls } from '@aprumo/domain/api/services';
import type { Routes } from '../http/route';
import {
  addService,
  listServices,
  updateService,
} from '../services/shops/services';

export const serviceRoutes: Routes<typeof serviceCalls> = {
  'GET /shops/:shopId/services': async (ctx) => ({
    items: await listServices(ctx),
  }),
  'POST /shops/:shopId/services': (ctx, { body }) => addService(ctx, body),
  'PATCH /shops/:shopId/services/:serviceId': (ctx, { params, body }) =>
    updateService(ctx, params.serviceId, body),
};
