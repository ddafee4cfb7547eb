import { DELETED_BARBER } from '@aprumo/domain/account';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context';
import { found } from '../../database/rows';
import { enqueue } from '../../jobs/queue';
import { appointments } from '../../models/appointments';
import { barbers, timeOff, type Barber } from '../../models/barbers';
import { deductions } from '../../models/deductions';
import { expenses } from '../../models/expenses';
import { notices } from '../../models/notices';
import { shopPhotos } from '../../models/photos';
import { sessions } from '../../models/sessions';
import { shops, type Shop } from '../../models/shops';
import { users, type User } from '../../models/users';
import { waitingEntries } from '../../models/waiting-list';
import { Refusal } from '../../refusal';
import { changeVisit } from '../appointments/changes';
import { readMe } from '../auth/me';
import { lockUser } from '../auth/users';
import { discardDraftShop } from '../ownership/closing';
import { applyScheduleChange } from '../schedule/changes';
import { lockShop } from '../shops/access';
import { tellOwner } from '../team/notices';
import { eraseRepliesHolding, eraseRepliesOf } from './stored-replies';

const getIds = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** Matches the user's bookings, and walk-ins recorded under their verified phone. */
const buildUserVisitsFilter = ({ id, provedPhone }: User): SQL | undefined =>
  or(
    eq(appointments.customerId, id),
    provedPhone ? eq(appointments.walkInPhone, provedPhone) : undefined,
  );

/** Locks every shop that references `user`, in id order to avoid deadlocks. */
async function lockRelatedShops(ctx: UserContext, user: User): Promise<Shop[]> {
  const { db } = ctx;
  const relatedShops = await union(
    db
      .select({ id: appointments.shopId })
      .from(appointments)
      .where(buildUserVisitsFilter(user)),
    db
      .select({ id: barbers.shopId })
      .from(barbers)
      .where(eq(barbers.userId, user.id)),
    db.select({ id: shops.id }).from(shops).where(eq(shops.ownerId, user.id)),
  );
  const lockedShops: Shop[] = [];
  for (const id of getIds(relatedShops).sort())
    lockedShops.push(await lockShop(ctx, id));
  return lockedShops;
}

/** Returns the ids of the visits. Their amounts stay. */
async function anonymiseCustomer(
  ctx: UserContext,
  user: User,
  lockedShops: Shop[],
): Promise<string[]> {
  const visits = await ctx.db
    .update(appointments)
    .set({
      anonymised: true,
      walkInName: null,
      walkInPhone: null,
      guestName: null,
      note: null,
    })
    .where(buildUserVisitsFilter(user))
    .returning();
  for (const before of visits) {
    if (before.status !== 'booked' || before.start <= ctx.now) continue;
    const shop = found(lockedShops.filter(({ id }) => id === before.shopId));
    await changeVisit(
      ctx,
      { kind: 'cancelled', shop, role: 'customer', before },
      { status: 'cancelled', cancelledBy: 'customer' },
    );
  }
  return getIds(visits);
}

/** Returns the memberships. Their totals and payouts stay. */
async function anonymiseBarber(
  ctx: UserContext,
  lockedShops: Shop[],
): Promise<Barber[]> {
  const { db, user, now } = ctx;
  const { membership } = await readMe(ctx, user.id);
  const memberships = await db
    .update(barbers)
    .set({
      displayName: DELETED_BARBER,
      photoFileId: null,
      pixKey: null,
      active: false,
      leftAt: now,
    })
    .where(eq(barbers.userId, user.id))
    .returning();
  const ids = getIds(memberships);
  await db.delete(timeOff).where(inArray(timeOff.barberId, ids));
  for (const table of [deductions, expenses]) {
    await db
      .update(table)
      .set({ note: null })
      .where(
        and(
          inArray(table.shopId, getIds(lockedShops)),
          inArray(table.barberId, ids),
        ),
      );
  }
  for (const shop of lockedShops) {
    if (membership?.active && membership.shop.id === shop.id) {
      const { barberId } = membership;
      await tellOwner(ctx, shop, { kind: 'barber_left', barberId });
    }
    if (memberships.some(({ shopId }) => shopId === shop.id)) {
      await applyScheduleChange(ctx, shop);
      await enqueue(ctx, 'sweepPhotos', { shopId: shop.id });
    }
  }
  return memberships;
}

/** A closed shop keeps only its name, for its customers' history. Its address may be the owner's home. */
async function anonymiseClosedShops(ctx: UserContext): Promise<void> {
  await discardDraftShop(ctx);
  const closed = await ctx.db
    .update(shops)
    .set({
      phone: null,
      description: '',
      address: '',
      district: '',
      lat: null,
      lng: null,
      coverFileId: null,
    })
    .where(eq(shops.ownerId, ctx.user.id))
    .returning({ id: shops.id });
  for (const { id: shopId } of closed) {
    await ctx.db.delete(shopPhotos).where(eq(shopPhotos.shopId, shopId));
    await enqueue(ctx, 'sweepPhotos', { shopId });
  }
}

/** Erases all personal data of the caller. The `purgeAccounts` job deletes the row later. */
export async function deleteAccount(ctx: UserContext): Promise<void> {
  const { db, now } = ctx;
  const user = await lockUser(ctx);
  const lockedShops = await lockRelatedShops(ctx, user);
  const ownedShops = lockedShops.filter(({ ownerId }) => ownerId === user.id);
  if (ownedShops.some(({ published }) => published)) {
    throw new Refusal('shop_still_open');
  }

  const visitIds = await anonymiseCustomer(ctx, user, lockedShops);
  const memberships = await anonymiseBarber(ctx, lockedShops);
  await anonymiseClosedShops(ctx);
  await eraseRepliesOf(ctx, user.id);
  await eraseRepliesHolding(
    ctx,
    [...visitIds, ...getIds(memberships), user.phone, user.provedPhone],
    {
      staffOf: getIds(lockedShops),
      customersOf: [
        ...getIds(ownedShops),
        ...memberships.map(({ shopId }) => shopId),
      ],
    },
  );
  for (const table of [sessions, notices, waitingEntries]) {
    await db.delete(table).where(eq(table.userId, user.id));
  }
  await db
    .update(users)
    .set({
      name: null,
      phone: null,
      provedPhone: null,
      email: null,
      pushToken: null,
      deletionRequestedAt: now,
    })
    .where(eq(users.id, user.id));
}
