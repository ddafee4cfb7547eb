import type { Role, eventKinds } from '@aprumo/domain/visit';
import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { createPlaceholders, prepared } from '../../database/prepared';
import {
  appointmentEvents,
  appointments,
  type Visit,
} from '../../models/appointments';
import type { Shop } from '../../models/shops';
import { planReminders } from '../notices/reminders';
import { announceChange } from '../notices/visit-notices';
import { updateWaitingList } from '../waiting-list/openings';
import { loadVisitRow, type VisitRow } from './queries';

export interface VisitChange {
  kind: (typeof eventKinds)[number];
  /** Locked by the caller. */
  shop: Shop;
  /** What `ctx.user` acted as. */
  role: Role;
  /** Null for a new visit. */
  before: Visit | null;
}

const insertEvent = prepared('insert_visit_event', (db) =>
  db
    .insert(appointmentEvents)
    .values(
      createPlaceholders([
        'appointmentId',
        'kind',
        'at',
        'actorId',
        'actorRole',
        'barberId',
        'day',
        'startMinute',
        'priceCents',
      ]),
    ),
);

/**
 * Applies the side effects of a write to the visit `id`, in the same transaction:
 * its audit event, notices, reminders and the waiting list.
 */
export async function recordVisitChange(
  ctx: UserContext,
  id: string,
  change: VisitChange,
): Promise<VisitRow> {
  const row = await loadVisitRow(ctx, id);
  const { barberId, day, startMinute, priceCents } = row.visit;
  await insertEvent(ctx.db).execute({
    appointmentId: id,
    kind: change.kind,
    at: ctx.now,
    actorId: ctx.user.id,
    actorRole: change.role,
    barberId,
    day,
    startMinute,
    priceCents,
  });
  await announceChange(ctx, row, change);
  await planReminders(ctx, row.visit, change.before);
  await updateWaitingList(ctx, row.visit, change.before);
  return row;
}

/** Whatever the change, it settles the visit's flag unless it sets one. */
export async function changeVisit(
  ctx: UserContext,
  change: VisitChange & { before: Visit },
  columns: Partial<Visit>,
): Promise<VisitRow> {
  const { id } = change.before;
  await ctx.db
    .update(appointments)
    .set({ flag: null, ...columns })
    .where(eq(appointments.id, id));
  return recordVisitChange(ctx, id, change);
}

export function cancelVisit(
  ctx: UserContext,
  shop: Shop,
  before: Visit,
  role: Role,
): Promise<VisitRow> {
  const cancelledBy = before.customerId === ctx.user.id ? 'customer' : 'shop';
  return changeVisit(
    ctx,
    { kind: 'cancelled', shop, role, before },
    { status: 'cancelled', cancelledBy },
  );
}
