import { deleteExpiredCodes } from '../auth/codeRepository.js'
import { deleteExpiredSessions } from '../auth/sessionRepository.js'
import { deleteExpiredRateLimits } from '../http/rateLimiter.js'
import type { Queryable } from './pool.js'

export async function purgeExpiredRows(database: Queryable): Promise<void> {
  await deleteExpiredCodes(database)
  await deleteExpiredSessions(database)
  await deleteExpiredRateLimits(database)
}
