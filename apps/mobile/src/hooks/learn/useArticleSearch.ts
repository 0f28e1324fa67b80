import { buildArticleIndex, searchArticles, type Article } from '@steadyfork/core'
import { useMemo } from 'react'

export function useArticleSearch(articles: Article[], query: string): Article[] {
  const index = useMemo(() => buildArticleIndex(articles), [articles])
  return searchArticles(index, query)
}
