import { createHmac } from 'node:crypto';
import { lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerDependencies } from '../dependencies.ts';
import type { Sweep } from '../jobs/defineJob.ts';
import { ApiError } from './ApiError.ts';
import { rateLimits } from './tables.ts';

interface RateLimit {
  name: string;
  /** A user id, recipient or IP address; stored only as a keyed hash. */
  subject: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts one use, or throws 429. It takes its own connection, so call it outside any transaction. */
export async function consumeRateLimit({ database, config }: ServerDependencies, limit: RateLimit): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(createHmac('sha256', config.codeHashSecret).update(limit.subject).digest('base64url'));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `Limit ${limit.name} of ${limit.maxCount} per ${limit.windowSeconds} s exceeded`;
    throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) });
  }
}

export const deleteExpiredRateLimits: Sweep = async ({ database, clock }) => {
  await database.delete(rateLimits).where(lt(rateLimits.expire, clock.now().getTime()));
};
