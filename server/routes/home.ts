import type { homeCalls } from '@aprumo/domain/api/home';
import type { Routes } from '../http/route';
import { isLeftOpen } from '../services/appointments/conditions';
import { latestVisits } from '../services/appointments/staff-list';
import { ownerHome } from '../services/home/home';
import { flaggedVisits, reassignAll } from '../services/team/reassigning';

export const homeRoutes: Routes<typeof homeCalls> = {
  'GET /shops/:shopId/home': ownerHome,
  'GET /shops/:shopId/open-visits': (ctx, { query }) =>
    latestVisits(ctx, isLeftOpen(ctx), query.cursor),
  'GET /shops/:shopId/flagged-visits': (ctx, { query }) =>
    flaggedVisits(ctx, query.cursor),
  'POST /shops/:shopId/flagged-visits/reassign': reassignAll,
};
