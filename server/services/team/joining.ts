import type { Me } from '@aprumo/domain/api/auth';
import type { Invitation } from '@aprumo/domain/api/invites';
import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { found } from '../../database/rows';
import { barbers, timeOff, type Barber } from '../../models/barbers';
import { invites } from '../../models/invites';
import { Refusal } from '../../refusal';
import { readMe } from '../auth/me';
import { lockUser } from '../auth/users';
import { applyScheduleChange } from '../schedule/changes';
import { lockShop } from '../shops/access';
import { loadBarber } from './barbers';
import { readInvitation } from './invitations';
import { tellOwner } from './notices';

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
  const invited = await loadBarber(ctx, found(used).barberId);
  const barberId = await takePlace(ctx, invited);
  await tellOwner(ctx, shop, { kind: 'barber_joined', barberId });
  await applyScheduleChange(ctx, shop);
  return readMe(ctx, ctx.user.id);
}
