import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import type { Logger } from 'pino'
import { importCatalogue, type Catalogue } from '../src/catalogue/importRepository.js'
import { CONTENT_DIRECTORY } from '../src/content/contentDirectory.js'
import { loadCatalogue } from '../src/content/loadCatalogue.js'
import { createPool } from '../src/database/pool.js'
import { importProducts } from '../src/products/import/importProducts.js'

const PRODUCTS_PATH = fileURLToPath(new URL('fixtures/products.csv', import.meta.url))

function readFixtureCatalogue(): Catalogue {
  const readFixture = (fileName: string) =>
    JSON.parse(readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8'))
  return { recipes: readFixture('recipes.json'), articles: readFixture('articles.json') }
}

export async function loadDevData(
  databaseUrl: string,
  logger: Logger,
  source: 'content' | 'fixtures',
): Promise<void> {
  // The server's pool has a query timeout, which an import can exceed.
  const pool = createPool(databaseUrl, logger)
  await importCatalogue(
    pool,
    source === 'fixtures' ? readFixtureCatalogue() : loadCatalogue(CONTENT_DIRECTORY),
  )
  await importProducts(pool, PRODUCTS_PATH, {
    onSkippedRow({ lineNumber, reason }) {
      throw new Error(`${PRODUCTS_PATH}, line ${lineNumber}: ${reason}`)
    },
  })
  await pool.end()
}
