import {
  calculateCarbDifference,
  type ProductNutrient,
  type ScannedProduct,
} from '@steadyfork/core'
import Scale from 'lucide-react-native/icons/scale'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '../../components/Badge'
import { Card, ListCard } from '../../components/Card'
import { StackHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { useScanHistory, type ScanHistory } from '../../hooks/scanner/useScanHistory'
import type { ScreenProps } from '../../navigation/routes'
import { SPACING } from '../../theme'
import { GradeTile } from './Grade'
import { LevelBadge } from './LevelBadge'
import {
  DISPLAYED_NUTRIENTS,
  getPortionUnit,
  describeBasis,
  describeNutrientValue,
  isGradeEstimated,
} from './productText'

function ProductHeading({ product }: { product: ScannedProduct }) {
  const { t } = useTranslation()
  const isCramped = useIsCrampedLayout()
  return (
    <Card style={styles.heading}>
      <GradeTile product={product} />
      <Text role="heading" variant={isCramped ? 'captionStrong' : 'bodyStrong'} align="center">
        {product.name}
      </Text>
      {isGradeEstimated(product) && <Badge tone="info" label={t('scanner.estimate')} />}
      <Text variant="caption" color="textSecondary" align="center">
        {describeBasis(t, product)}
      </Text>
    </Card>
  )
}

function CarbVerdict({ first, second }: { first: ScannedProduct; second: ScannedProduct }) {
  const { t } = useTranslation()
  const differenceG = calculateCarbDifference(first, second)
  if (differenceG === null) return null

  const message =
    differenceG === 0
      ? t('scanner.comparison.sameCarbs')
      : t('scanner.comparison.fewerCarbs', {
          name: (differenceG < 0 ? first : second).name,
          value: Math.abs(differenceG),
          portionUnit: getPortionUnit(first),
        })
  return <Notice icon={Scale} message={message} />
}

function NutrientRow({
  products,
  nutrient,
}: {
  products: ScannedProduct[]
  nutrient: ProductNutrient
}) {
  const { t } = useTranslation()
  return (
    <Column gap="xs" style={styles.nutrient}>
      <Text variant="label" color="textSecondary" align="center">
        {t(`scanner.nutrients.${nutrient}`)}
      </Text>
      <Row gap="lg" align="flex-start">
        {products.map((product) => {
          const value = describeNutrientValue(t, product, nutrient)
          return (
            <Row key={product.barcode} isFlexible isWrapping justify="center" style={styles.value}>
              <Text aria-label={`${product.name}, ${value}`} variant="bodyStrong" align="center">
                {value}
              </Text>
              <LevelBadge product={product} nutrient={nutrient} />
            </Row>
          )
        })}
      </Row>
    </Column>
  )
}

export function ProductComparisonScreen({ route }: ScreenProps<'ProductComparison'>) {
  const { t } = useTranslation()
  const historyQuery = useScanHistory()

  function renderComparison({ products }: ScanHistory) {
    const [first, second] = route.params.barcodes.map((barcode) =>
      products.find((product) => product.barcode === barcode),
    )
    if (!first || !second) return null
    return (
      <>
        <Row align="stretch">
          <ProductHeading product={first} />
          <ProductHeading product={second} />
        </Row>
        <CarbVerdict first={first} second={second} />
        <ListCard>
          {DISPLAYED_NUTRIENTS.map((nutrient) => (
            <NutrientRow key={nutrient} products={[first, second]} nutrient={nutrient} />
          ))}
        </ListCard>
      </>
    )
  }

  return (
    <Screen header={<StackHeader title={t('scanner.comparison.title')} />}>
      <QueryState query={historyQuery}>{renderComparison}</QueryState>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  nutrient: { paddingVertical: SPACING.sm },
  value: { rowGap: 0 },
})
