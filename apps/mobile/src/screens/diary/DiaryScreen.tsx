import { READING_CONTEXTS, type ReadingContext } from '@steadyfork/core'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import Droplet from 'lucide-react-native/icons/droplet'
import FileText from 'lucide-react-native/icons/file-text'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { ChipGroup } from '../../components/Chip'
import { ChipScroller } from '../../components/ChipScroller'
import { FloatingButton } from '../../components/FloatingButton'
import { TabHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { Column } from '../../components/Stack'
import { StateView } from '../../components/StateView'
import { useReadingPages } from '../../hooks/diary/useReadings'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { SPACING } from '../../theme'
import { LatestHba1cCard } from './LatestHba1cCard'
import { MeterSyncCard } from './MeterSyncCard'
import { ReadingList } from './ReadingList'
import { TrendCard } from './TrendCard'

export function DiaryScreen() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const [context, setContext] = useState<ReadingContext | null>(null)
  const query = useReadingPages(context)
  const isDiaryEmpty =
    context === null && !query.isPlaceholderData && query.data?.pages[0]?.length === 0
  const openMeter = () => navigation.navigate('Meter', {})

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
  }

  const header = (
    <TabHeader title={t('common.tabs.Diary')}>
      <Button
        isCompact
        variant="surface"
        icon={Bluetooth}
        label={t('diary.meter')}
        onPress={openMeter}
      />
      <Button
        isCompact
        variant="surface"
        icon={FileText}
        label={t('diary.pdf')}
        onPress={() => navigation.navigate('ReportExport')}
      />
    </TabHeader>
  )
  const floatingButton = (
    <FloatingButton
      icon={Plus}
      label={t('diary.addReading')}
      onPress={() => navigation.navigate('ReadingForm', {})}
    />
  )
  const listHeader = (
    <Column gap="md">
      <MeterSyncCard />
      <LatestHba1cCard />
      {!isDiaryEmpty && (
        <>
          <TrendCard context={context} />
          <ChipScroller>
            <ChipGroup
              label={t('diary.filter')}
              options={[
                { value: null, label: t('diary.allContexts') },
                ...READING_CONTEXTS.map((value) => ({
                  value,
                  label: t(`diary.contexts.${value}`),
                })),
              ]}
              value={context}
              onChange={setContext}
            />
          </ChipScroller>
        </>
      )}
    </Column>
  )
  const emptyState = isDiaryEmpty ? (
    <StateView icon={Droplet} title={t('diary.empty')} message={t('diary.emptyHint')}>
      <Button
        variant="tonal"
        icon={Bluetooth}
        label={t('diary.connectMeter')}
        onPress={openMeter}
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
    <Screen header={header} floatingButton={floatingButton} isScrollable={!query.isSuccess}>
      <QueryState query={query} skeletonHeights={[72, 320, 120]}>
        {({ pages }) => (
          <ReadingList
            pages={pages}
            header={listHeader}
            emptyState={emptyState}
            onEndReached={loadNextPage}
          />
        )}
      </QueryState>
    </Screen>
  )
}

const styles = StyleSheet.create({ noMatch: { paddingTop: SPACING.md } })
