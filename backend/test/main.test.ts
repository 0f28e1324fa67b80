import { once } from 'node:events'
import { Agent, request, type IncomingMessage } from 'node:http'
import supertest from 'supertest'
import { describe, expect, it } from 'vitest'
import { startDatabaseProxy } from './harness/databaseProxy.js'
import { spawnEntryPoint } from './harness/entryPoint.js'
import { findClosedPort } from './harness/loopback.js'
import { startSmtpServer } from './harness/smtpServer.js'
import { createTestDatabase, EMAIL } from './harness/testServer.js'

async function startProductionServer(databaseUrl?: string) {
  const server = spawnEntryPoint(['src/main.ts'], {
    DATABASE_URL: databaseUrl ?? (await createTestDatabase()),
    SMTP_URL: (await startSmtpServer()).smtpUrl,
  })
  const [, port] = await server.waitForOutput(/"port":(\d+),/)
  return { ...server, url: `http://127.0.0.1:${port}` }
}

/** Sends SIGTERM between the headers and the body of a keep-alive request. */
async function terminateDuringRequest(): Promise<IncomingMessage> {
  const { url, child, waitForOutput } = await startProductionServer()
  const openRequest = request(`${url}/auth/request`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  })
  await once(openRequest, 'continue')
  child.kill('SIGTERM')
  await waitForOutput(/shutting down/)
  const [response] = await once(openRequest.end(JSON.stringify({ email: EMAIL })), 'response')
  return response
}

describe('the production server', () => {
  it('refuses the test login of the dev server', async () => {
    const http = supertest((await startProductionServer()).url)
    const email = 'demo@steadyfork.test'
    await http.post('/auth/request').send({ email }).expect(204)

    const response = await http.post('/auth/verify').send({ email, code: '123456' })

    expect(response.body.code).toBe('code_wrong')
  })
})

describe('on SIGTERM, the production server', () => {
  it('completes an open request', async () => {
    expect((await terminateDuringRequest()).statusCode).toBe(204)
  })

  it('closes the connection of an open request after the response', async () => {
    expect((await terminateDuringRequest()).headers.connection).toBe('close')
  })

  it('exits with 0 while a keep-alive connection is idle', async () => {
    const { url, child, waitForExit } = await startProductionServer()
    await (await fetch(`${url}/health`)).json()

    child.kill('SIGTERM')

    expect((await waitForExit()).exitCode).toBe(0)
  })

  it('exits with 0 while the database does not answer', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase())
    const { url, child, waitForExit } = await startProductionServer(proxy.databaseUrl)
    await supertest(url).get('/health')
    proxy.stallConnections()

    child.kill('SIGTERM')

    expect((await waitForExit()).exitCode).toBe(0)
  })
})

describe('with an unreachable database', () => {
  it.each(['src/main.ts', 'src/cli/migrate.ts'])('%s fails and names the setting', async (path) => {
    const DATABASE_URL = `postgres://127.0.0.1:${await findClosedPort()}/steadyfork`

    expect(await spawnEntryPoint([path], { DATABASE_URL }).waitForExit()).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Cannot connect to PostgreSQL at DATABASE_URL'),
    })
  })
})
