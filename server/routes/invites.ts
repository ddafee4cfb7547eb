import type { inviteCalls } from '@aprumo/domain/api/invites';
import type { Routes } from '../http/route';
import { tryInviteCode } from '../services/team/invitations';
import {
  inviteBarber,
  renewInvite,
  revokeInvite,
} from '../services/team/invites';
import { acceptInvite } from '../services/team/joining';

export const inviteRoutes: Routes<typeof inviteCalls> = {
  'POST /shops/:shopId/invites': (ctx, { body }) =>
    inviteBarber(ctx, body.displayName),
  'POST /shops/:shopId/barbers/:barberId/invite': (ctx, { params }) =>
    renewInvite(ctx, params.barberId),
  'DELETE /shops/:shopId/barbers/:barberId/invite': (ctx, { params }) =>
    revokeInvite(ctx, params.barberId),
  'GET /invites/:code': (ctx, { params, address }) =>
    tryInviteCode(ctx, params.code, address),
  'POST /invites/:code/accept': {
    runBeforeTransaction: async (ctx, { params, address }) => {
      const invitation = await tryInviteCode(ctx, params.code, address);
      return (tx) => acceptInvite(tx, invitation);
    },
  },
};
