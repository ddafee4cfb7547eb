import type { shopSearchCalls } from '@aprumo/domain/api/shop-search';
import type { Routes } from '../http/route';
import { searchShops } from '../services/search/search';

export const shopSearchRoutes: Routes<typeof shopSearchCalls> = {
  'GET /shops': (ctx, { query }) => searchShops(ctx, query),
};
