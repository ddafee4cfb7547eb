import type { teamCalls } from '@aprumo/domain/api/team';
import type { Routes } from '../http/route';
import {
  leaveTeam,
  startCutting,
  updateBarber,
} from '../services/team/editing';
import {
  addTimeOff,
  comingTimeOff,
  removeTimeOff,
} from '../services/team/time-off';
import { teamToday } from '../services/team/today';

export const teamRoutes: Routes<typeof teamCalls> = {
  'GET /shops/:shopId/barbers': async (ctx) => ({
    items: await teamToday(ctx),
  }),
  'PATCH /shops/:shopId/barbers/:barberId': (ctx, { params, body }) =>
    updateBarber(ctx, params.barberId, body),
  'POST /shops/:shopId/owner-chair': startCutting,
  'POST /shops/:shopId/leave': async (ctx) => ({
    affectedVisits: await leaveTeam(ctx),
  }),
  'GET /shops/:shopId/barbers/:barberId/time-off': async (ctx, { params }) => ({
    items: await comingTimeOff(ctx, params.barberId),
  }),
  'POST /shops/:shopId/barbers/:barberId/time-off': (ctx, { params, body }) =>
    addTimeOff(ctx, params.barberId, body),
  'DELETE /shops/:shopId/time-off/:timeOffId': (ctx, { params }) =>
    removeTimeOff(ctx, params.timeOffId),
};
