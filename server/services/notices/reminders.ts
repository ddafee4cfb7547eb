import type { InboxState } from '@aprumo/domain/api/notices';
import { reminderTimes } from '@aprumo/domain/notices';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { NewNotice } from '../../adapters/push';
import type { Context, UserContext } from '../../context';
import { appointments, type Visit } from '../../models/appointments';
import { barbers } from '../../models/barbers';
import { reminders } from '../../models/notices';
import { shops } from '../../models/shops';
import { users } from '../../models/users';
import { aboutVisit } from './visit-notices';
import { wordNotice } from './wording';

/** Reminders move and go with their visit. `before` is null for a new one. */
export async function planReminders(
  ctx: Context,
  visit: Pick<Visit, 'id' | 'start' | 'status' | 'customerId'>,
  before: Pick<Visit, 'start' | 'status'> | null,
): Promise<void> {
  const unchanged =
    before?.status === visit.status &&
    before.start.getTime() === visit.start.getTime();
  if (unchanged || !visit.customerId) return;

  const { push } = ctx.adapters;
  if (before) await push.cancel(ctx, visit.id);
  const times = reminderTimes(visit.start, ctx.now);
  if (visit.status === 'booked' && times.length > 0)
    await push.schedule(ctx, visit.id, ...times);
}

const remindedCustomer = and(
  eq(users.id, appointments.customerId),
  sql`(${users.notificationSettings} -> 'reminders')::boolean`,
);

const reminderOf = (visit: Visit, userId: string): NewNotice => ({
  ...aboutVisit(visit),
  userId,
  audience: 'customer',
  kind: 'reminder',
});

/** For the caller's phone, each worded as it should read when it rings. */
export async function comingReminders(
  ctx: UserContext,
): Promise<InboxState['reminders']> {
  const rows = await ctx.db
    .select({
      at: reminders.at,
      visit: appointments,
      shop: { name: shops.name, timezone: shops.timezone },
      barberName: barbers.displayName,
      accountName: users.name,
    })
    .from(appointments)
    .innerJoin(reminders, eq(reminders.appointmentId, appointments.id))
    .innerJoin(users, remindedCustomer)
    .innerJoin(shops, eq(shops.id, appointments.shopId))
    .innerJoin(barbers, eq(barbers.id, appointments.barberId))
    .where(
      and(
        eq(appointments.customerId, ctx.user.id),
        gt(appointments.start, ctx.now),
        gt(reminders.at, ctx.now),
      ),
    )
    .orderBy(reminders.at);
  return rows.map(({ at, ...row }) => ({
    appointmentId: row.visit.id,
    at: at.toISOString(),
    ...wordNotice({ ...row, notice: reminderOf(row.visit, ctx.user.id) }, at),
  }));
}

/** Moves due reminders to the inbox; after an outage, one for each visit still ahead. */
export async function releaseDueReminders(ctx: Context): Promise<void> {
  const { db, now } = ctx;
  const due = db
    .$with('due')
    .as(db.delete(reminders).where(lte(reminders.at, now)).returning());
  const rows = await db
    .with(due)
    .select({ visit: appointments, userId: users.id })
    .from(appointments)
    .innerJoin(users, remindedCustomer)
    .where(
      and(
        inArray(appointments.id, sql`(select appointment_id from due)`),
        gt(appointments.start, now),
      ),
    );
  if (rows.length === 0) return;
  await ctx.adapters.push.send(
    ctx,
    rows.map(({ visit, userId }) => reminderOf(visit, userId)),
  );
}
