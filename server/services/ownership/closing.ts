import { searchableNames } from '@aprumo/domain/shop-name';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { appointments } from '../../models/appointments';
import { barbers } from '../../models/barbers';
import { shops, type Shop } from '../../models/shops';
import { waitingEntries } from '../../models/waiting-list';
import { cancelVisit } from '../appointments/changes';
import { isComing } from '../appointments/conditions';

/** Closes a locked shop for good. Returns how many visits that cancelled. */
export async function closeShop(ctx: UserContext, shop: Shop): Promise<number> {
  const { db, now } = ctx;
  const closed = { published: false, closedAt: now };
  await db.update(shops).set(closed).where(eq(shops.id, shop.id));
  await db
    .update(barbers)
    .set({ active: false })
    .where(eq(barbers.shopId, shop.id));
  await db.delete(waitingEntries).where(eq(waitingEntries.shopId, shop.id));

  const upcoming = await db
    .select()
    .from(appointments)
    .where(and(isComing({ shop, now }), gt(appointments.start, now)));
  for (const visit of upcoming) {
    await cancelVisit(ctx, { ...shop, ...closed }, visit, 'owner');
  }
  return upcoming.length;
}

/** A shop that the caller began and never published stands in nobody's way. */
export async function dropDraft({ db, user, now }: UserContext): Promise<void> {
  await db
    .update(shops)
    .set({ closedAt: now, name: '', ...searchableNames('') })
    .where(
      and(
        eq(shops.ownerId, user.id),
        eq(shops.published, false),
        isNull(shops.closedAt),
      ),
    );
}
