import type { ReadingContext } from '@steadyfork/core'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import Droplet from 'lucide-react-native/icons/droplet'
import ListFilter from 'lucide-react-native/icons/list-filter'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { FloatingButton } from '../../components/FloatingButton'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { Column } from '../../components/Stack'
import { StateView } from '../../components/StateView'
import { useReadingPages } from '../../hooks/diary/useReadings'
import { usePairedMeters } from '../../hooks/meter/useMeters'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { SPACING } from '../../theme'
import { ContextFilterSheet } from './ContextFilterSheet'
import { DiaryHeader } from './DiaryHeader'
import { LatestHba1cCard } from './LatestHba1cCard'
import { MeterSyncRow } from './MeterSyncRow'
import { ReadingList } from './ReadingList'
import { TrendCard } from './TrendCard'

export function DiaryScreen() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const [context, setContext] = useState<ReadingContext | null>(null)
  const [isFilterOpen, setIsFilterOpen] = useState(false)
  const query = useReadingPages(context)
  const { data: meters = [] } = usePairedMeters()
  const isDiaryEmpty =
    context === null && !query.isPlaceholderData && query.data?.pages[0]?.length === 0

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
  }

  const floatingButton = (
    <FloatingButton
      icon={Plus}
      label={t('diary.addReading')}
      onPress={() => navigation.navigate('ReadingForm', {})}
    />
  )
  const listHeader = (
    <Column gap="sm">
      <LatestHba1cCard />
      {meters.map((meter) => (
        <MeterSyncRow key={meter.id} meter={meter} />
      ))}
      {!isDiaryEmpty && <TrendCard context={context} />}
    </Column>
  )
  const filterButton = (
    <Button
      isCompact
      variant="text"
      icon={ListFilter}
      label={
        context ? t('diary.filtered', { name: t(`diary.contexts.${context}`) }) : t('diary.filter')
      }
      onPress={() => setIsFilterOpen(true)}
    />
  )
  const emptyState = isDiaryEmpty ? (
    <StateView icon={Droplet} title={t('diary.empty')} message={t('diary.emptyHint')}>
      <Button
        variant="tonal"
        icon={Bluetooth}
        label={t('diary.connectMeter')}
        onPress={() => navigation.navigate('Meter', {})}
      />
    </StateView>
  ) : (
    <Column style={styles.noMatch}>
      {context && (
        <Notice message={t('diary.noMatch', { name: t(`diary.contexts.${context}`) })}>
          <Button
            isCompact
            variant="text"
            label={t('diary.showAll')}
            onPress={() => setContext(null)}
          />
        </Notice>
      )}
    </Column>
  )

  return (
    <Screen
      header={<DiaryHeader />}
      floatingButton={floatingButton}
      isScrollable={!query.isSuccess}
    >
      <QueryState query={query} skeletonHeights={[72, 320, 120]}>
        {({ pages }) => (
          <ReadingList
            pages={pages}
            header={listHeader}
            action={filterButton}
            emptyState={emptyState}
            onEndReached={loadNextPage}
          />
        )}
      </QueryState>
      {isFilterOpen && (
        <ContextFilterSheet
          context={context}
          onChange={setContext}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ noMatch: { paddingTop: SPACING.md } })
