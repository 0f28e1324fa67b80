import { Camera, CameraView, type BarcodeType, type PermissionResponse } from 'expo-camera'
import { StyleSheet } from 'react-native'
import type { BarcodeCamera, BarcodeCameraViewProps, CameraPermission } from '../barcodeCamera'

const PRODUCT_FORMATS = ['ean8', 'ean13', 'upc_a', 'upc_e'] as const satisfies BarcodeType[]

// These also appear on packs and shelves. Detecting them lets the app say why they give no result.
const OTHER_FORMATS: BarcodeType[] = ['code128', 'itf14', 'qr', 'datamatrix']

const SCANNER_SETTINGS = { barcodeTypes: [...PRODUCT_FORMATS, ...OTHER_FORMATS] }

function BarcodeCameraView({ isTorchOn, onDetect, onError }: BarcodeCameraViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onMountError={onError}
      onBarcodeScanned={({ data, type }) =>
        onDetect({
          text: data,
          format: PRODUCT_FORMATS.find((format) => format === type) ?? 'other',
        })
      }
    />
  )
}

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted'
  // Android's status is also `denied` after "Only this time" expires, when only a request helps.
  return canAskAgain ? 'undetermined' : 'denied'
}

export const barcodeCamera: BarcodeCamera = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  View: BarcodeCameraView,
}
