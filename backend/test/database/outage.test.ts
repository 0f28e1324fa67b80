import { describe, expect, it, onTestFinished } from 'vitest'
import { createPool } from '../../src/database/pool.js'
import { createLogger } from '../../src/logger.js'
import { startDatabaseProxy } from '../harness/databaseProxy.js'
import { findClosedPort } from '../harness/loopback.js'
import { createTestDatabase, startTestServer } from '../harness/testServer.js'

const DATABASE_UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } }
const SHORT_TIMEOUT_MS = 100

async function startProxiedServer(queryTimeoutMs?: number) {
  const proxy = await startDatabaseProxy(await createTestDatabase())
  const server = await startTestServer({ databaseUrl: proxy.databaseUrl, queryTimeoutMs })
  return { proxy, server }
}

describe('a request', () => {
  it('gets 503 when the database refuses connections', async () => {
    const databaseUrl = `postgres://127.0.0.1:${await findClosedPort()}/steadyfork`
    const server = await startTestServer({ databaseUrl })

    expect(await server.requestCode()).toMatchObject(DATABASE_UNAVAILABLE)
  })

  it('gets 503, not 401, when its session cannot be read', async () => {
    const { proxy, server } = await startProxiedServer()
    const client = await server.signIn()

    proxy.goOffline()

    expect(await client.get('/recipes')).toMatchObject(DATABASE_UNAVAILABLE)
  })

  it('gets 503 when an open connection does not answer', async () => {
    const { proxy, server } = await startProxiedServer(SHORT_TIMEOUT_MS)
    const databaseClient = await server.pool.connect()
    databaseClient.release()

    proxy.stallConnections()

    expect(await server.requestCode()).toMatchObject(DATABASE_UNAVAILABLE)
  })

  it('gets 500 when a statement is faulty', async () => {
    const server = await startTestServer()

    await server.pool.query('DROP TABLE sign_in_codes')

    expect((await server.requestCode()).status).toBe(500)
  })

  it('succeeds with the same session after an outage', async () => {
    const { proxy, server } = await startProxiedServer()
    const client = await server.signIn()
    proxy.goOffline()
    await client.get('/recipes').expect(503)

    proxy.goOnline()

    expect((await client.get('/recipes')).status).toBe(200)
  })
})

describe('createPool', () => {
  it('sets no statement timeout by default, so that imports can run long', async () => {
    const pool = createPool(await createTestDatabase(), createLogger())
    onTestFinished(() => pool.end())

    expect((await pool.query('SHOW statement_timeout')).rows).toEqual([{ statement_timeout: '0' }])
  })

  it('has PostgreSQL cancel a statement that exceeds queryTimeoutMs', async () => {
    const { pool, databaseUrl } = await startTestServer()
    const timedPool = createPool(databaseUrl, createLogger(), SHORT_TIMEOUT_MS)
    onTestFinished(() => timedPool.end())
    const countSleepingStatements = async () => {
      const result = await pool.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'",
      )
      return result.rowCount
    }

    await expect(timedPool.query('SELECT pg_sleep(600)')).rejects.toThrow()

    await expect.poll(countSleepingStatements, { timeout: 30_000 }).toBe(0)
  })
})
