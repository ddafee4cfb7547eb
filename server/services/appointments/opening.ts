import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { Role } from '@aprumo/domain/visit';
import { permit, type VisitAction } from '@aprumo/domain/visit-actions';
import type { UserContext } from '../../context';
import type { Shop } from '../../models/shops';
import { Refusal } from '../../refusal';
import { lockCustomer } from '../auth/users';
import { loadShop, lockShop, staffOf } from '../shops/access';
import { loadVisitRow, type VisitRow } from './queries';
import { rolesOn, visitWithShopView, type Viewer } from './views';

/** A visit that the caller may see, with what they are to it. */
export interface OpenVisit extends VisitRow {
  shop: Shop;
  viewer: Viewer;
}

async function admit(
  ctx: UserContext,
  row: VisitRow,
  shop: Shop,
): Promise<OpenVisit> {
  const viewer = { ...ctx, staff: await staffOf(ctx, shop) };
  const ownPast =
    viewer.staff?.barberId === row.visit.barberId && row.visit.start <= ctx.now;
  if (!ownPast && rolesOn(row.visit, viewer).length === 0)
    throw new Refusal('not_found');
  return { ...row, shop, viewer };
}

export async function openVisit(
  ctx: UserContext,
  id: string,
): Promise<OpenVisit> {
  const row = await loadVisitRow(ctx, id);
  return admit(ctx, row, await loadShop(ctx, row.visit.shopId));
}

/** Locks the visit's customer and shop, then reloads the visit under those locks. */
export async function lockVisit(
  ctx: UserContext,
  id: string,
): Promise<OpenVisit> {
  const { visit } = await loadVisitRow(ctx, id);
  if (visit.customerId) await lockCustomer(ctx, visit.customerId);
  const shop = await lockShop(ctx, visit.shopId);
  return admit(ctx, await loadVisitRow(ctx, id), shop);
}

/** The role in which the caller does this, or a refusal that says why not. */
export function actAs({ visit, viewer }: OpenVisit, action: VisitAction): Role {
  const verdict = permit(action, visit, rolesOn(visit, viewer), viewer.now);
  if ('refusal' in verdict) throw new Refusal(verdict.refusal);
  return verdict.role;
}

export async function readVisit(
  ctx: UserContext,
  id: string,
): Promise<AppointmentWithShop> {
  const open = await openVisit(ctx, id);
  return visitWithShopView(open, open.shop, open.viewer);
}
