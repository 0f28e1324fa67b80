import { openDevice } from '../../src/services/openDatabases'
import { saveDeviceSettings } from '../../src/storage/deviceSettingsRepository'
import { createFakeAdapters } from '../fakes/adapters'

describe('openDevice', () => {
  it('discards a token left by an earlier installation', async () => {
    const adapters = createFakeAdapters()
    await adapters.tokenStore.saveToken('earlier')

    await openDevice(adapters)

    expect(await adapters.tokenStore.readToken()).toBeNull()
  })

  it('is signed out after a phone backup restores the account without its token', async () => {
    const adapters = createFakeAdapters()
    const { database } = await openDevice(adapters)
    await saveDeviceSettings(database, {
      account: { email: 'a@example.com', userId: 'a', isNew: false },
    })

    expect((await openDevice(adapters)).settings.account).toBeNull()
  })
})
