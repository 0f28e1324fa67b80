import type { LucideIcon } from 'lucide-react-native'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import Svg, { Circle, Rect, Text as SvgText } from 'react-native-svg'
import { Icon } from '../../components/Icon'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, TYPOGRAPHY } from '../../theme'

const BADGE_SIZE_RATIO = 0.24
const PULSE_DURATION_MS = 900

export interface MeterIllustrationProps {
  badgeIcon: LucideIcon
  isWarning?: boolean
  /** What the meter's display shows. */
  displayText?: string
  isPulsing?: boolean
}

/** Decorative: the heading below it gives the state. */
export function MeterIllustration({
  badgeIcon,
  isWarning,
  displayText = '– –',
  isPulsing,
  size,
}: MeterIllustrationProps & { size: number }) {
  const { colors, isDark } = useTheme()
  const scale = useSharedValue(1)
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale])
  const badgeSize = size * BADGE_SIZE_RATIO

  useEffect(() => {
    const shrink = withTiming(0.85, { duration: PULSE_DURATION_MS })
    scale.set(isPulsing ? withRepeat(shrink, -1, true) : 1)
  }, [isPulsing, scale])

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[styles.halo, { backgroundColor: colors.primaryContainer }, pulse]} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 216 216">
          <Circle
            cx={108}
            cy={108}
            r={78}
            fill={colors.summaryInRange}
            opacity={isDark ? 0.08 : 0.25}
          />
          <Rect x={101} y={14} width={14} height={36} rx={3} fill={colors.carbs} />
          <Rect
            x={66}
            y={44}
            width={84}
            height={132}
            rx={26}
            fill={isDark ? colors.summaryEnd : colors.summaryStart}
            stroke={isDark ? colors.summaryInRange : colors.transparent}
            strokeOpacity={isDark ? 0.4 : 0}
            strokeWidth={2}
          />
          <Rect x={78} y={60} width={60} height={56} rx={11} fill={colors.onSummary} />
          <SvgText
            x={108}
            y={96}
            textAnchor="middle"
            fontFamily={TYPOGRAPHY.subtitle.fontFamily}
            fontSize={22}
            fill={colors.onLightFill}
          >
            {displayText}
          </SvgText>
          <Circle cx={108} cy={144} r={13} fill={colors.summaryInRange} />
        </Svg>
      </View>
      <View
        style={[
          styles.badge,
          {
            width: badgeSize,
            height: badgeSize,
            borderColor: colors.surface,
            backgroundColor: isWarning ? colors.warning : colors.primary,
          },
        ]}
      >
        <Icon icon={badgeIcon} size={badgeSize / 2} color="onPrimary" strokeWidth={2.8} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', width: '100%', height: '100%', borderRadius: RADIUS.pill },
  badge: {
    position: 'absolute',
    right: '16%',
    bottom: '12%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
})
