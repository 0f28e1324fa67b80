import { StatusBar } from 'expo-status-bar'
import { useEffect, type PropsWithChildren } from 'react'
import { useColorScheme } from 'react-native'
import type { DeviceSettings } from '../storage/deviceSettingsRepository'
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../theme'
import { useAdapters } from './contexts'
import { createRequiredContext } from './createRequiredContext'

const LIGHT_THEME = { colors: LIGHT_COLORS, isDark: false }
const DARK_THEME = { colors: DARK_COLORS, isDark: true }

const [ThemeContext, useTheme] = createRequiredContext<{ colors: Colors; isDark: boolean }>(
  'ThemeProvider',
)
export { useTheme }

interface Props extends PropsWithChildren {
  appearance: DeviceSettings['appearance']
}

export function ThemeProvider({ appearance, children }: Props) {
  const { system } = useAdapters()
  const systemScheme = useColorScheme()
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark'

  useEffect(() => system.setAppearance(appearance), [system, appearance])

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  )
}
