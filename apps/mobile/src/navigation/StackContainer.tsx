import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import type { PropsWithChildren } from 'react'
import { DoubleTapGuard } from '../components/DoubleTapGuard'
import { useTheme } from '../providers/ThemeProvider'
import { Stack } from './stack'

/** A themed root stack. Its children are `Stack.Screen` elements. */
export function StackContainer({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme()
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  }

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children: screens }) => (
          <>
            {screens}
            <DoubleTapGuard key={state.routes[state.index]?.key} />
          </>
        )}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
