import { driverError } from './database/failures';

/**
 * What may be logged of an error. Messages are left out: Drizzle, PostgreSQL
 * and mail servers all quote the values they were given, phones included.
 */
export function describeError(failure: unknown): Record<string, unknown> {
  const error = driverError(failure);
  if (!(error instanceof Error)) return { type: typeof error };
  const {
    code,
    constraint,
    table,
    column,
    routine,
    syscall,
    responseCode,
    httpStatusCode,
    status,
  } = error as Error & Record<string, unknown>;
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
  return {
    type: error.constructor.name,
    code,
    constraint,
    table,
    column,
    routine,
    syscall,
    responseCode: responseCode ?? httpStatusCode ?? status,
    frames,
  };
}
