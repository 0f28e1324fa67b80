import { useIsFocused } from '@react-navigation/native'
import Camera from 'lucide-react-native/icons/camera'
import CameraOff from 'lucide-react-native/icons/camera-off'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Keyboard from 'lucide-react-native/icons/keyboard'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import Settings from 'lucide-react-native/icons/settings'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'
import { useCameraPermission } from '../../hooks/scanner/useCameraPermission'
import { useSystemAction } from '../../hooks/useSystemAction'
import type { CameraPermission } from '../../native/barcodeCamera'
import type { ScreenProps } from '../../navigation/routes'
import { Viewfinder } from './Viewfinder'

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const runSystemAction = useSystemAction()
  const { permissionQuery, hasRequested, requestPermission } = useCameraPermission()
  const [hasCameraFailed, setHasCameraFailed] = useState(false)

  function renderContent(permission: CameraPermission) {
    if (permission === 'undetermined' && !hasRequested) {
      return (
        <StateView
          icon={ScanBarcode}
          title={t('scanner.camera.askingTitle')}
          message={t('scanner.camera.askingMessage')}
        >
          <Button label={t('common.continue')} onPress={requestPermission} />
        </StateView>
      )
    }
    if (permission !== 'granted') {
      return (
        <StateView
          icon={ScanBarcode}
          badgeIcon={CameraOff}
          title={t('scanner.camera.deniedTitle')}
          message={t('scanner.camera.deniedMessage')}
        >
          <Button
            icon={Settings}
            label={t('common.openSettings')}
            onPress={() => runSystemAction((system) => system.openAppSettings())}
          />
        </StateView>
      )
    }
    if (hasCameraFailed) {
      return (
        <StateView
          icon={Camera}
          badgeIcon={CircleAlert}
          title={t('scanner.camera.failedTitle')}
          message={t('scanner.camera.failedMessage')}
        >
          <Button
            icon={RefreshCw}
            label={t('common.tryAgain')}
            onPress={() => setHasCameraFailed(false)}
          />
        </StateView>
      )
    }
    return (
      isFocused && (
        <Viewfinder
          onScan={(barcode) => navigation.navigate('ProductResult', { barcode })}
          onError={() => setHasCameraFailed(true)}
        />
      )
    )
  }

  return (
    <Screen
      header={<StackHeader title={t('scanner.scanProduct')} />}
      footer={
        <Button
          variant="tonal"
          icon={Keyboard}
          label={t('scanner.typeBarcode')}
          onPress={() => navigation.navigate('BarcodeEntry')}
        />
      }
    >
      <QueryState query={permissionQuery} skeletonHeights={[420]}>
        {renderContent}
      </QueryState>
    </Screen>
  )
}
