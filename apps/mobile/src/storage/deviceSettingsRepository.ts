import type { Language } from '../i18n/languages'
import type { Queryable } from './database'
import { insertRows, selectRows, type Table } from './table'

export interface Account {
  /** Trimmed and in lower case. */
  email: string
  userId: string
  /** True from a first sign-up until local data is deleted. Otherwise onboarding offers a restore. */
  isNew: boolean
}

/** The settings that belong to the phone and to no account. */
export interface DeviceSettings {
  /** Null follows the phone's language. */
  language: Language | null
  appearance: 'system' | 'light' | 'dark'
  noticeAcceptedAt: string | null
  /** The owner of the stored token. */
  account: Account | null
  /** True from a 401 until the next sign-in, so that Welcome can say what happened. */
  hasSessionExpired: boolean
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  language: null,
  appearance: 'system',
  noticeAcceptedAt: null,
  account: null,
  hasSessionExpired: false,
}

const SETTING_TABLE: Table<{ name: string; value: string }> = {
  name: 'deviceSettings',
  columns: { name: 'value', value: 'value' },
}

export async function readDeviceSettings(database: Queryable): Promise<DeviceSettings> {
  const rows = await selectRows(database, SETTING_TABLE)
  return {
    ...DEFAULT_DEVICE_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  }
}

export async function saveDeviceSettings(
  database: Queryable,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }))
  await insertRows(database, SETTING_TABLE, rows, 'overwrite')
}
