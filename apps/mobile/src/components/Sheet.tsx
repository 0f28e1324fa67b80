import X from 'lucide-react-native/icons/x'
import { useEffect, useState, type PropsWithChildren, type ReactNode, type RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, type TextInput } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SIZES, SPACING } from '../theme'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { Column, Row } from './Stack'
import { Text } from './Text'

const SLIDE_DISTANCE = 120
const SLIDE_DURATION_MS = 180

interface Props extends PropsWithChildren {
  title: string
  subtitle?: string
  footer?: ReactNode
  /** Use it instead of `autoFocus`, which on Android runs before a modal can show a keyboard. */
  initialFocusRef?: RefObject<TextInput | null>
  onClose: () => void
}

/** A bottom sheet, shown while mounted. */
export function Sheet({ title, subtitle, footer, initialFocusRef, onClose, children }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const [isShown, setIsShown] = useState(false)
  const offset = useSharedValue(SLIDE_DISTANCE)
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }), [offset])

  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset])

  useEffect(() => {
    if (!isShown || !initialFocusRef) return
    const timer = setTimeout(() => initialFocusRef.current?.focus(), SLIDE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isShown, initialFocusRef])

  return (
    <Overlay label={title} onShow={() => setIsShown(true)} onDismiss={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the sheet already pads.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.anchor, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.md },
            slide,
          ]}
        >
          <Row style={styles.header}>
            <Column isFlexible>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  anchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { padding: SIZES.gutter, paddingLeft: 20, paddingBottom: SPACING.sm },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  footer: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.xs },
})
