import { findNextArticle } from '@steadyfork/core'
import BookOpen from 'lucide-react-native/icons/book-open'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import { Column } from '../../components/Stack'
import { StateView } from '../../components/StateView'
import { Text } from '../../components/Text'
import { useArticles } from '../../hooks/learn/useArticles'
import type { ScreenProps } from '../../navigation/routes'
import { useLocale } from '../../providers/LocaleProvider'
import { SPACING } from '../../theme'
import { ArticleBody } from './ArticleBody'
import { ArticleIntro } from './ArticleIntro'
import { ArticleList } from './ArticleList'

export function ArticleScreen({ navigation, route }: ScreenProps<'Article'>) {
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  const { articles } = useArticles()
  const article = articles.find(({ slug }) => slug === route.params.slug)
  const header = <StackHeader title={t('common.tabs.Learn')} />

  // A sync can withdraw the article while it is open.
  if (!article) {
    return (
      <Screen header={header}>
        <StateView icon={BookOpen} title={t('learn.notFound')} message={t('learn.notFoundHint')}>
          <Button
            label={t('learn.showAll')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Learn' })}
          />
        </StateView>
      </Screen>
    )
  }

  const nextArticle = findNextArticle(articles, article)
  const updateDate = formatDate(article.updatedAt.slice(0, 10), 'longWithYear')

  return (
    <Screen header={header} scrollResetKey={article.slug}>
      <ArticleIntro article={article} />
      <Column gap="md" style={styles.body}>
        <ArticleBody markdown={article.body} />
        <Text variant="caption" color="textSecondary">
          {t('learn.updatedOn', { date: updateDate })}
        </Text>
      </Column>
      <Notice icon={Stethoscope} message={t('common.medicalNotice')} />
      {nextArticle && (
        <>
          <SectionHeader title={t('learn.readNext')} />
          <ArticleList articles={[nextArticle]} />
        </>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ body: { padding: SPACING.xs } })
