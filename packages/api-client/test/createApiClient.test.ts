import { once } from 'node:events'
import { createServer, type RequestListener, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { createApiClient } from '../src'

let server: Server

afterEach(() => {
  server.closeAllConnections()
  server.close()
})

async function createClient(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const session = { token: 'first' as string | null, onUnauthorized: jest.fn() }
  const client = createApiClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    timeoutMs: 1000,
    onUnauthorized: session.onUnauthorized,
    tokenStore: {
      readToken: async () => session.token,
      saveToken: async (token) => void (session.token = token),
      clearToken: async () => void (session.token = null),
    },
  })
  return { client, session }
}

const respondWith =
  (status: number, body: object | string): RequestListener =>
  (_request, response) => {
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body))
  }

it('sends the stored token as a Bearer header', async () => {
  const handleRequest = jest.fn(respondWith(204, ''))
  const { client } = await createClient(handleRequest)

  await client.deleteAccount()

  expect(handleRequest.mock.calls[0]?.[0].headers.authorization).toBe('Bearer first')
})

it('ends the session on a 401', async () => {
  const { client, session } = await createClient(respondWith(401, { code: 'unauthorized' }))

  await expect(client.fetchRecipePage({})).rejects.toMatchObject({ code: 'unauthorized' })

  expect(session.token).toBeNull()
  expect(session.onUnauthorized).toHaveBeenCalledTimes(1)
})

it('keeps the current session on a 401 for an earlier token', async () => {
  const { client, session } = await createClient(respondWith(401, { code: 'unauthorized' }))

  await expect(client.revokeToken('earlier')).rejects.toThrow()

  expect(session.token).toBe('first')
})

it.each<[string, RequestListener, string]>([
  ['a timeout', () => undefined, 'no_connection'],
  ['a dropped connection', (request) => request.destroy(), 'no_connection'],
  ['a server error', respondWith(500, { code: 'internal_error' }), 'internal_error'],
  ['a proxy error page', respondWith(502, '<html>'), 'bad_response'],
  ['an HTML page with status 200', respondWith(200, '<html>'), 'bad_response'],
  ['truncated JSON', respondWith(200, '{"items":['), 'bad_response'],
  ['JSON of another shape', respondWith(200, { items: [{}] }), 'bad_response'],
])('reports %s and keeps the session', async (_name, handleRequest, code) => {
  const { client, session } = await createClient(handleRequest)

  await expect(client.fetchRecipePage({})).rejects.toMatchObject({ code })

  expect(session.token).toBe('first')
})

it('does not accept an HTML page as a sent support message', async () => {
  const { client } = await createClient(respondWith(200, '<html>'))

  await expect(
    client.sendSupportMessage({ email: 'a@example.com', message: 'Hello' }),
  ).rejects.toMatchObject({ code: 'bad_response' })
})

it('returns null for an unknown product', async () => {
  const { client } = await createClient(respondWith(404, { code: 'not_found' }))

  expect(await client.fetchProduct('12345670')).toBeNull()
})
