import type { RecipeFilter } from '@steadyfork/core'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { SearchField } from '../../components/SearchField'
import { Column, Row } from '../../components/Stack'
import { SIZES, SPACING } from '../../theme'
import { RecipeFilterSheet } from './RecipeFilterSheet'

interface Props {
  filter: RecipeFilter
  resultCount: number
  onChange: (changes: Partial<RecipeFilter>) => void
}

export function RecipeSearchBar({ filter, resultCount, onChange }: Props) {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const activeCount = [filter.maxPrepMinutes, filter.maxCarbsG].filter(
    (limit) => limit !== null,
  ).length

  return (
    <Row style={styles.bar}>
      <Column isFlexible>
        <SearchField
          label={t('recipes.search')}
          value={filter.query}
          onChange={(query) => onChange({ query })}
        />
      </Column>
      <IconButton
        shape="square"
        icon={SlidersHorizontal}
        label={
          activeCount > 0
            ? t('recipes.activeFilters', { count: activeCount })
            : t('recipes.filters')
        }
        background={activeCount > 0 ? 'primary' : 'surface'}
        color={activeCount > 0 ? 'onPrimary' : 'text'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RecipeFilterSheet
          filter={filter}
          resultCount={resultCount}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.sm },
})
