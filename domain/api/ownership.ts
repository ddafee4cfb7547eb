import { z } from 'zod';
import { me } from './auth';
import type { Calls, Errors } from './call';
import * as f from './fields';

const transfer = z.object({
  offer: z
    .object({
      barberId: z.string(),
      barberName: z.string(),
      expiresOn: z.string(),
    })
    .nullable(),
});
export type Transfer = z.infer<typeof transfer>;

export const ownershipCalls = {
  'POST /shops/:shopId/close': {
    summary: 'Close the shop for good, cancelling its upcoming visits',
    access: 'owner',
    query: f.previewQuery,
    reply: z.object({ cancelledVisits: z.int() }),
  },
  'GET /shops/:shopId/transfer': {
    summary: 'The open offer of the shop, to its owner or the barber chosen',
    access: 'staff',
    reply: transfer,
  },
  'PUT /shops/:shopId/transfer': {
    summary: 'Offer the shop to one of its active barbers, for 7 days',
    access: 'owner',
    body: z.object({ barberId: f.id }),
    reply: transfer,
  },
  'DELETE /shops/:shopId/transfer': {
    summary: 'Withdraw or decline the offer',
    access: 'staff',
  },
  'POST /shops/:shopId/transfer/accept': {
    summary: 'Accept the offer and become the owner',
    access: 'staff',
    reply: me,
  },
} as const satisfies Calls;

export const ownershipErrors = {
  transfer_needs_barber: [
    422,
    'A shop passes only to another active barber of it.',
  ],
} as const satisfies Errors;
