import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { getDatabaseUrl, runAdminQuery } from '../../dev/databases.js'
import { CONTENT_DIRECTORY } from '../../src/content/contentDirectory.js'
import { runTransaction } from '../../src/database/pool.js'
import { findSchemaErrors } from '../harness/openApi.js'
import { startTestServer } from '../harness/testServer.js'

describe('errors', () => {
  it('match openapi.json for an unknown route', async () => {
    const { http } = await startTestServer()

    const response = await http.get('/unknown').expect(404)

    expect(findSchemaErrors('ErrorResponse', response.body)).toEqual([])
  })

  it('are JSON for a malformed body', async () => {
    const { http } = await startTestServer()

    const response = await http.post('/auth/request').type('json').send('{"email":')

    expect(response.body.code).toBe('invalid_request')
  })

  it('are uncached JSON for a failed image request', async () => {
    const { http } = await startTestServer()
    const [fileName] = readdirSync(join(CONTENT_DIRECTORY, 'images'))

    const response = await http.get(`/images/${fileName}`).set('If-Match', '"other"')

    expect(response).toMatchObject({
      type: 'application/json',
      headers: { 'cache-control': 'no-store' },
    })
  })

  it('are JSON for an oversized body', async () => {
    const { http } = await startTestServer()

    const response = await http.post('/auth/request').send({ email: 'a'.repeat(40_000) })

    expect(response.body.code).toBe('payload_too_large')
  })
})

describe('GET /health', () => {
  it('answers 503 when the database is unreachable', async () => {
    const { http } = await startTestServer({ databaseUrl: getDatabaseUrl('steadyfork_missing') })

    expect((await http.get('/health')).status).toBe(503)
  })

  it('recovers after a connection is terminated inside a transaction', async () => {
    const { http, pool } = await startTestServer()
    const transaction = runTransaction(pool, async (client) => {
      const { rows } = await client.query('SELECT pg_backend_pid() AS pid')
      await runAdminQuery('SELECT pg_terminate_backend($1, 5000)', [rows[0].pid])
    })
    await expect(transaction).rejects.toThrow()

    expect((await http.get('/health')).body).toEqual({ status: 'ok' })
  })
})
