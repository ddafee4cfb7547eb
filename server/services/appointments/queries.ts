import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../database/connection';
import { prepared } from '../../database/prepared';
import { found } from '../../database/rows';
import { appointments, type Visit } from '../../models/appointments';
import { barbers } from '../../models/barbers';
import { users } from '../../models/users';

/** A visit with the names that are joined to it rather than copied. */
export interface VisitRow {
  visit: Visit;
  barberName: string;
  barberUserId: string | null;
  accountName: string | null;
  accountPhone: string | null;
}

/** The start of every query for `VisitRow`s. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder type cannot be named
export const selectVisits = (db: Db) =>
  db
    .select({
      visit: appointments,
      barberName: barbers.displayName,
      barberUserId: barbers.userId,
      accountName: users.name,
      accountPhone: users.phone,
    })
    .from(appointments)
    .innerJoin(barbers, eq(barbers.id, appointments.barberId))
    .leftJoin(users, eq(users.id, appointments.customerId));

const visitById = prepared('visit_by_id', (db) =>
  selectVisits(db).where(eq(appointments.id, sql.placeholder('id'))),
);

export async function loadVisitRow(
  ctx: Context,
  id: string,
): Promise<VisitRow> {
  return found(await visitById(ctx.db).execute({ id }));
}
