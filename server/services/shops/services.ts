import type { Service } from '@aprumo/domain/api/services';
import type { Read } from '@aprumo/domain/api/types';
import { limits } from '@aprumo/domain/limits';
import { and, eq } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { services, type ServiceRow } from '../../models/services';
import { Refusal } from '../../refusal';
import { photoOf } from '../photos/urls';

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

export async function addService(
  { db, shop }: StaffContext,
  fields: Read<'POST /shops/:shopId/services', 'body'>,
): Promise<Service> {
  const active = await db.$count(
    services,
    and(eq(services.shopId, shop.id), eq(services.archived, false)),
  );
  if (active >= limits.activeServices) throw new Refusal('too_many_services');
  return serviceView(
    found(
      await db
        .insert(services)
        .values({ ...fields, shopId: shop.id })
        .returning(),
    ),
  );
}
