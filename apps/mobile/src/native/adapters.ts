import type { TokenStore } from '@steadyfork/api-client'
import type { ComponentType } from 'react'
import type { BarcodeCamera } from './barcodeCamera'
import type { Files } from './files'
import type { MeterClient } from './meterClient'

export type SqlValue = string | number | null

/** The subset of expo-sqlite's database that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>
  closeAsync(): Promise<void>
}

export interface DeviceLocale {
  /** In order of preference. */
  languageCodes: string[]
  regionCode: string | null
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number
  uses24HourClock: boolean
}

export interface System {
  openAppSettings(): Promise<void>
  openMailDraft(draft: { to: string; subject: string; body: string }): Promise<void>
  shareText(text: string): Promise<void>
  /** Applies the app's appearance to native dialogs and the keyboard. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void
}

/** Shown while mounted. Dates are in the phone's time zone. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time'
  title: string
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onConfirm: (value: Date) => void
  onCancel: () => void
}

export interface HtmlPreviewProps {
  html: string
  label: string
}

/** Everything that needs a phone, or that a test must control. */
export interface Adapters {
  apiUrl: string
  getCurrentTime(): Date
  readDeviceLocale(): DeviceLocale
  openDatabase(fileName: string): Promise<SqliteConnection>
  tokenStore: TokenStore
  files: Files
  system: System
  barcodeCamera: BarcodeCamera
  meterClient: MeterClient
  DateTimeDialog: ComponentType<DateTimeDialogProps>
  HtmlPreview: ComponentType<HtmlPreviewProps>
}
