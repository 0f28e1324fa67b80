import type { Recipe } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SPACING } from '../theme'
import { RecipeImage } from './RecipeImage'
import { Column } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useIsCrampedLayout } from './useIsCrampedLayout'

interface Props {
  eyebrow: string
  title: string
  /** Omitted for a free-text meal. */
  recipe?: Recipe
  warning?: string
  onPress: () => void
}

export function MealRow({ eyebrow, title, recipe, warning, onPress }: Props) {
  const { t } = useTranslation()
  const isCramped = useIsCrampedLayout()

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isCramped && <RecipeImage imageUrl={recipe?.imageUrl} style={styles.image} />}
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {eyebrow}
        </Text>
        <Text variant="bodyStrong">{title}</Text>
        {warning ? (
          <Text variant="captionStrong" color="warning">
            {warning}
          </Text>
        ) : null}
      </Column>
      {recipe && (
        <Column align="flex-end">
          <Text variant="bodyStrong">
            {t('common.grams', { value: Math.round(recipe.nutritionPerServing.carbsG) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('recipes.carbsWord')}
          </Text>
        </Column>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  image: { width: 60, height: 60, borderRadius: 14 },
})
