import type { Me } from '@aprumo/domain/api/auth';
import type { Invitation } from '@aprumo/domain/api/invites';
import { inviteStateAt } from '@aprumo/domain/team';
import { parseInviteCode } from '@aprumo/domain/typed/invite-code';
import { and, eq } from 'drizzle-orm';
import type { Context, UserContext } from '../../context';
import { found } from '../../database/rows';
import { barbers, timeOff, type Barber } from '../../models/barbers';
import { invites } from '../../models/invites';
import { shops } from '../../models/shops';
import { Refusal } from '../../refusal';
import { lockUser, readMe } from '../auth/me';
import { refund, spend, type RateLimit } from '../auth/rate-limits';
import { photoOf } from '../photos/urls';
import { scheduleChanged } from '../schedule/changes';
import { lockShop } from '../shops/access';
import { tellOwner } from './notices';

const misses = { hours: 1, refusal: 'too_many_invite_tries' } as const;
const BY_ADDRESS = { ...misses, name: 'invite-address', points: 60 };
const BY_ACCOUNT = { ...misses, name: 'invite-account', points: 10 };

async function readInvitation(
  { db, now }: Context,
  typed: string,
): Promise<Invitation> {
  const code = parseInviteCode(typed);
  if (!code.ok) throw new Refusal('invite_unknown');
  const [row] = await db
    .select({ invite: invites, shop: shops })
    .from(invites)
    .innerJoin(barbers, eq(barbers.id, invites.barberId))
    .innerJoin(shops, eq(shops.id, barbers.shopId))
    .where(eq(invites.code, code.value));
  if (!row) throw new Refusal('invite_unknown');

  const { invite, shop } = row;
  return {
    code: invite.code,
    state: shop.closedAt ? 'revoked' : inviteStateAt(invite, now),
    shop: {
      id: shop.id,
      name: shop.name,
      address: shop.address,
      cover: photoOf(shop.coverFileId),
    },
  };
}

/**
 * Looks a code up for whoever sent it. Each try is counted before it is judged,
 * so parallel guesses gain nothing, and a real code gets its count back.
 */
export async function tryInviteCode(
  ctx: Context | UserContext,
  code: string,
  address: string,
): Promise<Invitation> {
  const counts: [RateLimit, string][] = [];
  if (ctx.config.limitByAddress) counts.push([BY_ADDRESS, address]);
  if ('user' in ctx) counts.push([BY_ACCOUNT, ctx.user.id]);

  for (const [limit, key] of counts) await spend(ctx, limit, key);
  const invitation = await readInvitation(ctx, code);
  for (const [limit, key] of counts) await refund(ctx, limit, key);
  return invitation;
}

/**
 * A returning barber gets their old membership back, with its history and
 * money, and with whatever the owner set up on the invite. Returns its id.
 */
async function takePlace(
  { db, user, now }: UserContext,
  invited: Barber,
): Promise<string> {
  const [returning] = await db
    .update(barbers)
    .set({
      active: true,
      leftAt: null,
      displayName: invited.displayName,
      photoFileId: invited.photoFileId ?? undefined,
      commissionBp: invited.commissionBp ?? undefined,
      serviceIds: invited.serviceIds ?? undefined,
      hours: invited.hours ?? undefined,
    })
    .where(and(eq(barbers.shopId, invited.shopId), eq(barbers.userId, user.id)))
    .returning({ id: barbers.id });

  if (returning) {
    await db
      .update(timeOff)
      .set({ barberId: returning.id })
      .where(eq(timeOff.barberId, invited.id));
  }
  await db
    .update(barbers)
    .set(
      returning
        ? // The unused place keeps nothing that deleting the account would miss.
          { displayName: '', photoFileId: null }
        : { userId: user.id, active: true, joinedAt: now },
    )
    .where(eq(barbers.id, invited.id));
  return (returning ?? invited).id;
}

export async function acceptInvite(
  ctx: UserContext,
  invitation: Invitation,
): Promise<Me> {
  await lockUser(ctx);
  const shop = await lockShop(ctx, invitation.shop.id);
  const { code, state } = await readInvitation(ctx, invitation.code);
  if (state !== 'pending') throw new Refusal(`invite_${state}`);
  if (shop.ownerId === ctx.user.id) throw new Refusal('invite_own_shop');
  const { membership } = await readMe(ctx, ctx.user.id);
  if (membership?.active) {
    const here = membership.shop.id === shop.id;
    throw new Refusal(here ? 'already_on_team' : 'already_barber');
  }

  const used = await ctx.db
    .update(invites)
    .set({ endedAs: 'used' })
    .where(eq(invites.code, code))
    .returning();
  const invited = await ctx.db
    .select()
    .from(barbers)
    .where(eq(barbers.id, found(used).barberId));
  const barberId = await takePlace(ctx, found(invited));
  await tellOwner(ctx, shop, { kind: 'barber_joined', barberId });
  await scheduleChanged(ctx, shop);
  return readMe(ctx, ctx.user.id);
}
