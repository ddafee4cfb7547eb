import { z } from 'zod';
import { appointment } from './appointments';
import type { Calls } from './call';
import * as f from './fields';

/** An account, the walk-ins of one name and phone, or all deleted customers. */
const client = z.object({
  id: z.string(),
  kind: z.enum(['account', 'walk_in', 'deleted']),
  name: z.string(),
  phone: z.string().nullable(),
  /** Completed ones. */
  visits: z.int(),
  noShows: z.int(),
  lastVisitOn: z.string().nullable(),
  nextVisitOn: z.string().nullable(),
});
export type Client = z.infer<typeof client>;

export const clientCalls = {
  'GET /shops/:shopId/clients': {
    summary: "The people in a shop's visits, latest first, by name or phone",
    access: 'owner',
    query: z.object({ q: f.search.default(''), cursor: f.cursor.optional() }),
    reply: f.list(client),
  },
  'GET /shops/:shopId/clients/:clientId': {
    summary: 'One client',
    access: 'owner',
    reply: client,
  },
  'GET /shops/:shopId/clients/:clientId/visits': {
    summary: "A client's visits to this shop, latest first",
    access: 'owner',
    query: z.object({ cursor: f.cursor.optional() }),
    reply: f.list(appointment),
  },
} as const satisfies Calls;
