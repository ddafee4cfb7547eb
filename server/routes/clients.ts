import type { clientCalls } from '@aprumo/domain/api/clients';
import type { Routes } from '../http/route';
import {
  clientVisits,
  listClients,
  readClient,
} from '../services/clients/clients';

export const clientRoutes: Routes<typeof clientCalls> = {
  'GET /shops/:shopId/clients': (ctx, { query }) => listClients(ctx, query),
  'GET /shops/:shopId/clients/:clientId': (ctx, { params }) =>
    readClient(ctx, params.clientId),
  'GET /shops/:shopId/clients/:clientId/visits': (ctx, { params, query }) =>
    clientVisits(ctx, params.clientId, query.cursor),
};
