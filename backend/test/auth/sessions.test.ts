import { describe, expect, it } from 'vitest'
import { purgeExpiredRows } from '../../src/database/purgeExpiredRows.js'
import { startTestServer } from '../harness/testServer.js'

const AGE_SESSIONS_QUERY =
  'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $1)'

describe('sessions', () => {
  it.each([
    ['get', '/recipes'],
    ['get', '/articles'],
    ['post', '/support'],
    ['post', '/auth/logout'],
    ['delete', '/account'],
  ] as const)('are required for %s %s', async (method, path) => {
    const server = await startTestServer()

    expect((await server.http[method](path)).status).toBe(401)
  })

  it('end on logout', async () => {
    const client = await (await startTestServer()).signIn()

    await client.post('/auth/logout').expect(204)

    expect((await client.get('/recipes')).status).toBe(401)
  })

  it('expire 180 days after their last use', async () => {
    const server = await startTestServer()
    const client = await server.signIn()

    await server.pool.query(AGE_SESSIONS_QUERY, [181])

    expect((await client.get('/recipes')).status).toBe(401)
  })

  it('are extended by use', async () => {
    const server = await startTestServer()
    const client = await server.signIn()
    await server.pool.query(AGE_SESSIONS_QUERY, [179])
    await client.get('/recipes')

    await server.pool.query(AGE_SESSIONS_QUERY, [179])

    expect((await client.get('/recipes')).status).toBe(200)
  })
})

describe('DELETE /account', () => {
  it('removes the user with their sessions and support messages', async () => {
    const server = await startTestServer()
    const client = await server.signIn()
    await client.post('/support').send({ email: 'user@example.com', message: 'Hello' }).expect(204)

    await client.delete('/account').expect(204)

    const remaining = await server.pool.query(
      'SELECT FROM users UNION ALL SELECT FROM sessions UNION ALL SELECT FROM support_messages',
    )
    expect(remaining.rowCount).toBe(0)
  })
})

describe('purgeExpiredRows', () => {
  const LIST_ROWS_QUERY = 'SELECT FROM sessions UNION ALL SELECT FROM sign_in_codes'

  it('deletes expired codes and sessions', async () => {
    const { pool, signIn } = await startTestServer()
    await signIn()
    await pool.query(AGE_SESSIONS_QUERY, [181])
    await pool.query('UPDATE sign_in_codes SET expires_at = now()')

    await purgeExpiredRows(pool)

    expect((await pool.query(LIST_ROWS_QUERY)).rowCount).toBe(0)
  })

  it('deletes expired rate limit counters', async () => {
    const { pool, signIn } = await startTestServer()
    await signIn()
    await pool.query('UPDATE rate_limits SET expire = 0')

    await purgeExpiredRows(pool)

    expect((await pool.query('SELECT FROM rate_limits')).rowCount).toBe(0)
  })

  it('keeps unexpired codes and sessions', async () => {
    const { pool, signIn } = await startTestServer()
    await signIn()

    await purgeExpiredRows(pool)

    expect((await pool.query(LIST_ROWS_QUERY)).rowCount).toBe(2)
  })
})
