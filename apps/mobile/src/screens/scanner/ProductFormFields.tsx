import {
  MANUAL_PRODUCT_ERRORS,
  MAX_PRODUCT_NAME_LENGTH,
  type ManualProduct,
  type ManualProductInput,
  type ProductNutrient,
} from '@steadyfork/core'
import { Controller, useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { SectionHeader } from '../../components/SectionHeader'
import { SwitchRow } from '../../components/SwitchRow'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { getPortionUnit } from './productText'

/** In the order of a European nutrition label. */
const LABEL_NUTRIENTS: ProductNutrient[] = [
  'kcal',
  'fatG',
  'satFatG',
  'carbsG',
  'sugarsG',
  'fibreG',
  'proteinG',
  'saltG',
]

interface Props {
  control: Control<ManualProductInput, unknown, ManualProduct>
}

export function ProductFormFields({ control }: Props) {
  const { t } = useTranslation()
  const { field: isDrinkField } = useController({ control, name: 'isDrink' })
  const unit = getPortionUnit({ isDrink: isDrinkField.value })

  function describeFieldError(message: string | undefined) {
    const error = MANUAL_PRODUCT_ERRORS.find((code) => code === message)
    return error && t(`scanner.form.errors.${error}`)
  }

  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('scanner.form.name')}
            value={field.value}
            maxLength={MAX_PRODUCT_NAME_LENGTH}
            error={describeFieldError(fieldState.error?.message)}
            onChangeText={field.onChange}
          />
        )}
      />
      <ListCard>
        <SwitchRow
          label={t('scanner.form.isDrink')}
          isOn={isDrinkField.value}
          onChange={isDrinkField.onChange}
        />
      </ListCard>
      <SectionHeader
        title={t('scanner.per100', { unit })}
        subtitle={t('scanner.form.valuesHint')}
      />
      {LABEL_NUTRIENTS.map((nutrient) => (
        <Controller
          key={nutrient}
          control={control}
          name={`per100g.${nutrient}`}
          // A change of one value can resolve the error of another.
          rules={{ deps: 'per100g' }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t(`scanner.nutrients.${nutrient}`)}
              value={field.value}
              inputMode="decimal"
              maxLength={7}
              trailing={<Text color="textSecondary">{nutrient === 'kcal' ? 'kcal' : 'g'}</Text>}
              error={describeFieldError(fieldState.error?.message)}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
    </>
  )
}
