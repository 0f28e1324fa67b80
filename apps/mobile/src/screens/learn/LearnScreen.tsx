import { useScrollToTop } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, ScrollView, StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { CatalogueUnavailable } from '../../components/CatalogueUnavailable'
import { TabHeader } from '../../components/Headers'
import { Screen } from '../../components/Screen'
import { Skeleton } from '../../components/Skeleton'
import { StateView } from '../../components/StateView'
import { useArticles } from '../../hooks/learn/useArticles'
import { SIZES, SPACING } from '../../theme'
import { ArticleBrowser } from './ArticleBrowser'

export function LearnScreen() {
  const { t } = useTranslation()
  const { articles, isLoading, error, isRefreshing, refresh } = useArticles()
  const scrollRef = useRef<ScrollView>(null)
  useScrollToTop(scrollRef)

  function renderContent() {
    if (articles.length > 0) return <ArticleBrowser articles={articles} />
    if (isLoading) return <Skeleton heights={[52, 48, 280, 220]} />
    if (error) {
      return (
        <CatalogueUnavailable
          icon={BookOpen}
          offlineTitle={t('learn.needsFirstConnection')}
          error={error}
          onRetry={refresh}
        />
      )
    }
    return (
      <StateView icon={BookOpen} title={t('learn.noArticles')} message={t('learn.noArticlesHint')}>
        <Button label={t('common.tryAgain')} icon={RefreshCw} onPress={refresh} />
      </StateView>
    )
  }

  return (
    <Screen header={<TabHeader title={t('common.tabs.Learn')} />} isScrollable={false}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={styles.content}
      >
        {renderContent()}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingBottom: SIZES.tabBarOverlap + SPACING.lg,
  },
})
