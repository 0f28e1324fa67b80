import { StyleSheet, View } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SHADOWS, SIZES, SPACING } from '../theme'
import type { Option } from './Chip'
import { Text } from './Text'
import { Touchable } from './Touchable'

const TRACK_PADDING = 3

interface Props<Value> {
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useTheme()
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
            ]}
          >
            <Text
              variant={isSelected ? 'labelStrong' : 'label'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
})
