import { PRODUCT_GRADES, type ProductGrade, type ScannedProduct } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, type ColorName } from '../../theme'
import { describeGrade } from './productText'

const GRADE_COLORS: Record<ProductGrade, { fill: ColorName; letter: ColorName }> = {
  A: { fill: 'gradeA', letter: 'onDarkFill' },
  B: { fill: 'gradeB', letter: 'onLightFill' },
  C: { fill: 'gradeC', letter: 'onLightFill' },
  D: { fill: 'gradeD', letter: 'onLightFill' },
  E: { fill: 'gradeE', letter: 'onDarkFill' },
  unknown: { fill: 'border', letter: 'textSecondary' },
}

interface Props {
  product: ScannedProduct
}

/** The five grades, with the product's own enlarged. */
export function GradeScale({ product }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <Row accessible role="img" aria-label={describeGrade(t, product)} gap="xs">
      {PRODUCT_GRADES.map((grade) => {
        const isSelected = grade === product.grade
        const { fill, letter } = GRADE_COLORS[grade]
        return (
          <View key={grade} style={[styles.box, isSelected ? styles.selectedStep : styles.step]}>
            <View
              style={[
                StyleSheet.absoluteFill,
                { backgroundColor: colors[fill] },
                !isSelected && styles.tint,
              ]}
            />
            <Text
              variant={isSelected ? 'title' : 'bodyStrong'}
              color={isSelected ? letter : 'text'}
            >
              {grade}
            </Text>
          </View>
        )
      })}
    </Row>
  )
}

export function GradeTile({ product }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { fill, letter } = GRADE_COLORS[product.grade]

  return (
    <View
      accessible
      role="img"
      aria-label={describeGrade(t, product)}
      style={[styles.box, styles.tile, { backgroundColor: colors[fill] }]}
    >
      <Text variant="subtitle" color={letter}>
        {product.grade === 'unknown' ? '?' : product.grade}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  step: { flex: 1, minHeight: 42, borderRadius: RADIUS.small },
  selectedStep: { flex: 1.4, minHeight: 68, borderRadius: RADIUS.card },
  tint: { opacity: 0.26 },
  tile: { width: 48, minHeight: 48, borderRadius: RADIUS.control },
})
