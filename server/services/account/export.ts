import type { Reply } from '@aprumo/domain/api/types';
import { eq, getTableColumns } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { found } from '../../database/rows';
import { appointments } from '../../models/appointments';
import { barbers, timeOff } from '../../models/barbers';
import { notices } from '../../models/notices';
import { sessions } from '../../models/sessions';
import { shops } from '../../models/shops';
import { users } from '../../models/users';
import { waitingEntries } from '../../models/waiting-list';
import { timeOffView } from '../team/time-off';

// The barber's rate and the owner's flags are the shop's, not the customer's.
const { commissionBp, flag, waivedAbsence, ...visitColumns } =
  getTableColumns(appointments);

/** The copy of their data that the LGPD gives a person the right to. */
export async function exportAccount({
  db,
  user: { id },
  now,
}: UserContext): Promise<Reply<'GET /me/export'>> {
  const absences = await db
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
    timeOff: absences.map(timeOffView),
    shops: await db.select().from(shops).where(eq(shops.ownerId, id)),
  };
}
