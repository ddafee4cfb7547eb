import { eq } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { appointments } from '../../models/appointments';
import { barbers } from '../../models/barbers';
import { notices, type StoredNotice } from '../../models/notices';
import { shops } from '../../models/shops';
import { users } from '../../models/users';
import type { NamedNotice } from './wording';

export interface NoticeRow extends NamedNotice {
  notice: StoredNotice;
}

/** The start of every query for `NoticeRow`s. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder type cannot be named
export const selectNotices = (db: Db) =>
  db
    .select({
      notice: notices,
      shop: { name: shops.name, timezone: shops.timezone },
      visit: appointments,
      barberName: barbers.displayName,
      accountName: users.name,
    })
    .from(notices)
    .innerJoin(shops, eq(shops.id, notices.shopId))
    .leftJoin(barbers, eq(barbers.id, notices.barberId))
    .leftJoin(appointments, eq(appointments.id, notices.appointmentId))
    .leftJoin(users, eq(users.id, appointments.customerId));
