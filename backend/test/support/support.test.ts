import { describe, expect, it } from 'vitest'
import { createMailSender } from '../../src/mail/mailer.js'
import { startStalledSmtpServer } from '../harness/smtpServer.js'
import { EMAIL, startTestServer } from '../harness/testServer.js'

const MESSAGE = { email: 'reply@example.com', message: "It's <b>broken</b>" }

describe('POST /support', () => {
  it('mails the text to SUPPORT_EMAIL with the sender as Reply-To', async () => {
    const server = await startTestServer()

    await (await server.signIn()).post('/support').send(MESSAGE)

    expect(server.mails.at(-1)).toMatchObject({
      to: { text: 'support@example.com' },
      replyTo: { text: MESSAGE.email },
      text: `${MESSAGE.message}\n`,
      html: false,
    })
  })

  it('stores the message and answers 503 when the mail is not accepted', async () => {
    const working = await startTestServer()
    const { token } = (await working.verifyCode(await working.receiveCode())).body
    const sendMail = createMailSender(await startStalledSmtpServer(), EMAIL, 100)
    const failing = await startTestServer({
      databaseUrl: working.databaseUrl,
      overrides: { sendMail },
    })

    await failing.http.post('/support').auth(token, { type: 'bearer' }).send(MESSAGE).expect(503)

    const { rows } = await failing.pool.query('SELECT message, mailed_at FROM support_messages')
    expect(rows).toEqual([{ message: MESSAGE.message, mailed_at: null }])
  })

  it('limits the messages of one user', async () => {
    const server = await startTestServer({
      rateLimits: { supportMessagesPerUser: { points: 1, duration: 60 } },
    })
    const client = await server.signIn()
    await client.post('/support').send(MESSAGE)

    expect((await client.post('/support').send(MESSAGE)).status).toBe(429)
  })

  it.each([
    ['blank', ' '],
    ['NUL', 'a\0b'],
    ['overlong', 'a'.repeat(5001)],
  ])('rejects a %s message', async (_name, message) => {
    const client = await (await startTestServer()).signIn()

    expect((await client.post('/support').send({ ...MESSAGE, message })).status).toBe(400)
  })
})
