import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { parseHeader } from '../../src/products/import/columns.js'
import { InvalidRowError } from '../../src/products/import/parseCells.js'
import { parseProductRow } from '../../src/products/import/parseRow.js'
import type { StoredProduct } from '../../src/products/schemas.js'
import { buildCells, HEADER_CELLS, type RowOverrides } from './builders.js'

const HEADER = parseHeader(HEADER_CELLS)
const PROPERTY_OPTIONS = { seed: 2023, numRuns: 500 }

const parseRow = (overrides: RowOverrides) => parseProductRow(buildCells(overrides), HEADER)
const omitColumns = (...columns: string[]) => HEADER_CELLS.filter((cell) => !columns.includes(cell))

describe('parseHeader', () => {
  it('names every missing column', () => {
    expect(() => parseHeader(omitColumns('kcal', 'energy_kj', 'salt_g'))).toThrow(
      'lacks required columns: kcal or energy_kj, salt_g',
    )
  })

  it('accepts one column of each alternative', () => {
    expect(() => parseHeader(omitColumns('kcal', 'category'))).not.toThrow()
  })

  it('rejects a repeated column', () => {
    expect(() => parseHeader([...HEADER_CELLS, 'Name'])).toThrow('more than one name column')
  })
})

describe('parseProductRow', () => {
  it.each<[RowOverrides, Partial<StoredProduct>]>([
    [{ barcode: '036000291452' }, { barcode: '0036000291452' }],
    [{ name: ' Rolled\r\noats ' }, { name: 'Rolled oats' }],
    [{ sugars_g: '' }, { sugarsG: null }],
    [{ fat_g: '100' }, { fatG: 100 }],
    [{ salt_g: '2.5E-05' }, { saltG: 0.000025 }],
    [{ energy_kj: '1\u00A0560,5' }, { energyKj: 1560.5 }],
    [{ kcal: '0' }, { kcal: 0 }],
    [{ category: 'Red meat' }, { category: 'red_meat' }],
    [
      { category: '', grade: 'b' },
      { category: null, partnerGrade: 'B' },
    ],
    [{ basis: '' }, { basis: 'as_sold' }],
    [{ basis: 'Prepared' }, { basis: 'prepared' }],
    [{ fruit_veg_legume_percent: '104.5' }, { fruitVegLegumePercent: 100 }],
    [{ fruit_veg_legume_percent: '-1' }, { fruitVegLegumePercent: 0 }],
    [{ fruit_veg_legume_percent: '45 %' }, { fruitVegLegumePercent: 45 }],
    [{ has_sweetener: '1' }, { hasSweetener: true }],
  ])('reads %j', (row, expected) => {
    expect(parseRow(row)).toMatchObject(expected)
  })

  it.each<[RowOverrides, string]>([
    [{ barcode: '' }, 'barcode is empty'],
    [{ barcode: '36000291452' }, 'stripped leading zeros'],
    [{ barcode: '3.0E+12' }, 'scientific notation'],
    [{ barcode: '3,01762E+12' }, 'scientific notation'],
    [{ barcode: '13017620422003' }, 'must be 8, 12 or 13 digits'],
    [{ name: ' ' }, 'name is empty'],
    [{ name: 'a\0b' }, 'NUL'],
    [{ kcal: '' }, 'energy is missing'],
    [{ category: '' }, 'category and grade are both empty'],
    [{ category: 'snack' }, 'category "snack" is not one of'],
    [{ grade: 'F' }, 'grade "F" is not one of'],
    [{ kcal: '-1' }, 'kcal "-1" is negative'],
    [{ salt_g: '-0.1' }, 'salt_g "-0.1" is negative'],
    [{ carbs_g: '100.1' }, 'carbs_g "100.1" is over 100 g'],
    [{ fat_g: '<0.5' }, 'fat_g "<0.5" is not a number'],
    [{ kcal: '1e999' }, 'is not a number'],
    [{ energy_kj: '1,560' }, 'thousands separator'],
    [{ has_sweetener: '2' }, 'is not one of 0, 1'],
  ])('rejects %j', (row, reason) => {
    expect(() => parseRow(row)).toThrow(reason)
  })

  it('rejects a value beyond the last column', () => {
    expect(() => parseProductRow([...buildCells(), '5'], HEADER)).toThrow('the row has 18 cells')
  })
})

describe('parsing properties', () => {
  it('reads grams alike with a decimal point and a decimal comma', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 100_000 }),
      fc.constantFrom('.', ','),
      (milligrams, separator) => {
        const text = (milligrams / 1000).toFixed(3).replace('.', separator)
        expect(parseRow({ sugars_g: text }).sugarsG).toBe(milligrams / 1000)
      },
    )
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('reads columns in any order', () => {
    const columns = buildCells().map((cell, index) => ({ cell, name: HEADER_CELLS[index] ?? '' }))
    const property = fc.property(
      fc.shuffledSubarray(columns, { minLength: columns.length }),
      (shuffled) => {
        const header = parseHeader(shuffled.map(({ name }) => name))
        expect(
          parseProductRow(
            shuffled.map(({ cell }) => cell),
            header,
          ),
        ).toEqual(parseRow({}))
      },
    )
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('throws only InvalidRowError, whatever a cell holds', () => {
    const property = fc.property(
      fc.constantFrom(...HEADER_CELLS),
      fc.string({ unit: 'binary' }),
      (column, text) => {
        try {
          parseRow({ [column]: text })
        } catch (error) {
          expect(error).toBeInstanceOf(InvalidRowError)
        }
      },
    )
    fc.assert(property, PROPERTY_OPTIONS)
  })
})
