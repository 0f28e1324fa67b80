import { findIngredientUses, type ShoppingItem } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { Text } from '../../components/Text'
import { usePlan } from '../../hooks/plan/usePlan'
import { describeQuantity } from '../../i18n/recipeText'
import { useLocale } from '../../providers/LocaleProvider'
import { PlannedMealLine } from './PlannedMealLine'

/** The planned meals that need a plan item. */
export function ItemUses({ origin }: { origin: NonNullable<ShoppingItem['origin']> }) {
  const { t } = useTranslation()
  const locale = useLocale()
  const plan = usePlan(origin).data
  const uses = plan ? findIngredientUses(plan, origin.mergeKey) : []
  if (!plan || uses.length === 0) return null

  return (
    <>
      <Text role="heading" variant="labelStrong">
        {t('shopping.neededFor')}
      </Text>
      <ListCard>
        {uses.map(({ entry, ingredient }) => (
          <PlannedMealLine
            key={entry.id}
            entry={entry}
            recipesById={plan.recipesById}
            value={describeQuantity(t, locale, ingredient)}
          />
        ))}
      </ListCard>
    </>
  )
}
