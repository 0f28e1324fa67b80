import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import type { Recipe } from '@steadyfork/core'
import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { SIZES } from '../../theme'
import { CARD_MARGIN, RecipeCard } from './RecipeCard'

interface Props extends Pick<FlashListProps<Recipe>, 'refreshing' | 'onRefresh'> {
  recipes: Recipe[]
  header?: ReactNode
  emptyState?: ReactNode
  /** A change scrolls the list to its top. */
  scrollResetKey?: string
  /** Must be stable, or every card renders again with the list. */
  onSelect: (recipe: Recipe) => void
}

export function RecipeGrid({
  recipes,
  header,
  emptyState,
  scrollResetKey,
  onSelect,
  ...refreshProps
}: Props) {
  const listRef = useRef<FlashListRef<Recipe>>(null)
  useScrollToTop(listRef)
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey])

  return (
    <FlashList
      {...refreshProps}
      ref={listRef}
      data={recipes}
      numColumns={useIsCrampedLayout() ? 1 : 2}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item }) => <RecipeCard recipe={item} onPress={onSelect} />}
      ListHeaderComponent={<View style={styles.inset}>{header}</View>}
      ListEmptyComponent={<View style={styles.inset}>{emptyState}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SIZES.gutter - CARD_MARGIN,
    paddingBottom: SIZES.floatingClearance,
  },
  inset: { paddingHorizontal: CARD_MARGIN },
})
