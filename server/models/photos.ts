import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from './columns';
import { shopId } from './shops';

export const shopPhotos = pgTable(
  'shop_photos',
  {
    id: id(),
    shopId: shopId(),
    fileId: uuid().notNull(),
    kind: text({ enum: ['space', 'service'] })
      .notNull()
      .default('space'),
    sort: integer().notNull(),
  },
  (table) => [index('shop_photos_shop').on(table.shopId)],
);

/** Every stored photo, so that those which nothing uses can be found. */
export const photoFiles = pgTable(
  'photo_files',
  {
    id: id(),
    shopId: shopId(),
    /** Null once the upload's transaction has put it to use. */
    uploadingSince: instant(),
  },
  (table) => [index('photo_files_shop').on(table.shopId)],
);
