import type { ErrorCode } from '@aprumo/domain/api/types';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Rules that the database itself holds, by the name of their constraint. */
const CONSTRAINT_REFUSALS: Record<string, ErrorCode> = {
  appointments_no_overlap: 'slot_taken',
  shops_one_open_per_owner: 'already_owner',
  barbers_one_active_per_user: 'already_barber',
  users_proved_phone: 'identifier_taken',
  users_email: 'identifier_taken',
};

// Unique violation, serialization failure, deadlock.
const RACE_STATES = /^(23505|40001|40P01)$/;
// Connection exception, insufficient resources, shutdown.
const OUTAGE_STATES = /^(08|53|57P)/;
const OUTAGE_MESSAGES =
  /^Connection terminated|not queryable|timeout exceeded when trying to connect|ECONNRESET|ECONNREFUSED|EPIPE/;

export const driverError = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** The answer for a database error that is no fault of the code. */
export function refusalForFailure(failure: unknown): ErrorCode | undefined {
  const error = driverError(failure);
  if (error instanceof pg.DatabaseError) {
    if (OUTAGE_STATES.test(error.code ?? '')) return 'unavailable';
    const raced = RACE_STATES.test(error.code ?? '');
    return (
      CONSTRAINT_REFUSALS[error.constraint ?? ''] ??
      (raced ? 'changed_meanwhile' : undefined)
    );
  }
  return error instanceof Error && OUTAGE_MESSAGES.test(error.message)
    ? 'unavailable'
    : undefined;
}
