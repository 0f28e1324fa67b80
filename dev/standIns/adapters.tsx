import type {
  Adapters,
  DeviceLocale,
  HtmlPreviewProps,
} from '@steadyfork/mobile/src/native/adapters'
import { readSwitch } from '../switches'
import { barcodeCamera } from './barcodeCamera'
import { getCurrentTime } from './clock'
import { openDatabase } from './database'
import { DateTimeDialog } from './DateTimeDialog'
import { files } from './files'
import { meterClient } from './meterClient'
import { recordSharedItem } from './sharedItems'

function readDeviceLocale(): DeviceLocale {
  const { language, region = null } = new Intl.Locale(readSwitch('localeTag') || navigator.language)
  return {
    languageCodes: [language],
    regionCode: region,
    firstWeekday: region === 'US' ? 0 : 1,
    uses24HourClock: region !== 'US',
  }
}

function HtmlPreview({ html, label }: HtmlPreviewProps) {
  return <iframe title={label} srcDoc={html} style={{ flex: 1, border: 0 }} />
}

export const standInAdapters: Adapters = {
  apiUrl: readSwitch('apiUrl'),
  getCurrentTime,
  readDeviceLocale,
  openDatabase,
  tokenStore: {
    readToken: async () => localStorage.getItem('token'),
    saveToken: async (token) => localStorage.setItem('token', token),
    clearToken: async () => localStorage.removeItem('token'),
  },
  files,
  system: {
    openAppSettings: () => recordSharedItem({ kind: 'settings', name: 'Settings', content: '' }),
    openMailDraft: ({ to, subject, body }) =>
      recordSharedItem({ kind: 'mail', name: to, content: `${subject}\n\n${body}` }),
    shareText: (text) => recordSharedItem({ kind: 'text', name: 'Text', content: text }),
    setAppearance: () => undefined,
  },
  barcodeCamera,
  meterClient,
  DateTimeDialog,
  HtmlPreview,
}
