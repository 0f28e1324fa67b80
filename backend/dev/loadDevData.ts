import { readFileSync } from 'node:fs'
import type pg from 'pg'
import { importCatalogue, type Catalogue } from '../src/catalogue/importRepository.js'
import { CONTENT_DIRECTORY } from '../src/content/contentDirectory.js'
import { loadCatalogue } from '../src/content/loadCatalogue.js'

function readFixtureCatalogue(): Catalogue {
  const readFixture = (fileName: string) =>
    JSON.parse(readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8'))
  return { recipes: readFixture('recipes.json'), articles: readFixture('articles.json') }
}

export async function loadDevData(pool: pg.Pool, source: 'content' | 'fixtures'): Promise<void> {
  await importCatalogue(
    pool,
    source === 'fixtures' ? readFixtureCatalogue() : loadCatalogue(CONTENT_DIRECTORY),
  )
}
