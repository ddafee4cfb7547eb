import type { Errors } from './call';

export const commonErrors = {
  unreadable: [400, 'The request could not be read.'],
  signed_out: [401, 'Sign in to continue.'],
  premium_required: [403, 'This is a premium feature.'],
  not_found: [404, 'There is no such record for this account.'],
  changed_meanwhile: [409, 'The record changed meanwhile.'],
  body_too_large: [413, 'A JSON body takes at most 100 kB.'],
  photo_too_large: [413, 'A photo takes at most 5 MB and 50 megapixels.'],
  invalid_input: [422, 'Some fields are not valid.'],
  idempotency_key_reused: [
    422,
    'This Idempotency-Key was used for another request.',
  ],
  too_many_requests: [429, 'Too many requests. Wait and try again.'],
  internal: [500, 'The server failed.'],
  unavailable: [503, 'The service is unavailable. Try again.'],
} as const satisfies Errors;
