import type { Article } from '@steadyfork/api-client'
import { buildSearchText, searchEntries, type Searchable } from '../text'

interface ArticleIndexEntry extends Searchable {
  article: Article
}

/** Indexes an elided word both whole and split, so that `assiette` matches `l’assiette`. */
function buildProseSearchText(text: string): string {
  return buildSearchText(text.replace(/['’](\p{L}+)/gu, '$1 $1'))
}

export function buildArticleIndex(articles: Article[]): ArticleIndexEntry[] {
  return articles.map((article) => ({
    article,
    titleText: buildProseSearchText(article.title),
    fullText: buildProseSearchText(`${article.title} ${article.summary} ${article.body}`),
  }))
}

export function searchArticles(index: ArticleIndexEntry[], query: string): Article[] {
  return searchEntries(index, query).map((entry) => entry.article)
}
