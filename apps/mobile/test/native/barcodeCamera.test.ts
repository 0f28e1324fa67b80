import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera, CameraView, type PermissionResponse } from 'expo-camera'
import { createElement } from 'react'
import { barcodeCamera } from '../../src/native/phone/barcodeCamera'

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}))

function renderCamera(isTorchOn = false) {
  const handlers = { onDetect: jest.fn(), onError: jest.fn() }
  render(createElement(barcodeCamera.View, { isTorchOn, ...handlers }))
  return { cameraView: screen.UNSAFE_getByType(CameraView), ...handlers }
}

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('converts the permission %j to %s', async (response, expected) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse)

  expect(await barcodeCamera.getPermission()).toBe(expected)
})

it('returns the answer to a permission request', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: true } as PermissionResponse)

  expect(await barcodeCamera.requestPermission()).toBe('granted')
})

it.each([
  ['ean13', 'ean13'],
  ['ean8', 'ean8'],
  ['upc_a', 'upc_a'],
  ['upc_e', 'upc_e'],
  ['qr', 'other'],
])('reports the type %s as %s', (type, format) => {
  const { cameraView, onDetect } = renderCamera()

  fireEvent(cameraView, 'barcodeScanned', { type, data: '20012342' })

  expect(onDetect).toHaveBeenCalledWith({ text: '20012342', format })
})

it('enables the torch', () => {
  expect(renderCamera(true).cameraView.props.enableTorch).toBe(true)
})

it('reports a camera that cannot start', () => {
  const { cameraView, onError } = renderCamera()

  fireEvent(cameraView, 'mountError', { message: 'Camera could not be started' })

  expect(onError).toHaveBeenCalled()
})
