import { reloadAppAsync } from 'expo'
import { AppState } from 'react-native'

// Unlike Date, Intl asks the system each time.
const readTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone

/**
 * Hermes caches the UTC offset, and React Native never resets that cache (facebook/hermes#1751).
 * After a journey, Date would give new readings the old offset, so the runtime is replaced when
 * the app returns to the foreground in another zone.
 */
export function restartOnTimeZoneChange(): void {
  const initialTimeZone = readTimeZone()
  AppState.addEventListener('change', (state) => {
    if (state !== 'active' || readTimeZone() === initialTimeZone) return
    reloadAppAsync('The time zone changed').catch((error) =>
      console.warn('The restart after a time zone change failed', error),
    )
  })
}
