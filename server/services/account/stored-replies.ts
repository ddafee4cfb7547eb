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

interface Readers {
  staffOf: string[];
  customersOf: string[];
}

/** Erases the replies that hold any of `traces`, among those given to some shops' people. */
export async function eraseRepliesHolding(
  { db }: Context,
  traces: (string | null)[],
  { staffOf, customersOf }: Readers,
): Promise<void> {
  const readers = union(
    db
      .select({ id: shops.ownerId })
      .from(shops)
      .where(inArray(shops.id, staffOf)),
    db
      .select({ id: barbers.userId })
      .from(barbers)
      .where(inArray(barbers.shopId, staffOf)),
    db
      .select({ id: appointments.customerId })
      .from(appointments)
      .where(inArray(appointments.shopId, customersOf)),
  );
  const patterns = traces.filter(Boolean).map((trace) => `%${trace}%`);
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
