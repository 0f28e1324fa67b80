import { Camera, CameraView, type BarcodeType } from 'expo-camera'
import { StyleSheet } from 'react-native'
import type { BarcodeCamera, BarcodeCameraViewProps } from '../barcodeCamera'

const PRODUCT_FORMATS = ['ean8', 'ean13', 'upc_a', 'upc_e'] as const satisfies BarcodeType[]

function BarcodeCameraView({ isTorchOn, onDetect }: BarcodeCameraViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: [...PRODUCT_FORMATS] }}
      onBarcodeScanned={({ data, type }) =>
        onDetect({
          text: data,
          format: PRODUCT_FORMATS.find((format) => format === type) ?? 'other',
        })
      }
    />
  )
}

export const barcodeCamera: BarcodeCamera = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  View: BarcodeCameraView,
}
