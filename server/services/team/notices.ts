import type { UserContext } from '../../context';
import type { Shop } from '../../models/shops';
import { notify, type Addressed } from '../notices/notify';

/** Tells the owner what a barber did on their own phone. */
export const tellOwner = (
  ctx: UserContext,
  shop: Shop,
  notice: Pick<Addressed, 'kind' | 'barberId' | 'facts'>,
): Promise<void> =>
  notify(ctx, {
    ...notice,
    userId: shop.ownerId,
    audience: 'owner',
    shopId: shop.id,
  });
