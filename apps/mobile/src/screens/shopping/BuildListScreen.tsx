import { isBuiltForRange } from '@steadyfork/core'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { DateRangeCard } from '../../components/DateRow'
import { StackHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import { usePlan } from '../../hooks/plan/usePlan'
import {
  useDeleteShoppingItems,
  useRebuildShoppingList,
  useShoppingItems,
} from '../../hooks/shopping/useShoppingList'
import type { ScreenProps } from '../../navigation/routes'
import { PlannedMealLine } from './PlannedMealLine'

const MAX_LISTED_MEAL_COUNT = 35

export function BuildListScreen({ navigation, route }: ScreenProps<'BuildList'>) {
  const { t } = useTranslation()
  const [range, setRange] = useState(route.params.range)
  const plan = usePlan(range)
  const items = useShoppingItems().data ?? []
  const deleteItems = useDeleteShoppingItems()
  const rebuildList = useRebuildShoppingList()
  const meals =
    plan.data?.entries.filter((entry) => entry.recipeId !== null && !entry.isLeftover) ?? []
  const staleItems = items.filter((item) => item.checked && !isBuiltForRange(item, range))

  const footer = (
    <Button
      icon={ListChecks}
      label={t('shopping.buildAction')}
      isDisabled={meals.length === 0}
      isLoading={rebuildList.isPending}
      onPress={() =>
        rebuildList.mutate(range, { onSuccess: () => navigation.replace('ShoppingList') })
      }
    />
  )

  return (
    <Screen header={<StackHeader title={t('shopping.build')} />} footer={footer}>
      <DateRangeCard range={range} onChange={setRange} />
      {items.length > 0 && <Notice message={t('shopping.replaceNotice')} />}
      {staleItems.length > 0 && (
        <Notice tone="warning" message={t('shopping.staleChecked', { count: staleItems.length })}>
          <Button
            isCompact
            variant="text"
            label={t('shopping.clearChecked')}
            onPress={() => deleteItems.mutate(staleItems)}
          />
        </Notice>
      )}
      <QueryState query={plan}>
        {({ recipesById }) =>
          meals.length === 0 ? (
            <Notice tone="warning" message={t('shopping.noMealsInRange')} />
          ) : (
            <>
              <SectionHeader title={t('shopping.mealCount', { count: meals.length })} />
              <ListCard>
                {meals.slice(0, MAX_LISTED_MEAL_COUNT).map((entry) => (
                  <PlannedMealLine
                    key={entry.id}
                    entry={entry}
                    recipesById={recipesById}
                    value={`× ${entry.servings}`}
                  />
                ))}
              </ListCard>
            </>
          )
        }
      </QueryState>
    </Screen>
  )
}
