import { getIngredientName, scaleIngredients, type Recipe } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { capitalize, describeQuantity } from '../../i18n/recipeText'
import { useLocale } from '../../providers/LocaleProvider'

export function IngredientList({ recipe, servings }: { recipe: Recipe; servings: number }) {
  const { t } = useTranslation()
  const locale = useLocale()

  return (
    <ListCard>
      {scaleIngredients(recipe, servings).map((ingredient) => (
        <ListRow
          key={`${ingredient.name} ${ingredient.unit}`}
          title={capitalize(getIngredientName(ingredient))}
          value={describeQuantity(t, locale, ingredient)}
        />
      ))}
    </ListCard>
  )
}
