import { StyleSheet, View } from 'react-native'
import { RADIUS, SHADOWS, SIZES, SPACING } from '../theme'
import { Button, type ButtonProps } from './Button'

// A label that wraps would cover more of the list than `SIZES.floatingClearance` allows for.
const MAX_FONT_SCALE = 1.4

interface Props extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  align?: 'center' | 'flex-end'
}

/** The main action of a tab. The list below it needs `SIZES.floatingClearance` of bottom padding. */
export function FloatingButton({ align = 'flex-end', ...buttonProps }: Props) {
  return (
    <View testID="floating-button" style={[styles.container, { alignItems: align }]}>
      <Button {...buttonProps} maxFontScale={MAX_FONT_SCALE} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SIZES.gutter,
    right: SIZES.gutter,
    bottom: SIZES.tabBarOverlap + SPACING.md,
    pointerEvents: 'box-none',
  },
  button: {
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.floating,
  },
})
