import type { ErrorBody, ErrorCode } from '@aprumo/domain/api/types';

/** The API's refusals, and the two ways of getting no answer. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** 0 when the API did not answer. */
    readonly status = 0,
    readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(code);
    this.name = 'ApiError';
  }

  /** The API said no. After any other failure a write may have been saved. */
  get refused(): boolean {
    return this.status >= 400 && this.status < 500;
  }
}
