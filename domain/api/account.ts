import { z } from 'zod';
import { confirmsDeletion } from '../account';
import { code, identifier, me, sentCode } from './auth';
import type { Calls, Errors } from './call';
import * as f from './fields';

const records = z.array(z.record(z.string(), z.unknown()));

export const accountCalls = {
  'POST /me/identifiers/codes': {
    summary: 'Send a code to a phone or e-mail that is to sign this account in',
    access: 'user',
    body: z.object({ identifier }),
    reply: sentCode,
  },
  'POST /me/identifiers': {
    summary:
      "Add or change the account's phone or e-mail, ending its other sign-ins",
    access: 'user',
    body: z.object({ identifier, code }),
    reply: me,
  },
  'GET /me/export': {
    summary: 'Everything held about the account',
    access: 'user',
    reply: z.object({
      exportedAt: z.string(),
      account: z.record(z.string(), z.unknown()),
      signIns: records,
      appointments: records,
      waitingList: records,
      notices: records,
      memberships: records,
      timeOff: records,
      payouts: records,
      deductions: records,
      shops: records,
    }),
  },
  'POST /me/deletion': {
    summary: 'Delete the account; `confirmation` must be "EXCLUIR"',
    access: 'user',
    body: z.object({
      confirmation: z.string().refine(confirmsDeletion, f.problem('invalid')),
    }),
  },
} as const satisfies Calls;

export const accountErrors = {
  sign_in_not_recent: [422, 'This takes a sign-in from the last 10 minutes.'],
  identifier_taken: [422, 'This phone or e-mail signs in to another account.'],
  shop_still_open: [422, 'Close or transfer the shop first.'],
} as const satisfies Errors;
