import type { Article } from '@steadyfork/core'
import { ListCard } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { getArticleIcon } from './articleIcons'
import { useReadingTime } from './useReadingTime'

function ArticleRow({ article }: { article: Article }) {
  const navigation = useStackNavigation()
  const isCramped = useIsCrampedLayout()
  const readingTime = useReadingTime(article)

  return (
    <ListRow
      isTitleStrong
      title={article.title}
      subtitle={readingTime}
      leading={!isCramped && <IconTile {...getArticleIcon(article.icon)} size={52} />}
      // On the article screen, this replaces the route's parameters instead of pushing a screen.
      onPress={() => navigation.navigate('Article', { slug: article.slug })}
    />
  )
}

export function ArticleList({ articles }: { articles: Article[] }) {
  return (
    <ListCard>
      {articles.map((article) => (
        <ArticleRow key={article.slug} article={article} />
      ))}
    </ListCard>
  )
}
