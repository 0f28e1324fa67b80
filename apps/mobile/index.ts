import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from './src/App'
import type { Adapters } from './src/native/adapters'
import { barcodeCamera } from './src/native/phone/barcodeCamera'
import { openDatabase } from './src/native/phone/database'
import { DateTimeDialog } from './src/native/phone/DateTimeDialog'
import { readDeviceLocale } from './src/native/phone/deviceLocale'
import { files } from './src/native/phone/files'
import { HtmlPreview } from './src/native/phone/HtmlPreview'
import { meterClient } from './src/native/phone/meter/meterClient'
import { restartOnTimeZoneChange } from './src/native/phone/restartOnTimeZoneChange'
import { system } from './src/native/phone/system'
import { tokenStore } from './src/native/phone/tokenStore'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set')

const adapters: Adapters = {
  apiUrl,
  getCurrentTime: () => new Date(),
  readDeviceLocale,
  openDatabase,
  tokenStore,
  files,
  system,
  barcodeCamera,
  meterClient,
  DateTimeDialog,
  HtmlPreview,
}

restartOnTimeZoneChange()
registerRootComponent(() => createElement(App, { adapters }))
