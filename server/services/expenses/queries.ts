import { eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { barbers } from '../../models/barbers';
import { expenses } from '../../models/expenses';

const { shopId, advanceId, ...shown } = getTableColumns(expenses);

/** The start of every query for `Expense`s, each with its `position`. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder type cannot be named
export const selectExpenses = (db: Db) =>
  db
    .select({ ...shown, barberName: barbers.displayName })
    .from(expenses)
    .leftJoin(barbers, eq(barbers.id, expenses.barberId));
