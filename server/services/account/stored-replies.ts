import { and, eq, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { appointments } from '../../models/appointments';
import { barbers } from '../../models/barbers';
import { idempotentReplies as replies } from '../../models/requests';
import { shops } from '../../models/shops';

// Replies kept for retries are the one place where names are copied. Their keys
// stay, so that a late retry is refused instead of being done a second time.
const erased = { reply: null, erased: true };

export async function eraseRepliesOf(
  { db }: Context,
  userId: string,
): Promise<void> {
  await db.update(replies).set(erased).where(eq(replies.userId, userId));
}

interface Traces {
  shopIds: string[];
  barberIds: string[];
  visitIds: string[];
}

/** Erases what staff and customers were told about these visits and barbers. */
export async function eraseRepliesAbout(
  { db }: Context,
  { shopIds, barberIds, visitIds }: Traces,
): Promise<void> {
  const readers = union(
    db
      .select({ id: shops.ownerId })
      .from(shops)
      .where(inArray(shops.id, shopIds)),
    db
      .select({ id: barbers.userId })
      .from(barbers)
      .where(inArray(barbers.shopId, shopIds)),
    db
      .select({ id: appointments.customerId })
      .from(appointments)
      .where(
        and(
          inArray(appointments.shopId, shopIds),
          inArray(appointments.barberId, barberIds),
        ),
      ),
  );
  const patterns = [...barberIds, ...visitIds].map((id) => `%${id}%`);
  await db
    .update(replies)
    .set(erased)
    .where(
      and(
        inArray(replies.userId, readers),
        sql`${replies.reply}::text like any (${sql.param(patterns)})`,
      ),
    );
}
