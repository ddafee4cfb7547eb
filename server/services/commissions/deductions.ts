import type { Deduction } from '@aprumo/domain/api/commissions';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context, StaffContext } from '../../context';
import { appointments } from '../../models/appointments';
import { deductions } from '../../models/deductions';
import type { Shop } from '../../models/shops';
import { customerNameOf } from '../appointments/views';
import { customerColumns } from './lines';

export const stillOpen = (shop: Shop): SQL =>
  sql`${deductions.shopId} = ${shop.id} and ${deductions.openCents} > 0 and not ${deductions.voided}`;

/** Oldest first, which is the order in which payouts absorb them. */
export async function listDeductions(
  { db }: Context,
  condition: SQL | undefined,
): Promise<Deduction[]> {
  const rows = await db
    .select({ deduction: deductions, ...customerColumns })
    .from(deductions)
    .leftJoin(appointments, eq(appointments.id, deductions.appointmentId))
    .where(condition)
    .orderBy(deductions.date, deductions.position);
  return rows.map(({ deduction, customer, accountName }) => ({
    id: deduction.id,
    kind: deduction.kind,
    date: deduction.date,
    note: deduction.note,
    customerName: customer && customerNameOf(customer, accountName),
    amountCents: deduction.amountCents,
    openCents: deduction.openCents,
  }));
}

export function openDeductions(
  ctx: StaffContext,
  barberId: string,
): Promise<Deduction[]> {
  return listDeductions(
    ctx,
    and(stillOpen(ctx.shop), eq(deductions.barberId, barberId)),
  );
}
