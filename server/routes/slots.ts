import type { slotCalls } from '@aprumo/domain/api/slots';
import type { Routes } from '../http/route';
import { listMoveTimes } from '../services/appointments/moving';
import { daySlots, shopAvailability } from '../services/schedule/slots';

export const slotRoutes: Routes<typeof slotCalls> = {
  'GET /shops/:shopId/slots': async (ctx, { params, query }) => ({
    items: await daySlots(ctx, params.shopId, query),
  }),
  'GET /shops/:shopId/availability': (ctx, { params, query }) =>
    shopAvailability(ctx, params.shopId, query),
  'GET /appointments/:appointmentId/availability': (ctx, { params, query }) =>
    listMoveTimes(ctx, params.appointmentId, query.barberId),
};
