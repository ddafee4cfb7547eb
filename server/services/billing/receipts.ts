import type { Read } from '@aprumo/domain/api/types';
import type { StoreName } from '@aprumo/domain/subscription';
import type { StoreNotification } from '../../adapters/stores/store';
import type { Context, StaffContext } from '../../context';
import { Refusal } from '../../refusal';
import { spend, type RateLimit } from '../auth/rate-limits';
import { askStore } from './stores';
import { syncSubscription } from './syncing';

// Each receipt costs a call of the store's quota, which all shops share.
const RECEIPTS: RateLimit = { name: 'receipts', points: 60, hours: 1 };

export async function takeReceipt(
  ctx: StaffContext,
  { store, token }: Read<'POST /shops/:shopId/receipts', 'body'>,
): Promise<void> {
  await spend(ctx, RECEIPTS, ctx.shop.id);
  const receipt = await askStore(ctx, store, (asked) =>
    asked.verifyReceipt(token),
  );
  const shopId = receipt && (await syncSubscription(ctx, store, receipt.id));
  if (!shopId) throw new Refusal('not_genuine');
  if (shopId !== ctx.shop.id) throw new Refusal('receipt_of_other_shop');
}

export async function takeNotification(
  ctx: Context,
  store: StoreName,
  notification: StoreNotification,
): Promise<void> {
  const about = await askStore(ctx, store, (asked) =>
    asked.verifyNotification(notification),
  );
  if (!about) throw new Refusal('not_genuine');
  if (about.id) await syncSubscription(ctx, store, about.id);
}
