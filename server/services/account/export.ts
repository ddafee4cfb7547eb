import type { Reply } from '@aprumo/domain/api/types';
import { eq, getTableColumns } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { found } from '../../database/rows';
import { appointments } from '../../models/appointments';
import { barbers, timeOff } from '../../models/barbers';
import { deductions } from '../../models/deductions';
import { notices } from '../../models/notices';
import { payouts } from '../../models/payouts';
import { sessions } from '../../models/sessions';
import { shops } from '../../models/shops';
import { users } from '../../models/users';
import { waitingEntries } from '../../models/waiting-list';
import { timeOffView } from '../team/time-off';

// These columns are the shop's internal data, so a customer's export omits them.
const { commissionBp, payoutId, flag, waiver, ...visitColumns } =
  getTableColumns(appointments);

/** Returns the copy of their data that the LGPD entitles a user to. */
export async function exportAccount({
  db,
  user: { id },
  now,
}: UserContext): Promise<Reply<'GET /me/export'>> {
  const timeOffRows = await db
    .select(getTableColumns(timeOff))
    .from(timeOff)
    .innerJoin(barbers, eq(barbers.id, timeOff.barberId))
    .where(eq(barbers.userId, id));
  return {
    exportedAt: now.toISOString(),
    account: found(await db.select().from(users).where(eq(users.id, id))),
    signIns: await db
      .select({ at: sessions.createdAt, lastSeenAt: sessions.lastSeenAt })
      .from(sessions)
      .where(eq(sessions.userId, id)),
    appointments: await db
      .select({
        shop: shops.name,
        barber: barbers.displayName,
        ...visitColumns,
      })
      .from(appointments)
      .innerJoin(shops, eq(shops.id, appointments.shopId))
      .innerJoin(barbers, eq(barbers.id, appointments.barberId))
      .where(eq(appointments.customerId, id))
      .orderBy(appointments.start),
    waitingList: await db
      .select()
      .from(waitingEntries)
      .where(eq(waitingEntries.userId, id)),
    notices: await db.select().from(notices).where(eq(notices.userId, id)),
    memberships: await db
      .select({ shop: shops.name, ...getTableColumns(barbers) })
      .from(barbers)
      .innerJoin(shops, eq(shops.id, barbers.shopId))
      .where(eq(barbers.userId, id)),
    timeOff: timeOffRows.map(timeOffView),
    payouts: await db
      .select(getTableColumns(payouts))
      .from(payouts)
      .innerJoin(barbers, eq(barbers.id, payouts.barberId))
      .where(eq(barbers.userId, id)),
    deductions: await db
      .select(getTableColumns(deductions))
      .from(deductions)
      .innerJoin(barbers, eq(barbers.id, deductions.barberId))
      .where(eq(barbers.userId, id)),
    shops: await db.select().from(shops).where(eq(shops.ownerId, id)),
  };
}
