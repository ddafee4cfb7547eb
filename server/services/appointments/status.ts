import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { Read } from '@aprumo/domain/api/types';
import { limits } from '@aprumo/domain/limits';
import { isTaken, workdays } from '@aprumo/domain/schedule/workday';
import {
  totals,
  type VisitService,
  type VisitStatus,
} from '@aprumo/domain/visit';
import type { UserContext } from '../../context';
import { Refusal } from '../../refusal';
import { deductIfPaid } from '../commissions/reverts';
import { computeFlag } from '../schedule/changes';
import { loadSchedule } from '../schedule/load';
import { wallSpan } from '../schedule/placing';
import { chooseServices } from '../schedule/wishes';
import { loadBarber } from '../team/barbers';
import { cancelVisit, changeVisit } from './changes';
import { checkCustomerCanHold } from './customer-rules';
import { actAs, lockVisit, type OpenVisit } from './opening';
import type { VisitRow } from './queries';
import { visitWithShopView } from './views';

type StatusRequest = Read<'POST /appointments/:appointmentId/status', 'body'>;
type StatusMove = (
  ctx: UserContext,
  open: OpenVisit,
  request: StatusRequest,
) => Promise<VisitRow>;

/** The booked services, with those added on the spot and the prices charged. */
async function servicesDone(
  ctx: UserContext,
  open: OpenVisit,
  { addedServiceIds = [], prices = [] }: StatusRequest,
): Promise<VisitService[]> {
  const { shopId, day, services } = open.visit;
  const schedule = await loadSchedule(ctx, {
    shopId,
    from: day,
    to: day,
    serviceIds: addedServiceIds,
  });
  const done = structuredClone([
    ...services,
    ...chooseServices(schedule, addedServiceIds),
  ]);
  const distinct = new Set(done.map(({ serviceId }) => serviceId));
  if (done.length > limits.servicesPerVisit || distinct.size < done.length) {
    throw new Refusal('too_many_visit_services');
  }
  for (const { serviceId, priceCents } of prices) {
    const service = done.find((candidate) => candidate.serviceId === serviceId);
    if (!service) throw new Refusal('not_found');
    if (priceCents !== service.priceCents) actAs(open, 'change_price');
    service.priceCents = priceCents;
  }
  return done;
}

const complete: StatusMove = async (ctx, open, request) => {
  const { visit, shop } = open;
  const role = actAs(open, 'complete');
  const altered = request.addedServiceIds?.length || request.prices?.length;
  const services = altered
    ? await servicesDone(ctx, open, request)
    : visit.services;
  const { commissionBp } = await loadBarber(ctx, visit.barberId);
  return changeVisit(
    ctx,
    { kind: 'completed', shop, role, before: visit },
    {
      status: 'completed',
      completedAt: ctx.now,
      commissionBp,
      paymentMethod: request.paymentMethod ?? null,
      services,
      bookedServices: altered ? visit.services : null,
      priceCents: totals(services).priceCents,
    },
  );
};

const revertCompletion: StatusMove = async (ctx, lockedVisit) => {
  const { visit, shop } = lockedVisit;
  const role = actAs(lockedVisit, 'revert');
  const schedule = await loadSchedule(ctx, {
    shopId: shop.id,
    from: visit.day,
    to: visit.day,
  });
  const hasOverlap = workdays(schedule, visit.day).some(
    (workday) =>
      workday.barber.id === visit.barberId && isTaken(workday, wallSpan(visit)),
  );
  if (hasOverlap) throw new Refusal('revert_overlaps');
  await checkCustomerCanHold(ctx, visit);

  await deductIfPaid(ctx, shop, visit);
  const services = visit.bookedServices ?? visit.services;
  return changeVisit(
    ctx,
    { kind: 'reverted', shop, role, before: visit },
    {
      status: 'booked',
      flag: visit.end > ctx.now ? computeFlag(schedule, visit) : null,
      completedAt: null,
      commissionBp: null,
      payoutId: null,
      paymentMethod: null,
      services,
      bookedServices: null,
      priceCents: totals(services).priceCents,
    },
  );
};

const moves: Record<VisitStatus, StatusMove> = {
  completed: complete,
  booked: revertCompletion,
  cancelled: (ctx, open) =>
    cancelVisit(ctx, open.shop, open.visit, actAs(open, 'cancel')),
  no_show: (ctx, open) =>
    changeVisit(
      ctx,
      {
        kind: 'no_show',
        shop: open.shop,
        role: actAs(open, 'no_show'),
        before: open.visit,
      },
      { status: 'no_show' },
    ),
};

export async function changeStatus(
  ctx: UserContext,
  id: string,
  request: StatusRequest,
): Promise<AppointmentWithShop> {
  const open = await lockVisit(ctx, id);
  const row = await moves[request.status](ctx, open, request);
  return visitWithShopView(row, open.shop, open.viewer);
}
