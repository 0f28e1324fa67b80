import { describe, expect, it } from 'vitest'
import { createMailSender } from '../../src/mail/mailer.js'
import { findSchemaErrors } from '../harness/openApi.js'
import { startStalledSmtpServer } from '../harness/smtpServer.js'
import { EMAIL, startTestServer } from '../harness/testServer.js'

const CODE = '246810'
const WRONG_CODE = '000000'
const FIXED_CODE = { overrides: { generateCode: () => CODE } }
const NO_RESEND_LIMIT = { rateLimits: { codeResend: { points: 100, duration: 30 } } }

const repeatConcurrently = <Result>(count: number, operation: () => PromiseLike<Result>) =>
  Promise.all(Array.from({ length: count }, operation))

describe('POST /auth/request', () => {
  it('mails the code as text and as HTML', async () => {
    const server = await startTestServer(FIXED_CODE)

    await server.requestCode()

    expect(server.mails).toMatchObject([
      { text: expect.stringContaining(CODE), html: expect.stringContaining(CODE) },
    ])
  })

  it('mails in French on request', async () => {
    const server = await startTestServer()

    await server.http.post('/auth/request').send({ email: EMAIL, language: 'fr' })

    expect(server.mails[0]?.subject).toMatch(/votre code/)
  })

  it('rejects an address that contains a header break', async () => {
    const server = await startTestServer()

    const response = await server.requestCode(`${EMAIL}\r\nBcc: other@example.com`)

    expect(response.body.code).toBe('invalid_request')
  })

  it('applies the resend limit across instances', async () => {
    const first = await startTestServer()
    const second = await startTestServer({ databaseUrl: first.databaseUrl })
    await first.requestCode()

    const response = await second.requestCode()

    expect(response.body).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    })
  })

  it('limits the requests of one client across addresses', async () => {
    const server = await startTestServer({
      rateLimits: { codeRequestsPerClient: { points: 1, duration: 60 } },
    })
    await server.requestCode('first@example.com')

    const response = await server
      .requestCode('second@example.com')
      .set('X-Forwarded-For', '127.0.0.2')

    expect(response.status).toBe(429)
  })

  it('answers 503 when the SMTP server stalls', async () => {
    const sendMail = createMailSender(await startStalledSmtpServer(), EMAIL, 100)
    const server = await startTestServer({ overrides: { sendMail } })

    const response = await server.requestCode()

    expect([response.status, response.body.code]).toEqual([503, 'mail_unavailable'])
  })

  it('allows an immediate retry after a mail failure', async () => {
    const sendMail = createMailSender(await startStalledSmtpServer(), EMAIL, 100)
    const failing = await startTestServer({ overrides: { sendMail } })
    const working = await startTestServer({ databaseUrl: failing.databaseUrl })
    await failing.requestCode()

    expect((await working.requestCode()).status).toBe(204)
  })
})

describe('POST /auth/verify', () => {
  it('returns a session that matches openapi.json', async () => {
    const server = await startTestServer()

    const response = await server.verifyCode(await server.receiveCode())

    expect(findSchemaErrors('SignInResult', response.body)).toEqual([])
  })

  it('recognises a returning address regardless of case and outer spaces', async () => {
    const server = await startTestServer(NO_RESEND_LIMIT)
    const first = await server.verifyCode(await server.receiveCode())

    const second = await server.verifyCode(await server.receiveCode(), ` ${EMAIL.toUpperCase()} `)

    expect([first.body, second.body]).toMatchObject([
      { isNew: true },
      { isNew: false, userId: first.body.userId },
    ])
  })

  it('answers 400 for a wrong code', async () => {
    const server = await startTestServer(FIXED_CODE)
    await server.requestCode()

    const response = await server.verifyCode(WRONG_CODE)

    expect([response.status, response.body.code]).toEqual([400, 'code_wrong'])
  })

  it('rejects a code after 10 minutes', async () => {
    const server = await startTestServer()
    const code = await server.receiveCode()
    await server.pool.query(
      "UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'",
    )

    expect((await server.verifyCode(code)).body.code).toBe('code_expired')
  })

  it('accepts the code on the fifth attempt', async () => {
    const server = await startTestServer(FIXED_CODE)
    await server.requestCode()
    await repeatConcurrently(4, () => server.verifyCode(WRONG_CODE))

    expect((await server.verifyCode(CODE)).status).toBe(200)
  })

  it('locks the code after five wrong attempts', async () => {
    const server = await startTestServer(FIXED_CODE)
    await server.requestCode()
    await repeatConcurrently(5, () => server.verifyCode(WRONG_CODE))

    expect((await server.verifyCode(CODE)).body.code).toBe('code_locked')
  })

  it('evaluates only five of many concurrent guesses', async () => {
    const server = await startTestServer(FIXED_CODE)
    await server.requestCode()

    await repeatConcurrently(14, () => server.verifyCode(WRONG_CODE))

    const { rows } = await server.pool.query('SELECT attempt_count FROM sign_in_codes')
    expect(rows).toEqual([{ attempt_count: 5 }])
  })

  it('accepts a code once under concurrent requests', async () => {
    const server = await startTestServer()
    const code = await server.receiveCode()

    const responses = await repeatConcurrently(5, () => server.verifyCode(code))

    expect(responses.filter((response) => response.ok)).toHaveLength(1)
  })

  it('does not renew the hourly failure limit with a new code', async () => {
    const server = await startTestServer({ ...FIXED_CODE, ...NO_RESEND_LIMIT })
    await server.requestCode()
    await repeatConcurrently(15, () => server.verifyCode(WRONG_CODE))
    await server.requestCode()

    expect((await server.verifyCode(CODE)).status).toBe(429)
  })

  it('returns the session when the rate limit refund fails', async () => {
    const server = await startTestServer()
    const code = await server.receiveCode()
    await server.pool.query('ALTER TABLE rate_limits ADD CHECK (points > 0)')

    expect((await server.verifyCode(code)).status).toBe(200)
  })

  it('stores neither the code nor the token in plain text', async () => {
    const server = await startTestServer(FIXED_CODE)
    const { body } = await server.verifyCode(await server.receiveCode())

    const { rows } = await server.pool.query('SELECT * FROM sessions, sign_in_codes')

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${body.token}|"${CODE}"`))
  })

  it('logs no address, code or token', async () => {
    const server = await startTestServer(FIXED_CODE)
    const { body } = await server.verifyCode(await server.receiveCode())

    await server.http.get('/recipes').auth(body.token, { type: 'bearer' })

    expect(server.logLines.join('')).toContain('/auth/verify')
    expect(server.logLines.join('')).not.toMatch(
      new RegExp(`${EMAIL}|"${CODE}"|${body.token}|127.0.0.1`),
    )
  })
})
