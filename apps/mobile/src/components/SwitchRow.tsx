import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SIZES, SPACING } from '../theme'
import { Column } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

const THUMB_TRAVEL = 20

interface Props {
  label: string
  description?: string
  isOn: boolean
  isCompact?: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function SwitchRow({ label, description, isOn, isCompact, onChange }: Props) {
  const { colors } = useTheme()
  const thumbPosition = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }] }),
    [isOn],
  )

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Column isFlexible>
        <Text variant={isCompact ? 'labelStrong' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbPosition]} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
})
