import type { PropsWithChildren } from 'react'
import { Modal, Pressable, StyleSheet } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'

interface Props extends PropsWithChildren {
  label: string
  onDismiss: () => void
}

/**
 * A modal with a scrim. iOS presents one modal per parent, so an overlay that opens from another
 * must be its child, and useConfirmation must not be called while a sheet is open.
 */
export function Overlay({ label, onDismiss, children }: Props) {
  const { colors } = useTheme()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
    </Modal>
  )
}
