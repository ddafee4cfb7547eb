import type { ErrorCode } from '@aprumo/domain/api/types';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Runtime } from '../../context';
import { Refusal } from '../../refusal';
import { keyedHash } from './hashes';

export interface RateLimit {
  name: string;
  points: number;
  hours: number;
  refusal?: ErrorCode;
}

function limiter({ sidePool }: Runtime, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: sidePool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.hours * 3600,
  });
}

/** Counts one use, across all processes and whatever becomes of the transaction. */
export async function spend(
  runtime: Runtime,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await limiter(runtime, limit).consume(keyedHash(runtime, key));
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? new Refusal(limit.refusal ?? 'too_many_requests')
      : error;
  }
}

export async function refund(
  runtime: Runtime,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await limiter(runtime, limit).reward(keyedHash(runtime, key));
}

export async function spendByAddress(
  runtime: Runtime,
  limit: RateLimit,
  address: string,
): Promise<void> {
  if (runtime.config.limitByAddress) await spend(runtime, limit, address);
}
