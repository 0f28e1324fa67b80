import { useEffect, useRef } from 'react'
import { AppState } from 'react-native'
import { useAdapters } from '../../providers/contexts'
import { useSystemAction } from '../useSystemAction'

export type SettingsPage = 'app' | 'bluetooth' | 'location'

/** Returns a function that opens a page of Settings. `onReturn` runs when the user comes back. */
export function useOpenSettings(onReturn: () => void) {
  const { meterClient } = useAdapters()
  const runSystemAction = useSystemAction()
  // Android's permission dialog also changes the app state, and must not count as a return.
  const hasOpenedSettings = useRef(false)

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active' || !hasOpenedSettings.current) return
      hasOpenedSettings.current = false
      onReturn()
    })
    return () => subscription.remove()
  }, [onReturn])

  return function openSettings(page: SettingsPage) {
    hasOpenedSettings.current = true
    runSystemAction((system) =>
      page === 'app' ? system.openAppSettings() : meterClient.openSystemSettings(page),
    )
  }
}
