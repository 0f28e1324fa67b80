import { chooseDailyArticle, type Article } from '@steadyfork/core'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '../../components/Icon'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useArticles } from '../../hooks/learn/useArticles'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { useTheme } from '../../providers/ThemeProvider'
import { useToday } from '../../providers/TodayProvider'
import { RADIUS, SPACING } from '../../theme'
import { useReadingTime } from '../learn/useReadingTime'

function ArticleAdvice({ article }: { article: Article }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const navigation = useStackNavigation()
  const readingTime = useReadingTime(article)

  return (
    <Touchable
      onPress={() => navigation.navigate('Article', { slug: article.slug })}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon icon={Lightbulb} color="primary" />
      <Column isFlexible gap="xs">
        <Text variant="labelStrong">{article.summary}</Text>
        <Text variant="caption" color="textSecondary">
          {`${t('learn.dailyTip')} · ${readingTime}`}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={20} color="primary" />
    </Touchable>
  )
}

/** Renders nothing until the first article sync has completed. */
export function AdviceCard() {
  const article = chooseDailyArticle(useArticles().articles, useToday())
  return article ? <ArticleAdvice article={article} /> : null
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
})
