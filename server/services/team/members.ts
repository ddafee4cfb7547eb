import type { Invite } from '@aprumo/domain/api/invites';
import type { TeamBarber } from '@aprumo/domain/api/team';
import { limits } from '@aprumo/domain/limits';
import { toPercent } from '@aprumo/domain/money/commission';
import { tierAt } from '@aprumo/domain/premium';
import { barberStateOf, inviteStateAt } from '@aprumo/domain/team';
import { dayAt } from '@aprumo/domain/zone';
import { and, eq, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { barbers } from '../../models/barbers';
import { invites, type InviteRow } from '../../models/invites';
import { users } from '../../models/users';
import { Refusal } from '../../refusal';
import { photoOf } from '../photos/urls';

export function inviteView(
  { config, shop, now }: StaffContext,
  invite: InviteRow,
): Invite {
  return {
    barberId: invite.barberId,
    code: invite.code,
    url: `${config.publicUrl}/convite/${invite.code}`,
    state: inviteStateAt(invite, now),
    expiresAt: invite.expiresAt.toISOString(),
    expiresOn: dayAt(shop.timezone, invite.expiresAt),
  };
}

async function barbersWhere(
  ctx: StaffContext,
  condition: SQL | undefined,
): Promise<TeamBarber[]> {
  const { db, shop, now } = ctx;
  const rows = await db
    .select({ barber: barbers, invite: invites, phone: users.phone })
    .from(barbers)
    .leftJoin(users, eq(users.id, barbers.userId))
    .leftJoin(
      invites,
      and(eq(invites.barberId, barbers.id), isNull(invites.endedAs)),
    )
    .where(and(eq(barbers.shopId, shop.id), condition))
    .orderBy(barbers.sort);

  const premium = tierAt(shop.premiumUntil, now) === 'premium';
  return rows.map(({ barber, invite, phone }) => ({
    id: barber.id,
    displayName: barber.displayName,
    photo: photoOf(barber.photoFileId),
    phone: barber.leftAt ? null : phone,
    state: barberStateOf(barber),
    active: barber.active,
    isOwner: barber.userId === shop.ownerId,
    commissionPct: premium ? toPercent(barber.commissionBp) : null,
    serviceIds: barber.serviceIds,
    hours: barber.hours,
    invite: invite && inviteView(ctx, invite),
  }));
}

/** Everyone who ever joined, and those whose invite is still open. */
export const loadTeam = (ctx: StaffContext): Promise<TeamBarber[]> =>
  barbersWhere(ctx, or(isNotNull(barbers.joinedAt), isNotNull(invites.code)));

export async function readBarber(
  ctx: StaffContext,
  id: string,
): Promise<TeamBarber> {
  return found(await barbersWhere(ctx, eq(barbers.id, id)));
}

/** Follows a write that adds to the team. An open invite holds its place. */
export async function checkTeamSize(ctx: StaffContext): Promise<void> {
  const team = await loadTeam(ctx);
  const places = team.filter(({ active, invite }) => active || invite);
  if (places.length > limits.activeBarbers)
    throw new Refusal('too_many_barbers');
}
