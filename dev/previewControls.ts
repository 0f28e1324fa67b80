import { prepareDatabase } from '@steadyfork/mobile/src/storage/database'
import { ACCOUNT_MIGRATIONS } from '@steadyfork/mobile/src/storage/migrations'
import { Dimensions } from 'react-native'
import { loadSampleData } from './sampleData/loadSampleData'
import { standInAdapters } from './standIns/adapters'
import { getAccountConnection } from './standIns/database'
import { sharedItems, type SharedItem } from './standIns/sharedItems'
import { readSwitch } from './switches'

declare global {
  interface Window {
    /** What the panel and the end-to-end tests can do inside the app's frame. */
    preview: {
      /** The page must be reloaded afterwards. */
      loadSampleData(): Promise<void>
      sharedItems: SharedItem[]
    }
  }
}

export function exposePreviewControls(): void {
  window.preview = {
    sharedItems,
    async loadSampleData() {
      await loadSampleData(
        await prepareDatabase(getAccountConnection(), ACCOUNT_MIGRATIONS),
        standInAdapters.getCurrentTime(),
        standInAdapters.readDeviceLocale().firstWeekday,
      )
    },
  }

  // A browser has no system font scale. This listener runs before the app's own.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(readSwitch('fontScale'))
  })
}
