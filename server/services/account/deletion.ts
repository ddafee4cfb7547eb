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
import { lockUser } from '../auth/users';
import { dropDraft } from '../ownership/closing';
import { scheduleChanged } from '../schedule/changes';
import { lockShop } from '../shops/access';
import { eraseRepliesHolding, eraseRepliesOf } from './stored-replies';

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** Their own bookings, and the walk-ins entered under the phone that they proved. */
const visitsOf = ({ id, provedPhone }: User): SQL | undefined =>
  or(
    eq(appointments.customerId, id),
    provedPhone ? eq(appointments.walkInPhone, provedPhone) : undefined,
  );

/** Locks every shop that knows the person, always in the same order. */
async function lockTheirShops(ctx: UserContext, user: User): Promise<Shop[]> {
  const { db } = ctx;
  const known = await union(
    db
      .select({ id: appointments.shopId })
      .from(appointments)
      .where(visitsOf(user)),
    db
      .select({ id: barbers.shopId })
      .from(barbers)
      .where(eq(barbers.userId, user.id)),
    db.select({ id: shops.id }).from(shops).where(eq(shops.ownerId, user.id)),
  );
  const locked: Shop[] = [];
  for (const id of idsOf(known).sort()) locked.push(await lockShop(ctx, id));
  return locked;
}

/** Returns the ids of the visits. Their amounts stay. */
async function forgetCustomer(
  ctx: UserContext,
  user: User,
  locked: Shop[],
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
    .where(visitsOf(user))
    .returning();
  for (const before of visits) {
    if (before.status !== 'booked' || before.start <= ctx.now) continue;
    const shop = found(locked.filter(({ id }) => id === before.shopId));
    await changeVisit(
      ctx,
      { kind: 'cancelled', shop, role: 'customer', before },
      { status: 'cancelled', cancelledBy: 'customer' },
    );
  }
  return idsOf(visits);
}

/** Returns the memberships. Their totals and payouts stay. */
async function forgetBarber(
  ctx: UserContext,
  locked: Shop[],
): Promise<Barber[]> {
  const { db, user, now } = ctx;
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
  const ids = idsOf(memberships);
  await db.delete(timeOff).where(inArray(timeOff.barberId, ids));
  for (const table of [deductions, expenses]) {
    await db
      .update(table)
      .set({ note: null })
      .where(
        and(inArray(table.shopId, idsOf(locked)), inArray(table.barberId, ids)),
      );
  }
  for (const shop of locked) {
    if (memberships.some(({ shopId }) => shopId === shop.id)) {
      await scheduleChanged(ctx, shop);
      await enqueue(ctx, 'sweepPhotos', { shopId: shop.id });
    }
  }
  return memberships;
}

/** A closed shop keeps only its name, for its customers' history: it may have been a home. */
async function forgetOwner(ctx: UserContext): Promise<void> {
  await dropDraft(ctx);
  const closed = await ctx.db
    .update(shops)
    .set({
      phone: null,
      description: '',
      address: '',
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

/** Leaves nothing that names the person. A job then removes their empty row. */
export async function deleteAccount(ctx: UserContext): Promise<void> {
  const { db, now } = ctx;
  const user = await lockUser(ctx);
  const locked = await lockTheirShops(ctx, user);
  const owned = locked.filter(({ ownerId }) => ownerId === user.id);
  if (owned.some(({ published }) => published)) {
    throw new Refusal('shop_still_open');
  }

  const visitIds = await forgetCustomer(ctx, user, locked);
  const memberships = await forgetBarber(ctx, locked);
  await forgetOwner(ctx);
  await eraseRepliesOf(ctx, user.id);
  await eraseRepliesHolding(
    ctx,
    [...visitIds, ...idsOf(memberships), user.phone, user.provedPhone],
    {
      staffOf: idsOf(locked),
      customersOf: [
        ...idsOf(owned),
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
