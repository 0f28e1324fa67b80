import type pg from 'pg'
import type { Logger } from 'pino'
import { generateRandomCode } from './auth/secrets.js'
import { createPool } from './database/pool.js'
import { createRateLimiter, DEFAULT_RATE_LIMITS, type RateLimiter } from './http/rateLimiter.js'
import { createMailSender, type SendMail } from './mail/mailer.js'
import type { Settings } from './settings.js'

// With the pool's 3 s connection timeout, this stays below the app's 8 s request timeout.
const DEFAULT_QUERY_TIMEOUT_MS = 3000

export interface Dependencies {
  settings: Settings
  logger: Logger
  pool: pg.Pool
  rateLimiter: RateLimiter
  sendMail: SendMail
  generateCode: (email: string) => string
}

export function createDependencies(
  settings: Settings,
  logger: Logger,
  { rateLimits = DEFAULT_RATE_LIMITS, queryTimeoutMs = DEFAULT_QUERY_TIMEOUT_MS } = {},
): Dependencies {
  const pool = createPool(settings.databaseUrl, logger, queryTimeoutMs)
  return {
    settings,
    logger,
    pool,
    rateLimiter: createRateLimiter(pool, settings.authSecret, rateLimits, logger),
    sendMail: createMailSender(settings.smtpUrl, settings.mailFrom),
    generateCode: generateRandomCode,
  }
}
