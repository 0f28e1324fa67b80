import { pipeline } from 'node:stream/promises'
import type pg from 'pg'
import { from as copyFrom } from 'pg-copy-streams'
import type { StoredProduct } from '../schemas.js'

const COLUMNS = [
  'barcode',
  'name',
  'brand',
  'category',
  'basis',
  'partner_grade',
  'energy_kj',
  'kcal',
  'carbs_g',
  'sugars_g',
  'fibre_g',
  'fat_g',
  'sat_fat_g',
  'protein_g',
  'salt_g',
  'fruit_veg_legume_percent',
  'has_sweetener',
]
const COLUMN_LIST = COLUMNS.join(', ')

const listColumnsOf = (table: string) => COLUMNS.map((column) => `${table}.${column}`).join(', ')

export interface ProductRow {
  lineNumber: number
  product: StoredProduct
}

function quoteText(text: string | null): string | null {
  return text === null ? null : `"${text.replaceAll('"', '""')}"`
}

/** Formats the line number, then COLUMNS in order. `join` writes null as empty, which is NULL. */
function formatCsvLine({ lineNumber, product }: ProductRow): string {
  const values = [
    lineNumber,
    product.barcode,
    quoteText(product.name),
    quoteText(product.brand),
    product.category,
    product.basis,
    product.partnerGrade,
    product.energyKj,
    product.kcal,
    product.carbsG,
    product.sugarsG,
    product.fibreG,
    product.fatG,
    product.satFatG,
    product.proteinG,
    product.saltG,
    product.fruitVegLegumePercent,
    product.hasSweetener,
  ]
  return `${values.join(',')}\n`
}

/** Copies the rows into staged_products, a table that lasts until the transaction ends. */
export async function stageProducts(
  client: pg.PoolClient,
  batches: AsyncIterable<ProductRow[]>,
): Promise<void> {
  async function* formatBatches() {
    for await (const batch of batches) yield batch.map(formatCsvLine).join('')
  }

  await client.query(
    'CREATE TEMPORARY TABLE staged_products (line_number integer, LIKE products) ON COMMIT DROP',
  )
  await pipeline(
    formatBatches,
    client.query(copyFrom(`COPY staged_products (line_number, ${COLUMN_LIST}) FROM STDIN CSV`)),
  )
  // Autovacuum does not analyse temporary tables, and the planner needs the row count.
  await client.query('ANALYZE staged_products (barcode)')
}

/** Keeps the last staged row of each barcode, and returns the rows that it deleted. */
export async function deleteStagedDuplicates(client: pg.PoolClient) {
  const { rows } = await client.query<{
    lineNumber: number
    lastLineNumber: number
    barcode: string
  }>(
    `WITH duplicates AS (
       SELECT barcode, max(line_number) AS last_line_number
       FROM staged_products GROUP BY barcode HAVING count(*) > 1
     ), deleted AS (
       DELETE FROM staged_products AS staged USING duplicates
       WHERE staged.barcode = duplicates.barcode AND line_number < last_line_number
       RETURNING line_number AS "lineNumber", last_line_number AS "lastLineNumber", staged.barcode
     )
     SELECT * FROM deleted ORDER BY "lineNumber"`,
  )
  return rows
}

/** Updates changed products and inserts new ones. Neither statement blocks lookups. */
export async function mergeStagedProducts(client: pg.PoolClient) {
  // Serialising imports allows a plain INSERT, which is much faster than ON CONFLICT.
  await client.query("SELECT pg_advisory_xact_lock(hashtext('products'))")
  const updated = await client.query(
    `UPDATE products SET (${COLUMN_LIST}) = (${listColumnsOf('staged')})
     FROM staged_products AS staged
     WHERE products.barcode = staged.barcode
       AND (${listColumnsOf('products')}) IS DISTINCT FROM (${listColumnsOf('staged')})`,
  )
  // Inserting in key order appends to the index.
  const inserted = await client.query(
    `INSERT INTO products (${COLUMN_LIST})
     SELECT ${COLUMN_LIST} FROM staged_products AS staged
     WHERE NOT EXISTS (SELECT FROM products WHERE products.barcode = staged.barcode)
     ORDER BY barcode`,
  )
  return { insertedCount: inserted.rowCount ?? 0, updatedCount: updated.rowCount ?? 0 }
}
