import { describe, expect, it } from 'vitest'
import { startTestServer } from '../harness/testServer.js'

const CODE = '246810'
const WRONG_CODE = '000000'

async function startTwoInstances() {
  const first = await startTestServer({ overrides: { generateCode: () => CODE } })
  const second = await startTestServer({ databaseUrl: first.databaseUrl })
  return [first, second] as const
}

describe('two instances on one database', () => {
  it('share sessions', async () => {
    const [first, second] = await startTwoInstances()
    const { body } = await first.verifyCode(await first.receiveCode())

    const response = await second.http.get('/recipes').auth(body.token, { type: 'bearer' })

    expect(response.status).toBe(200)
  })

  it('share the five attempts of a code', async () => {
    const [first, second] = await startTwoInstances()
    await first.requestCode()

    await Promise.all(
      [first, second, first, second, first].map((instance) => instance.verifyCode(WRONG_CODE)),
    )

    expect((await second.verifyCode(CODE)).body.code).toBe('code_locked')
  })

  it('accept a code once when both receive it concurrently', async () => {
    const [first, second] = await startTwoInstances()
    await first.requestCode()

    const responses = await Promise.all([first.verifyCode(CODE), second.verifyCode(CODE)])

    expect(responses.filter((response) => response.ok)).toHaveLength(1)
  })
})
