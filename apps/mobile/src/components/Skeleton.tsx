import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SPACING } from '../theme'

interface Props {
  /** One pulsing block for each height. */
  heights: number[]
  columnCount?: number
}

export function Skeleton({ heights, columnCount = 1 }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const opacity = useSharedValue(1)
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity])

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, pulse]}
    >
      {heights.map((height, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View
              key={columnIndex}
              style={[styles.block, { height, backgroundColor: colors.border }]}
            />
          ))}
        </View>
      ))}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  block: { flex: 1, borderRadius: RADIUS.card },
})
