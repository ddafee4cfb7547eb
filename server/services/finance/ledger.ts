import type { LedgerEntry, LedgerFilter } from '@aprumo/domain/api/finance';
import type { Read, Reply } from '@aprumo/domain/api/types';
import { DAY_MIN } from '@aprumo/domain/days';
import { sumOf } from '@aprumo/domain/money/sum';
import type { DayRange } from '@aprumo/domain/periods';
import {
  and,
  count,
  desc,
  eq,
  isNull,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { PAGE_ROWS, toPage } from '../../database/rows';
import { appointments } from '../../models/appointments';
import { expenses } from '../../models/expenses';
import { selectVisits } from '../appointments/queries';
import { visitView } from '../appointments/views';
import { selectExpenses } from '../expenses/queries';
import { completedIn, leftOpenIn, spentIn, total } from './conditions';

type Selection = DayRange & LedgerFilter;
type Ledger = 'GET /shops/:shopId/ledger';

function byMethod(column: Column, { method }: Selection): SQL | undefined {
  return method === 'none' ? isNull(column) : method && eq(column, method);
}

function chosenVisits(ctx: StaffContext, chosen: Selection): SQL | undefined {
  const { show, category } = chosen;
  if (show === 'expenses' || show === 'costs' || category) return sql`false`;
  return and(
    (show === 'open' ? leftOpenIn : completedIn)(ctx, chosen),
    byMethod(appointments.paymentMethod, chosen),
  );
}

function chosenExpenses(ctx: StaffContext, chosen: Selection): SQL | undefined {
  const { show, category } = chosen;
  if (show === 'revenue' || show === 'open') return sql`false`;
  return and(
    spentIn(ctx, chosen),
    byMethod(expenses.paymentMethod, chosen),
    show === 'costs' ? eq(expenses.kind, 'manual') : undefined,
    category ? eq(expenses.category, category) : undefined,
  );
}

export async function ledgerTotals(
  ctx: StaffContext,
  chosen: Selection,
): Promise<Reply<'GET /shops/:shopId/ledger/totals'>> {
  const [taken, spent] = await Promise.all([
    ctx.db
      .select({ entries: count(), cents: total(appointments.priceCents) })
      .from(appointments)
      .where(chosenVisits(ctx, chosen)),
    ctx.db
      .select({ entries: count(), cents: total(expenses.amountCents) })
      .from(expenses)
      .where(chosenExpenses(ctx, chosen)),
  ]);
  return {
    entries: sumOf([...taken, ...spent], 'entries'),
    inCents: sumOf(taken, 'cents'),
    outCents: sumOf(spent, 'cents'),
  };
}

/** Within its day a visit is placed by its minute, and expenses after them all. */
interface Placed {
  place: number;
  entry: LedgerEntry;
}

function latestFirst(a: Placed, b: Placed): number {
  if (a.entry.date !== b.entry.date)
    return a.entry.date < b.entry.date ? 1 : -1;
  return b.place - a.place || (a.entry.id < b.entry.id ? 1 : -1);
}

/** A page of each table is read, and the two are merged into one. */
export async function ledgerPage(
  ctx: StaffContext,
  { cursor, ...chosen }: Read<Ledger, 'query'>,
): Promise<Reply<Ledger>> {
  const beforeCursor = (key: (Column | SQL)[]): SQL | undefined =>
    cursor && sql`${key} < (${cursor[0]}, ${cursor[1]}::bigint, ${cursor[2]})`;
  const visitKey = [
    appointments.day,
    appointments.startMinute,
    appointments.id,
  ];
  const expenseKey = [
    expenses.date,
    sql`${expenses.position} + ${DAY_MIN}`,
    expenses.id,
  ];

  const [visitRows, expenseRows] = await Promise.all([
    selectVisits(ctx.db)
      .where(and(chosenVisits(ctx, chosen), beforeCursor(visitKey)))
      .orderBy(...visitKey.map(desc))
      .limit(PAGE_ROWS),
    selectExpenses(ctx.db)
      .where(and(chosenExpenses(ctx, chosen), beforeCursor(expenseKey)))
      .orderBy(...expenseKey.map(desc))
      .limit(PAGE_ROWS),
  ]);
  const visits = visitRows.map((row): Placed => {
    const { id, day, startMinute, priceCents } = row.visit;
    const visit = visitView(row, ctx);
    return {
      place: startMinute,
      entry: { type: 'visit', id, date: day, amountCents: priceCents, visit },
    };
  });
  const spent = expenseRows.map(({ position, ...expense }): Placed => {
    const { id, date, amountCents } = expense;
    return {
      place: position + DAY_MIN,
      entry: { type: 'expense', id, date, amountCents: -amountCents, expense },
    };
  });

  const page = toPage(
    [...visits, ...spent].sort(latestFirst),
    ({ place, entry }) => [entry.date, place, entry.id],
  );
  return { ...page, items: page.items.map(({ entry }) => entry) };
}
