import { MAX_SERVINGS, type Recipe } from '@steadyfork/core'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../components/Icon'
import { Notice } from '../../components/Notice'
import { SectionHeader } from '../../components/SectionHeader'
import { Column, Row } from '../../components/Stack'
import { Stepper } from '../../components/Stepper'
import { Text } from '../../components/Text'
import { useConflictText } from '../../hooks/recipes/useConflictText'
import { describeDuration } from '../../i18n/recipeText'
import { IngredientList } from './IngredientList'
import { MethodCard } from './MethodCard'
import { NutritionCard } from './NutritionCard'
import { ReadingsAfterMeal } from './ReadingsAfterMeal'

interface Props {
  recipe: Recipe
  servings: number
  onChangeServings: (servings: number) => void
}

export function RecipeContent({ recipe, servings, onChangeServings }: Props) {
  const { t } = useTranslation()
  const conflictText = useConflictText(recipe)
  const facts = [
    describeDuration(t, recipe.prepMinutes),
    t(`recipes.mealTypes.${recipe.mealType}`),
    t('recipes.kcalPerServing', { value: recipe.nutritionPerServing.kcal }),
  ]
  const footnotes = [
    !recipe.reviewedBy && t('recipes.withinLimits'),
    recipe.imageKind === 'illustration' && t('recipes.illustration'),
    t('recipes.checkLabels'),
  ]

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="subtitle">
          {recipe.title}
        </Text>
        <Row>
          <Icon icon={Clock} size={16} color="textSecondary" />
          <Text variant="label" color="textSecondary">
            {facts.join(' · ')}
          </Text>
        </Row>
      </Column>
      {conflictText && <Notice tone="warning" icon={TriangleAlert} message={conflictText} />}
      {recipe.reviewedBy && (
        <Notice icon={BadgeCheck} message={t('recipes.reviewedBy', { name: recipe.reviewedBy })} />
      )}
      <NutritionCard nutrition={recipe.nutritionPerServing} />
      <SectionHeader
        title={t('recipes.ingredients')}
        subtitle={t('recipes.forServings', { count: servings })}
        trailing={
          <Stepper
            label={t('recipes.servings')}
            value={servings}
            max={MAX_SERVINGS}
            onChange={onChangeServings}
          />
        }
      />
      <IngredientList recipe={recipe} servings={servings} />
      <SectionHeader
        title={t('recipes.method')}
        subtitle={
          servings === recipe.baseServings
            ? undefined
            : t('recipes.writtenFor', { count: recipe.baseServings })
        }
      />
      <MethodCard steps={recipe.steps} />
      <ReadingsAfterMeal recipeId={recipe.id} />
      <Text variant="caption" color="textSecondary">
        {footnotes.filter(Boolean).join(' ')}
      </Text>
    </>
  )
}
