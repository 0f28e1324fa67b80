import { encodeControlPointRequest, parseControlPointResponse } from '../../src'

describe('encodeControlPointRequest', () => {
  it.each([
    [{ procedure: 'report', fromSequence: null }, [0x01, 0x01]],
    [{ procedure: 'report', fromSequence: 0 }, [0x01, 0x03, 0x01, 0x00, 0x00]],
    [{ procedure: 'report', fromSequence: 300 }, [0x01, 0x03, 0x01, 0x2c, 0x01]],
    [{ procedure: 'count', fromSequence: null }, [0x04, 0x01]],
    [{ procedure: 'abort' }, [0x03, 0x00]],
  ] as const)('encodes %j', (request, expectedBytes) => {
    expect([...encodeControlPointRequest(request)]).toEqual(expectedBytes)
  })
})

describe('parseControlPointResponse', () => {
  it('reads the record count', () => {
    expect(parseControlPointResponse(Uint8Array.of(0x05, 0x00, 0xe8, 0x03), 'count')).toEqual({
      status: 'success',
      recordCount: 1000,
    })
  })

  it.each([
    [0x01, 'success'],
    [0x06, 'success'],
    [0x03, 'filter_refused'],
    [0x04, 'filter_refused'],
    [0x05, 'filter_refused'],
    [0x09, 'filter_refused'],
    [0x02, 'failure'],
    [0x08, 'failure'],
  ])('maps response code %i to %s', (code, status) => {
    const packet = Uint8Array.of(0x06, 0x00, 0x01, code)

    expect(parseControlPointResponse(packet, 'report')).toEqual({ status })
  })

  it('ignores the response to another procedure', () => {
    expect(parseControlPointResponse(Uint8Array.of(0x06, 0x00, 0x04, 0x01), 'report')).toBeNull()
  })

  it('ignores a truncated response', () => {
    expect(parseControlPointResponse(Uint8Array.of(0x06, 0x00, 0x01), 'report')).toBeNull()
  })
})
