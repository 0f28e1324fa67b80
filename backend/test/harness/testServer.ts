import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import supertest from 'supertest'
import { inject, onTestFinished } from 'vitest'
import { dropDatabase, ensureDatabase } from '../../dev/databases.js'
import { createApp } from '../../src/app.js'
import { createDependencies, type Dependencies } from '../../src/dependencies.js'
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../../src/http/rateLimiter.js'
import { createLogger } from '../../src/logger.js'
import { readSettings } from '../../src/settings.js'
import { startSmtpServer } from './smtpServer.js'

// Longer than in production, so that a loaded machine fails no test.
const QUERY_TIMEOUT_MS = 50_000

export const EMAIL = 'user@example.com'

export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Steadyfork <hello@example.com>',
  SUPPORT_EMAIL: 'support@example.com',
  AUTH_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://api.example.com',
}

/** Returns the URL of a migrated, empty database that is dropped after the test. */
export async function createTestDatabase(): Promise<string> {
  const databaseName = `steadyfork_test_${randomUUID().replaceAll('-', '')}`
  onTestFinished(() => dropDatabase(databaseName))
  return ensureDatabase(databaseName, inject('templateName'))
}

interface TestServerOptions {
  databaseUrl?: string
  rateLimits?: Partial<RateLimits>
  queryTimeoutMs?: number
  overrides?: Partial<Dependencies>
}

export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase())
  const { smtpUrl, mails } = await startSmtpServer()
  const logLines: string[] = []
  const dependencies = createDependencies(
    readSettings({ ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl }),
    createLogger({ write: (line) => logLines.push(line) }),
    {
      rateLimits: { ...DEFAULT_RATE_LIMITS, ...options.rateLimits },
      queryTimeoutMs: options.queryTimeoutMs ?? QUERY_TIMEOUT_MS,
    },
  )
  const httpServer = createApp({ ...dependencies, ...options.overrides }).listen(0, '127.0.0.1')
  await once(httpServer, 'listening')
  onTestFinished(async () => {
    httpServer.close()
    await dependencies.pool.end()
  })

  const http = supertest(httpServer)
  const requestCode = (email = EMAIL) => http.post('/auth/request').send({ email })
  const verifyCode = (code: string, email = EMAIL) =>
    http.post('/auth/verify').send({ email, code })

  async function receiveCode(email = EMAIL): Promise<string> {
    await requestCode(email).expect(204)
    return mails.at(-1)?.text?.match(/\d{6}/)?.[0] ?? ''
  }

  /** Returns a client that sends the token of a new session. */
  async function signIn(email = EMAIL) {
    const { body } = await verifyCode(await receiveCode(email), email).expect(200)
    return supertest.agent(httpServer).auth(body.token, { type: 'bearer' })
  }

  return {
    http,
    pool: dependencies.pool,
    databaseUrl,
    mails,
    logLines,
    requestCode,
    verifyCode,
    receiveCode,
    signIn,
  }
}
