import type { Read } from '@aprumo/domain/api/types';
import { isVoidable } from '@aprumo/domain/money/commission';
import { linkedCategories } from '@aprumo/domain/money/expenses';
import { and, eq, not } from 'drizzle-orm';
import { shopToday, type StaffContext } from '../../context';
import { found } from '../../database/rows';
import { deductions } from '../../models/deductions';
import { expenses } from '../../models/expenses';
import { Refusal } from '../../refusal';
import { reachBarber } from '../team/barbers';

/** An advance is an expense on its day, and a deduction from the next payout. */
export async function giveAdvance(
  ctx: StaffContext,
  { paymentMethod, ...request }: Read<'POST /shops/:shopId/advances', 'body'>,
): Promise<{ id: string }> {
  const { joinedAt } = await reachBarber(ctx, request.barberId);
  if (!joinedAt) throw new Refusal('not_found');
  const today = shopToday(ctx);
  const date = request.date ?? today;
  if (date > today) throw new Refusal('advance_in_future');

  const advance = {
    ...request,
    shopId: ctx.shop.id,
    kind: 'advance',
    date,
  } as const;
  const { id } = found(
    await ctx.db
      .insert(deductions)
      .values({ ...advance, openCents: advance.amountCents })
      .returning(),
  );
  await ctx.db.insert(expenses).values({
    ...advance,
    advanceId: id,
    category: linkedCategories.advance,
    paymentMethod,
  });
  return { id };
}

export async function voidAdvance(
  { db, shop }: StaffContext,
  id: string,
): Promise<void> {
  const advance = found(
    await db
      .select()
      .from(deductions)
      .where(
        and(
          eq(deductions.id, id),
          eq(deductions.shopId, shop.id),
          eq(deductions.kind, 'advance'),
          not(deductions.voided),
        ),
      ),
  );
  if (!isVoidable(advance)) throw new Refusal('advance_absorbed');
  await db
    .update(deductions)
    .set({ voided: true })
    .where(eq(deductions.id, id));
  await db.delete(expenses).where(eq(expenses.advanceId, id));
}
