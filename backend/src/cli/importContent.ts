import { importCatalogue } from '../catalogue/importRepository.js'
import { CONTENT_DIRECTORY } from '../content/contentDirectory.js'
import { loadCatalogue } from '../content/loadCatalogue.js'
import { runDatabaseCommand } from './runCommand.js'

await runDatabaseCommand(async (pool) => {
  const catalogue = loadCatalogue(CONTENT_DIRECTORY)
  const { changedRecipeCount, changedArticleCount } = await importCatalogue(pool, catalogue)
  console.log(`${catalogue.recipes.length} recipes (${changedRecipeCount} changed or withdrawn)`)
  console.log(`${catalogue.articles.length} articles (${changedArticleCount} changed or withdrawn)`)
})
