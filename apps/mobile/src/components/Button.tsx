import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SIZES, SPACING, type ColorName } from '../theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Palette = { background: ColorName; foreground: ColorName }

const PALETTES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'text' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'primary' },
  onSummary: { background: 'onSummary', foreground: 'summaryStart' },
} satisfies Record<string, Palette>

const DISABLED_PALETTE: Palette = { background: 'border', foreground: 'textSecondary' }

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof PALETTES
  icon?: LucideIcon
  /** A smaller pill, for headers and cards. */
  isCompact?: boolean
  isDisabled?: boolean
  isLoading?: boolean
  /** Replaces `label` for screen readers, where the label relies on what surrounds it. */
  accessibilityLabel?: string
  maxFontScale?: number
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  maxFontScale = 2,
  style,
}: ButtonProps) {
  const { colors } = useTheme()
  const { background, foreground } = isDisabled ? DISABLED_PALETTE : PALETTES[variant]
  const backgroundColor = colors[variant === 'text' ? 'transparent' : background]

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'text' && styles.text,
        {
          backgroundColor,
          borderColor: variant === 'surface' ? colors.border : colors.transparent,
        },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  compact: {
    minHeight: SIZES.touchTarget,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.summary,
  },
  text: { paddingHorizontal: SPACING.xs },
})
