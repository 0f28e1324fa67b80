import { createServer } from 'node:net'
import { describe, expect, it } from 'vitest'
import { verifyPortIsFree } from '../../dev/ports.js'
import { listenOnLoopback } from '../harness/loopback.js'

describe('verifyPortIsFree', () => {
  it('says what to do when the port is taken', async () => {
    const port = await listenOnLoopback(createServer())

    await expect(verifyPortIsFree('127.0.0.1', port)).rejects.toThrow('Stop the process')
  })
})
