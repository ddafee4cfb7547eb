import type { Photo } from '@aprumo/domain/api/fields';
import { and, eq } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { found } from '../../database/rows';
import { barbers } from '../../models/barbers';
import { services } from '../../models/services';
import { photoDropped } from './files';
import { photoUrls } from './urls';

/** What has one photo of its own. */
const tables = { service: services, barber: barbers };
type Subject = keyof typeof tables;

async function point(
  ctx: StaffContext,
  subject: Subject,
  id: string,
  photoFileId: string | null,
): Promise<void> {
  const table = tables[subject];
  found(
    await ctx.db
      .update(table)
      .set({ photoFileId })
      .where(and(eq(table.id, id), eq(table.shopId, ctx.shop.id)))
      .returning({ id: table.id }),
  );
  await photoDropped(ctx);
}

export async function setPhoto(
  ctx: StaffContext,
  subject: Subject,
  id: string,
  fileId: string,
): Promise<Photo> {
  await point(ctx, subject, id, fileId);
  return photoUrls(fileId);
}

export function clearPhoto(
  ctx: StaffContext,
  subject: Subject,
  id: string,
): Promise<void> {
  return point(ctx, subject, id, null);
}
