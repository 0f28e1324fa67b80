import { DEFAULT_SLOTS, type PlanPosition, type Recipe } from '@steadyfork/core'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { StackHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { RecipeImage } from '../../components/RecipeImage'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { useOccupant } from '../../hooks/plan/usePlan'
import { useSavePlanEntry } from '../../hooks/plan/usePlanEdits'
import { useRecipe } from '../../hooks/recipes/useRecipe'
import { describePosition } from '../../i18n/planText'
import type { ScreenProps } from '../../navigation/routes'
import { useConfirmation } from '../../providers/ConfirmationProvider'
import { useLocale } from '../../providers/LocaleProvider'
import { useToast } from '../../providers/ToastProvider'
import { useToday } from '../../providers/TodayProvider'
import { RADIUS } from '../../theme'
import { PositionFields } from './PositionFields'
import { ServingsRow } from './ServingsRow'

interface FormProps {
  recipe: Recipe
  initialServings: number
  onAdded: () => void
}

function AddToPlanForm({ recipe, initialServings, onAdded }: FormProps) {
  const { t } = useTranslation()
  const locale = useLocale()
  const today = useToday()
  const askConfirmation = useConfirmation()
  const showToast = useToast()
  const saveEntry = useSavePlanEntry()
  const [position, setPosition] = useState<PlanPosition>({
    date: today,
    slot: DEFAULT_SLOTS[recipe.mealType],
  })
  const [servings, setServings] = useState(initialServings)
  const { occupant, isFetching } = useOccupant(position)
  const positionText = describePosition(t, locale, position)
  const occupiedText =
    occupant && t('plan.replaceMessage', { title: occupant.title, position: positionText })
  // After the save, the occupant is the new entry itself.
  const isSaving = saveEntry.isPending || saveEntry.isSuccess

  const confirmReplacement = (message: string) =>
    askConfirmation({ title: t('plan.replaceTitle'), message, confirmLabel: t('plan.replace') })

  async function addToPlan() {
    if (occupiedText && !(await confirmReplacement(occupiedText))) return
    const entry = {
      ...position,
      id: randomUUID(),
      recipeId: recipe.id,
      freeText: null,
      servings,
      isLeftover: false,
    }
    saveEntry.mutate(entry, {
      onSuccess() {
        showToast({ message: t('plan.added', { position: positionText }) })
        onAdded()
      },
    })
  }

  return (
    <Screen
      header={<StackHeader title={t('recipes.addToPlan')} />}
      footer={
        <Button
          label={t('recipes.addToPlan')}
          isLoading={isFetching || isSaving}
          onPress={addToPlan}
        />
      }
    >
      <RecipeImage imageUrl={recipe.imageUrl} style={styles.image} />
      <Text variant="subtitle">{recipe.title}</Text>
      <ListCard>
        <PositionFields position={position} onChange={setPosition} />
        <ServingsRow servings={servings} onChange={setServings} />
      </ListCard>
      {occupiedText && !isSaving && <Notice tone="warning" message={occupiedText} />}
    </Screen>
  )
}

export function AddToPlanScreen({ navigation, route }: ScreenProps<'AddToPlan'>) {
  return (
    <QueryState query={useRecipe(route.params.recipeId)}>
      {(recipe) => (
        <AddToPlanForm
          recipe={recipe}
          initialServings={route.params.servings}
          onAdded={navigation.goBack}
        />
      )}
    </QueryState>
  )
}

const styles = StyleSheet.create({ image: { aspectRatio: 2, borderRadius: RADIUS.card } })
