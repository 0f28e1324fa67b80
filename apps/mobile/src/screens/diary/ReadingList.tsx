import { FlashList } from '@shopify/flash-list'
import { getReadingDate, type Reading } from '@steadyfork/core'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ListCardSegment } from '../../components/Card'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useRelativeDate } from '../../components/useRelativeDate'
import { capitalize } from '../../i18n/recipeText'
import { SIZES, SPACING } from '../../theme'
import { GlucoseRow, Hba1cRow } from './ReadingRow'

interface DayRow {
  reading: Reading
  isFirst: boolean
  isLast: boolean
}

function listDayRows(readings: Reading[]): DayRow[] {
  const dates = readings.map(getReadingDate)
  return readings.map((reading, index) => ({
    reading,
    isFirst: dates[index] !== dates[index - 1],
    isLast: dates[index] !== dates[index + 1],
  }))
}

function DayRowView({ reading, isFirst, isLast, action }: DayRow & { action?: ReactElement }) {
  const formatRelativeDate = useRelativeDate()
  return (
    <>
      {isFirst && (
        <Row isWrapping gap="xs" justify="space-between">
          <Text role="heading" variant="bodyStrong" style={styles.day}>
            {capitalize(formatRelativeDate(getReadingDate(reading), 'longWithWeekday'))}
          </Text>
          {action}
        </Row>
      )}
      <ListCardSegment isFirst={isFirst} isLast={isLast}>
        {reading.type === 'glucose' ? (
          <GlucoseRow reading={reading} />
        ) : (
          <Hba1cRow reading={reading} />
        )}
      </ListCardSegment>
    </>
  )
}

interface Props {
  /** Sorted by local date. */
  pages: Reading[][]
  header: ReactElement
  /** Shown beside the heading of the first day. */
  action: ReactElement
  emptyState: ReactElement
  onEndReached: () => void
}

export function ReadingList({ pages, header, action, emptyState, onEndReached }: Props) {
  const rows = useMemo(() => listDayRows(pages.flat()), [pages])
  return (
    <FlashList
      data={rows}
      keyExtractor={({ reading }) => reading.id}
      getItemType={({ reading }) => reading.type}
      renderItem={({ item, index }) => (
        <DayRowView {...item} action={index === 0 ? action : undefined} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZES.gutter, paddingBottom: SIZES.floatingClearance },
  day: { paddingVertical: SPACING.md },
})
