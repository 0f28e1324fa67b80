import { LinearGradient } from 'expo-linear-gradient'
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../providers/ThemeProvider'
import { SIZES, SPACING } from '../theme'

interface Props extends PropsWithChildren {
  header?: ReactNode
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode
  floatingButton?: ReactNode
  /** False when the child scrolls by itself, as a virtualised list does. */
  isScrollable?: boolean
  /** Lets the content start under the status bar, with no gutter. */
  isEdgeToEdge?: boolean
  /** A change scrolls the content to `scrollResetOffset`, by default its top. */
  scrollResetKey?: string | number
  scrollResetOffset?: number
  onScroll?: (offset: number) => void
}

export function Screen({
  header,
  footer,
  floatingButton,
  isScrollable = true,
  isEdgeToEdge,
  scrollResetKey,
  scrollResetOffset = 0,
  onScroll,
  children,
}: Props) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const bottomPadding = floatingButton
    ? SIZES.floatingClearance
    : SIZES.tabBarOverlap + SPACING.lg + (footer ? 0 : insets.bottom)
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollResetOffset, animated: false })
  }, [scrollResetKey, scrollResetOffset])

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: isEdgeToEdge ? 0 : insets.top },
      ]}
    >
      <LinearGradient colors={[colors.backgroundTint, colors.background]} style={styles.wash} />
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
          scrollEventThrottle={16}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            !isEdgeToEdge && styles.gutter,
            { paddingBottom: bottomPadding },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {isEdgeToEdge && (
        <View
          style={[
            styles.statusBarBackdrop,
            { height: insets.top, backgroundColor: colors.background },
          ]}
        />
      )}
      {floatingButton}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 280 },
  // Keeps the clock legible over an image, and over text that scrolls under it.
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.9 },
  content: { flexGrow: 1, gap: SPACING.md },
  gutter: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SIZES.gutter, paddingTop: SPACING.md },
})
