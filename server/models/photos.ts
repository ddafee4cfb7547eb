import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id } from './columns';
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
