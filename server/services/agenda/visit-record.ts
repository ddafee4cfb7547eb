import type { VisitEvent, VisitRecord } from '@aprumo/domain/api/agenda';
import { dayOf, timeOf } from '@aprumo/domain/days';
import { wallAt } from '@aprumo/domain/zone';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import {
  appointmentEvents,
  appointments,
  type Visit,
} from '../../models/appointments';
import { barbers } from '../../models/barbers';
import { users } from '../../models/users';
import { visibleToStaff } from '../appointments/conditions';
import { selectVisits } from '../appointments/queries';
import { visitView } from '../appointments/views';
import { countOutcomes } from './history';

/** Deleted customers share one client id, and have no past of their own. */
const sameClient = ({ anonymised, clientId }: Visit): SQL =>
  anonymised ? sql`false` : sql`${appointments.clientId} = ${clientId}`;

async function eventsOf(
  { db, shop }: StaffContext,
  visit: { id: string; customerName: string },
): Promise<VisitEvent[]> {
  const rows = await db
    .select({
      event: appointmentEvents,
      actorName: users.name,
      barberName: barbers.displayName,
    })
    .from(appointmentEvents)
    .innerJoin(barbers, eq(barbers.id, appointmentEvents.barberId))
    .leftJoin(users, eq(users.id, appointmentEvents.actorId))
    .where(eq(appointmentEvents.appointmentId, visit.id))
    .orderBy(appointmentEvents.id);
  return rows.map(({ event, actorName, barberName }) => {
    const at = wallAt(shop.timezone, event.at);
    return {
      kind: event.kind,
      actorRole: event.actorRole,
      actorName:
        event.actorRole === 'customer' ? visit.customerName : actorName,
      at: { date: dayOf(at), time: timeOf(at) },
      barberName,
      date: event.day,
      time: timeOf(event.startMinute),
      priceCents: event.priceCents,
    };
  });
}

export async function visitRecord(
  ctx: StaffContext,
  id: string,
): Promise<VisitRecord> {
  const row = found(
    await selectVisits(ctx.db).where(
      and(visibleToStaff(ctx), eq(appointments.id, id)),
    ),
  );
  const view = visitView(row, ctx);
  return {
    ...view,
    earlier: await countOutcomes(
      ctx,
      and(sameClient(row.visit), lt(appointments.start, row.visit.start)),
    ),
    events: await eventsOf(ctx, view),
  };
}
