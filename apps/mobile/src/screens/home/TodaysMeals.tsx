import { findEntryRecipe, getEntryTitle, type PlanEntry, type RecipesById } from '@steadyfork/core'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { MealRow } from '../../components/MealRow'
import { QueryState } from '../../components/QueryState'
import { SectionHeader } from '../../components/SectionHeader'
import { Text } from '../../components/Text'
import { useDayPlan } from '../../hooks/plan/usePlan'
import { useConflictText } from '../../hooks/recipes/useConflictText'
import { describeCarbTotal } from '../../i18n/planText'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { useToday } from '../../providers/TodayProvider'

function PlannedMealRow({ entry, recipesById }: { entry: PlanEntry; recipesById: RecipesById }) {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const recipe = findEntryRecipe(entry, recipesById)
  const slotName = t(`plan.slots.${entry.slot}`)

  return (
    <MealRow
      eyebrow={entry.isLeftover ? `${slotName} · ${t('plan.leftovers')}` : slotName}
      title={getEntryTitle(entry, recipesById)}
      recipe={recipe}
      warning={useConflictText(recipe)}
      onPress={() =>
        recipe
          ? navigation.navigate('RecipeDetail', { recipeId: recipe.id, servings: entry.servings })
          : navigation.navigate('Tabs', { screen: 'Plan' })
      }
    />
  )
}

export function TodaysMeals() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const plan = useDayPlan(useToday())

  return (
    <QueryState query={plan} skeletonHeights={[28, 160]}>
      {({ entries, recipesById }) => (
        <>
          <SectionHeader
            title={t('home.todaysMeals')}
            trailing={
              recipesById.size > 0 && (
                <Text variant="labelStrong" color="primary">
                  {t('home.carbsPlanned', { amount: describeCarbTotal(t, entries, recipesById) })}
                </Text>
              )
            }
          />
          <ListCard>
            {entries.map((entry) => (
              <PlannedMealRow key={entry.id} entry={entry} recipesById={recipesById} />
            ))}
            {entries.length === 0 && (
              <ListRow
                isTitleStrong
                title={t('home.noMeals')}
                subtitle={t('home.noMealsHint')}
                leading={<IconTile icon={CalendarPlus} size={56} />}
                onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })}
              />
            )}
          </ListCard>
        </>
      )}
    </QueryState>
  )
}
