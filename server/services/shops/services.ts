import type { Service } from '@aprumo/domain/api/services';
import type { Read } from '@aprumo/domain/api/types';
import { limits } from '@aprumo/domain/limits';
import { and, eq } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { services, type ServiceRow } from '../../models/services';
import { Refusal } from '../../refusal';
import { photoOf } from '../photos/urls';
import { bookableRange } from '../schedule/slots';
import { offerOpenings } from '../waiting-list/openings';

export function serviceView({
  id,
  name,
  priceCents,
  durationMin,
  photoFileId,
  archived,
}: ServiceRow): Service {
  return {
    id,
    name,
    priceCents,
    durationMin,
    photo: photoOf(photoFileId),
    archived,
  };
}

export async function listServices({
  db,
  shop,
}: StaffContext): Promise<Service[]> {
  const rows = await db
    .select()
    .from(services)
    .where(eq(services.shopId, shop.id))
    .orderBy(services.sort);
  return rows.map(serviceView);
}

async function checkRoom({ db, shop }: StaffContext): Promise<void> {
  const active = await db.$count(
    services,
    and(eq(services.shopId, shop.id), eq(services.archived, false)),
  );
  if (active >= limits.activeServices) throw new Refusal('too_many_services');
}

export async function addService(
  ctx: StaffContext,
  fields: Read<'POST /shops/:shopId/services', 'body'>,
): Promise<Service> {
  await checkRoom(ctx);
  const added = await ctx.db
    .insert(services)
    .values({ ...fields, shopId: ctx.shop.id })
    .returning();
  return serviceView(found(added));
}

export async function updateService(
  ctx: StaffContext,
  id: string,
  changes: Read<'PATCH /shops/:shopId/services/:serviceId', 'body'>,
): Promise<Service> {
  const serviceFilter = and(
    eq(services.id, id),
    eq(services.shopId, ctx.shop.id),
  );
  const { archived } = found(
    await ctx.db.select().from(services).where(serviceFilter),
  );
  if (archived && changes.archived === false) await checkRoom(ctx);
  const updated = await ctx.db
    .update(services)
    .set({ archived, ...changes })
    .where(serviceFilter)
    .returning();
  // A shortened or restored service may now fit on a day that was full.
  await offerOpenings(ctx, { shopId: ctx.shop.id, ...bookableRange(ctx) });
  return serviceView(found(updated));
}
