import { zodResolver } from '@hookform/resolvers/zod'
import {
  manualProductSchema,
  MAX_PRODUCT_NAME_LENGTH,
  type ManualProductInput,
  type ProductNutrient,
  type ScannedProduct,
} from '@steadyfork/core'
import Barcode from 'lucide-react-native/icons/barcode'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { useSaveManualProduct } from '../../hooks/scanner/useProductLookup'
import { useSavedProduct } from '../../hooks/scanner/useScanHistory'
import type { ScreenProps } from '../../navigation/routes'
import { useDiscardGuard } from '../../navigation/useDiscardGuard'
import { useLocale } from '../../providers/LocaleProvider'
import { ProductFormFields } from './ProductFormFields'

function createDefaultValues(
  product: ScannedProduct | null,
  formatInputNumber: (value: number) => string,
): ManualProductInput {
  function formatValue(nutrient: ProductNutrient) {
    const value = product?.per100g[nutrient] ?? null
    return value === null ? '' : formatInputNumber(value)
  }

  return {
    name: product?.name.slice(0, MAX_PRODUCT_NAME_LENGTH) ?? '',
    isDrink: product?.isDrink ?? false,
    per100g: {
      kcal: formatValue('kcal'),
      carbsG: formatValue('carbsG'),
      sugarsG: formatValue('sugarsG'),
      fibreG: formatValue('fibreG'),
      fatG: formatValue('fatG'),
      satFatG: formatValue('satFatG'),
      proteinG: formatValue('proteinG'),
      saltG: formatValue('saltG'),
    },
  }
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>) {
  const { barcode } = route.params
  const { t } = useTranslation()
  const { formatInputNumber } = useLocale()
  // The result screen, which opens this one, has already loaded the query.
  const { data: savedProduct = null } = useSavedProduct(barcode)
  const saveProduct = useSaveManualProduct(barcode)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(manualProductSchema),
    defaultValues: createDefaultValues(savedProduct, formatInputNumber),
  })
  const leaveAfterSave = useDiscardGuard(formState.isDirty)
  const submitForm = handleSubmit((entry) =>
    saveProduct.mutate(entry, { onSuccess: leaveAfterSave }),
  )

  return (
    <Screen
      header={<StackHeader title={t('scanner.form.title')} />}
      footer={
        <Button label={t('common.save')} isLoading={saveProduct.isPending} onPress={submitForm} />
      }
    >
      <Notice tone="info" icon={Barcode} title={barcode} message={t('scanner.form.message')} />
      <ProductFormFields control={control} />
    </Screen>
  )
}
