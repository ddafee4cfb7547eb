import type { GalleryPhoto } from '@aprumo/domain/api/photos';
import { limits } from '@aprumo/domain/limits';
import { eq, sql } from 'drizzle-orm';
import type { Context, StaffContext } from '../../context';
import { prepared } from '../../database/prepared';
import { found } from '../../database/rows';
import { shopPhotos } from '../../models/photos';
import { shops } from '../../models/shops';
import { Refusal } from '../../refusal';
import { photoDropped } from './files';
import { photoUrls } from './urls';

type Row = typeof shopPhotos.$inferSelect;

const galleryRows = prepared('gallery_photos', (db) =>
  db
    .select()
    .from(shopPhotos)
    .where(eq(shopPhotos.shopId, sql.placeholder('shopId')))
    .orderBy(shopPhotos.sort),
);

const view = ({ id, fileId }: Row): GalleryPhoto => ({
  id,
  ...photoUrls(fileId),
});

export async function galleryOf(
  { db }: Pick<Context, 'db'>,
  shopId: string,
): Promise<GalleryPhoto[]> {
  return (await galleryRows(db).execute({ shopId })).map(view);
}

/** Saves the gallery's order. Its first photo is the shop's cover. */
async function arrange(
  { db, shop }: StaffContext,
  photos: Row[],
): Promise<void> {
  for (const [sort, photo] of photos.entries()) {
    if (photo.sort === sort) continue;
    await db
      .update(shopPhotos)
      .set({ sort })
      .where(eq(shopPhotos.id, photo.id));
  }
  await db
    .update(shops)
    .set({ coverFileId: photos[0]?.fileId ?? null })
    .where(eq(shops.id, shop.id));
}

async function takeOut(
  { db, shop }: StaffContext,
  photoId: string,
): Promise<{ photo: Row; others: Row[] }> {
  const photos = await galleryRows(db).execute({ shopId: shop.id });
  const photo = found(photos.filter(({ id }) => id === photoId));
  return { photo, others: photos.filter((other) => other !== photo) };
}

export async function addToGallery(
  ctx: StaffContext,
  fileId: string,
): Promise<GalleryPhoto> {
  const shopId = ctx.shop.id;
  const photos = await galleryRows(ctx.db).execute({ shopId });
  if (photos.length >= limits.galleryPhotos) throw new Refusal('gallery_full');
  const photo = found(
    await ctx.db
      .insert(shopPhotos)
      .values({ shopId, fileId, sort: photos.length })
      .returning(),
  );
  await arrange(ctx, [...photos, photo]);
  return view(photo);
}

export async function moveInGallery(
  ctx: StaffContext,
  photoId: string,
  position: number,
): Promise<void> {
  const { photo, others } = await takeOut(ctx, photoId);
  await arrange(ctx, others.toSpliced(position, 0, photo));
}

export async function removeFromGallery(
  ctx: StaffContext,
  photoId: string,
): Promise<void> {
  const { others } = await takeOut(ctx, photoId);
  await ctx.db.delete(shopPhotos).where(eq(shopPhotos.id, photoId));
  await arrange(ctx, others);
  await photoDropped(ctx);
}
