import type { ComponentType } from 'react'

/** `undetermined` means that the system can show its permission dialog. */
export type CameraPermission = 'granted' | 'denied' | 'undetermined'

export interface DetectedBarcode {
  text: string
  format: 'ean8' | 'ean13' | 'upc_a' | 'upc_e' | 'other'
}

/** The camera runs while the view is mounted, and may report one barcode many times. */
export interface BarcodeCameraViewProps {
  isTorchOn: boolean
  onDetect: (barcode: DetectedBarcode) => void
  /** Called when the camera cannot start. */
  onError: () => void
}

export interface BarcodeCamera {
  getPermission(): Promise<CameraPermission>
  requestPermission(): Promise<CameraPermission>
  View: ComponentType<BarcodeCameraViewProps>
}
