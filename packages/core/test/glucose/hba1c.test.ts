import { getHba1cValue, parseHba1cInput } from '../../src'

describe('getHba1cValue', () => {
  it.each([
    [4, 20],
    [6, 42],
    [6.5, 48],
    [7, 53],
    [7.2, 55],
    [8, 64],
    [9, 75],
    [10, 86],
    [15, 140],
  ])('converts %d percent to %d mmol/mol', (valuePercent, expected) => {
    expect(getHba1cValue({ valuePercent, valueMmolMol: null }, 'mmol_mol')).toBe(expected)
  })

  it('returns a typed mmol/mol value unchanged', () => {
    expect(getHba1cValue({ valuePercent: 7.5, valueMmolMol: 59 }, 'mmol_mol')).toBe(59)
  })
})

describe('parseHba1cInput', () => {
  it('accepts a decimal comma', () => {
    expect(parseHba1cInput('7,2', 'percent')).toEqual({
      isValid: true,
      value: { valuePercent: 7.2, valueMmolMol: null },
    })
  })

  it.each([
    [20, 4],
    [59, 7.5],
    [140, 15],
  ])('stores %d mmol/mol beside %d percent', (valueMmolMol, valuePercent) => {
    expect(parseHba1cInput(String(valueMmolMol), 'mmol_mol')).toEqual({
      isValid: true,
      value: { valuePercent, valueMmolMol },
    })
  })

  it.each([
    ['', 'percent', 'empty'],
    ['7%', 'percent', 'not_a_number'],
    ['3.9', 'percent', 'out_of_range'],
    ['15.1', 'percent', 'out_of_range'],
    ['7.25', 'percent', 'too_many_decimals'],
    ['19', 'mmol_mol', 'out_of_range'],
    ['141', 'mmol_mol', 'out_of_range'],
    ['55.5', 'mmol_mol', 'too_many_decimals'],
  ] as const)('rejects "%s" in %s as %s', (text, unit, reason) => {
    expect(parseHba1cInput(text, unit)).toEqual({ isValid: false, reason })
  })
})
