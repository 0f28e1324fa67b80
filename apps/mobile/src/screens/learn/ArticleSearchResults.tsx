import type { Article } from '@steadyfork/core'
import Search from 'lucide-react-native/icons/search'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StateView } from '../../components/StateView'
import { Text } from '../../components/Text'
import { useArticleSearch } from '../../hooks/learn/useArticleSearch'
import { ArticleList } from './ArticleList'

interface Props {
  articles: Article[]
  query: string
  onClear: () => void
}

export function ArticleSearchResults({ articles, query, onClear }: Props) {
  const { t } = useTranslation()
  const matches = useArticleSearch(articles, query)

  if (matches.length === 0) {
    return (
      <StateView icon={Search} title={t('learn.noMatches')} message={t('learn.noMatchesHint')}>
        <Button variant="tonal" label={t('learn.showAll')} onPress={onClear} />
      </StateView>
    )
  }

  return (
    <>
      <Text aria-live="polite" variant="label" color="textSecondary">
        {t('learn.resultCount', { count: matches.length })}
      </Text>
      <ArticleList articles={matches} />
    </>
  )
}
