import {
  createLinkedMeal,
  findEntryRecipe,
  isSameMeal,
  type CalendarDate,
  type LinkedMeal,
  type Plan,
} from '@steadyfork/core'
import type { TFunction } from 'i18next'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ListCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { QueryState } from '../../components/QueryState'
import { RecipeImage } from '../../components/RecipeImage'
import { SectionHeader } from '../../components/SectionHeader'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { useDayPlan } from '../../hooks/plan/usePlan'
import { appendMealCarbs } from '../../i18n/glucoseText'
import { RADIUS, SIZES, SPACING } from '../../theme'

interface MealChoice {
  meal: LinkedMeal
  /** The slot's name, or why a meal outside the plan is offered. */
  origin: string
  imageUrl?: string
}

/** Lists the planned meals, then the `linkedMeals` that the plan does not hold, each meal once. */
function listMealChoices(
  t: TFunction,
  { entries, recipesById }: Plan,
  linkedMeals: (LinkedMeal | null)[],
): MealChoice[] {
  const choices: MealChoice[] = [
    ...entries.map((entry) => ({
      meal: createLinkedMeal(entry, recipesById),
      origin: t(`plan.slots.${entry.slot}`),
      imageUrl: findEntryRecipe(entry, recipesById)?.imageUrl,
    })),
    ...linkedMeals.flatMap((meal) => (meal ? { meal, origin: t('diary.form.linkedMeal') } : [])),
  ]
  return choices.filter(
    (choice, index) => choices.findIndex(({ meal }) => isSameMeal(meal, choice.meal)) === index,
  )
}

interface RowProps {
  /** Omitted for the row that links no meal. */
  choice?: MealChoice
  isSelected: boolean
  onPress: () => void
}

function MealChoiceRow({ choice, isSelected, onPress }: RowProps) {
  const { t } = useTranslation()
  const isCramped = useIsCrampedLayout()
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      {choice && !isCramped && <RecipeImage imageUrl={choice.imageUrl} style={styles.image} />}
      <Column isFlexible>
        <Text variant={choice ? 'bodyStrong' : 'body'}>
          {choice?.meal.title ?? t('diary.form.noMeal')}
        </Text>
        {choice && (
          <Text variant="caption" color="textSecondary">
            {appendMealCarbs(t, choice.origin, choice.meal)}
          </Text>
        )}
      </Column>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={26}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Touchable>
  )
}

interface Props {
  date: CalendarDate
  storedMeal: LinkedMeal | null
  value: LinkedMeal | null
  onChange: (meal: LinkedMeal | null) => void
}

export function MealChoices({ date, storedMeal, value, onChange }: Props) {
  const { t } = useTranslation()
  const query = useDayPlan(date)

  function renderChoices(plan: Plan) {
    const choices = listMealChoices(t, plan, [storedMeal, value])
    if (choices.length === 0) {
      return (
        <Text variant="caption" color="textSecondary">
          {t('diary.form.noPlannedMeals')}
        </Text>
      )
    }
    return (
      <Column gap="sm" role="radiogroup" aria-label={t('diary.form.mealQuestion')}>
        <SectionHeader title={t('diary.form.mealQuestion')} />
        <ListCard>
          {choices.map((choice) => (
            <MealChoiceRow
              key={choice.meal.recipeId ?? choice.meal.title}
              choice={choice}
              isSelected={value !== null && isSameMeal(choice.meal, value)}
              onPress={() => onChange(choice.meal)}
            />
          ))}
          <MealChoiceRow isSelected={value === null} onPress={() => onChange(null)} />
        </ListCard>
      </Column>
    )
  }

  return (
    <QueryState query={query} skeletonHeights={[64]}>
      {renderChoices}
    </QueryState>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  image: { width: 48, height: 48, borderRadius: RADIUS.small },
})
