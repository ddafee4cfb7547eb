import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { Availability } from '@aprumo/domain/api/slots';
import type { Read } from '@aprumo/domain/api/types';
import { dayAt } from '@aprumo/domain/zone';
import type { UserContext } from '../../context';
import { loadSchedule } from '../schedule/load';
import { place } from '../schedule/placing';
import { loadMoveAvailability } from '../schedule/slots';
import { moveWish } from '../schedule/wishes';
import { changeVisit } from './changes';
import { checkCustomerCanHold } from './customer-rules';
import { actAs, lockVisit, openVisit } from './opening';
import { visitWithShopView } from './views';

/** Updates the start, the barber or both of the visit `id`. Its prices are unchanged. */
export async function moveVisit(
  ctx: UserContext,
  id: string,
  move: Read<'POST /appointments/:appointmentId/reschedule', 'body'>,
): Promise<AppointmentWithShop> {
  const lockedVisit = await lockVisit(ctx, id);
  const { visit, shop } = lockedVisit;
  const role = actAs(lockedVisit, 'move');
  const { barberId = visit.barberId } = move;
  // Customers choose their barber; among staff, only the owner does.
  if (role !== 'customer' && barberId !== visit.barberId)
    actAs(lockedVisit, 'reassign');

  const day = dayAt(shop.timezone, move.start);
  const schedule = await loadSchedule(ctx, {
    shopId: shop.id,
    from: day,
    to: day,
    ignoreVisitId: id,
  });
  const placement = place(ctx, schedule, moveWish(schedule, visit, barberId), {
    ...move,
    role,
  });
  await checkCustomerCanHold(ctx, { ...visit, ...placement });

  const sameTime = placement.start.getTime() === visit.start.getTime();
  const sameBarber = placement.barberId === visit.barberId;
  const kind = sameTime && !sameBarber ? 'reassigned' : 'moved';
  const unchanged = sameTime && sameBarber && !visit.flag;
  const row = unchanged
    ? lockedVisit
    : await changeVisit(ctx, { kind, shop, role, before: visit }, placement);
  return visitWithShopView(row, shop, lockedVisit.viewer);
}

export async function listMoveTimes(
  ctx: UserContext,
  id: string,
  barberId?: string | null,
): Promise<Availability> {
  const visibleVisit = await openVisit(ctx, id);
  const role = actAs(visibleVisit, 'move');
  return loadMoveAvailability(ctx, visibleVisit.visit, role, barberId);
}
