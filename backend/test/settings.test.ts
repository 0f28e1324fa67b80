import { describe, expect, it } from 'vitest'
import { readSettings } from '../src/settings.js'
import { TEST_ENVIRONMENT } from './harness/testServer.js'

describe('readSettings', () => {
  it.each(Object.keys(TEST_ENVIRONMENT))('names %s when it is missing', (name) => {
    expect(() => readSettings({ ...TEST_ENVIRONMENT, [name]: undefined })).toThrow(name)
  })

  it('rejects a short AUTH_SECRET', () => {
    expect(() => readSettings({ ...TEST_ENVIRONMENT, AUTH_SECRET: 'short' })).toThrow('AUTH_SECRET')
  })

  it('trusts no proxy by default', () => {
    expect(readSettings(TEST_ENVIRONMENT).trustProxyHops).toBe(0)
  })
})
