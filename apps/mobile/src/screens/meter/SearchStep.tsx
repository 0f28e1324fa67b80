import Bluetooth from 'lucide-react-native/icons/bluetooth'
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Skeleton } from '../../components/Skeleton'
import { useMeterScan } from '../../hooks/meter/useMeterScan'
import type { NearbyMeter } from '../../native/meterClient'
import { FailureView, type RecoveryActions } from './FailureView'
import { MeterLayout } from './MeterLayout'
import { PasskeyNotice } from './PasskeyNotice'
import { StepHeading } from './StepHeading'
import { useMeterText } from './useMeterText'

interface Props extends RecoveryActions {
  onSelect: (meter: NearbyMeter) => void
}

export function SearchStep({ onSelect, ...actions }: Props) {
  const { t } = useTranslation()
  const { getMeterName } = useMeterText()
  const { meters, isFinished, failure } = useMeterScan()
  const hasMeters = meters.length > 0

  if (failure) return <FailureView failure={failure} {...actions} />
  if (isFinished && !hasMeters) return <FailureView failure="none_found" {...actions} />

  const state = hasMeters ? 'found' : 'searching'
  const footer = isFinished ? (
    <Button
      variant="tonal"
      icon={RefreshCw}
      label={t('meter.searchAgain')}
      onPress={actions.onRetry}
    />
  ) : (
    <Button variant="tonal" label={t('common.cancel')} onPress={actions.onShowInstructions} />
  )

  return (
    <MeterLayout footer={footer}>
      <StepHeading
        badgeIcon={BluetoothSearching}
        isPulsing={!isFinished}
        title={t(`meter.${state}.title`)}
        message={t(`meter.${state}.message`)}
      />
      {hasMeters ? (
        <>
          <ListCard>
            {meters.map((meter) => (
              <ListRow
                key={meter.bleAddress}
                isTitleStrong
                leading={<IconTile icon={Bluetooth} />}
                title={getMeterName(meter)}
                subtitle={t('meter.found.action')}
                onPress={() => onSelect(meter)}
              />
            ))}
          </ListCard>
          <PasskeyNotice />
        </>
      ) : (
        <Skeleton heights={[68]} />
      )}
    </MeterLayout>
  )
}
