import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type pg from 'pg'
import { onTestFinished } from 'vitest'
import { importProducts, type SkippedRow } from '../../src/products/import/importProducts.js'
import type { StoredProduct } from '../../src/products/schemas.js'

export const BARCODE = '2000000000015'
export const OTHER_BARCODE = '2000000000022'

const DEFAULT_ROW = {
  barcode: BARCODE,
  name: 'Rolled oats',
  brand: '',
  category: 'general',
  grade: '',
  basis: '',
  energy_kj: '',
  kcal: '370',
  carbs_g: '58',
  sugars_g: '1.1',
  fibre_g: '10',
  fat_g: '7',
  sat_fat_g: '1.3',
  protein_g: '13.5',
  salt_g: '0.02',
  fruit_veg_legume_percent: '',
  has_sweetener: '',
}

export type RowOverrides = Partial<typeof DEFAULT_ROW>

export const HEADER_CELLS = Object.keys(DEFAULT_ROW)

export function buildCells(overrides: RowOverrides = {}): string[] {
  return Object.values({ ...DEFAULT_ROW, ...overrides })
}

/** Joins the cells as they are, so a test writes its own quotes. */
export function buildCsv(...rows: RowOverrides[]): string {
  return [HEADER_CELLS, ...rows.map(buildCells)].map((cells) => `${cells.join(',')}\n`).join('')
}

/** Returns the overrides of `rowCount` rows with distinct barcodes. */
export function buildDistinctRows(rowCount: number): RowOverrides[] {
  return Array.from({ length: rowCount }, (_, index) => ({ barcode: String(21e11 + index) }))
}

/** A product that scores no point in any table. */
export function buildProduct(overrides: Partial<StoredProduct> = {}): StoredProduct {
  return {
    barcode: BARCODE,
    name: 'Product',
    brand: null,
    category: 'general',
    basis: 'as_sold',
    partnerGrade: null,
    energyKj: 0,
    kcal: null,
    carbsG: 0,
    sugarsG: 0,
    fibreG: 0,
    fatG: 0,
    satFatG: 0,
    proteinG: 0,
    saltG: 0,
    fruitVegLegumePercent: 0,
    hasSweetener: false,
    ...overrides,
  }
}

export function writeTemporaryFile(content: string | Buffer): string {
  const directory = mkdtempSync(join(tmpdir(), 'steadyfork-products-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  const filePath = join(directory, 'products.csv')
  writeFileSync(filePath, content)
  return filePath
}

export async function importCsv(pool: pg.Pool, content: string | Buffer) {
  const skippedRows: SkippedRow[] = []
  const summary = await importProducts(pool, writeTemporaryFile(content), {
    onSkippedRow: (row) => skippedRows.push(row),
  })
  return { ...summary, skippedRows }
}
