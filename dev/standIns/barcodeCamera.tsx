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

/** Detects the barcodes that the panel or a test posts to the window. */
function CameraView({ onDetect }: BarcodeCameraViewProps) {
  useEffect(() => {
    const handleMessage = ({ data }: MessageEvent) => data.barcode && onDetect(data.barcode)
    window.addEventListener('message', handleMessage)
    return () => window.removeEventListener('message', handleMessage)
  }, [onDetect])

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
