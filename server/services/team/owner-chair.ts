import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { barbers, type Barber } from '../../models/barbers';

/** Makes the owner an active barber of their own shop. */
export async function seatOwner({
  db,
  shop,
  user,
  now,
}: StaffContext): Promise<Barber> {
  return found(
    await db
      .insert(barbers)
      .values({
        shopId: shop.id,
        userId: user.id,
        displayName: user.name ?? shop.name,
        active: true,
        joinedAt: now,
      })
      .onConflictDoUpdate({
        target: [barbers.shopId, barbers.userId],
        set: { active: true, leftAt: null },
      })
      .returning(),
  );
}
