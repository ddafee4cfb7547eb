import type { Me } from '@aprumo/domain/api/auth';
import type { Transfer } from '@aprumo/domain/api/ownership';
import { limits } from '@aprumo/domain/limits';
import { dayAt } from '@aprumo/domain/zone';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { barbers } from '../../models/barbers';
import { shops } from '../../models/shops';
import { transfers } from '../../models/transfers';
import { users } from '../../models/users';
import { Refusal } from '../../refusal';
import { eraseRepliesHolding, eraseRepliesOf } from '../account/stored-replies';
import { readMe } from '../auth/me';
import { loadUser } from '../auth/users';
import { notify } from '../notices/notify';
import { reachBarber } from '../team/barbers';
import { deleteOwnerNotices, discardDraftShop } from './closing';

export async function readTransfer({
  db,
  shop,
  staff,
  user,
  now,
}: StaffContext): Promise<Transfer> {
  const [row] = await db
    .select({
      barberId: barbers.id,
      barberName: barbers.displayName,
      expiresAt: transfers.expiresAt,
    })
    .from(transfers)
    .innerJoin(barbers, eq(barbers.id, transfers.barberId))
    .where(
      and(
        eq(transfers.shopId, shop.id),
        gt(transfers.expiresAt, now),
        eq(barbers.active, true),
        staff.role === 'owner' ? undefined : eq(barbers.userId, user.id),
      ),
    );
  if (!row) return { offer: null };
  const { expiresAt, ...barber } = row;
  return { offer: { ...barber, expiresOn: dayAt(shop.timezone, expiresAt) } };
}

export async function offerTransfer(
  ctx: StaffContext,
  barberId: string,
): Promise<Transfer> {
  const barber = await reachBarber(ctx, barberId);
  if (!barber.active || barber.userId === ctx.user.id) {
    throw new Refusal('transfer_needs_barber');
  }
  const offer = {
    barberId,
    expiresAt: addDays(ctx.now, limits.transferLifeDays),
  };
  await ctx.db
    .insert(transfers)
    .values({ shopId: ctx.shop.id, ...offer })
    .onConflictDoUpdate({ target: transfers.shopId, set: offer });
  await notify(ctx, {
    userId: barber.userId,
    audience: 'barber',
    kind: 'transfer_offered',
    shopId: ctx.shop.id,
  });
  return readTransfer(ctx);
}

/** Ends the offer, if it is the caller's to end. */
export async function dropTransfer(ctx: StaffContext): Promise<void> {
  const { offer } = await readTransfer(ctx);
  if (!offer) throw new Refusal('not_found');
  await ctx.db.delete(transfers).where(eq(transfers.shopId, ctx.shop.id));
}

/** The former owner keeps their barber membership, if any, and loses all other access. */
export async function acceptTransfer(ctx: StaffContext): Promise<Me> {
  const { db, shop, user } = ctx;
  if (ctx.staff.role === 'owner') throw new Refusal('not_found');
  await dropTransfer(ctx);
  await discardDraftShop(ctx);
  await deleteOwnerNotices(ctx, shop);

  // A shop that lists the former owner's phone switches to the new owner's.
  const usesOwnerPhone = await db.$count(
    users,
    sql`${users.id} = ${shop.ownerId} and ${shop.phone} in (${users.phone}, ${users.provedPhone})`,
  );
  const { phone } = usesOwnerPhone ? await loadUser(ctx, user.id) : shop;
  await db
    .update(shops)
    .set({ ownerId: user.id, phone })
    .where(eq(shops.id, shop.id));
  await notify(ctx, {
    userId: shop.ownerId,
    audience: 'customer',
    kind: 'transfer_accepted',
    shopId: shop.id,
    barberId: ctx.staff.barberId,
  });
  // `deleteAccount` finds stored replies through shop ownership, which ends here.
  if (shop.ownerId) await eraseRepliesOf(ctx, shop.ownerId);
  if (usesOwnerPhone) {
    await eraseRepliesHolding(ctx, [shop.phone], {
      staffOf: [shop.id],
      customersOf: [shop.id],
    });
  }
  return readMe(ctx, user.id);
}
