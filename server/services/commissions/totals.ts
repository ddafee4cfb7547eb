import type { Commission } from '@aprumo/domain/api/commissions';
import type { Day } from '@aprumo/domain/days';
import {
  computeCommissionTotals,
  toPercent,
  type Share,
} from '@aprumo/domain/money/commission';
import type { DayRange } from '@aprumo/domain/periods';
import { and, count, eq, lt, sql, type Column, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { appointments, awaitsPayout } from '../../models/appointments';
import { barbers } from '../../models/barbers';
import { deductions } from '../../models/deductions';
import { completedIn, total } from '../finance/conditions';
import { photoOf } from '../photos/urls';
import { ofBarber } from '../team/barbers';
import { stillOpen } from './deductions';

export const totalShare = (
  visits: Record<'priceCents' | 'commissionBp', Column>,
): SQL<Share> =>
  total(sql`${visits.priceCents}::bigint * ${visits.commissionBp}`);

/** Active barbers, and inactive ones with visits in `period` or open deductions. */
export async function listCommissions(
  ctx: StaffContext,
  period: DayRange,
  barberId?: string,
): Promise<Commission[]> {
  const { db, shop } = ctx;
  const batches = await db
    .select({
      barberId: appointments.barberId,
      payoutId: appointments.payoutId,
      visits: count(),
      ratedVisits: count(appointments.commissionBp),
      revenueCents: total(appointments.priceCents),
      unratedCents: total(
        sql`case when ${appointments.commissionBp} is null then ${appointments.priceCents} end`,
      ),
      share: totalShare(appointments),
    })
    .from(appointments)
    .where(
      and(
        completedIn(ctx, period),
        ofBarber(ctx, appointments.barberId, barberId),
      ),
    )
    .groupBy(appointments.barberId, appointments.payoutId);
  const team = await db
    .select({ barber: barbers, openCents: total(deductions.openCents) })
    .from(barbers)
    .leftJoin(
      deductions,
      and(stillOpen(shop), eq(deductions.barberId, barbers.id)),
    )
    .where(
      and(eq(barbers.shopId, shop.id), ofBarber(ctx, barbers.id, barberId)),
    )
    .groupBy(barbers.id)
    .orderBy(barbers.sort);

  return team
    .map(({ barber, openCents }) => ({
      barberId: barber.id,
      barberName: barber.displayName,
      photo: photoOf(barber.photoFileId),
      active: barber.active,
      isOwner: barber.userId !== null && barber.userId === shop.ownerId,
      commissionPct: toPercent(barber.commissionBp),
      ...computeCommissionTotals(
        batches.filter((batch) => batch.barberId === barber.id),
        openCents,
      ),
    }))
    .filter(
      (row) => barberId || row.active || row.visits + row.carriedCents > 0,
    );
}

/** Looks behind the period, so that choosing one never hides what is still due. */
export async function unpaidSince(
  ctx: StaffContext,
  { from }: DayRange,
  barberId?: string,
): Promise<Day | null> {
  const [first] = await ctx.db
    .select({ day: appointments.day })
    .from(appointments)
    .where(
      and(
        eq(appointments.shopId, ctx.shop.id),
        lt(appointments.day, from),
        ofBarber(ctx, appointments.barberId, barberId),
        awaitsPayout,
      ),
    )
    .orderBy(appointments.day)
    .limit(1);
  return first?.day ?? null;
}
