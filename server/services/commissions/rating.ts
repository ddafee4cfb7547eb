import { toBp } from '@aprumo/domain/money/commission';
import type { DayRange } from '@aprumo/domain/periods';
import { and, eq, isNull } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { appointments } from '../../models/appointments';
import { completedIn } from '../finance/conditions';
import { reachBarber } from '../team/barbers';

/** Payouts leave unrated visits alone, so all that this finds are unpaid. */
export async function rateUnratedVisits(
  ctx: StaffContext,
  barberId: string,
  { commissionPct, ...period }: DayRange & { commissionPct: number },
): Promise<{ visits: number }> {
  await reachBarber(ctx, barberId);
  const { rowCount } = await ctx.db
    .update(appointments)
    .set({ commissionBp: toBp(commissionPct) })
    .where(
      and(
        completedIn(ctx, period),
        eq(appointments.barberId, barberId),
        isNull(appointments.commissionBp),
      ),
    );
  return { visits: rowCount ?? 0 };
}
