import { fallWithout, shareOf } from '@aprumo/domain/money/commission';
import { dayAt } from '@aprumo/domain/zone';
import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../database/rows';
import type { Visit } from '../../models/appointments';
import { deductions } from '../../models/deductions';
import { payoutVisits } from '../../models/payout-lines';
import type { Shop } from '../../models/shops';
import { totalShare } from './totals';

/**
 * For a completion that is being reverted. Its payout stands, and the next one
 * is less by as much as this one would have been without the visit.
 */
export async function deductIfPaid(
  { db, now }: Context,
  shop: Shop,
  visit: Visit,
): Promise<void> {
  const { payoutId } = visit;
  if (!payoutId) return;
  const standing = and(
    eq(payoutVisits.payoutId, payoutId),
    not(payoutVisits.reverted),
  );
  const { share } = found(
    await db
      .select({ share: totalShare(payoutVisits) })
      .from(payoutVisits)
      .where(standing),
  );
  await db
    .update(payoutVisits)
    .set({ reverted: true })
    .where(and(standing, eq(payoutVisits.appointmentId, visit.id)));

  const amountCents = fallWithout(share, shareOf(visit));
  if (amountCents === 0) return;
  await db.insert(deductions).values({
    shopId: shop.id,
    barberId: visit.barberId,
    kind: 'revert',
    date: dayAt(shop.timezone, now),
    amountCents,
    openCents: amountCents,
    appointmentId: visit.id,
    payoutId,
  });
}
