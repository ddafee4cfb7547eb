import type { Home } from '@aprumo/domain/api/home';
import { addDays, type Day } from '@aprumo/domain/days';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { and, desc, eq, gte, inArray } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { appointmentEvents, appointments } from '../../models/appointments';
import { selectVisits } from '../appointments/queries';
import { visitView } from '../appointments/views';

const SHOWN = 5;

/** The last change of each of the visits that changed last. */
export async function recentActivity(
  ctx: StaffContext,
  today: Day,
): Promise<Home['activity']> {
  const last = ctx.db
    .select()
    .from(appointmentEvents)
    .where(eq(appointmentEvents.appointmentId, appointments.id))
    .orderBy(desc(appointmentEvents.id))
    .limit(1)
    .as('last');
  const events = await ctx.db
    .select({
      id: last.id,
      kind: last.kind,
      at: last.at,
      visitId: last.appointmentId,
    })
    .from(appointments)
    .crossJoinLateral(last)
    .where(
      and(
        eq(appointments.shopId, ctx.shop.id),
        gte(appointments.day, addDays(today, -1)),
      ),
    )
    .orderBy(desc(last.at), desc(last.id))
    .limit(SHOWN);
  const rows = await selectVisits(ctx.db).where(
    inArray(
      appointments.id,
      events.map(({ visitId }) => visitId),
    ),
  );

  return events.map(({ id, kind, at, visitId }) => ({
    id,
    kind,
    minutesAgo: differenceInMinutes(ctx.now, at),
    visit: visitView(
      found(rows.filter(({ visit }) => visit.id === visitId)),
      ctx,
    ),
  }));
}
