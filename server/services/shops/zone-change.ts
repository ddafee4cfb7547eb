import { offsetAt } from '@aprumo/domain/zone';
import { and, asc, desc, eq, ne, sql } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { appointments } from '../../models/appointments';
import { planReminders } from '../notices/reminders';

/** Moves the instants of the shop's visits, so that each keeps its hour on the wall. */
export async function keepWallHours(
  ctx: StaffContext,
  timezone: string,
): Promise<void> {
  const { db, shop, now } = ctx;
  const minutes = offsetAt(shop.timezone, now) - offsetAt(timezone, now);
  if (minutes === 0) return;

  const shift = sql`make_interval(mins => ${minutes})`;
  const shifted = {
    start: sql`${appointments.start} + ${shift}`,
    end: sql`${appointments.end} + ${shift}`,
  };
  const ofShop = eq(appointments.shopId, shop.id);
  await db
    .update(appointments)
    .set(shifted)
    .where(and(ofShop, ne(appointments.status, 'booked')));

  // The overlap constraint is checked row by row, so the visit in front goes first.
  const booked = await db
    .select()
    .from(appointments)
    .where(and(ofShop, eq(appointments.status, 'booked')))
    .orderBy((minutes > 0 ? desc : asc)(appointments.start));
  for (const visit of booked) {
    const moved = await db
      .update(appointments)
      .set(shifted)
      .where(eq(appointments.id, visit.id))
      .returning();
    await planReminders(ctx, found(moved), visit);
  }
}
