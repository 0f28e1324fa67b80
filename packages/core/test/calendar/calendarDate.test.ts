import fc from 'fast-check'
import { addDays, countDays, getCalendarDate, getWeekRange, listDates } from '../../src'

describe('getCalendarDate', () => {
  it.each([
    ['00:30 in Vienna', '2027-06-07T22:30:00Z', 120],
    ['23:30 in Los Angeles', '2027-06-09T06:30:00Z', -420],
  ])('gives the local date at %s', (_name, instant, utcOffsetMinutes) => {
    expect(getCalendarDate(Date.parse(instant), utcOffsetMinutes)).toBe('2027-06-08')
  })
})

describe('listDates', () => {
  it.each([
    ['New York', ['2026-10-31', '2026-11-01', '2026-11-02']],
    ['London', ['2026-10-24', '2026-10-25', '2026-10-26']],
  ])('lists each date once across the clock change in %s', (_name, dates) => {
    expect(listDates({ startDate: dates[0], endDate: dates[2] })).toEqual(dates)
  })
})

describe('addDays', () => {
  it('is the inverse of countDays', () => {
    fc.assert(
      fc.property(fc.nat(5000), (dayCount) => {
        expect(
          countDays({ startDate: '2020-02-28', endDate: addDays('2020-02-28', dayCount) }),
        ).toBe(dayCount + 1)
      }),
      { seed: 1 },
    )
  })
})

describe('getWeekRange', () => {
  it.each([
    [1, '2027-01-04'],
    [0, '2027-01-10'],
    [6, '2027-01-09'],
  ])('starts the week of a Sunday on weekday %i', (firstWeekday, startDate) => {
    expect(getWeekRange('2027-01-10', firstWeekday)).toEqual({
      startDate,
      endDate: addDays(startDate, 6),
    })
  })
})
