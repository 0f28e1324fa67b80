import type { Recipe } from '@steadyfork/core'
import Clock from 'lucide-react-native/icons/clock'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { RecipeImage } from '../../components/RecipeImage'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useConflictText } from '../../hooks/recipes/useConflictText'
import { describeDuration } from '../../i18n/recipeText'
import { RADIUS, SPACING } from '../../theme'
import { FavouriteButton } from './FavouriteButton'

export const CARD_MARGIN = 6

interface Props {
  recipe: Recipe
  onPress: (recipe: Recipe) => void
}

export const RecipeCard = memo(function RecipeCard({ recipe, onPress }: Props) {
  const { t } = useTranslation()
  const conflictText = useConflictText(recipe)

  return (
    <View style={styles.cell}>
      <Touchable onPress={() => onPress(recipe)} style={styles.fill}>
        <Card style={[styles.fill, styles.card]}>
          <RecipeImage imageUrl={recipe.imageUrl} style={styles.image} />
          <Column gap="sm" justify="space-between" style={[styles.fill, styles.texts]}>
            <Column gap="xs">
              <Text variant="bodyStrong" style={styles.title}>
                {recipe.title}
              </Text>
              {conflictText && (
                <Text variant="captionStrong" color="warning">
                  {conflictText}
                </Text>
              )}
            </Column>
            <Row isWrapping gap="xs" justify="space-between">
              <Row gap="xs">
                <Icon icon={Clock} size={14} color="textSecondary" />
                <Text variant="caption" color="textSecondary">
                  {describeDuration(t, recipe.prepMinutes)}
                </Text>
              </Row>
              <Badge
                label={t('recipes.carbsAmount', {
                  value: Math.round(recipe.nutritionPerServing.carbsG),
                })}
              />
            </Row>
          </Column>
        </Card>
      </Touchable>
      <FavouriteButton recipe={recipe} style={styles.favourite} />
    </View>
  )
})

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CARD_MARGIN },
  fill: { flexGrow: 1 },
  card: { padding: 0, gap: 0 },
  image: {
    aspectRatio: 4 / 3,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  texts: { padding: 10 },
  title: { fontSize: 15, lineHeight: 21 },
  favourite: { position: 'absolute', top: SPACING.md, right: SPACING.md, width: 40, height: 40 },
})
