import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SHADOWS, SIZES, SPACING } from '../theme'
import { Row } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

// Clears the tab bar and a floating button above it.
const BOTTOM_OFFSET = 144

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

  return (
    <Row
      role="status"
      style={[
        styles.toast,
        { backgroundColor: colors.inverseSurface, bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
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
  )
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SIZES.gutter,
    right: SIZES.gutter,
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
