import type { Article } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { SummaryCard } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { getArticleIcon } from './articleIcons'
import { useReadingTime } from './useReadingTime'

export function ArticleIntro({ article }: { article: Article }) {
  const { t } = useTranslation()
  const readingTime = useReadingTime(article)

  return (
    <SummaryCard>
      <Column gap="md">
        <Row gap="md">
          <IconTile {...getArticleIcon(article.icon)} size={48} />
          <Column isFlexible>
            <Text variant="labelStrong" color="onSummary">
              {t(`learn.sections.${article.section}`)}
            </Text>
            <Text variant="caption" color="onSummarySecondary">
              {readingTime}
            </Text>
          </Column>
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="subtitle" color="onSummary">
            {article.title}
          </Text>
          <Text color="onSummarySecondary">{article.summary}</Text>
        </Column>
      </Column>
    </SummaryCard>
  )
}
