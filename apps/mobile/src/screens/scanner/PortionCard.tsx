import {
  findHighPortionNutrients,
  parsePortionSize,
  PORTION_SIZE_LIMITS,
  roundToDecimals,
  scaleToPortion,
  type ScannedProduct,
} from '@steadyfork/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { ChipGroup } from '../../components/Chip'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { getPortionUnit } from './productText'

const PORTIONS = {
  g: { defaultSize: 100, presetSizes: [30, 100, 200] },
  ml: { defaultSize: 250, presetSizes: [150, 250, 330] },
}

interface Props {
  product: ScannedProduct
  carbsPer100: number
}

export function PortionCard({ product, carbsPer100 }: Props) {
  const { t } = useTranslation()
  const unit = getPortionUnit(product)
  const { defaultSize, presetSizes } = PORTIONS[unit]
  const [sizeText, setSizeText] = useState(String(defaultSize))
  const size = parsePortionSize(sizeText)
  const carbsG = size === null ? null : roundToDecimals(scaleToPortion(carbsPer100, size), 1)
  const highNutrients = size === null ? [] : findHighPortionNutrients(product, size)
  const hasError = size === null && sizeText !== ''

  return (
    <Card>
      <Column accessible aria-live="polite">
        <Text variant="title" color="primary">
          {carbsG === null ? '–' : t('common.grams', { value: carbsG })}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('scanner.portion.carbs')}
        </Text>
      </Column>
      <TextField
        selectTextOnFocus
        label={t(product.isPrepared ? 'scanner.portion.preparedSize' : 'scanner.portion.size')}
        value={sizeText}
        inputMode="decimal"
        maxLength={6}
        trailing={<Text color="textSecondary">{unit}</Text>}
        error={hasError ? t('errors.outOfRange', PORTION_SIZE_LIMITS) : undefined}
        onChangeText={setSizeText}
      />
      <ChipGroup
        label={t('scanner.portion.presets')}
        options={presetSizes.map((value) => ({ value, label: `${value} ${unit}` }))}
        value={size}
        onChange={(value) => setSizeText(String(value))}
      />
      {highNutrients.length > 0 && (
        <Row isWrapping>
          <Text variant="label">{t('scanner.portion.highIn')}</Text>
          {highNutrients.map((nutrient) => (
            <Badge key={nutrient} tone="danger" label={t(`scanner.nutrients.${nutrient}`)} />
          ))}
        </Row>
      )}
    </Card>
  )
}
