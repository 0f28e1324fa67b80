import { ARTICLE_SECTIONS, type Article, type ArticleSection } from '@steadyfork/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SearchField } from '../../components/SearchField'
import { SegmentedControl } from '../../components/SegmentedControl'
import { ArticleList } from './ArticleList'
import { ArticleSearchResults } from './ArticleSearchResults'
import { FeaturedArticleCard } from './FeaturedArticleCard'

/** Lists one section at a time. A search covers both. */
export function ArticleBrowser({ articles }: { articles: Article[] }) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const [section, setSection] = useState<ArticleSection>('diet')
  const [firstArticle, ...otherArticles] = articles.filter((article) => article.section === section)

  return (
    <>
      <SearchField label={t('learn.search')} value={query} onChange={setQuery} />
      {query.trim() ? (
        <ArticleSearchResults articles={articles} query={query} onClear={() => setQuery('')} />
      ) : (
        <>
          <SegmentedControl
            label={t('learn.section')}
            options={ARTICLE_SECTIONS.map((value) => ({
              value,
              label: t(`learn.sections.${value}`),
            }))}
            value={section}
            onChange={setSection}
          />
          {firstArticle && <FeaturedArticleCard article={firstArticle} />}
          {otherArticles.length > 0 && <ArticleList articles={otherArticles} />}
        </>
      )}
    </>
  )
}
