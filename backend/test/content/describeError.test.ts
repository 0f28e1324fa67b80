import { describe, expect, it } from 'vitest'
import { describeError } from '../../src/content/ContentError.js'

describe('describeError', () => {
  it('lists the errors of an AggregateError', () => {
    const error = new AggregateError([new Error('IPv6 refused'), new Error('IPv4 refused')])

    expect(describeError(error)).toBe('IPv6 refused; IPv4 refused')
  })
})
