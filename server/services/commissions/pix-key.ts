import { eq } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { barbers } from '../../models/barbers';
import { Refusal } from '../../refusal';

/** Only a barber says where their own money goes. */
export async function saveOwnPixKey(
  { db, staff }: StaffContext,
  pixKey: string | null,
): Promise<void> {
  if (!staff.barberId) throw new Refusal('not_found');
  await db
    .update(barbers)
    .set({ pixKey })
    .where(eq(barbers.id, staff.barberId));
}
