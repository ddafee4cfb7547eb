import { z } from 'zod';
import type { Calls, Errors } from './call';
import * as f from './fields';

const holiday = z.object({ date: z.string(), name: z.string() });
export type Holiday = z.infer<typeof holiday>;

export const closureCalls = {
  'GET /shops/:shopId/holidays': {
    summary:
      "The coming year's national and state holidays on which the shop would open",
    access: 'owner',
    reply: f.list(holiday),
  },
  'POST /shops/:shopId/closures': {
    summary: 'Close on each day of a period; says how many visits that flags',
    access: 'owner',
    query: f.previewQuery,
    body: f.period.safeExtend({ reason: f.search.default('') }),
    reply: z.object({ affectedVisits: z.int() }),
  },
  'DELETE /shops/:shopId/closures': {
    summary: 'Open again on the closed days of a period',
    access: 'owner',
    query: f.period,
  },
} as const satisfies Calls;

export const closureErrors = {
  closure_out_of_range: [
    422,
    'A closure lies between today and 366 days ahead.',
  ],
} as const satisfies Errors;
