import { z } from 'zod';
import { limits } from '../limits';
import { tiers } from '../premium';
import { parseIdentifier } from '../typed/identifier';
import { roles } from '../visit';
import type { Calls, Errors } from './call';
import * as f from './fields';

export const identifier = f.typed(parseIdentifier);

export const code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .refine(
    (digits) => /^\d+$/.test(digits) && digits.length === limits.codeDigits,
    f.problem('code_invalid'),
  );

export const sentCode = z.object({
  sentTo: z.string(),
  channel: z.enum(['email', 'sms']),
});
export type SentCode = z.infer<typeof sentCode>;

/** A shop that the account owns or works in. */
const workplace = z.object({
  id: z.string(),
  name: z.string(),
  published: z.boolean(),
  tier: z.enum(tiers),
  premiumUntil: z.string().nullable(),
  /** Minutes east of UTC, from which the app finds the shop's today. */
  utcOffsetMin: z.int(),
});
export type Workplace = z.infer<typeof workplace>;

export const me = z.object({
  id: z.string(),
  authId: z.string(),
  /** Null until the first sign-in has asked for it. */
  name: z.string().nullable(),
  /** The number that shops see. It signs in only if it is `provedPhone`. */
  phone: z.string().nullable(),
  provedPhone: z.string().nullable(),
  email: z.string().nullable(),
  roles: z.array(z.enum(roles)),
  ownedShop: workplace.nullable(),
  /** The active membership, or else the latest one. */
  membership: z
    .object({ barberId: z.string(), active: z.boolean(), shop: workplace })
    .nullable(),
  createdAt: z.string(),
});
export type Me = z.infer<typeof me>;

export const authCalls = {
  'GET /auth/channels': {
    summary: 'The ways in which this server can send a code',
    access: 'public',
    reply: z.object({ email: z.boolean(), sms: z.boolean() }),
  },
  'POST /auth/codes': {
    summary: 'Send a sign-in code to an e-mail or mobile phone',
    access: 'public',
    body: z.object({ identifier }),
    reply: sentCode,
  },
  'POST /auth/sessions': {
    summary: 'Sign in with a code, creating the account if it is new',
    access: 'public',
    body: z.object({ identifier, code }),
    reply: z.object({ token: z.string(), user: me }),
  },
  'DELETE /auth/sessions/current': {
    summary: 'Sign out',
    access: 'user',
  },
  'GET /me': { summary: 'The signed-in account', access: 'user', reply: me },
  'PATCH /me': {
    summary: 'Change the name or the contact phone',
    access: 'user',
    body: z.object({ name: f.name.optional(), phone: f.phone.optional() }),
    reply: me,
  },
} as const satisfies Calls;

export const authErrors = {
  code_wrong: [422, 'The code is wrong.'],
  code_expired: [
    422,
    'The code expired, was used or was tried 5 times. Ask for a new one.',
  ],
  sms_unavailable: [422, 'This server sends no SMS. Use an e-mail address.'],
  too_many_codes: [
    429,
    'At most 5 codes are sent to one phone or e-mail in an hour.',
  ],
  too_many_wrong_codes: [
    429,
    'At most 15 wrong codes are taken for one phone or e-mail in a day.',
  ],
  code_not_sent: [503, 'The code could not be sent. Try again.'],
} as const satisfies Errors;
