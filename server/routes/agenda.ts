import type { agendaCalls } from '@aprumo/domain/api/agenda';
import type { Routes } from '../http/route';
import { dayAgenda } from '../services/agenda/day';
import { historyPage, historyTotals } from '../services/agenda/history';
import { visitRecord } from '../services/agenda/visit-record';
import { pastWalkIns } from '../services/agenda/walk-ins';

export const agendaRoutes: Routes<typeof agendaCalls> = {
  'GET /shops/:shopId/appointments': (ctx, { query }) =>
    dayAgenda(ctx, query.date),
  'GET /shops/:shopId/appointments/:appointmentId': (ctx, { params }) =>
    visitRecord(ctx, params.appointmentId),
  'GET /shops/:shopId/walk-ins': async (ctx, { query }) => ({
    items: await pastWalkIns(ctx, query.q),
  }),
  'GET /shops/:shopId/history': (ctx, { query }) => historyPage(ctx, query),
  'GET /shops/:shopId/history/totals': (ctx, { query }) =>
    historyTotals(ctx, query),
};
