import type { linkCalls } from '@aprumo/domain/api/links';
import { found } from '../database/rows';
import type { Routes } from '../http/route';
import { bookingLink, shopsBySlug } from '../services/shops/links';
import { profileOf } from '../services/shops/profile';

export const linkRoutes: Routes<typeof linkCalls> = {
  'GET /shops/:shopId/link': (ctx) => ({ url: bookingLink(ctx, ctx.shop) }),
  'GET /links/:slug': async (ctx, { params }) =>
    profileOf(ctx, found(await shopsBySlug(ctx, params.slug))),
};
