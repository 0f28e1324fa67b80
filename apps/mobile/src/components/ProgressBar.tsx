import { StyleSheet, View } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, type ColorName } from '../theme'

interface Props {
  /** From 0 to 1. */
  fraction: number
  color?: ColorName
}

/** Decorative: the text beside it gives the figure. */
export function ProgressBar({ fraction, color = 'primary' }: Props) {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.track,
          styles.fill,
          { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill },
  // Yoga, unlike CSS, counts a percentage width in the flow towards the parent's own width.
  fill: { position: 'absolute' },
})
