import { basisSchema, categorySchema, gradeSchema, type StoredProduct } from '../schemas.js'
import { normalizeIdentifier, type Column, type Header } from './columns.js'
import {
  InvalidRowError,
  parseBarcode,
  parseEnergy,
  parseEnum,
  parseFlag,
  parseGrams,
  parsePercent,
  parseText,
} from './parseCells.js'

/** Converts one CSV record, or throws an InvalidRowError that names its first problem. */
export function parseProductRow(cells: string[], header: Header): StoredProduct {
  if (cells.slice(header.cellCount).some((cell) => cell.trim() !== '')) {
    throw new InvalidRowError(
      `the row has ${cells.length} cells and the header has ${header.cellCount}; quote values that contain the delimiter`,
    )
  }

  const getText = (column: Column) => {
    const index = header.indexByColumn.get(column)
    return index === undefined ? '' : (cells[index]?.trim() ?? '')
  }
  const getGrams = (column: Column) => parseGrams(column, getText(column))

  const barcode = parseBarcode(getText('barcode'))
  const name = parseText('name', getText('name'))
  if (name === null) throw new InvalidRowError('name is empty')

  const energyKj = parseEnergy('energy_kj', getText('energy_kj'))
  const kcal = parseEnergy('kcal', getText('kcal'))
  if (energyKj === null && kcal === null) {
    throw new InvalidRowError('energy is missing: kcal and energy_kj are both empty')
  }

  const category = parseEnum(
    'category',
    normalizeIdentifier(getText('category')),
    categorySchema.options,
  )
  const partnerGrade = parseEnum('grade', getText('grade').toUpperCase(), gradeSchema.options)
  if (category === null && partnerGrade === null) {
    throw new InvalidRowError('category and grade are both empty')
  }

  return {
    barcode,
    name,
    brand: parseText('brand', getText('brand')),
    category,
    basis:
      parseEnum('basis', normalizeIdentifier(getText('basis')), basisSchema.options) ?? 'as_sold',
    partnerGrade,
    energyKj,
    kcal,
    carbsG: getGrams('carbs_g'),
    sugarsG: getGrams('sugars_g'),
    fibreG: getGrams('fibre_g'),
    fatG: getGrams('fat_g'),
    satFatG: getGrams('sat_fat_g'),
    proteinG: getGrams('protein_g'),
    saltG: getGrams('salt_g'),
    fruitVegLegumePercent: parsePercent(
      'fruit_veg_legume_percent',
      getText('fruit_veg_legume_percent'),
    ),
    hasSweetener: parseFlag('has_sweetener', getText('has_sweetener')),
  }
}
