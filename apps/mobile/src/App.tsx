import { useFonts } from 'expo-font'
import { useMemo } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useDevice } from './hooks/device/useDevice'
import type { Adapters } from './native/adapters'
import { SessionNavigator } from './navigation/SessionNavigator'
import { ApiProvider } from './providers/ApiProvider'
import { ConfirmationProvider } from './providers/ConfirmationProvider'
import { AdaptersContext, DeviceSettingsContext } from './providers/contexts'
import { LocaleProvider } from './providers/LocaleProvider'
import { QueryProvider } from './providers/QueryProvider'
import { ThemeProvider } from './providers/ThemeProvider'
import { ToastProvider } from './providers/ToastProvider'
import { TodayProvider } from './providers/TodayProvider'
import { CrashScreen } from './screens/system/CrashScreen'
import { StorageFailureScreen } from './screens/system/StorageFailureScreen'
import { FONT_ASSETS } from './theme'

function DeviceApp() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const { query, settings, saveSettings } = useDevice()
  const deviceSettings = useMemo(() => ({ settings, saveSettings }), [settings, saveSettings])

  // The splash screen stays until the first view renders. A font error leaves the system font.
  if (query.isPending || !(areFontsLoaded || fontError)) return null

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <DeviceSettingsContext value={deviceSettings}>
          <LocaleProvider chosenLanguage={settings.language}>
            <ThemeProvider appearance={settings.appearance}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <ApiProvider>
                  <TodayProvider>
                    <ToastProvider key={settings.account?.email}>
                      <ConfirmationProvider>
                        {query.isError ? (
                          <StorageFailureScreen onRetry={query.refetch} />
                        ) : (
                          <SessionNavigator />
                        )}
                      </ConfirmationProvider>
                    </ToastProvider>
                  </TodayProvider>
                </ApiProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </LocaleProvider>
        </DeviceSettingsContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  )
}

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <QueryProvider>
        <DeviceApp />
      </QueryProvider>
    </AdaptersContext>
  )
}
