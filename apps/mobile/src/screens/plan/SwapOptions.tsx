import type { PlanEntry } from '@steadyfork/core'
import Shuffle from 'lucide-react-native/icons/shuffle'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { MealRow } from '../../components/MealRow'
import { ErrorNotice, Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { useSavePlanEntry } from '../../hooks/plan/usePlanEdits'
import { useAlternatives } from '../../hooks/plan/useWeekPlanning'
import { describeDuration } from '../../i18n/recipeText'

const PAGE_SIZE = 4

export function SwapOptions({ entry, onDone }: { entry: PlanEntry; onDone: () => void }) {
  const { t } = useTranslation()
  const alternatives = useAlternatives(entry)
  const saveEntry = useSavePlanEntry()
  const [offset, setOffset] = useState(0)

  function swapRecipe(recipeId: string) {
    saveEntry.mutate(
      { ...entry, recipeId, freeText: null, isLeftover: false },
      { onSuccess: onDone },
    )
  }

  return (
    <QueryState query={alternatives} skeletonHeights={[310, 52]}>
      {(recipes) =>
        recipes.length === 0 ? (
          <Notice message={t('plan.noAlternatives')} />
        ) : (
          <>
            <ErrorNotice error={saveEntry.error} />
            <ListCard>
              {recipes.slice(offset, offset + PAGE_SIZE).map((recipe) => (
                <MealRow
                  key={recipe.id}
                  eyebrow={describeDuration(t, recipe.prepMinutes)}
                  title={recipe.title}
                  recipe={recipe}
                  onPress={() => swapRecipe(recipe.id)}
                />
              ))}
            </ListCard>
            {recipes.length > PAGE_SIZE && (
              <Button
                variant="tonal"
                icon={Shuffle}
                label={t('plan.moreIdeas')}
                onPress={() =>
                  setOffset(offset + PAGE_SIZE < recipes.length ? offset + PAGE_SIZE : 0)
                }
              />
            )}
          </>
        )
      }
    </QueryState>
  )
}
