// A file needs at least one column of each group.
const REQUIRED_COLUMN_GROUPS = [
  ['barcode'],
  ['name'],
  ['kcal', 'energy_kj'],
  ['carbs_g'],
  ['sugars_g'],
  ['fibre_g'],
  ['fat_g'],
  ['sat_fat_g'],
  ['protein_g'],
  ['salt_g'],
  ['category', 'grade'],
] as const

const OPTIONAL_COLUMNS = ['brand', 'basis', 'fruit_veg_legume_percent', 'has_sweetener'] as const

const COLUMNS = [...REQUIRED_COLUMN_GROUPS.flat(), ...OPTIONAL_COLUMNS]

export type Column = (typeof COLUMNS)[number]

export interface Header {
  cellCount: number
  indexByColumn: ReadonlyMap<Column, number>
}

/** Converts a column name or an enum value, such as " Red meat", to "red_meat". */
export function normalizeIdentifier(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_')
}

/** Locates the known columns, and throws if one is repeated or a required one is missing. */
export function parseHeader(cells: string[]): Header {
  const names = cells.map(normalizeIdentifier)
  const columns = COLUMNS.filter((column) => names.includes(column))

  const repeatedColumn = columns.find((column) => names.indexOf(column) < names.lastIndexOf(column))
  if (repeatedColumn) throw new Error(`The header has more than one ${repeatedColumn} column`)

  const missingColumns = REQUIRED_COLUMN_GROUPS.filter(
    (group) => !group.some((column) => columns.includes(column)),
  ).map((group) => group.join(' or '))
  if (missingColumns.length > 0) {
    throw new Error(`The header lacks required columns: ${missingColumns.join(', ')}`)
  }

  return {
    cellCount: cells.length,
    indexByColumn: new Map(columns.map((column) => [column, names.indexOf(column)])),
  }
}
