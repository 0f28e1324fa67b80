import fc from 'fast-check'
import {
  convertToDisplayUnit,
  parseGlucoseInput,
  suggestGlucoseUnit,
  TARGET_LIMITS,
  type GlucoseLimits,
} from '../../src'

function redisplayMmol(text: string, limits?: GlucoseLimits): string | false {
  const parsed = parseGlucoseInput(text, 'mmol', limits)
  return parsed.isValid && convertToDisplayUnit(parsed.valueMgdl, 'mmol').toFixed(1)
}

describe('parseGlucoseInput', () => {
  it.each(['6,4', '6.4', ' 6.4 '])('stores "%s" mmol/L as 115 mg/dL', (text) => {
    expect(parseGlucoseInput(text, 'mmol')).toEqual({ isValid: true, valueMgdl: 115 })
  })

  it.each(['6,4,1', '6.4x', '1e1', '-5', '6 4'])('rejects "%s" as not a number', (text) => {
    expect(parseGlucoseInput(text, 'mmol')).toEqual({ isValid: false, reason: 'not_a_number' })
  })

  it('reports blank text as empty', () => {
    expect(parseGlucoseInput(' ', 'mgdl')).toEqual({ isValid: false, reason: 'empty' })
  })

  it.each([20, 600])('accepts the limit of %d mg/dL', (valueMgdl) => {
    expect(parseGlucoseInput(String(valueMgdl), 'mgdl')).toEqual({ isValid: true, valueMgdl })
  })

  it.each([
    ['19', 'mgdl'],
    ['601', 'mgdl'],
    ['1.0', 'mmol'],
    ['33.4', 'mmol'],
  ] as const)('rejects %s %s as out of range', (text, unit) => {
    expect(parseGlucoseInput(text, unit)).toEqual({ isValid: false, reason: 'out_of_range' })
  })

  it('rejects a second decimal in mmol/L', () => {
    expect(parseGlucoseInput('6.45', 'mmol')).toEqual({
      isValid: false,
      reason: 'too_many_decimals',
    })
  })

  it('displays every mmol/L value from 1.1 to 33.3 as typed', () => {
    const texts = Array.from({ length: 323 }, (_, index) => ((11 + index) / 10).toFixed(1))

    expect(texts.map((text) => redisplayMmol(text))).toEqual(texts)
  })

  it('displays a mmol/L value as typed with any decimal mark and outer spaces', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 11, max: 333 }),
        fc.constantFrom('.', ','),
        fc.constantFrom('', ' '),
        (tenths, mark, padding) => {
          const text = (tenths / 10).toFixed(1)
          expect(redisplayMmol(padding + text.replace('.', mark) + padding)).toBe(text)
        },
      ),
      { seed: 1 },
    )
  })

  it('displays an upper target of 16.7 mmol/L as typed', () => {
    expect(redisplayMmol('16.7', TARGET_LIMITS)).toBe('16.7')
  })

  it('stores an upper target of 16.7 mmol/L within the limit', () => {
    expect(parseGlucoseInput('16.7', 'mmol', TARGET_LIMITS)).toMatchObject({ valueMgdl: 300 })
  })
})

describe('suggestGlucoseUnit', () => {
  it.each([
    ['GB', 'mmol'],
    ['FR', 'mgdl'],
    [null, 'mgdl'],
  ])('maps the region %s to %s', (regionCode, unit) => {
    expect(suggestGlucoseUnit(regionCode)).toBe(unit)
  })
})
