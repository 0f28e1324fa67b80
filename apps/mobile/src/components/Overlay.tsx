import { useLayoutEffect, type PropsWithChildren } from 'react'
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { DoubleTapGuard } from './DoubleTapGuard'

interface Props extends PropsWithChildren {
  label: string
  onShow?: () => void
  onDismiss: () => void
}

/**
 * A modal with a scrim. iOS presents one modal per parent, so an overlay that opens from another
 * must be its child, and useConfirmation must not be called while a sheet is open.
 */
export function Overlay({ label, onShow, onDismiss, children }: Props) {
  const { colors } = useTheme()

  // A field behind the overlay would keep its focus, and its keyboard would cover the overlay.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={onShow}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
      <DoubleTapGuard />
    </Modal>
  )
}
