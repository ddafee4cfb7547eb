import type { ExpenseRepeat } from '@aprumo/domain/api/expenses';
import type { Read } from '@aprumo/domain/api/types';
import { daysBetween } from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import {
  dueDates,
  monthlyAfter,
  onDayOfMonth,
} from '@aprumo/domain/money/expenses';
import { dayAt } from '@aprumo/domain/zone';
import { eq, getTableColumns } from 'drizzle-orm';
import { type Context, shopToday, type StaffContext } from '../../context';
import { found } from '../../database/rows';
import { expenseRepeats, expenses } from '../../models/expenses';
import type { Shop } from '../../models/shops';
import { Refusal } from '../../refusal';
import { categoryFor } from './categories';

const { shopId, ...shown } = getTableColumns(expenseRepeats);

export function repeatsOf(
  { db }: Context,
  shop: Shop,
): Promise<ExpenseRepeat[]> {
  return db
    .select(shown)
    .from(expenseRepeats)
    .where(eq(shopId, shop.id))
    .orderBy(shown.nextDate, shown.category, shown.id);
}

/** Schedules the months after a first expense, and gives the repeat's id. */
export async function startRepeat(
  ctx: StaffContext,
  { date, ...spending }: typeof expenses.$inferInsert,
): Promise<string> {
  // A slip in the year would otherwise post years of rent.
  if (daysBetween(date, shopToday(ctx)) > limits.periodDays) {
    throw new Refusal('repeat_too_old');
  }
  if ((await repeatsOf(ctx, ctx.shop)).length >= limits.monthlyExpenses) {
    throw new Refusal('too_many_repeats');
  }
  return found(
    await ctx.db
      .insert(expenseRepeats)
      .values({ ...spending, ...monthlyAfter(date) })
      .returning(),
  ).id;
}

/** Posts every month that has come, missed ones too. The caller holds the shop's lock. */
export async function postDueRepeats(ctx: Context, shop: Shop): Promise<void> {
  for (const repeat of await repeatsOf(ctx, shop)) {
    const { due, nextDate } = dueDates(repeat, dayAt(shop.timezone, ctx.now));
    if (due.length === 0) continue;
    const { id: repeatId, amountCents, category, note, paymentMethod } = repeat;
    const posting = { repeatId, amountCents, category, note, paymentMethod };
    await ctx.db
      .insert(expenses)
      .values(due.map((date) => ({ ...posting, shopId: shop.id, date })));
    await ctx.db
      .update(expenseRepeats)
      .set({ nextDate })
      .where(eq(shown.id, repeatId));
  }
}

async function reachRepeat(
  ctx: StaffContext,
  id: string,
): Promise<ExpenseRepeat> {
  const repeats = await repeatsOf(ctx, ctx.shop);
  return found(repeats.filter((repeat) => repeat.id === id));
}

export async function changeRepeat(
  ctx: StaffContext,
  id: string,
  changes: Read<'PATCH /shops/:shopId/expense-repeats/:repeatId', 'body'>,
): Promise<void> {
  const repeat = { ...(await reachRepeat(ctx, id)), ...changes };
  await ctx.db
    .update(expenseRepeats)
    .set({
      ...changes,
      category: await categoryFor(ctx, repeat.category),
      // It stays in the month that is due, so that none is posted twice or skipped.
      nextDate: onDayOfMonth(repeat.nextDate, repeat.dayOfMonth),
    })
    .where(eq(shown.id, id));
  await postDueRepeats(ctx, ctx.shop);
}

export async function stopRepeat(ctx: StaffContext, id: string): Promise<void> {
  await reachRepeat(ctx, id);
  await ctx.db.delete(expenseRepeats).where(eq(shown.id, id));
}
