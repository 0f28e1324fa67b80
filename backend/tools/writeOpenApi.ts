import { readFileSync, writeFileSync } from 'node:fs'
import { program } from 'commander'
import { buildOpenApiDocument } from './buildOpenApiDocument.js'

const OUTPUT_URL = new URL('../openapi.json', import.meta.url)

const options = program.option('--check', 'fail if openapi.json is out of date').parse().opts()
const documentText = `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`

if (!options.check) {
  writeFileSync(OUTPUT_URL, documentText)
} else if (readFileSync(OUTPUT_URL, 'utf8') !== documentText) {
  program.error('openapi.json is out of date. Run `npm run generate:api` in the repository root.')
}
