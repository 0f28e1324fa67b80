import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium'
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold'
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold'
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold'
import type { TextStyle } from 'react-native'

export const FONT_ASSETS = {
  'Jakarta-Medium': PlusJakartaSans_500Medium,
  'Jakarta-SemiBold': PlusJakartaSans_600SemiBold,
  'Jakarta-Bold': PlusJakartaSans_700Bold,
  'Jakarta-ExtraBold': PlusJakartaSans_800ExtraBold,
}

export const TYPOGRAPHY = {
  display: { fontFamily: 'Jakarta-ExtraBold', fontSize: 54, lineHeight: 64, letterSpacing: -1.5 },
  title: { fontFamily: 'Jakarta-ExtraBold', fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  subtitle: { fontFamily: 'Jakarta-ExtraBold', fontSize: 23, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: 'Jakarta-Bold', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: 'Jakarta-Medium', fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: 'Jakarta-Bold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Jakarta-SemiBold', fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: 'Jakarta-Bold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Jakarta-Medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Jakarta-Bold', fontSize: 13, lineHeight: 18 },
  /** Only for the tab bar, plan cells and chart axes. */
  micro: { fontFamily: 'Jakarta-SemiBold', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>

export type TextVariant = keyof typeof TYPOGRAPHY
