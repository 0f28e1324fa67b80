import type { ImportSummary } from '@steadyfork/core'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { Text } from '../../components/Text'
import { SPACING } from '../../theme'
import { useMeterText } from './useMeterText'

const COLLAPSED_LINE_COUNT = 5

interface Props {
  summary: ImportSummary
  hasClockDrifted: boolean
}

/** A meter with a wrong year dates hundreds of records in the future. */
function CollapsibleLines({ lines }: { lines: string[] }) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT)
  return (
    <>
      <Text variant="labelStrong" style={styles.lines}>
        {visibleLines.join('\n')}
      </Text>
      {visibleLines.length < lines.length && (
        <Button
          isCompact
          variant="text"
          label={t('meter.summary.showAll', { total: lines.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  )
}

/** Names the HI, LO and future records that were skipped, and hints at a wrong clock. */
export function SummaryNotices({ summary, hasClockDrifted }: Props) {
  const { t } = useTranslation()
  const { formatMeterTime } = useMeterText()
  const { outOfRangeResults, futureTimes, hasTimeFault } = summary
  const hasFutureTimes = futureTimes.length > 0

  return (
    <>
      {outOfRangeResults.length > 0 && (
        <Notice
          tone="warning"
          title={t('meter.outOfRange.title')}
          message={t('meter.outOfRange.message')}
        >
          <CollapsibleLines
            lines={outOfRangeResults.map(({ limit, meterTime }) =>
              t(`meter.outOfRange.${limit}`, { time: formatMeterTime(meterTime) }),
            )}
          />
        </Notice>
      )}
      {(hasFutureTimes || hasClockDrifted || hasTimeFault) && (
        <Notice
          tone="info"
          icon={Clock}
          title={t('meter.clock.title')}
          message={t(hasFutureTimes ? 'meter.clock.future' : 'meter.clock.suspect')}
        >
          {hasFutureTimes && <CollapsibleLines lines={futureTimes.map(formatMeterTime)} />}
        </Notice>
      )}
    </>
  )
}

const styles = StyleSheet.create({ lines: { marginTop: SPACING.sm } })
