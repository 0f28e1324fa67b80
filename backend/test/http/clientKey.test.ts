import { describe, expect, it } from 'vitest'
import { getClientKey } from '../../src/http/clientKey.js'

describe('getClientKey', () => {
  it('is the same within an IPv6 /64 network', () => {
    expect(getClientKey('2001:db8:0:1::1')).toBe(getClientKey('2001:DB8:0:1:a:b:c:d'))
  })

  it('differs between IPv6 /64 networks', () => {
    expect(getClientKey('2001:db8:0:1::1')).not.toBe(getClientKey('2001:db8:0:2::1'))
  })

  it.each(['192.0.2.1', '::ffff:192.0.2.1'])('is the IPv4 address for %s', (ipAddress) => {
    expect(getClientKey(ipAddress)).toBe('192.0.2.1')
  })
})
