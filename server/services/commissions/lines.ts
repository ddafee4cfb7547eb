import type { CommissionLine } from '@aprumo/domain/api/commissions';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { timeOf } from '@aprumo/domain/days';
import {
  roundShare,
  shareOf,
  toPercent,
} from '@aprumo/domain/money/commission';
import type { DayRange } from '@aprumo/domain/periods';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context, StaffContext } from '../../context';
import { PAGE_ROWS, pastCursor, toPage } from '../../database/rows';
import { appointments, type Visit } from '../../models/appointments';
import { barbers } from '../../models/barbers';
import { payoutVisits } from '../../models/payout-lines';
import { selectVisits } from '../appointments/queries';
import { customerNameOf } from '../appointments/views';
import { completedIn } from '../finance/conditions';
import { reachBarber } from '../team/barbers';

const { day, startMinute, services, priceCents, commissionBp } = appointments;

/** What commission is worked out from, and what a payout freezes of a visit. */
export const workColumns = {
  day,
  startMinute,
  services,
  priceCents,
  commissionBp,
};

/** For `customerNameOf`, in a query that reads `appointments`. */
export const customerColumns = {
  customer: {
    id: appointments.id,
    anonymised: appointments.anonymised,
    walkInName: appointments.walkInName,
  },
  // With a join, the planner scans all of `users` for a few hundred visits.
  accountName: sql<
    string | null
  >`(select name from users where users.id = ${appointments.customerId})`,
};

interface LineRow {
  work: Pick<Visit, keyof typeof workColumns>;
  customer: Pick<Visit, keyof typeof customerColumns.customer>;
  accountName: string | null;
}

function lineView(
  { work, customer, accountName }: LineRow,
  state: CommissionLine['state'],
): CommissionLine {
  return {
    id: customer.id,
    date: work.day,
    time: timeOf(work.startMinute),
    customerName: customerNameOf(customer, accountName),
    serviceNames: work.services.map(({ name }) => name),
    priceCents: work.priceCents,
    commissionPct: toPercent(work.commissionBp),
    commissionCents: roundShare(shareOf(work)),
    state: work.commissionBp === null ? 'unrated' : state,
  };
}

type Visits = 'GET /shops/:shopId/commissions/:barberId/visits';

export async function statementLines(
  ctx: StaffContext,
  barberId: string,
  { cursor, ...period }: Read<Visits, 'query'>,
): Promise<Reply<Visits>> {
  await reachBarber(ctx, barberId);
  const rows = await selectVisits(ctx.db)
    .where(
      and(
        completedIn(ctx, period),
        eq(appointments.barberId, barberId),
        pastCursor([appointments.start, appointments.id], 'desc', cursor),
      ),
    )
    .orderBy(desc(day), desc(appointments.start), desc(appointments.id))
    .limit(PAGE_ROWS);
  const page = toPage(rows, ({ visit }) => [
    visit.start.toISOString(),
    visit.id,
  ]);
  const items = page.items.map(({ visit, accountName }) =>
    lineView(
      { work: visit, customer: visit, accountName },
      visit.payoutId ? 'paid' : 'unpaid',
    ),
  );
  return { ...page, items };
}

/** A payout's visits, as it froze them. */
export async function listPayoutLines(
  { db }: Context,
  payoutId: string,
): Promise<CommissionLine[]> {
  const rows = await db
    .select({ work: payoutVisits, ...customerColumns })
    .from(payoutVisits)
    .innerJoin(appointments, eq(appointments.id, payoutVisits.appointmentId))
    .where(eq(payoutVisits.payoutId, payoutId))
    .orderBy(payoutVisits.day, payoutVisits.startMinute, appointments.id);
  return rows.map((row) =>
    lineView(row, row.work.reverted ? 'reverted' : 'paid'),
  );
}

type ShopLine = CommissionLine &
  Pick<Visit, 'barberId' | 'paymentMethod'> & { barberName: string };

/** Every completed visit of a period, oldest first, for the spreadsheets. */
export async function listCompletedLines(
  ctx: StaffContext,
  period: DayRange,
): Promise<ShopLine[]> {
  const rows = await ctx.db
    .select({
      work: workColumns,
      ...customerColumns,
      payoutId: appointments.payoutId,
      paymentMethod: appointments.paymentMethod,
      barberId: barbers.id,
      barberName: barbers.displayName,
    })
    .from(appointments)
    .innerJoin(barbers, eq(barbers.id, appointments.barberId))
    .where(completedIn(ctx, period))
    .orderBy(day, startMinute, barbers.sort);
  return rows.map((row) => ({
    ...lineView(row, row.payoutId ? 'paid' : 'unpaid'),
    paymentMethod: row.paymentMethod,
    barberId: row.barberId,
    barberName: row.barberName,
  }));
}
