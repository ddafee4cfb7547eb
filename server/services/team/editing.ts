import type { TeamBarber } from '@aprumo/domain/api/team';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { toBp } from '@aprumo/domain/money/commission';
import { barberStateOf } from '@aprumo/domain/team';
import { and, eq, inArray } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { barbers, type Barber } from '../../models/barbers';
import { services } from '../../models/services';
import { Refusal } from '../../refusal';
import { notify } from '../notices/notify';
import { applyScheduleChange } from '../schedule/changes';
import { requirePremium } from '../shops/access';
import { reachBarber } from './barbers';
import { checkTeamSize, readBarber } from './members';
import { tellOwner } from './notices';
import { seatOwner } from './owner-chair';

type Update = 'PATCH /shops/:shopId/barbers/:barberId';

async function checkCanReactivate(
  { db }: StaffContext,
  barber: Barber,
): Promise<void> {
  if (barberStateOf(barber) !== 'inactive' || !barber.userId)
    throw new Refusal('barber_needs_invite');
  const elsewhere = await db.$count(
    barbers,
    and(eq(barbers.userId, barber.userId), eq(barbers.active, true)),
  );
  if (elsewhere > 0) throw new Refusal('barber_elsewhere');
}

async function checkOwnServices(
  { db, shop }: StaffContext,
  ids: string[],
): Promise<void> {
  const own = await db.$count(
    services,
    and(eq(services.shopId, shop.id), inArray(services.id, ids)),
  );
  if (own < new Set(ids).size) throw new Refusal('not_found');
}

export async function updateBarber(
  ctx: StaffContext,
  id: string,
  { commissionPct, ...changes }: Read<Update, 'body'>,
): Promise<Reply<Update>> {
  const barber = await reachBarber(ctx, id);
  const reactivating = changes.active && !barber.active;
  if (commissionPct !== undefined) requirePremium(ctx, ctx.shop);
  if (reactivating) await checkCanReactivate(ctx, barber);
  if (changes.serviceIds) await checkOwnServices(ctx, changes.serviceIds);

  await ctx.db
    .update(barbers)
    .set({
      ...changes,
      commissionBp:
        commissionPct === undefined ? barber.commissionBp : toBp(commissionPct),
    })
    .where(eq(barbers.id, id));
  if (reactivating) await checkTeamSize(ctx);
  if (changes.active === !barber.active) {
    await notify(ctx, {
      userId: barber.userId,
      audience: 'barber',
      kind: reactivating ? 'barber_reactivated' : 'barber_deactivated',
      shopId: barber.shopId,
    });
  }

  const rescheduled = ['active', 'hours', 'serviceIds'].some(
    (field) => field in changes,
  );
  const affectedVisits = rescheduled
    ? await applyScheduleChange(ctx, ctx.shop)
    : 0;
  return { ...(await readBarber(ctx, id)), affectedVisits };
}

export async function startCutting(ctx: StaffContext): Promise<TeamBarber> {
  const { id } = await seatOwner(ctx);
  await checkTeamSize(ctx);
  await applyScheduleChange(ctx, ctx.shop);
  return readBarber(ctx, id);
}

/** Returns how many visits the caller's leaving flagged. */
export async function leaveTeam(ctx: StaffContext): Promise<number> {
  const { barberId, role } = ctx.staff;
  if (!barberId) throw new Refusal('not_found');
  // An owner only stops cutting, and needs no invite to start again.
  await ctx.db
    .update(barbers)
    .set({ active: false, leftAt: role === 'owner' ? null : ctx.now })
    .where(eq(barbers.id, barberId));
  await tellOwner(ctx, ctx.shop, { kind: 'barber_left', barberId });
  return applyScheduleChange(ctx, ctx.shop);
}
