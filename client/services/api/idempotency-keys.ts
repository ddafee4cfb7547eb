import { MINUTE_MS } from '@aprumo/domain/days';
import { randomUUID } from 'expo-crypto';
import { ApiError } from './api-error';

/** Later than this, the same write is a new wish and not a retry. */
const RETRY_WINDOW_MS = 30 * MINUTE_MS;

export type WithKey = <T>(
  write: string,
  send: (key: string) => Promise<T>,
) => Promise<T>;

/**
 * Gives each write a key, and the same key again while its outcome is unknown,
 * so that a retry after a lost reply returns the first result.
 */
export function createIdempotencyKeys(): WithKey {
  const unanswered = new Map<string, { key: string; failedAt: number }>();

  return async (write, send) => {
    const last = unanswered.get(write);
    const isRetry = last && Date.now() - last.failedAt < RETRY_WINDOW_MS;
    const key = isRetry ? last.key : randomUUID();
    // Whoever saves something else has moved on: book, cancel and book again
    // must make a second visit, even if the first reply was lost.
    const settled = isRetry ? [write] : [...unanswered.keys()];
    try {
      const reply = await send(key);
      for (const each of settled) unanswered.delete(each);
      return reply;
    } catch (error) {
      if (error instanceof ApiError && error.refused) unanswered.delete(write);
      else unanswered.set(write, { key, failedAt: Date.now() });
      throw error;
    }
  };
}
