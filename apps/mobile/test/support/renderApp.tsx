import type { PlanEntry, Profile, Reading, Recipe, ShoppingItem } from '@steadyfork/core'
import { render, screen } from '@testing-library/react-native'
import { App } from '../../src/App'
import type { Adapters } from '../../src/native/adapters'
import { openAccountDatabase, openDevice } from '../../src/services/openDatabases'
import { saveSyncedItems } from '../../src/storage/catalogueRepository'
import type { Database } from '../../src/storage/database'
import { saveDeviceSettings } from '../../src/storage/deviceSettingsRepository'
import { insertPlanEntries } from '../../src/storage/planRepository'
import { saveProfile } from '../../src/storage/profileRepository'
import { saveReadings } from '../../src/storage/readingRepository'
import { saveShoppingItems } from '../../src/storage/shoppingRepository'
import { createFakeAdapters } from '../fakes/adapters'
import { installFakeServer, type Routes } from '../fakes/server'
import { buildProfile } from './builders'

export const EMAIL = 'user@example.com'

interface Installation {
  adapters?: Partial<Adapters>
  /** Without routes, the phone is offline. */
  routes?: Routes
}

interface AccountData {
  /** Null leaves the account without a profile. */
  profile?: Partial<Profile> | null
  isNewAccount?: boolean
  recipes?: Recipe[]
  planEntries?: PlanEntry[]
  shoppingItems?: ShoppingItem[]
  readings?: Reading[]
  /** Stores any other records before the app starts. */
  seed?: (database: Database) => Promise<unknown>
}

export function renderSignedOutApp({ adapters: overrides, routes = {} }: Installation = {}) {
  const adapters = { ...createFakeAdapters(), ...overrides }
  installFakeServer(routes)
  render(<App adapters={adapters} />)
  return { adapters }
}

/** Renders the real navigator on real SQLite, signed in, and waits for Home if there is a profile. */
export async function renderApp({
  adapters: overrides,
  routes,
  profile,
  isNewAccount = true,
  ...data
}: Installation & AccountData = {}) {
  const adapters = { ...createFakeAdapters(), ...overrides }
  const device = await openDevice(adapters)
  await saveDeviceSettings(device.database, {
    account: { email: EMAIL, userId: 'user', isNew: isNewAccount },
  })
  await adapters.tokenStore.saveToken('token')

  const database = await openAccountDatabase(adapters, EMAIL)
  if (profile !== null) await saveProfile(database, buildProfile(profile))
  await saveSyncedItems(database, 'recipe', data.recipes ?? [], 0)
  await insertPlanEntries(database, data.planEntries ?? [], 'overwrite')
  await saveShoppingItems(database, data.shoppingItems ?? [])
  await saveReadings(database, data.readings ?? [])
  await data.seed?.(database)

  renderSignedOutApp({ adapters, routes })
  if (profile !== null) await screen.findByRole('tab', { name: /^(Home|Accueil)$/ })
  return { adapters, database }
}
