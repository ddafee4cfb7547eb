import type { waitingListCalls } from '@aprumo/domain/api/waiting-list';
import type { Routes } from '../http/route';
import {
  joinWaitingList,
  leaveWaitingList,
  listEntries,
} from '../services/waiting-list/entries';

export const waitingListRoutes: Routes<typeof waitingListCalls> = {
  'POST /waiting-list': (ctx, { body }) => joinWaitingList(ctx, body),
  'GET /waiting-list': async (ctx) => ({ items: await listEntries(ctx) }),
  'DELETE /waiting-list/:entryId': (ctx, { params }) =>
    leaveWaitingList(ctx, params.entryId),
};
