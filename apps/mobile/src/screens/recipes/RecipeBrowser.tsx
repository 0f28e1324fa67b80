import {
  DEFAULT_RECIPE_FILTER,
  type MealType,
  type Recipe,
  type RecipeFilter,
} from '@steadyfork/core'
import ChefHat from 'lucide-react-native/icons/chef-hat'
import Search from 'lucide-react-native/icons/search'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { CatalogueUnavailable } from '../../components/CatalogueUnavailable'
import { Skeleton } from '../../components/Skeleton'
import { StateView } from '../../components/StateView'
import { SwitchRow } from '../../components/SwitchRow'
import { useCatalogue } from '../../hooks/catalogue/useCatalogue'
import { useRecipeSearch } from '../../hooks/recipes/useRecipeSearch'
import { SIZES } from '../../theme'
import { DownloadProgress } from './DownloadProgress'
import { MealTypeChips } from './MealTypeChips'
import { RecipeGrid } from './RecipeGrid'
import { RecipeSearchBar } from './RecipeSearchBar'

interface Props {
  initialMealType?: MealType
  /** Recipes to list first. */
  pinnedRecipes?: Recipe[]
  onSelect: (recipe: Recipe) => void
}

/** The searchable catalogue, as the Recipes tab and the plan's picker show it. */
export function RecipeBrowser({ initialMealType, pinnedRecipes, onSelect }: Props) {
  const { t } = useTranslation()
  const catalogue = useCatalogue('recipe')
  const [filter, setFilter] = useState<RecipeFilter>({
    ...DEFAULT_RECIPE_FILTER,
    mealType: initialMealType ?? null,
  })
  const { recipes, hiddenCount } = useRecipeSearch(catalogue.items, filter, pinnedRecipes)
  const changeFilter = useCallback(
    (changes: Partial<RecipeFilter>) => setFilter((current) => ({ ...current, ...changes })),
    [],
  )

  if (catalogue.error) {
    return (
      <ScrollView contentContainerStyle={styles.errorState}>
        <CatalogueUnavailable
          icon={ChefHat}
          offlineTitle={t('recipes.needsFirstConnection')}
          error={catalogue.error}
          onRetry={catalogue.refresh}
        />
      </ScrollView>
    )
  }

  const header = (
    <>
      <MealTypeChips value={filter.mealType} onChange={changeFilter} />
      <SwitchRow
        isCompact
        label={t('recipes.hideConflicts')}
        description={
          catalogue.isLoading
            ? t('common.loading')
            : t('recipes.resultCounts', { shown: recipes.length, hidden: hiddenCount })
        }
        isOn={filter.hidesConflicts}
        onChange={(hidesConflicts) => changeFilter({ hidesConflicts })}
      />
      <DownloadProgress />
    </>
  )

  const noMatches = (
    <StateView icon={Search} title={t('recipes.noMatches')} message={t('recipes.noMatchesHint')}>
      <Button
        variant="tonal"
        label={t('recipes.clearFilters')}
        onPress={() => setFilter(DEFAULT_RECIPE_FILTER)}
      />
    </StateView>
  )

  return (
    <>
      <RecipeSearchBar filter={filter} resultCount={recipes.length} onChange={changeFilter} />
      <RecipeGrid
        recipes={recipes}
        header={header}
        emptyState={
          catalogue.isLoading ? <Skeleton heights={[220, 220, 220]} columnCount={2} /> : noMatches
        }
        scrollResetKey={JSON.stringify(filter)}
        refreshing={catalogue.isRefreshing}
        onRefresh={catalogue.refresh}
        onSelect={onSelect}
      />
    </>
  )
}

const styles = StyleSheet.create({ errorState: { flexGrow: 1, padding: SIZES.gutter } })
