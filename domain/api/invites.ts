import { z } from 'zod';
import { inviteStates } from '../team';
import { me } from './auth';
import type { Calls, Errors } from './call';
import * as f from './fields';

/** An invite as its owner sees it. */
export const invite = z.object({
  barberId: z.string(),
  code: z.string(),
  url: z.string(),
  state: z.enum(inviteStates),
  expiresAt: z.string(),
  /** The day of `expiresAt` on the shop's wall. */
  expiresOn: z.string(),
});
export type Invite = z.infer<typeof invite>;

/** An invite as whoever holds its code sees it. */
const invitation = z.object({
  code: z.string(),
  state: z.enum(inviteStates),
  shop: z.object({
    id: z.string(),
    name: z.string(),
    address: z.string(),
    cover: f.photo.nullable(),
  }),
});
export type Invitation = z.infer<typeof invitation>;

export const inviteCalls = {
  'POST /shops/:shopId/invites': {
    summary: 'Invite a barber, who is bookable once they accept',
    access: 'owner',
    body: z.object({ displayName: f.name }),
    reply: invite,
  },
  'POST /shops/:shopId/barbers/:barberId/invite': {
    summary: 'Renew an invite: a new code for 7 days, which ends the old one',
    access: 'owner',
    reply: invite,
  },
  'DELETE /shops/:shopId/barbers/:barberId/invite': {
    summary: 'Revoke an invite',
    access: 'owner',
  },
  'GET /invites/:code': {
    summary: 'Which shop a code invites to, and whether it still can',
    access: 'public',
    reply: invitation,
  },
  'POST /invites/:code/accept': {
    summary: "Join the inviting shop's team",
    access: 'user',
    reply: me,
  },
} as const satisfies Calls;

export const inviteErrors = {
  invite_unknown: [404, 'No invite has this code.'],
  invite_used: [422, 'This invite was already used.'],
  invite_expired: [422, 'This invite expired after 7 days.'],
  invite_revoked: [422, 'The shop withdrew this invite.'],
  already_on_team: [422, 'This account is already a barber of this shop.'],
  invite_own_shop: [422, 'An owner joins their own team without an invite.'],
  too_many_invite_tries: [
    429,
    'At most 10 unknown codes are taken from an account in an hour, and 60 from an address.',
  ],
} as const satisfies Errors;
