import type { Appointment } from '@aprumo/domain/api/appointments';
import { and, desc, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import {
  PAGE_ROWS,
  pastCursor,
  toPage,
  type Cursor,
} from '../../database/rows';
import { appointments } from '../../models/appointments';
import { visibleToStaff } from './conditions';
import { selectVisits } from './queries';
import { visitView } from './views';

/** A page of the visits that meet a condition and the caller may see, latest first. */
export async function latestVisits(
  ctx: StaffContext,
  condition: SQL | undefined,
  cursor?: Cursor,
): Promise<{ items: Appointment[]; nextCursor?: string }> {
  const { day, start, id } = appointments;
  const rows = await selectVisits(ctx.db)
    .where(
      and(
        visibleToStaff(ctx),
        condition,
        pastCursor([start, id], 'desc', cursor),
      ),
    )
    // Leading with the day lets the index stop after one page.
    .orderBy(desc(day), desc(start), desc(id))
    .limit(PAGE_ROWS);
  return toPage(
    rows.map((row) => visitView(row, ctx)),
    (visit) => [visit.start, visit.id],
  );
}
