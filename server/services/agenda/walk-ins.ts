import type { PastWalkIn } from '@aprumo/domain/api/agenda';
import { addDays, type Day } from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import { fold } from '@aprumo/domain/typed/text';
import { and, desc, gt, isNotNull, sql } from 'drizzle-orm';
import { shopToday, type StaffContext } from '../../context';
import { folded } from '../../database/text';
import { appointments } from '../../models/appointments';
import { visibleToStaff } from '../appointments/conditions';

const SUGGESTIONS = 5;

/** Those with a word of their name starting with each typed word, latest first. */
export async function pastWalkIns(
  ctx: StaffContext,
  typed: string,
): Promise<PastWalkIn[]> {
  const words = fold(typed);
  if (!words) return [];
  const { walkInName, walkInPhone, day, clientId } = appointments;
  const since = addDays(shopToday(ctx), -limits.periodDays);
  const name = sql<string>`max(${walkInName})`;
  const lastDate = sql<Day>`max(${day})`;
  return ctx.db
    .select({ name, phone: walkInPhone, lastDate })
    .from(appointments)
    .where(and(visibleToStaff(ctx), gt(day, since), isNotNull(walkInName)))
    .groupBy(clientId, walkInPhone)
    .having(
      and(
        ...words
          .split(' ')
          .map(
            (word) => sql`strpos(' ' || ${folded(name)}, ${` ${word}`}) > 0`,
          ),
      ),
    )
    .orderBy(desc(lastDate), name)
    .limit(SUGGESTIONS);
}
