import type { Nutrition } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card, Divider } from '../../components/Card'
import { ProgressBar } from '../../components/ProgressBar'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'

const BARS = [
  { nutrient: 'carbsG', color: 'carbs' },
  { nutrient: 'fibreG', color: 'fibre' },
  { nutrient: 'proteinG', color: 'protein' },
  { nutrient: 'fatG', color: 'fat' },
] as const

const DETAIL_NUTRIENTS = ['sugarsG', 'satFatG', 'saltG'] as const

export function NutritionCard({ nutrition }: { nutrition: Nutrition }) {
  const { t } = useTranslation()
  const isCramped = useIsCrampedLayout()
  // The bars compare the four nutrients with each other, and imply no limit.
  const largestG = Math.max(1, ...BARS.map(({ nutrient }) => nutrition[nutrient]))
  // No-break spaces keep each name on one line with its value.
  const details = DETAIL_NUTRIENTS.map((nutrient) =>
    `${t(`recipes.nutrients.${nutrient}`)} ${t('common.grams', { value: nutrition[nutrient] })}`.replaceAll(
      ' ',
      '\u00a0',
    ),
  )

  return (
    <Card>
      <Row isWrapping gap="md">
        {BARS.map(({ nutrient, color }) => (
          <Column
            key={nutrient}
            accessible
            gap="xs"
            style={[styles.bar, { flexBasis: isCramped ? '40%' : 'auto' }]}
          >
            <Text variant="caption" color="textSecondary">
              {t(`recipes.nutrients.${nutrient}`)}
            </Text>
            <Text variant="heading">
              {t('common.grams', { value: Math.round(nutrition[nutrient]) })}
            </Text>
            <ProgressBar fraction={nutrition[nutrient] / largestG} color={color} />
          </Column>
        ))}
      </Row>
      <Divider />
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {details.join(' · ')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('recipes.nutritionNote')}
        </Text>
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({ bar: { flexGrow: 1, minWidth: '18%' } })
