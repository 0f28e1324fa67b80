import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SIZES, type ColorName } from '../theme'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface Props {
  icon: LucideIcon
  label: string
  onPress: () => void
  color?: ColorName
  background?: ColorName
  shape?: 'circle' | 'square'
  isFilled?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background = 'surface',
  shape = 'circle',
  isFilled,
  isDisabled,
  style,
}: Props) {
  const { colors } = useTheme()
  return (
    <Touchable
      aria-label={label}
      hitSlop={4}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[shape],
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={color} isFilled={isFilled} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADIUS.pill },
  square: { width: SIZES.control, height: SIZES.control, borderRadius: RADIUS.control },
  disabled: { opacity: 0.4 },
})
