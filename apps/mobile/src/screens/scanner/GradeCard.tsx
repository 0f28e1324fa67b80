import type { ScannedProduct } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { GradeScale } from './Grade'
import { describeCarbs, isGradeEstimated } from './productText'

function selectGradeNote({ grade, gradeSource, isManual, isDrink }: ScannedProduct) {
  if (gradeSource === 'server') return null
  if (grade !== 'unknown') return 'estimate'
  return isManual && isDrink ? 'manualDrink' : 'missingValues'
}

export function GradeCard({ product }: { product: ScannedProduct }) {
  const { t } = useTranslation()
  const gradeNote = selectGradeNote(product)
  const origin = product.isManual ? t('scanner.result.enteredByYou') : product.brand

  return (
    <Card>
      <Column>
        <Text role="heading" variant="subtitle">
          {product.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {origin ? `${origin} · ${product.barcode}` : product.barcode}
        </Text>
      </Column>
      {product.grade !== 'unknown' && <GradeScale product={product} />}
      <Row isWrapping justify="space-between">
        <Text variant="labelStrong">{t(`scanner.qualities.${product.grade}`)}</Text>
        <Badge
          label={describeCarbs(t, product)}
          tone={product.per100g.carbsG === null ? 'neutral' : 'primary'}
        />
      </Row>
      {isGradeEstimated(product) && (
        <Row>
          <Badge tone="info" label={t('scanner.estimate')} />
        </Row>
      )}
      {gradeNote && (
        <Text variant="caption" color="textSecondary">
          {t(`scanner.gradeNotes.${gradeNote}`)}
        </Text>
      )}
    </Card>
  )
}
