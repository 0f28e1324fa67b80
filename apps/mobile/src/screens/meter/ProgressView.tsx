import { useKeepAwake } from 'expo-keep-awake'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { ProgressBar } from '../../components/ProgressBar'
import { Text } from '../../components/Text'
import type { NearbyMeter } from '../../native/meterClient'
import type { ImportProgress } from '../../services/importMeterRecords'
import { MeterLayout } from './MeterLayout'
import { PasskeyNotice } from './PasskeyNotice'
import { StepHeading } from './StepHeading'
import { useMeterText } from './useMeterText'

interface Props {
  target: NearbyMeter
  isPaired: boolean
  /** Null while connecting. */
  progress: ImportProgress | null
  onCancel: () => void
}

function ProgressCard({ receivedCount, expectedCount }: ImportProgress) {
  const { t } = useTranslation()
  // The meter's count is an estimate, which the records can exceed.
  const hasTotal = expectedCount !== null && expectedCount > 0 && expectedCount >= receivedCount
  return (
    <Card>
      <Text variant="bodyStrong" align="center">
        {hasTotal
          ? t('meter.importing.receivedOfTotal', { receivedCount, expectedCount })
          : t('meter.importing.received', { receivedCount })}
      </Text>
      {hasTotal && <ProgressBar fraction={receivedCount / expectedCount} />}
    </Card>
  )
}

export function ProgressView({ target, isPaired, progress, onCancel }: Props) {
  const { t } = useTranslation()
  const name = useMeterText().getMeterName(target)
  // A locked phone suspends the app, which would interrupt a long first import.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  const state = progress ? 'importing' : 'connecting'
  return (
    <MeterLayout footer={<Button variant="tonal" label={t('common.cancel')} onPress={onCancel} />}>
      <StepHeading
        isPulsing
        badgeIcon={progress ? ArrowDown : Bluetooth}
        title={t(`meter.${state}.title`)}
        message={t(`meter.${state}.message`, { name })}
      />
      {progress ? <ProgressCard {...progress} /> : !isPaired && <PasskeyNotice />}
    </MeterLayout>
  )
}
