import { selectTranslations } from '@steadyfork/core'
import { useMemo } from 'react'
import { useLocale } from '../../providers/LocaleProvider'
import { useCatalogue } from '../catalogue/useCatalogue'

/** The stored articles in the app's language, with the state of their sync. */
export function useArticles() {
  const { language } = useLocale()
  const { items, ...syncState } = useCatalogue('article')
  const articles = useMemo(() => selectTranslations(items ?? [], language), [items, language])
  return { articles, ...syncState }
}
