import type { ScannedProduct } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ListCard } from '../../components/Card'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { SPACING } from '../../theme'
import { LevelBadge } from './LevelBadge'
import { DISPLAYED_NUTRIENTS, describeNutrientValue } from './productText'

export function NutrientTable({ product }: { product: ScannedProduct }) {
  const { t } = useTranslation()
  const isCramped = useIsCrampedLayout()

  return (
    <ListCard>
      {DISPLAYED_NUTRIENTS.map((nutrient) => {
        const isGiven = product.per100g[nutrient] !== null
        return (
          <Row key={nutrient} accessible isWrapping={isCramped} style={styles.row}>
            <Text style={isCramped ? styles.stackedName : styles.name}>
              {t(`scanner.nutrients.${nutrient}`)}
            </Text>
            <LevelBadge product={product} nutrient={nutrient} />
            <Text
              variant={isGiven ? 'bodyStrong' : 'body'}
              color={isGiven ? 'text' : 'textSecondary'}
              align={isCramped ? undefined : 'right'}
              style={styles.value}
            >
              {describeNutrientValue(t, product, nutrient)}
            </Text>
          </Row>
        )
      })}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 44, rowGap: 0, paddingVertical: SPACING.sm },
  name: { flex: 1 },
  stackedName: { width: '100%' },
  value: { minWidth: 68 },
})
