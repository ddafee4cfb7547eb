import type { Call } from '@aprumo/domain/api/call';
import type { StaffContext, UserContext } from '../context';
import { Refusal } from '../refusal';
import {
  loadShop,
  lockShop,
  requirePremium,
  staffOf,
} from '../services/shops/access';

/**
 * Lets a signed-in caller into a call. A write on a shop takes its lock first,
 * so that it is judged by the team and plan that it will commit against.
 */
export async function authorise(
  ctx: UserContext,
  call: Call,
  { shopId, lock }: { shopId?: string; lock: boolean },
): Promise<UserContext | StaffContext> {
  if (call.access === 'user') return ctx;
  if (!shopId) throw new Error(`"${call.summary}" has no :shopId`);

  const shop = await (lock ? lockShop : loadShop)(ctx, shopId);
  const staff = await staffOf(ctx, shop);
  const allowed =
    call.access === 'owner'
      ? staff?.role === 'owner'
      : staff?.active || call.access === 'formerStaff';
  if (!staff || !allowed) throw new Refusal('not_found');
  if (call.premium) requirePremium(ctx, shop);
  return { ...ctx, shop, staff };
}
