import { z } from 'zod';
import type { Calls } from './call';
import { shopProfile } from './shops';

export const linkCalls = {
  'GET /shops/:shopId/link': {
    summary: "The shop's booking link",
    access: 'owner',
    premium: true,
    reply: z.object({ url: z.string() }),
  },
  'GET /links/:slug': {
    summary:
      'The shop behind a booking link, which books only while its tier is premium',
    access: 'public',
    reply: shopProfile,
  },
} as const satisfies Calls;
