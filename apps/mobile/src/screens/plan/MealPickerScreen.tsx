import { SLOT_MEAL_TYPES, type PlanEntry, type Recipe } from '@steadyfork/core'
import { randomUUID } from 'expo-crypto'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { Screen } from '../../components/Screen'
import { useSavePlanEntry } from '../../hooks/plan/usePlanEdits'
import { useFavouriteRecipes } from '../../hooks/recipes/useFavourites'
import { describePosition } from '../../i18n/planText'
import type { ScreenProps } from '../../navigation/routes'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { RecipeBrowser } from '../recipes/RecipeBrowser'
import { FreeTextSheet } from './FreeTextSheet'

export function MealPickerScreen({ navigation, route }: ScreenProps<'MealPicker'>) {
  const { position, currentEntry } = route.params
  const { t } = useTranslation()
  const locale = useLocale()
  const { householdSize } = useProfile()
  const favourites = useFavouriteRecipes()
  const { mutate: saveEntry, error, isSuccess } = useSavePlanEntry()
  const [freeText, setFreeText] = useState(currentEntry?.freeText ?? '')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const servings = currentEntry?.servings ?? householdSize

  const saveMeal = useCallback(
    (meal: Pick<PlanEntry, 'recipeId' | 'freeText'>) =>
      saveEntry(
        { ...position, ...meal, id: randomUUID(), servings, isLeftover: false },
        { onSuccess: navigation.goBack },
      ),
    [saveEntry, position, servings, navigation],
  )
  const saveRecipe = useCallback(
    (recipe: Recipe) => saveMeal({ recipeId: recipe.id, freeText: null }),
    [saveMeal],
  )

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={describePosition(t, locale, position)} />}
      footer={
        <Button
          variant="tonal"
          icon={PencilLine}
          label={t('plan.writeOwn')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <RecipeBrowser
        initialMealType={SLOT_MEAL_TYPES[position.slot]}
        pinnedRecipes={favourites.data}
        onSelect={saveRecipe}
      />
      {isSheetOpen && !isSuccess && (
        <FreeTextSheet
          text={freeText}
          error={error}
          onChange={setFreeText}
          onSave={() => saveMeal({ recipeId: null, freeText: freeText.trim() })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  )
}
