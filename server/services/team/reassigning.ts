import type { Reply } from '@aprumo/domain/api/types';
import {
  freeBarberIds,
  type PlacementRequest,
} from '@aprumo/domain/schedule/placement';
import { planReassignments } from '@aprumo/domain/schedule/reassignment';
import { and } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import {
  PAGE_ROWS,
  found,
  pastCursor,
  toPage,
  type Cursor,
} from '../../database/rows';
import { appointments, type Visit } from '../../models/appointments';
import { changeVisit } from '../appointments/changes';
import { isFlagged } from '../appointments/conditions';
import { selectVisits } from '../appointments/queries';
import { visitView } from '../appointments/views';
import { loadSchedule, type ShopSchedule } from '../schedule/load';
import { wallSpan } from '../schedule/placing';
import { bookableRange } from '../schedule/slots';
import { moveWish } from '../schedule/wishes';
import { loadTeam } from './members';

const comingSchedule = (ctx: StaffContext): Promise<ShopSchedule> =>
  loadSchedule(ctx, { shopId: ctx.shop.id, ...bookableRange(ctx) });

const atItsTime = (schedule: ShopSchedule, visit: Visit): PlacementRequest => ({
  ...moveWish(schedule, visit, null),
  start: wallSpan(visit).start,
});

export async function flaggedVisits(
  ctx: StaffContext,
  cursor?: Cursor,
): Promise<Reply<'GET /shops/:shopId/flagged-visits'>> {
  const { start, id } = appointments;
  const rows = await selectVisits(ctx.db)
    .where(and(isFlagged(ctx), pastCursor([start, id], 'asc', cursor)))
    .orderBy(start, id)
    .limit(PAGE_ROWS);
  const schedule = await comingSchedule(ctx);
  const team = await loadTeam(ctx);

  const views = rows.map((row) => ({
    ...visitView(row, ctx),
    freeBarbers: freeBarberIds(schedule, atItsTime(schedule, row.visit)).map(
      (barberId) => ({
        id: barberId,
        displayName: found(team.filter((barber) => barber.id === barberId))
          .displayName,
      }),
    ),
  }));
  return toPage(views, (visit) => [visit.start, visit.id]);
}

export async function reassignAll(
  ctx: StaffContext,
): Promise<Reply<'POST /shops/:shopId/flagged-visits/reassign'>> {
  const flagged = await ctx.db
    .select()
    .from(appointments)
    .where(isFlagged(ctx))
    .orderBy(appointments.start, appointments.id);
  const schedule = await comingSchedule(ctx);
  const plan = planReassignments(
    schedule,
    flagged.map((visit) => ({ visit, ...atItsTime(schedule, visit) })),
  );

  for (const { visit, barberId } of plan) {
    await changeVisit(
      ctx,
      { kind: 'reassigned', shop: ctx.shop, role: 'owner', before: visit },
      { barberId, waiver: null },
    );
  }
  const placed = new Set(plan.map(({ visit }) => visit.id));
  return {
    reassigned: placed.size,
    leftIds: flagged.map(({ id }) => id).filter((id) => !placed.has(id)),
  };
}
