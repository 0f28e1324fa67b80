import { classifyGlucose, getScalePosition, SCALE_FRACTIONS } from '../../src'
import { buildProfile } from '../support/builders'

describe('classifyGlucose', () => {
  it.each([
    [69, 'low'],
    [70, 'in_range'],
    [180, 'in_range'],
    [181, 'high'],
  ])('classifies %d mg/dL as %s', (valueMgdl, status) => {
    expect(classifyGlucose(valueMgdl, buildProfile())).toBe(status)
  })

  it('treats a value that displays as the upper target as in range', () => {
    expect(classifyGlucose(141, buildProfile({ glucoseUnit: 'mmol', targetHigh: 140 }))).toBe(
      'in_range',
    )
  })
})

describe('getScalePosition', () => {
  it.each([
    [20, 0],
    [70, SCALE_FRACTIONS.low],
    [180, 1 - SCALE_FRACTIONS.high],
    [600, 1],
  ])('positions %d mg/dL at %d', (valueMgdl, position) => {
    expect(getScalePosition(valueMgdl, buildProfile())).toBeCloseTo(position)
  })
})
