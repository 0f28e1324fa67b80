import fc from 'fast-check'
import { computeContextStatistics, computeGlucoseStatistics, GLUCOSE_STATUSES } from '../../src'
import { buildGlucoseReading, buildProfile } from '../support/builders'

const VALUE_LISTS = fc.array(fc.integer({ min: 20, max: 300 }), { minLength: 1, maxLength: 200 })

function computeStatistics(valuesMgdl: number[]) {
  const readings = valuesMgdl.map((valueMgdl) => buildGlucoseReading({ valueMgdl }))
  const statistics = computeGlucoseStatistics(readings, buildProfile())
  if (!statistics) throw new Error('valuesMgdl must not be empty')
  return statistics
}

describe('computeGlucoseStatistics', () => {
  it('returns null for no readings', () => {
    expect(computeGlucoseStatistics([], buildProfile())).toBeNull()
  })

  it('returns the count, mean, minimum and maximum', () => {
    expect(computeStatistics([100, 80, 150])).toMatchObject({
      count: 3,
      meanMgdl: 110,
      minMgdl: 80,
      maxMgdl: 150,
    })
  })

  it('counts the target bounds as in range', () => {
    expect(computeStatistics([69, 70, 180]).statusPercents).toEqual({
      low: 33,
      in_range: 67,
      high: 0,
    })
  })

  it('returns percentages that total 100', () => {
    fc.assert(
      fc.property(VALUE_LISTS, (values) => {
        const { low, in_range, high } = computeStatistics(values).statusPercents
        expect(low + in_range + high).toBe(100)
      }),
      { seed: 1 },
    )
  })

  it('keeps each percentage within one point of its exact value', () => {
    fc.assert(
      fc.property(VALUE_LISTS, fc.constantFrom(...GLUCOSE_STATUSES), (values, status) => {
        const { statusCounts, statusPercents, count } = computeStatistics(values)
        expect(
          Math.abs(statusPercents[status] - (100 * statusCounts[status]) / count),
        ).toBeLessThan(1)
      }),
      { seed: 1 },
    )
  })
})

describe('computeContextStatistics', () => {
  it('returns one entry for each context that has readings', () => {
    const readings = [
      buildGlucoseReading({ context: 'bedtime', valueMgdl: 150 }),
      buildGlucoseReading({ context: 'fasting', valueMgdl: 100 }),
      buildGlucoseReading({ context: 'fasting', valueMgdl: 120 }),
    ]

    expect(computeContextStatistics(readings, buildProfile())).toMatchObject([
      { context: 'fasting', meanMgdl: 110 },
      { context: 'bedtime', meanMgdl: 150 },
    ])
  })
})
