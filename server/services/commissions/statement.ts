import type { Statement } from '@aprumo/domain/api/commissions';
import { describePixKey, buildPixCode } from '@aprumo/domain/money/pix';
import type { DayRange } from '@aprumo/domain/periods';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { findCity } from '../cities/cities';
import { reachBarber } from '../team/barbers';
import { openDeductions } from './deductions';
import { listCommissions, unpaidSince } from './totals';

/** The owner and the barber read this same answer. */
export async function statementOf(
  ctx: StaffContext,
  barberId: string,
  period: DayRange,
): Promise<Statement> {
  const { pixKey, displayName } = await reachBarber(ctx, barberId);
  const [rows, deductions, since] = await Promise.all([
    listCommissions(ctx, period, barberId),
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
      buildPixCode(
        { key: pixKey, name: displayName, city },
        commission.owedCents,
      ),
  };
}
