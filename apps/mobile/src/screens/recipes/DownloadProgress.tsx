import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ProgressBar } from '../../components/ProgressBar'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useSyncProgress } from '../../hooks/catalogue/useCatalogueSync'
import { SPACING } from '../../theme'

/** Shown while a sync has more pages to fetch. */
export function DownloadProgress() {
  const { t } = useTranslation()
  const progress = useSyncProgress('recipe')
  if (!progress?.remainingCount) return null

  const total = progress.changeCount + progress.remainingCount
  return (
    <Column gap="xs" style={styles.progress}>
      <Text variant="caption" color="textSecondary">
        {t('recipes.downloading', { done: progress.changeCount, total })}
      </Text>
      <ProgressBar fraction={progress.changeCount / total} />
    </Column>
  )
}

const styles = StyleSheet.create({ progress: { paddingBottom: SPACING.sm } })
