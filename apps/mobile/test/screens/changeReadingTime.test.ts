import { changeReadingTime } from '../../src/screens/diary/changeReadingTime'

describe('changeReadingTime', () => {
  it('follows daylight saving time in the zone of the phone', () => {
    const summerTime = { takenAt: '2026-04-02T07:00:00.000Z', utcOffsetMinutes: 60 }

    expect(changeReadingTime(summerTime, '2026-03-20', '08:00')).toEqual({
      takenAt: '2026-03-20T08:00:00.000Z',
      utcOffsetMinutes: 0,
    })
  })

  it('keeps the offset of another zone', () => {
    const newYorkTime = { takenAt: '2027-01-11T03:30:00.000Z', utcOffsetMinutes: -300 }

    expect(changeReadingTime(newYorkTime, '2027-01-09', '22:30')).toEqual({
      takenAt: '2027-01-10T03:30:00.000Z',
      utcOffsetMinutes: -300,
    })
  })
})
