import type { Statement } from '@aprumo/domain/api/commissions';
import { toBp } from '@aprumo/domain/money/commission';
import { describePixKey, pixCodeFor } from '@aprumo/domain/money/pix';
import type { DayRange } from '@aprumo/domain/periods';
import { and, eq, isNull } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { appointments } from '../../models/appointments';
import { barbers } from '../../models/barbers';
import { Refusal } from '../../refusal';
import { findCity } from '../cities/cities';
import { completedIn } from '../finance/conditions';
import { reachBarber } from '../shops/access';
import { openDeductions } from './deductions';
import { commissionsOf, unpaidSince } from './totals';

/** The owner and the barber read this same answer. */
export async function statementOf(
  ctx: StaffContext,
  barberId: string,
  period: DayRange,
): Promise<Statement> {
  const { pixKey, displayName } = await reachBarber(ctx, barberId);
  const [rows, deductions, since] = await Promise.all([
    commissionsOf(ctx, period, barberId),
    openDeductions(ctx, barberId),
    unpaidSince(ctx, period, barberId),
  ]);
  const commission = found(rows);
  const city = ctx.shop.cityId ? findCity(ctx.shop.cityId)?.name : undefined;
  return {
    ...commission,
    deductions,
    unpaidSince: since,
    pixKey: pixKey ? describePixKey(pixKey) : null,
    pixCode:
      pixKey &&
      pixCodeFor(
        { key: pixKey, name: displayName, city },
        commission.owedCents,
      ),
  };
}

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

/** Only a barber says where their own money goes. */
export async function saveOwnPixKey(
  { db, staff }: StaffContext,
  pixKey: string | null,
): Promise<void> {
  if (!staff.barberId) throw new Refusal('not_found');
  await db
    .update(barbers)
    .set({ pixKey })
    .where(eq(barbers.id, staff.barberId));
}
