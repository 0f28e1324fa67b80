import type { Article } from '@steadyfork/api-client'
import { DAY_MS, type CalendarDate } from '../calendar'

export const ARTICLE_SECTIONS = ['diet', 'diabetes'] as const

export type ArticleSection = Article['section']

/**
 * Returns one article per slug, in `language` where that translation exists.
 * The result is sorted by position and then by section, so the sections alternate.
 */
export function selectTranslations(articles: Article[], language: Article['language']): Article[] {
  const articlesBySlug = new Map<string, Article>()
  for (const article of articles) {
    if (article.language === language || !articlesBySlug.has(article.slug))
      articlesBySlug.set(article.slug, article)
  }
  return [...articlesBySlug.values()].sort(
    (first, second) =>
      first.position - second.position ||
      ARTICLE_SECTIONS.indexOf(first.section) - ARTICLE_SECTIONS.indexOf(second.section),
  )
}

/** Cycles through `articles`, one per calendar date. */
export function chooseDailyArticle(articles: Article[], date: CalendarDate): Article | undefined {
  const daysSinceEpoch = Date.parse(date) / DAY_MS
  return articles[daysSinceEpoch % articles.length]
}

/** Returns the successor of `current` in its section. `articles` must be sorted by position. */
export function findNextArticle(articles: Article[], current: Article): Article | undefined {
  return articles.find(
    ({ section, position }) => section === current.section && position > current.position,
  )
}
