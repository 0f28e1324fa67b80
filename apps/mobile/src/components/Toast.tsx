import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SHADOWS, SIZES, SPACING } from '../theme'
import { Row } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

// Clears the tab bar and a floating button above it.
const BOTTOM_OFFSET = 144
// Clears the footer of a Screen, which rises with the keyboard.
const KEYBOARD_OFFSET = 84

export interface ToastContent {
  message: string
  action?: { label: string; onPress: () => void }
}

interface Props extends ToastContent {
  onDismiss: () => void
}

export function Toast({ message, action, onDismiss }: Props) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const bottom = insets.bottom + BOTTOM_OFFSET

  return (
    <KeyboardStickyView
      offset={{ opened: bottom - KEYBOARD_OFFSET }}
      style={[styles.anchor, { bottom }]}
    >
      <Row role="status" style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
        <Text variant="label" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss()
              action.onPress()
            }}
          >
            <Text variant="bodyStrong" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SIZES.gutter,
    right: SIZES.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.md },
})
