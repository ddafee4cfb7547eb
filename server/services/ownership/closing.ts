import { searchableNames } from '@aprumo/domain/shop-name';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Context, UserContext } from '../../context';
import { appointments } from '../../models/appointments';
import { barbers, type Barber } from '../../models/barbers';
import { notices } from '../../models/notices';
import { shops, type Shop } from '../../models/shops';
import { waitingEntries } from '../../models/waiting-list';
import { cancelVisit } from '../appointments/changes';
import { isComing } from '../appointments/conditions';
import { notify } from '../notices/notify';

/** An owner's notices name customers, whom a former owner may no longer see. */
export async function deleteOwnerNotices(
  { db }: Context,
  { id, ownerId }: Shop,
): Promise<void> {
  if (!ownerId) return;
  await db
    .delete(notices)
    .where(
      and(
        eq(notices.userId, ownerId),
        eq(notices.shopId, id),
        eq(notices.audience, 'owner'),
      ),
    );
}

function deactivateBarbers({ db }: Context, shopId: string): Promise<Barber[]> {
  return db
    .update(barbers)
    .set({ active: false })
    .where(and(eq(barbers.shopId, shopId), eq(barbers.active, true)))
    .returning();
}

/** Closes a locked shop permanently. Returns the number of cancelled visits. */
export async function closeShop(ctx: UserContext, shop: Shop): Promise<number> {
  const { db, now } = ctx;
  const closedColumns = { published: false, closedAt: now };
  await db.update(shops).set(closedColumns).where(eq(shops.id, shop.id));
  await db.delete(waitingEntries).where(eq(waitingEntries.shopId, shop.id));
  await deleteOwnerNotices(ctx, shop);

  const upcomingVisits = await db
    .select()
    .from(appointments)
    .where(and(isComing({ shop, now }), gt(appointments.start, now)));
  for (const visit of upcomingVisits) {
    await cancelVisit(ctx, { ...shop, ...closedColumns }, visit, 'owner');
  }
  for (const { userId } of await deactivateBarbers(ctx, shop.id)) {
    await notify(ctx, {
      userId,
      audience: 'barber',
      kind: 'barber_deactivated',
      shopId: shop.id,
    });
  }
  return upcomingVisits.length;
}

/** Closes the caller's unpublished shop, if there is one. */
export async function discardDraftShop(ctx: UserContext): Promise<void> {
  const [draft] = await ctx.db
    .update(shops)
    .set({ closedAt: ctx.now, name: '', ...searchableNames('') })
    .where(
      and(
        eq(shops.ownerId, ctx.user.id),
        eq(shops.published, false),
        isNull(shops.closedAt),
      ),
    )
    .returning({ id: shops.id });
  if (draft) await deactivateBarbers(ctx, draft.id);
}
