import type { shopCalls } from '@aprumo/domain/api/shops';
import type { Routes } from '../http/route';
import { searchCities } from '../services/cities/cities';
import { createShop, updateShop } from '../services/shops/editing';
import { profileOf, publicProfile } from '../services/shops/profile';
import { publishShop } from '../services/shops/publishing';

export const shopRoutes: Routes<typeof shopCalls> = {
  'GET /cities': (_ctx, { query }) => ({ items: searchCities(query.q) }),
  'POST /shops': (ctx, { body }) => createShop(ctx, body),
  'GET /shops/:shopId': (ctx, { params }) => publicProfile(ctx, params.shopId),
  'GET /shops/:shopId/setup': (ctx) => profileOf(ctx, ctx.shop),
  'PATCH /shops/:shopId': (ctx, { body }) => updateShop(ctx, body),
  'POST /shops/:shopId/publish': (ctx, { body }) => publishShop(ctx, body),
};
