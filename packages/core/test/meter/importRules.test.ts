import { buildMeterId, convertNewRecord, hasClockDrifted, type PhoneClock } from '../../src'
import { buildReceivedRecord } from '../support/meterPackets'

/** 08:30 in Paris. */
const CLOCK: PhoneClock = {
  nowMs: Date.parse('2027-01-13T07:30:00Z'),
  resolveUtcOffsetMinutes: () => 60,
}

function convertRecordAt(baseTime: string) {
  return convertNewRecord('meter', buildReceivedRecord({ baseTime }), CLOCK)
}

describe('convertNewRecord', () => {
  it('reads the meter time in the zone of the phone', () => {
    expect(convertRecordAt('2027-01-12T20:00:00').reading).toMatchObject({
      takenAt: '2027-01-12T19:00:00.000Z',
      utcOffsetMinutes: 60,
    })
  })

  it('derives the reading id from the meter, the sequence number and the meter time', () => {
    expect(convertRecordAt('2027-01-12T20:00:00').reading?.id).toBe('meter/7/2027-01-12T20:00:00')
  })

  it('clamps a time five minutes ahead to now', () => {
    expect(convertRecordAt('2027-01-13T08:35:00').reading?.takenAt).toBe('2027-01-13T07:30:00.000Z')
  })

  it('skips a time more than five minutes ahead', () => {
    expect(convertRecordAt('2027-01-13T08:35:01')).toEqual({ outcome: 'future' })
  })
})

describe('hasClockDrifted', () => {
  it('accepts a clock a few minutes off', () => {
    expect(hasClockDrifted('2027-01-13T08:24:00', 0, CLOCK)).toBe(false)
  })

  it('reports a clock an hour off', () => {
    expect(hasClockDrifted('2027-01-13T07:30:00', 0, CLOCK)).toBe(true)
  })

  it('accepts a UTC clock that the time offset completes', () => {
    expect(hasClockDrifted('2027-01-13T07:30:00', 60, CLOCK)).toBe(false)
  })
})

describe('buildMeterId', () => {
  it.each([
    ['the serial number', { serialNumber: '92', systemId: '0a1b' }, 'Roche:925:92'],
    [
      'the system id without a serial number',
      { serialNumber: '', systemId: '0a1b' },
      'Roche:925:0a1b',
    ],
    ['the address without either', { serialNumber: '', systemId: '' }, 'Roche:925:AA'],
  ])('uses %s', (_name, fields, expectedId) => {
    expect(buildMeterId({ manufacturer: 'Roche', model: '925', ...fields }, 'AA')).toBe(expectedId)
  })
})
