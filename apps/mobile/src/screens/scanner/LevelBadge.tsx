import {
  classifyNutrient,
  type NutrientLevel,
  type NutritionLabel,
  type ProductNutrient,
} from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../components/Badge'
import type { Tone } from '../../theme'

const LEVEL_TONES: Record<NutrientLevel, Tone> = {
  low: 'primary',
  medium: 'warning',
  high: 'danger',
}

interface Props {
  product: NutritionLabel
  nutrient: ProductNutrient
}

export function LevelBadge({ product, nutrient }: Props) {
  const { t } = useTranslation()
  const level = classifyNutrient(product, nutrient)
  return level && <Badge label={t(`scanner.levels.${level}`)} tone={LEVEL_TONES[level]} />
}
