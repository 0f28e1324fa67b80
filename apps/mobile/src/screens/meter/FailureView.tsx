import type { LucideIcon } from 'lucide-react-native'
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off'
import KeyRound from 'lucide-react-native/icons/key-round'
import Lock from 'lucide-react-native/icons/lock'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Search from 'lucide-react-native/icons/search'
import Settings from 'lucide-react-native/icons/settings'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Unlink from 'lucide-react-native/icons/unlink'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Column } from '../../components/Stack'
import { useOpenSettings, type SettingsPage } from '../../hooks/meter/useOpenSettings'
import type { MeterFailure } from '../../native/meterClient'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { MeterLayout } from './MeterLayout'
import { StepHeading } from './StepHeading'

type Failure = MeterFailure | 'none_found' | 'save_failed'

interface Presentation {
  icon: LucideIcon
  /** The page of Settings that fixes the failure, or the other action that suits it. */
  remedy: SettingsPage | 'retry' | 'manual_entry'
}

const PRESENTATIONS = {
  bluetooth_off: { icon: BluetoothOff, remedy: 'bluetooth' },
  permission_denied: { icon: Lock, remedy: 'app' },
  location_off: { icon: MapPinOff, remedy: 'location' },
  stale_pairing: { icon: KeyRound, remedy: 'bluetooth' },
  bluetooth_unsupported: { icon: BluetoothOff, remedy: 'manual_entry' },
  unsupported_meter: { icon: TriangleAlert, remedy: 'manual_entry' },
  none_found: { icon: Search, remedy: 'retry' },
  scan_failed: { icon: Search, remedy: 'retry' },
  not_reachable: { icon: Unlink, remedy: 'retry' },
  pairing_failed: { icon: KeyRound, remedy: 'retry' },
  no_answer: { icon: Unlink, remedy: 'retry' },
  save_failed: { icon: TriangleAlert, remedy: 'retry' },
} satisfies Record<string, Presentation>

/** The failures that differ only technically look the same to the user. */
function getPresentationName(failure: Failure): keyof typeof PRESENTATIONS {
  switch (failure) {
    case 'connection_lost':
    case 'timeout':
    case 'transfer_failed':
    case 'cancelled':
      return 'no_answer'
    default:
      return failure
  }
}

export interface RecoveryActions {
  onRetry: () => void
  onShowInstructions: () => void
}

function RemedyButtons({
  remedy,
  onRetry,
  onShowInstructions,
}: RecoveryActions & Pick<Presentation, 'remedy'>) {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const openSettings = useOpenSettings(onRetry)

  if (remedy === 'manual_entry') {
    const openReadingForm = () => navigation.replace('ReadingForm', { type: 'glucose' })
    return <Button label={t('meter.typeReading')} onPress={openReadingForm} />
  }
  if (remedy === 'retry') {
    return (
      <>
        <Button icon={RefreshCw} label={t('common.tryAgain')} onPress={onRetry} />
        <Button variant="tonal" label={t('meter.showInstructions')} onPress={onShowInstructions} />
      </>
    )
  }
  return (
    <>
      <Button
        icon={Settings}
        label={t('common.openSettings')}
        onPress={() => openSettings(remedy)}
      />
      <Button variant="tonal" label={t('common.tryAgain')} onPress={onRetry} />
    </>
  )
}

export function FailureView({ failure, ...actions }: RecoveryActions & { failure: Failure }) {
  const { t } = useTranslation()
  const name = getPresentationName(failure)
  const { icon, remedy } = PRESENTATIONS[name]

  return (
    <MeterLayout footer={<RemedyButtons remedy={remedy} {...actions} />}>
      <Column justify="center" style={styles.content}>
        <StepHeading
          isWarning
          badgeIcon={icon}
          title={t(`meter.failures.${name}.title`)}
          message={t(`meter.failures.${name}.message`)}
        />
      </Column>
    </MeterLayout>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
