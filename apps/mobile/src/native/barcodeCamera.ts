import type { ComponentType } from 'react'

export type CameraPermission = 'granted' | 'denied' | 'undetermined'

export interface DetectedBarcode {
  text: string
  format: 'ean8' | 'ean13' | 'upc_a' | 'upc_e' | 'other'
}

/** The camera runs while the view is mounted, and may report one barcode many times. */
export interface BarcodeCameraViewProps {
  isTorchOn: boolean
  onDetect: (barcode: DetectedBarcode) => void
}

export interface BarcodeCamera {
  getPermission(): Promise<CameraPermission>
  requestPermission(): Promise<CameraPermission>
  View: ComponentType<BarcodeCameraViewProps>
}
