import type pg from 'pg'
import { describe, expect, it, onTestFinished } from 'vitest'
import { createPool, runTransaction } from '../../src/database/pool.js'
import { createLogger } from '../../src/logger.js'
import { importProducts } from '../../src/products/import/importProducts.js'
import { mergeStagedProducts, stageProducts } from '../../src/products/import/stagingRepository.js'
import { findProduct } from '../../src/products/repository.js'
import { createTestDatabase } from '../harness/testServer.js'
import {
  BARCODE,
  buildCsv,
  buildDistinctRows,
  buildProduct,
  importCsv,
  OTHER_BARCODE,
  writeTemporaryFile,
} from './builders.js'

async function createTestPool(): Promise<pg.Pool> {
  const pool = createPool(await createTestDatabase(), createLogger({ write: () => undefined }))
  onTestFinished(() => pool.end())
  return pool
}

async function listProducts(pool: pg.Pool) {
  return (await pool.query('SELECT * FROM products ORDER BY barcode')).rows
}

describe('importProducts', () => {
  it('stores every column', async () => {
    const pool = await createTestPool()

    await importCsv(
      pool,
      buildCsv({
        brand: 'Mill',
        grade: 'B',
        basis: 'prepared',
        energy_kj: '1560',
        fruit_veg_legume_percent: '4',
        has_sweetener: '1',
      }),
    )

    expect(await findProduct(pool, BARCODE)).toEqual({
      barcode: BARCODE,
      name: 'Rolled oats',
      brand: 'Mill',
      category: 'general',
      basis: 'prepared',
      partnerGrade: 'B',
      energyKj: 1560,
      kcal: 370,
      carbsG: 58,
      sugarsG: 1.1,
      fibreG: 10,
      fatG: 7,
      satFatG: 1.3,
      proteinG: 13.5,
      saltG: 0.02,
      fruitVegLegumePercent: 4,
      hasSweetener: true,
    })
  })

  it.each([
    ['"Crème ""maison"", 50 % 🥛"', 'Crème "maison", 50 % 🥛'],
    ['12" pizza', '12" pizza'],
    ['\\.', '\\.'],
  ])('stores the name %s', async (cell, expectedName) => {
    const pool = await createTestPool()

    await importCsv(pool, buildCsv({ name: cell }))

    expect(await listProducts(pool)).toMatchObject([{ name: expectedName }])
  })

  it('reports an invalid row and imports the rest', async () => {
    const pool = await createTestPool()

    const result = await importCsv(pool, buildCsv({ name: '' }, { barcode: OTHER_BARCODE }))

    expect(result).toMatchObject({
      insertedCount: 1,
      skippedRows: [{ lineNumber: 2, reason: 'name is empty' }],
    })
  })

  it('counts title, empty and continuation lines in line numbers', async () => {
    const csv = `Export\n\n${buildCsv({ name: '"Rolled\noats"' }, { barcode: '' })}`

    const { skippedRows } = await importCsv(await createTestPool(), csv.replaceAll('\n', '\r\n'))

    expect(skippedRows).toMatchObject([{ lineNumber: 6 }])
  })

  it('reads quoted values across the chunks of a large file', async () => {
    const pool = await createTestPool()
    const rows = buildDistinctRows(20_000).map((row) => ({
      ...row,
      name: '"Crème,\nbrûlée"',
      has_sweetener: '"0"',
    }))

    await importCsv(pool, buildCsv(...rows).replaceAll('\n', '\r\n'))

    const names = await pool.query('SELECT name, count(*)::int FROM products GROUP BY name')
    expect(names.rows).toEqual([{ name: 'Crème, brûlée', count: 20_000 }])
  })

  it('keeps the last row of a repeated barcode', async () => {
    const pool = await createTestPool()

    await importCsv(pool, buildCsv({ name: 'First' }, { name: 'Last' }))

    expect(await listProducts(pool)).toMatchObject([{ name: 'Last' }])
  })

  it('reports the earlier row of a repeated barcode', async () => {
    const { skippedRows } = await importCsv(await createTestPool(), buildCsv({}, {}))

    expect(skippedRows).toEqual([{ lineNumber: 2, reason: expect.stringContaining('line 3') }])
  })

  it('changes nothing when it is repeated', async () => {
    const pool = await createTestPool()
    await importCsv(pool, buildCsv({}))

    expect(await importCsv(pool, buildCsv({}))).toMatchObject({
      insertedCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
    })
  })

  it('updates a changed product', async () => {
    const pool = await createTestPool()
    await importCsv(pool, buildCsv({}))

    await importCsv(pool, buildCsv({ fibre_g: '' }))

    expect(await listProducts(pool)).toMatchObject([{ fibre_g: null }])
  })

  it('keeps products that the file does not list', async () => {
    const pool = await createTestPool()
    await importCsv(pool, buildCsv({}))

    await importCsv(pool, buildCsv({ barcode: OTHER_BARCODE }))

    expect(await listProducts(pool)).toHaveLength(2)
  })

  it('rolls back its updates when a later statement fails', async () => {
    const pool = await createTestPool()
    await importCsv(pool, buildCsv({ name: 'Old' }))
    await pool.query("ALTER TABLE products ADD CONSTRAINT test_failure CHECK (name <> 'Rejected')")

    const csv = buildCsv({ name: 'New' }, { barcode: OTHER_BARCODE, name: 'Rejected' })
    await expect(importCsv(pool, csv)).rejects.toThrow('test_failure')

    expect(await listProducts(pool)).toMatchObject([{ name: 'Old' }])
  })

  it('imports nothing when the end of a large file is malformed', async () => {
    const pool = await createTestPool()

    const csv = buildCsv(...buildDistinctRows(5000), { name: '"Unclosed' })
    await expect(importCsv(pool, csv)).rejects.toThrow('Line 5002')

    expect(await listProducts(pool)).toEqual([])
  })

  it('serves the previous product until it commits', async () => {
    const pool = await createTestPool()
    await importCsv(pool, buildCsv({ name: 'Old' }))
    async function* generateBatches() {
      yield [{ lineNumber: 2, product: buildProduct({ name: 'New' }) }]
    }

    const productDuringImport = await runTransaction(pool, async (client) => {
      await stageProducts(client, generateBatches())
      await mergeStagedProducts(client)
      return findProduct(pool, BARCODE)
    })

    expect(productDuringImport?.name).toBe('Old')
  })

  it('inserts each product once when two imports run together', async () => {
    const pool = await createTestPool()
    const csv = buildCsv(...buildDistinctRows(2000))

    const [first, second] = await Promise.all([importCsv(pool, csv), importCsv(pool, csv)])

    expect(first.insertedCount + second.insertedCount).toBe(2000)
  })

  it('reports progress up to the end of the file', async () => {
    const progressReports: unknown[] = []
    const filePath = writeTemporaryFile(buildCsv(...buildDistinctRows(5000)))

    await importProducts(await createTestPool(), filePath, {
      onSkippedRow: () => undefined,
      onProgress: (progress) => progressReports.push(progress),
    })

    expect(progressReports.length).toBeGreaterThan(2)
    expect(progressReports.at(-1)).toEqual({ rowCount: 5000, readPercent: 100 })
  })
})

describe('file variants', () => {
  const CSV = buildCsv({ name: 'Crème' }, { barcode: OTHER_BARCODE })

  it.each([
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['quoted decimal commas', CSV.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
    ['a BOM and quoted cells', `\uFEFF${CSV.replace(/[^,\n]+/g, '"$&"')}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['CR', CSV.replaceAll('\n', '\r')],
    ['mixed line endings', CSV.replace('\n', '\r\n')],
    ['no final line ending', CSV.trimEnd()],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,,\n')],
    ['a title', `Barcode list; January, 2027\n\n${CSV}`],
    ['an upper-case header', CSV.replace(/.+/, (header) => header.toUpperCase())],
    ['an unknown column', CSV.replace(/.+/g, 'note,$&')],
    ['no trailing empty cells', CSV.replace(/,+$/gm, '')],
  ])('imports the same rows with %s', async (_name, variant) => {
    const pool = await createTestPool()
    await importCsv(pool, CSV)

    expect(await importCsv(pool, variant)).toMatchObject({ unchangedCount: 2, skippedCount: 0 })
  })

  it.each([
    ['no content', '', 'The file is empty'],
    ['only a header', buildCsv(), 'no valid product row'],
    ['another delimiter', CSV.replaceAll(',', '|'), 'commas, semicolons or tabs'],
    ['UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le'), 'CSV UTF-8'],
    ['a quote closed by a later row', buildCsv({ name: '"A' }, { name: '"B"' }), 'Line 2'],
    [
      'a quote open for over 1 MB',
      buildCsv({ name: '"A' }, ...buildDistinctRows(20_000)),
      'Line 2',
    ],
  ])('names the cause for a file with %s', async (_name, variant, cause) => {
    await expect(importCsv(await createTestPool(), variant)).rejects.toThrow(cause)
  })

  it('names the encoding for a row that is not UTF-8', async () => {
    const { skippedRows } = await importCsv(await createTestPool(), Buffer.from(CSV, 'latin1'))

    expect(skippedRows).toEqual([{ lineNumber: 2, reason: expect.stringContaining('UTF-8') }])
  })
})
