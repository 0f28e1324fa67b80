import { selectProductAdvice, type ProductAdvice, type ScannedProduct } from '@steadyfork/core'
import Check from 'lucide-react-native/icons/check'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { SectionHeader } from '../../components/SectionHeader'
import { useAddShoppingItem } from '../../hooks/shopping/useShoppingList'
import type { Tone } from '../../theme'
import { GradeCard } from './GradeCard'
import { NutrientTable } from './NutrientTable'
import { PortionCard } from './PortionCard'
import { getPortionUnit, describeBasis } from './productText'

const ADVICE_TONES: Record<ProductAdvice, Tone> = {
  sugary_drink: 'warning',
  mostly_sugar: 'warning',
  high_sugars: 'warning',
  high_carbs: 'info',
  high_saturates_and_salt: 'warning',
  high_saturates: 'warning',
  high_salt: 'warning',
  incomplete: 'neutral',
  some_sugars: 'info',
  some_carbs: 'primary',
  low_carbs: 'primary',
}

export function ProductDetails({ product }: { product: ScannedProduct }) {
  const { t } = useTranslation()
  const addShoppingItem = useAddShoppingItem()
  const isOnList = addShoppingItem.isSuccess
  const advice = selectProductAdvice(product)
  const { carbsG } = product.per100g

  return (
    <>
      <GradeCard product={product} />
      <Notice
        icon={Lightbulb}
        tone={ADVICE_TONES[advice]}
        title={t(`scanner.advice.${advice}.title`)}
        message={t(`scanner.advice.${advice}.message`)}
      />
      <SectionHeader title={describeBasis(t, product)} />
      <NutrientTable product={product} />
      {carbsG !== null && (
        <>
          <SectionHeader title={t('scanner.portion.title')} />
          <PortionCard key={getPortionUnit(product)} product={product} carbsPer100={carbsG} />
        </>
      )}
      <Button
        variant="surface"
        icon={isOnList ? Check : ShoppingBasket}
        label={t(isOnList ? 'scanner.result.addedToList' : 'scanner.result.addToList')}
        isDisabled={isOnList}
        isLoading={addShoppingItem.isPending}
        onPress={() => addShoppingItem.mutate(product.name)}
      />
      <Notice
        tone="neutral"
        title={t('scanner.result.allergensTitle')}
        message={t('scanner.result.allergensMessage')}
      />
    </>
  )
}
