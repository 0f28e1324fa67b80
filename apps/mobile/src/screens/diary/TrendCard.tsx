import {
  computeContextStatistics,
  computeGlucoseStatistics,
  countDays,
  type DateRange,
  type GlucoseReading,
  type ReadingContext,
} from '@steadyfork/core'
import ChartLine from 'lucide-react-native/icons/chart-line'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '../../components/Badge'
import { Card, Divider } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { QueryState } from '../../components/QueryState'
import { SegmentedControl } from '../../components/SegmentedControl'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useRecentGlucoseReadings } from '../../hooks/diary/useReadings'
import { describeChart } from '../../i18n/glucoseText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { SPACING } from '../../theme'
import { ContextMeans } from './ContextMeans'
import { GlucoseChart } from './GlucoseChart'
import { CONTEXT_ICONS } from './readingStyles'
import { TrendFigures } from './TrendFigures'

const DAY_COUNTS = [7, 30, 90]

interface Props {
  /** Null includes every context. */
  context: ReadingContext | null
}

function Trend({
  context,
  range,
  readings,
}: Props & { range: DateRange; readings: GlucoseReading[] }) {
  const { t } = useTranslation()
  const locale = useLocale()
  const profile = useProfile()
  const dayCount = countDays(range)
  const { matchingReadings, statistics, contextStatistics } = useMemo(() => {
    const matches = readings.filter((reading) => context === null || reading.context === context)
    return {
      matchingReadings: matches,
      statistics: computeGlucoseStatistics(matches, profile),
      contextStatistics: computeContextStatistics(readings, profile),
    }
  }, [readings, context, profile])

  if (!statistics) {
    return (
      <Column align="center" justify="center" gap="md" style={styles.empty}>
        <IconTile icon={ChartLine} size={48} />
        <Text color="textSecondary" align="center">
          {t('diary.chart.empty', { count: dayCount })}
        </Text>
      </Column>
    )
  }

  return (
    <>
      <GlucoseChart
        readings={matchingReadings}
        range={range}
        label={describeChart(t, locale, { statistics, settings: profile, dayCount })}
      />
      <Divider />
      <TrendFigures statistics={statistics} />
      <ContextMeans contextStatistics={contextStatistics} />
    </>
  )
}

export function TrendCard({ context }: Props) {
  const { t } = useTranslation()
  const [dayCount, setDayCount] = useState(7)
  const query = useRecentGlucoseReadings(dayCount)

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('diary.chart.period')}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: t('diary.chart.dayCount', { count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {context && (
        <Row>
          <Badge
            icon={CONTEXT_ICONS[context]}
            label={t('diary.filtered', { name: t(`diary.contexts.${context}`) })}
          />
        </Row>
      )}
      <QueryState query={query} skeletonHeights={[160, 72]}>
        {({ range, readings }) => <Trend context={context} range={range} readings={readings} />}
      </QueryState>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  empty: { minHeight: 160 },
})
