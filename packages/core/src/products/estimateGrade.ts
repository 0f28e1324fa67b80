import { roundToDecimals } from '../text'
import type { ProductGrade, ProductNutrition } from './scannedProduct'

const GRADE_LIMITS = [
  { grade: 'A', maxPoints: 0 },
  { grade: 'B', maxPoints: 3 },
  { grade: 'C', maxPoints: 10 },
  { grade: 'D', maxPoints: 18 },
] as const

const POINT_DECIMAL_COUNT = 9

/** The fallback for a product without a server grade. It is not the published algorithm. */
export function estimateProductGrade(per100g: ProductNutrition): ProductGrade {
  const { sugarsG, satFatG, saltG, fibreG, proteinG } = per100g
  if (sugarsG === null || satFatG === null || saltG === null) return 'unknown'
  if (fibreG === null || proteinG === null) return 'unknown'

  // Without rounding, floating-point error moves a sum that equals a limit into the next grade.
  const points = roundToDecimals(
    sugarsG / 4.5 + satFatG + saltG * 4 - fibreG / 0.9 - proteinG / 1.6,
    POINT_DECIMAL_COUNT,
  )
  return GRADE_LIMITS.find(({ maxPoints }) => points <= maxPoints)?.grade ?? 'E'
}
