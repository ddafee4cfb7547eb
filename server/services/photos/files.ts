import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lt, notExists, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { preparePhoto } from '../../adapters/images';
import type { Context, StaffContext } from '../../context';
import { found } from '../../database/rows';
import { enqueue } from '../../jobs/queue';
import { barbers } from '../../models/barbers';
import { photoFiles, shopPhotos } from '../../models/photos';
import { services } from '../../models/services';
import { Refusal } from '../../refusal';
import { fileName, photoSizes } from './urls';

/**
 * Stores an upload before the transaction, which would otherwise hold the shop's
 * lock through the encoding. Gives the rest of the work, which calls `use`.
 */
export async function receivePhoto<Result>(
  { db, adapters, shop, now }: StaffContext,
  bytes: Buffer,
  use: (ctx: StaffContext, fileId: string) => Promise<Result>,
): Promise<(ctx: StaffContext) => Promise<Result>> {
  const photo = await preparePhoto(bytes);
  if (!photo.ok) throw new Refusal(photo.problem);

  // The row comes first: whatever fails from here on, the sweep finds the files.
  const { id } = found(
    await db
      .insert(photoFiles)
      .values({ shopId: shop.id, uploadingSince: now })
      .returning(),
  );
  for (const size of photoSizes)
    await adapters.files.save(fileName(id, size), photo[size]);

  return async (ctx) => {
    await ctx.db
      .update(photoFiles)
      .set({ uploadingSince: null })
      .where(eq(photoFiles.id, id));
    return use(ctx, id);
  };
}

/** Follows a write that may have left one of the shop's photos unused. */
export async function photoDropped(ctx: StaffContext): Promise<void> {
  await enqueue(ctx, 'sweepPhotos', { shopId: ctx.shop.id });
}

/** Deletes the files that nothing shows, of one shop or of all. */
export async function deleteUnusedPhotos(
  { db, adapters, now }: Context,
  shopId?: string,
): Promise<void> {
  const notIn = (
    table: typeof shopPhotos | typeof services | typeof barbers,
    fileId: PgColumn,
  ): SQL =>
    notExists(
      db
        .select({ fileId })
        .from(table)
        .where(
          and(eq(table.shopId, photoFiles.shopId), eq(fileId, photoFiles.id)),
        ),
    );
  const unused = await db
    .select({ id: photoFiles.id })
    .from(photoFiles)
    .where(
      and(
        shopId ? eq(photoFiles.shopId, shopId) : undefined,
        or(
          isNull(photoFiles.uploadingSince),
          lt(photoFiles.uploadingSince, subHours(now, 1)),
        ),
        notIn(shopPhotos, shopPhotos.fileId),
        notIn(services, services.photoFileId),
        notIn(barbers, barbers.photoFileId),
      ),
    );
  for (const { id } of unused) {
    for (const size of photoSizes)
      await adapters.files.remove(fileName(id, size));
    await db.delete(photoFiles).where(eq(photoFiles.id, id));
  }
}
