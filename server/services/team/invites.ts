import { randomInt } from 'node:crypto';
import type { Invite } from '@aprumo/domain/api/invites';
import { limits } from '@aprumo/domain/limits';
import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
} from '@aprumo/domain/typed/invite-code';
import { addHours } from 'date-fns/addHours';
import { and, eq, isNull } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { barbers } from '../../models/barbers';
import { invites } from '../../models/invites';
import { Refusal } from '../../refusal';
import { reachBarber } from './barbers';
import { checkTeamSize, inviteView } from './members';

const randomCode = (): string =>
  Array.from({ length: INVITE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join('');

async function issueInvite(
  ctx: StaffContext,
  barberId: string,
): Promise<Invite> {
  const issued = await ctx.db
    .insert(invites)
    .values({
      code: randomCode(),
      barberId,
      expiresAt: addHours(ctx.now, limits.inviteLifeDays * 24),
    })
    .returning();
  await checkTeamSize(ctx);
  return inviteView(ctx, found(issued));
}

export async function inviteBarber(
  ctx: StaffContext,
  displayName: string,
): Promise<Invite> {
  const invited = await ctx.db
    .insert(barbers)
    .values({ shopId: ctx.shop.id, displayName, active: false })
    .returning();
  return issueInvite(ctx, found(invited).id);
}

export async function revokeInvite(
  ctx: StaffContext,
  barberId: string,
): Promise<void> {
  const barber = await reachBarber(ctx, barberId);
  // A returning barber resumes their old membership, so this one has no `joinedAt`.
  const usedInviteCount = await ctx.db.$count(
    invites,
    and(eq(invites.barberId, barberId), eq(invites.endedAs, 'used')),
  );
  if (barber.joinedAt || usedInviteCount > 0) throw new Refusal('invite_used');
  await ctx.db
    .update(invites)
    .set({ endedAs: 'revoked' })
    .where(and(eq(invites.barberId, barberId), isNull(invites.endedAs)));
}

export async function renewInvite(
  ctx: StaffContext,
  barberId: string,
): Promise<Invite> {
  await revokeInvite(ctx, barberId);
  return issueInvite(ctx, barberId);
}
