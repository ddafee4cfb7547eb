import { z } from 'zod';
import { paymentMethods } from '../visit';
import type { Calls, Errors } from './call';
import { commissionLine, deduction } from './commissions';
import * as f from './fields';

const payout = z.object({
  id: z.string(),
  barberId: z.string(),
  barberName: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  commissionCents: z.int(),
  /** Handed over: the commission less the deductions. */
  amountCents: z.int(),
  paymentMethod: z.enum(paymentMethods).nullable(),
  paidAt: z.string(),
  /** `paidOn` and `undoneOn` are days on the shop's wall. */
  paidOn: z.string(),
  undoneOn: z.string().nullable(),
});
export type Payout = z.infer<typeof payout>;

/** A payout with all that it froze. */
const receipt = payout.extend({
  shopName: z.string(),
  visits: z.array(commissionLine),
  absorbed: z.array(z.object({ deduction, amountCents: z.int() })),
  /** Whether the caller may undo it now. */
  undoable: z.boolean(),
});
export type Receipt = z.infer<typeof receipt>;

export const payoutCalls = {
  'POST /shops/:shopId/payouts': {
    summary: "Mark a barber's period as paid, if expectedCents is what is owed",
    access: 'owner',
    premium: true,
    body: f.period.safeExtend({
      barberId: f.id,
      expectedCents: z.int().min(0),
      paymentMethod: z.enum(paymentMethods).nullish(),
    }),
    reply: payout,
  },
  'GET /shops/:shopId/payouts': {
    summary: 'Payouts, latest first, undone ones too; to a barber, their own',
    access: 'formerStaff',
    premium: true,
    query: z.object({
      barberId: f.id.optional(),
      cursor: f.position.optional(),
    }),
    reply: f.list(payout),
  },
  'GET /shops/:shopId/payouts/:payoutId': {
    summary: "A payout's receipt, for the owner or its barber",
    access: 'formerStaff',
    premium: true,
    reply: receipt,
  },
  'POST /shops/:shopId/payouts/:payoutId/undo': {
    summary: "Undo a barber's latest payout",
    access: 'owner',
    premium: true,
    reply: payout,
  },
} as const satisfies Calls;

export const payoutErrors = {
  amount_changed: [409, 'The amount owed has changed; see amountCents.'],
  payout_undone: [409, 'This payout is already undone.'],
  nothing_to_pay: [422, 'The period has no unpaid commission.'],
  payout_not_latest: [422, "Undo this barber's later payouts first."],
} as const satisfies Errors;
