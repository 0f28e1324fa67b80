import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'
import type { Adapters } from '../native/adapters'
import { prepareDatabase, type Database } from '../storage/database'
import {
  readDeviceSettings,
  saveDeviceSettings,
  type DeviceSettings,
} from '../storage/deviceSettingsRepository'
import { ACCOUNT_MIGRATIONS, DEVICE_MIGRATIONS } from '../storage/migrations'

export interface Device {
  database: Database
  settings: DeviceSettings
}

export async function openDevice({ openDatabase, tokenStore }: Adapters): Promise<Device> {
  const database = await prepareDatabase(await openDatabase('device.db'), DEVICE_MIGRATIONS)
  const { account } = await readDeviceSettings(database)

  // A session needs both parts. The iOS keychain outlives an installation, and a phone's backup
  // restores the account without its token.
  if (!account) await tokenStore.clearToken()
  else if (!(await tokenStore.readToken())) await saveDeviceSettings(database, { account: null })

  return { database, settings: await readDeviceSettings(database) }
}

/** The file is named by the address, because a replaced server database issues new user ids. */
export async function openAccountDatabase(
  { openDatabase }: Adapters,
  email: string,
): Promise<Database> {
  const emailHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, email)
  return prepareDatabase(
    await openDatabase(`account-${emailHash.slice(0, 32)}.db`),
    ACCOUNT_MIGRATIONS,
  )
}
