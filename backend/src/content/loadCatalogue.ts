import type { Catalogue } from '../catalogue/importRepository.js'
import { loadArticles } from './loadArticles.js'
import { loadRecipes } from './loadRecipes.js'

export function loadCatalogue(contentDirectory: string): Catalogue {
  return { recipes: loadRecipes(contentDirectory), articles: loadArticles(contentDirectory) }
}
