import { Text as NativeText, type TextProps } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { TYPOGRAPHY, type ColorName, type TextVariant } from '../theme'

// Large type is already legible, and at 200 % a single word would exceed the screen's width.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  subtitle: 1.5,
}

interface Props extends TextProps {
  variant?: TextVariant
  color?: ColorName
  align?: 'center' | 'right'
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: Props) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  )
}
