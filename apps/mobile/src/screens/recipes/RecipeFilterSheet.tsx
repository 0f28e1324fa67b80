import type { RecipeFilter } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ChipGroup } from '../../components/Chip'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { describeDuration } from '../../i18n/recipeText'

const PREP_MINUTE_LIMITS = [10, 20, 30, 45, 60]
const CARB_GRAM_LIMITS = [15, 30, 45]

interface Props {
  filter: RecipeFilter
  resultCount: number
  onChange: (changes: Partial<RecipeFilter>) => void
  onClose: () => void
}

export function RecipeFilterSheet({ filter, resultCount, onChange, onClose }: Props) {
  const { t } = useTranslation()
  const noLimit = { value: null, label: t('recipes.any') }

  return (
    <Sheet
      title={t('recipes.filters')}
      onClose={onClose}
      footer={<Button label={t('recipes.showResults', { count: resultCount })} onPress={onClose} />}
    >
      <Text variant="bodyStrong">{t('recipes.maxTime')}</Text>
      <ChipGroup<number | null>
        label={t('recipes.maxTime')}
        options={[
          noLimit,
          ...PREP_MINUTE_LIMITS.map((value) => ({ value, label: describeDuration(t, value) })),
        ]}
        value={filter.maxPrepMinutes}
        onChange={(maxPrepMinutes) => onChange({ maxPrepMinutes })}
      />
      <Text variant="bodyStrong">{t('recipes.maxCarbs')}</Text>
      <ChipGroup<number | null>
        label={t('recipes.maxCarbs')}
        options={[
          noLimit,
          ...CARB_GRAM_LIMITS.map((value) => ({ value, label: t('common.grams', { value }) })),
        ]}
        value={filter.maxCarbsG}
        onChange={(maxCarbsG) => onChange({ maxCarbsG })}
      />
    </Sheet>
  )
}
