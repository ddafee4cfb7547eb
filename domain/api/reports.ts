import { z } from 'zod';
import { reportSteps } from '../report';
import type { Calls } from './call';
import { categoryTotal } from './expenses';
import * as f from './fields';

/** Of completed visits. */
const takings = z.object({ visits: z.int(), revenueCents: z.int() });

const attendance = takings.extend({
  noShows: z.int(),
  /** No-shows ÷ (completed + no-shows), from 0 to 100; null with neither. */
  noShowPct: z.number().nullable(),
});

const report = attendance.extend({
  from: z.string(),
  to: z.string(),
  expensesCents: z.int(),
  averageTicketCents: z.int().nullable(),
  step: z.enum(reportSteps),
  /** Every day of the period, or every month by its first day in the period. */
  timeline: z.array(takings.extend({ date: z.string() })),
  /** Highest revenue first, as are `barbers` and `expenses`. */
  services: z.array(
    takings.extend({ serviceId: z.string(), name: z.string() }),
  ),
  barbers: z.array(
    attendance.extend({ barberId: z.string(), name: z.string() }),
  ),
  /** By the hour in which visits start, from the first such hour to the last. */
  hours: z.array(z.object({ hour: z.int(), visits: z.int() })),
  /** A client is new in the period of their first completed visit. */
  clients: z.object({ new: z.int(), returning: z.int() }),
  expenses: z.array(categoryTotal),
});
export type Report = z.infer<typeof report>;

export const reportCalls = {
  'GET /shops/:shopId/reports': {
    summary:
      "A period's revenue, services, barbers, hours, clients and expenses",
    access: 'owner',
    premium: true,
    query: f.period,
    reply: report,
  },
} as const satisfies Calls;
