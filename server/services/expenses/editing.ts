import type { Expense } from '@aprumo/domain/api/expenses';
import type { Read } from '@aprumo/domain/api/types';
import { and, eq } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { expenses } from '../../models/expenses';
import { Refusal } from '../../refusal';
import { categoryFor } from './categories';
import { selectExpenses } from './queries';
import { postDueRepeats, startRepeat } from './repeats';

/** An expense that the owner entered, and so may change. */
async function manualExpense(
  { db, shop }: StaffContext,
  id: string,
): Promise<Expense> {
  const { position, ...expense } = found(
    await selectExpenses(db).where(
      and(eq(expenses.id, id), eq(expenses.shopId, shop.id)),
    ),
  );
  if (expense.kind !== 'manual') throw new Refusal('expense_linked');
  return expense;
}

export async function addExpense(
  ctx: StaffContext,
  { monthly, ...fields }: Read<'POST /shops/:shopId/expenses', 'body'>,
): Promise<Expense> {
  const values = {
    ...fields,
    shopId: ctx.shop.id,
    category: await categoryFor(ctx, fields.category),
  };
  const repeatId = monthly ? await startRepeat(ctx, values) : null;
  const { id } = found(
    await ctx.db
      .insert(expenses)
      .values({ ...values, repeatId })
      .returning(),
  );
  if (monthly) await postDueRepeats(ctx, ctx.shop);
  return manualExpense(ctx, id);
}

export async function changeExpense(
  ctx: StaffContext,
  id: string,
  changes: Read<'PATCH /shops/:shopId/expenses/:expenseId', 'body'>,
): Promise<Expense> {
  const before = await manualExpense(ctx, id);
  const category = await categoryFor(ctx, changes.category ?? before.category);
  await ctx.db
    .update(expenses)
    .set({ ...changes, category })
    .where(eq(expenses.id, id));
  return manualExpense(ctx, id);
}

export async function deleteExpense(
  ctx: StaffContext,
  id: string,
): Promise<void> {
  await manualExpense(ctx, id);
  await ctx.db.delete(expenses).where(eq(expenses.id, id));
}
