import { createManualProduct, manualProductSchema, type ManualProductInput } from '../../src'
import { NOW } from '../support/builders'
import { BARCODE, buildProductNutrition } from '../support/productBuilders'

const EMPTY_VALUES = {
  kcal: '',
  carbsG: '',
  sugarsG: '',
  fibreG: '',
  fatG: '',
  satFatG: '',
  proteinG: '',
  saltG: '',
}

function parseEntry(values: Partial<ManualProductInput['per100g']>, name = 'Biscuits') {
  return manualProductSchema.safeParse({
    name,
    isDrink: false,
    per100g: { ...EMPTY_VALUES, ...values },
  })
}

describe('manualProductSchema', () => {
  it('accepts a decimal comma', () => {
    expect(parseEntry({ carbsG: ' 4,5 ' }).data?.per100g.carbsG).toBe(4.5)
  })

  it('parses an empty value as null', () => {
    expect(parseEntry({ carbsG: '0' }).data?.per100g).toMatchObject({ carbsG: 0, saltG: null })
  })

  it('accepts a label whose carbohydrate includes its fibre', () => {
    expect(parseEntry({ carbsG: '64', fibreG: '43', proteinG: '16' }).success).toBe(true)
  })

  it('rejects a blank name', () => {
    expect(parseEntry({ carbsG: '1' }, ' ').error?.issues).toMatchObject([
      { message: 'name_required' },
    ])
  })

  it.each([
    [{}, 'carbsG', 'value_required'],
    [{ saltG: '-1' }, 'saltG', 'not_a_number'],
    [{ kcal: '1560' }, 'kcal', 'energy_too_high'],
    [{ fibreG: '101' }, 'fibreG', 'weight_too_high'],
    [{ carbsG: '10', sugarsG: '11' }, 'sugarsG', 'sugars_exceed_carbs'],
    [{ fatG: '1', satFatG: '2' }, 'satFatG', 'saturates_exceed_fat'],
    [{ carbsG: '60', fatG: '60' }, 'carbsG', 'total_too_high'],
  ])('rejects %j at %s as %s', (values, nutrient, message) => {
    expect(parseEntry(values).error?.issues[0]).toMatchObject({
      path: ['per100g', nutrient],
      message,
    })
  })
})

describe('createManualProduct', () => {
  const entry = { name: 'Sample', per100g: buildProductNutrition({ sugarsG: 11 }) }

  it('estimates the grade of a food', () => {
    expect(createManualProduct(BARCODE, { ...entry, isDrink: false }, NOW).grade).toBe('B')
  })

  it('gives a drink no grade', () => {
    expect(createManualProduct(BARCODE, { ...entry, isDrink: true }, NOW).grade).toBe('unknown')
  })
})
