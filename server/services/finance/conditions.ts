import type { DayRange } from '@aprumo/domain/periods';
import { between, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { appointments } from '../../models/appointments';
import { expenses } from '../../models/expenses';
import { isLeftOpen } from '../appointments/conditions';

// Every figure, list and file of money selects its rows with these, so they agree.
// The statuses are written out, so that the partial indexes are used.

const visitsIn = ({ shop }: StaffContext, { from, to }: DayRange): SQL =>
  sql`${appointments.shopId} = ${shop.id} and ${between(appointments.day, from, to)}`;

/** The visits that make a period's revenue. */
export const completedIn = (ctx: StaffContext, period: DayRange): SQL =>
  sql`${visitsIn(ctx, period)} and ${appointments.status} = 'completed'`;

export const missedIn = (ctx: StaffContext, period: DayRange): SQL =>
  sql`${visitsIn(ctx, period)} and ${appointments.status} = 'no_show'`;

export const leftOpenIn = (ctx: StaffContext, period: DayRange): SQL =>
  sql`${visitsIn(ctx, period)} and ${isLeftOpen(ctx)}`;

export const spentIn = ({ shop }: StaffContext, { from, to }: DayRange): SQL =>
  sql`${expenses.shopId} = ${shop.id} and ${between(expenses.date, from, to)}`;

/** A sum as a number, which is zero over no rows. */
export const total = (value: SQLWrapper): SQL<number> =>
  sql`coalesce(sum(${value}), 0)`.mapWith(Number);
