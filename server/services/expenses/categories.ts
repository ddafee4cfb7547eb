import type { CategoryTotal } from '@aprumo/domain/api/expenses';
import {
  linkedCategories,
  usualCategories,
} from '@aprumo/domain/money/expenses';
import type { DayRange } from '@aprumo/domain/periods';
import { and, desc, eq, max, notInArray } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { expenses } from '../../models/expenses';
import { spentIn, total } from '../finance/conditions';

const OWN_OFFERED = 8;
const builtIn = [...usualCategories, ...Object.values(linkedCategories)];
const spelling = new Intl.Collator('pt-BR', { sensitivity: 'base' });

/** Last used first. */
async function ownCategories({ db, shop }: StaffContext): Promise<string[]> {
  const rows = await db
    .select({ category: expenses.category })
    .from(expenses)
    .where(
      and(eq(expenses.shopId, shop.id), notInArray(expenses.category, builtIn)),
    )
    .groupBy(expenses.category)
    .orderBy(desc(max(expenses.position)));
  return rows.map(({ category }) => category);
}

export async function offeredCategories(ctx: StaffContext): Promise<string[]> {
  const own = await ownCategories(ctx);
  return [...usualCategories, ...own.slice(0, OWN_OFFERED)];
}

/** "agua" joins "Água", so that a category is never split by case or accents. */
export async function categoryFor(
  ctx: StaffContext,
  typed: string,
): Promise<string> {
  const known = [...builtIn, ...(await ownCategories(ctx))];
  return known.find((name) => spelling.compare(name, typed) === 0) ?? typed;
}

export function expensesByCategory(
  ctx: StaffContext,
  period: DayRange,
): Promise<CategoryTotal[]> {
  const amountCents = total(expenses.amountCents);
  return ctx.db
    .select({ category: expenses.category, amountCents })
    .from(expenses)
    .where(spentIn(ctx, period))
    .groupBy(expenses.category)
    .orderBy(desc(amountCents), expenses.category);
}
