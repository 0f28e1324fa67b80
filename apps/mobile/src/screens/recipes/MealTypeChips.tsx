import { MEAL_TYPES, type MealType, type RecipeFilter } from '@steadyfork/core'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ChipGroup } from '../../components/Chip'
import { ChipScroller } from '../../components/ChipScroller'

interface Props {
  value: MealType | null
  onChange: (changes: Partial<RecipeFilter>) => void
}

export const MealTypeChips = memo(function MealTypeChips({ value, onChange }: Props) {
  const { t } = useTranslation()
  const options = MEAL_TYPES.map((mealType) => ({
    value: mealType,
    label: t(`recipes.mealTypes.${mealType}`),
  }))

  return (
    <ChipScroller>
      <ChipGroup<MealType | null>
        label={t('recipes.mealType')}
        options={[{ value: null, label: t('recipes.all') }, ...options]}
        value={value}
        onChange={(mealType) => onChange({ mealType })}
      />
    </ChipScroller>
  )
})
