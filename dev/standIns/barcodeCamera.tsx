import type {
  BarcodeCamera,
  BarcodeCameraViewProps,
  CameraPermission,
} from '@steadyfork/mobile/src/native/barcodeCamera'
import { useEffect } from 'react'
import { readSwitch, writeSwitch } from '../switches'

const CAMERA_STYLE = {
  position: 'absolute',
  inset: 0,
  background: 'radial-gradient(circle at 50% 42%, #6B7A70, #17211C 75%)',
} as const

/** Reports the barcodes and camera errors that the panel or a test posts to the window. */
function CameraView({ onDetect, onError }: BarcodeCameraViewProps) {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent) {
      if (data.barcode) onDetect(data.barcode)
      if (data.isCameraError) onError()
    }
    window.addEventListener('message', handleMessage)
    return () => window.removeEventListener('message', handleMessage)
  }, [onDetect, onError])

  return <div data-testid="camera" style={CAMERA_STYLE} />
}

const getPermission = async () => readSwitch('cameraPermission') as CameraPermission

export const barcodeCamera: BarcodeCamera = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') writeSwitch('cameraPermission', 'granted')
    return getPermission()
  },
  View: CameraView,
}
