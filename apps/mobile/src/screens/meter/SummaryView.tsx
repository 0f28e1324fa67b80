import type { ImportSummary } from '@steadyfork/core'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Check from 'lucide-react-native/icons/check'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Copy from 'lucide-react-native/icons/copy'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Unlink from 'lucide-react-native/icons/unlink'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { Text } from '../../components/Text'
import { formatGlucose } from '../../i18n/glucoseText'
import type { MeterFailure } from '../../native/meterClient'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { MeterLayout } from './MeterLayout'
import { StepHeading } from './StepHeading'
import { SummaryNotices } from './SummaryNotices'

interface Props {
  summary: ImportSummary
  hasClockDrifted: boolean
  failure: MeterFailure | null
  onRetry: () => void
}

function CountList({ summary }: Pick<Props, 'summary'>) {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const futureCount = summary.futureTimes.length
  const rows = [
    { name: 'new', icon: CircleCheck, count: summary.newCount },
    { name: 'duplicate', icon: Copy, count: summary.duplicateCount },
    { name: 'controlSolution', icon: FlaskConical, count: summary.controlSolutionCount },
    { name: 'invalid', icon: CircleQuestionMark, count: summary.invalidCount },
    { name: 'future', icon: CalendarClock, count: futureCount },
  ] as const

  return (
    <ListCard>
      {rows
        .filter(({ name }) => name !== 'future' || futureCount > 0)
        .map(({ name, icon, count }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`meter.summary.counts.${name}`)}
            trailing={<Text variant="heading">{formatNumber(count)}</Text>}
          />
        ))}
    </ListCard>
  )
}

export function SummaryView({ summary, hasClockDrifted, failure, onRetry }: Props) {
  const { t } = useTranslation()
  const locale = useLocale()
  const { glucoseUnit } = useProfile()
  const navigation = useStackNavigation()
  const { newCount, duplicateCount, lastValueMgdl } = summary

  const isInterrupted = failure !== null
  const interruptedTitle = t(
    failure === 'cancelled' ? 'meter.interrupted.cancelledTitle' : 'meter.interrupted.title',
  )
  const hasSkippedResults = summary.futureTimes.length > 0 || summary.invalidCount > 0
  const completedTitle = t(
    hasSkippedResults ? 'meter.summary.titleWithSkipped' : 'meter.summary.title',
  )
  const message = [
    t('meter.summary.new', { count: newCount }),
    t('meter.summary.duplicates', { count: duplicateCount }),
  ].join(', ')
  const footer = (
    <>
      {isInterrupted && <Button icon={RefreshCw} label={t('meter.syncAgain')} onPress={onRetry} />}
      <Button
        variant={isInterrupted ? 'tonal' : 'primary'}
        label={t('meter.summary.seeDiary')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Diary' })}
      />
    </>
  )

  return (
    <MeterLayout footer={footer}>
      <StepHeading
        badgeIcon={isInterrupted ? Unlink : Check}
        isWarning={isInterrupted}
        isCompact={isInterrupted || summary.outOfRangeResults.length > 0}
        displayText={
          lastValueMgdl === null ? undefined : formatGlucose(locale, lastValueMgdl, glucoseUnit)
        }
        title={isInterrupted ? interruptedTitle : completedTitle}
        message={message}
      />
      {isInterrupted && <Notice tone="warning" message={t('meter.interrupted.message')} />}
      <SummaryNotices summary={summary} hasClockDrifted={hasClockDrifted} />
      <CountList summary={summary} />
    </MeterLayout>
  )
}
