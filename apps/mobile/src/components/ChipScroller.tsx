import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SIZES } from '../theme'

/** Keeps chips on one line, which scrolls from one screen edge to the other. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SIZES.gutter },
  content: { paddingHorizontal: SIZES.gutter },
})
