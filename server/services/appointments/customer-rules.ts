import { limits } from '@aprumo/domain/limits';
import { fold } from '@aprumo/domain/typed/text';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { appointments, type Visit } from '../../models/appointments';
import { Refusal } from '../../refusal';

const heldVisits = prepared('held_visits', (db) => {
  const { id, shopId, start, end, guestName, customerId, status } =
    appointments;
  return db
    .select({ id, shopId, start, end, guestName })
    .from(appointments)
    .where(
      and(
        eq(customerId, sql.placeholder('customerId')),
        gt(start, sql.placeholder('since')),
        eq(status, 'booked'),
      ),
    );
});

const personOf = ({ guestName }: Pick<Visit, 'guestName'>): string | null =>
  guestName && fold(guestName);

/** Refuses a visit, new or (with its id) moved, that its customer may not hold. */
export async function checkCustomerCanHold(
  ctx: Context,
  visit: Pick<
    Visit,
    'customerId' | 'shopId' | 'start' | 'end' | 'guestName'
  > & { id?: string },
): Promise<void> {
  if (!visit.customerId) return;
  const held = await heldVisits(ctx.db).execute({
    customerId: visit.customerId,
    since: subDays(ctx.now, 2),
  });
  const others = held.filter(({ id }) => id !== visit.id);

  const inTwoChairs = others.some(
    (other) =>
      other.start < visit.end &&
      visit.start < other.end &&
      personOf(other) === personOf(visit),
  );
  if (inTwoChairs) throw new Refusal('customer_overlap');

  const upcomingHere = others.filter(
    ({ shopId, start }) => shopId === visit.shopId && start > ctx.now,
  );
  if (!visit.id && upcomingHere.length >= limits.upcomingVisitsPerShop) {
    throw new Refusal('too_many_visits');
  }
}
