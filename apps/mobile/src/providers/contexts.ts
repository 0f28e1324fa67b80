// Contexts that only pass a value down, and so need no provider component of their own.
import type { Profile } from '@steadyfork/core'
import type { Adapters } from '../native/adapters'
import type { Database } from '../storage/database'
import type { Account, DeviceSettings } from '../storage/deviceSettingsRepository'
import { createRequiredContext } from './createRequiredContext'

export interface DeviceSettingsValue {
  settings: DeviceSettings
  saveSettings: (changes: Partial<DeviceSettings>) => Promise<void>
}

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext')

export const [DeviceSettingsContext, useDeviceSettings] =
  createRequiredContext<DeviceSettingsValue>('DeviceSettingsContext')

export const [AccountContext, useAccount] = createRequiredContext<{
  account: Account
  database: Database
}>('AccountContext')

/** Available once onboarding is complete. */
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext')
