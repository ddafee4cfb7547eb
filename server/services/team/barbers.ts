import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';
import type { Context, StaffContext } from '../../context';
import { found } from '../../database/rows';
import { type Barber, barbers } from '../../models/barbers';
import { Refusal } from '../../refusal';

/** For an id that the server itself stored. One from a request goes to `reachBarber`. */
export async function loadBarber({ db }: Context, id: string): Promise<Barber> {
  return found(await db.select().from(barbers).where(eq(barbers.id, id)));
}

/** A barber of this shop whom the caller may act for: any to the owner, else themself. */
export async function reachBarber(
  ctx: StaffContext,
  id: string,
): Promise<Barber> {
  const { shop, staff } = ctx;
  const barber = await loadBarber(ctx, id);
  const theirs = staff.role === 'owner' || staff.barberId === id;
  if (barber.shopId !== shop.id || !theirs) throw new Refusal('not_found');
  return barber;
}

/** Keeps a barber to their own rows, and anyone to those of `barberId` if given. */
export function ofBarber(
  { staff }: StaffContext,
  column: Column,
  barberId?: string,
): SQL | undefined {
  return and(
    staff.role === 'owner' ? undefined : sql`${column} = ${staff.barberId}`,
    barberId ? eq(column, barberId) : undefined,
  );
}
