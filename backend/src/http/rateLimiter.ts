import type pg from 'pg'
import type { Logger } from 'pino'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import { computeKeyedHash } from '../auth/secrets.js'
import type { Queryable } from '../database/pool.js'
import { HttpError } from './errors.js'

const HOUR_SECONDS = 3600

export const DEFAULT_RATE_LIMITS = {
  codeResend: { points: 1, duration: 30 },
  codeRequestsPerAddress: { points: 10, duration: HOUR_SECONDS },
  codeRequestsPerClient: { points: 60, duration: HOUR_SECONDS },
  codeFailuresPerAddress: { points: 15, duration: HOUR_SECONDS },
  codeAttemptsPerClient: { points: 120, duration: HOUR_SECONDS },
  supportMessagesPerUser: { points: 5, duration: HOUR_SECONDS },
}

export type RateLimits = typeof DEFAULT_RATE_LIMITS

export interface RateLimiter {
  /** Counts one use, and throws a 429 when `key` is over the limit. */
  consume(limitName: keyof RateLimits, key: string): Promise<void>
  /** Takes one use back. A failure is only logged, so that it cannot replace the request's result. */
  refund(limitName: keyof RateLimits, key: string): Promise<void>
}

/** The counters are in PostgreSQL, so the limits hold across server instances. */
export function createRateLimiter(
  pool: pg.Pool,
  secret: string,
  limits: RateLimits,
  logger: Logger,
): RateLimiter {
  const createCounter = (limitName: keyof RateLimits) =>
    new RateLimiterPostgres({
      ...limits[limitName],
      keyPrefix: limitName,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    })

  return {
    async consume(limitName, key) {
      try {
        await createCounter(limitName).consume(computeKeyedHash(secret, key))
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000))
        throw new HttpError('rate_limited', `Rate limit ${limitName} exceeded`, {
          retryAfterSeconds,
        })
      }
    },
    async refund(limitName, key) {
      const counter = createCounter(limitName)
      const hashedKey = computeKeyedHash(secret, key)
      try {
        // With one point per window, rejected requests have raised the counter above 1.
        if (limits[limitName].points === 1) await counter.delete(hashedKey)
        else await counter.reward(hashedKey)
      } catch (error) {
        logger.warn({ error, limitName }, 'rate limit refund failed')
      }
    },
  }
}

export async function deleteExpiredRateLimits(database: Queryable): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()])
}
