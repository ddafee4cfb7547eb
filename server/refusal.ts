import { errors } from '@aprumo/domain/api/index';
import type { ErrorBody, ErrorCode } from '@aprumo/domain/api/types';
import { fieldProblems, type FieldProblem } from '@aprumo/domain/typed/parsed';

/** A request that is turned down for a reason that the caller is told. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: Partial<ErrorBody> = {}) {
    const [status, message] = errors[code];
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export function invalidFields(fields: Record<string, FieldProblem>): Refusal {
  const message = Object.entries(fields)
    .map(
      ([path, { code, limit }]) =>
        `${path} ${fieldProblems[code]}${limit === undefined ? '' : ` (${limit})`}.`,
    )
    .join(' ');
  return new Refusal('invalid_input', { message, fields });
}
