// The 2023 algorithm, as described in docs/product-import.md.
import { getEnergyKj } from './energy.js'
import type { Category, Grade, StoredProduct } from './schemas.js'

// Literals, because in floating point 0.2 * 3 is not 0.6. A repeated threshold awards two points.
const THRESHOLDS = {
  energyKj: [335, 670, 1005, 1340, 1675, 2010, 2345, 2680, 3015, 3350],
  sugarsG: [3.4, 6.8, 10, 14, 17, 20, 24, 27, 31, 34, 37, 41, 44, 48, 51],
  satFatG: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
  saltG: [
    0.2, 0.4, 0.6, 0.8, 1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.4, 2.6, 2.8, 3, 3.2, 3.4, 3.6, 3.8, 4,
  ],
  proteinG: [2.4, 4.8, 7.2, 9.6, 12, 14, 17],
  fibreG: [3, 4.1, 5.2, 6.3, 7.4],
  fruitVegLegumePercent: [40, 60, 80, 80, 80],
  satFatEnergyKj: [120, 240, 360, 480, 600, 720, 840, 960, 1080, 1200],
  satFatRatioPercent: [10, 16, 22, 28, 34, 40, 46, 52, 58, 64],
  beverageEnergyKj: [30, 90, 150, 210, 240, 270, 300, 330, 360, 390],
  beverageSugarsG: [0.5, 2, 3.5, 5, 6, 7, 8, 9, 10, 11],
  beverageProteinG: [1.2, 1.5, 1.8, 2.1, 2.4, 2.7, 3],
  beverageFruitVegLegumePercent: [40, 40, 60, 60, 80, 80],
}

const KJ_PER_GRAM_OF_FAT = 37
const SWEETENER_POINTS = 4
const MAX_RED_MEAT_PROTEIN_POINTS = 2
// Protein counts only while the unfavourable points are below these limits.
const FOOD_PROTEIN_LIMIT = 11
const FAT_PROTEIN_LIMIT = 7

type ScoredCategory = Exclude<Category, 'water'>

const FOOD_MAX_SCORES = { A: 0, B: 2, C: 10, D: 18 }
const MAX_SCORES_BY_CATEGORY = {
  general: FOOD_MAX_SCORES,
  red_meat: FOOD_MAX_SCORES,
  cheese: FOOD_MAX_SCORES,
  fat_oil_nuts_seeds: { A: -6, B: 2, C: 10, D: 18 },
  beverage: { A: -Infinity, B: 2, C: 6, D: 9 },
}

interface ScoreInputs {
  energyKj: number
  sugarsG: number
  satFatG: number
  fatG: number | null
  saltG: number
  proteinG: number
  fibreG: number
  fruitVegLegumePercent: number
  hasSweetener: boolean
}

function countPoints(table: keyof typeof THRESHOLDS, value: number): number {
  return THRESHOLDS[table].filter((threshold) => value > threshold).length
}

/** The only table in which a value equal to the threshold scores. */
function countSatFatRatioPoints(satFatG: number, fatG: number): number {
  const ratioPercent = fatG === 0 ? 0 : Math.round((1000 * satFatG) / fatG) / 10
  return THRESHOLDS.satFatRatioPercent.filter((threshold) => ratioPercent >= threshold).length
}

function countFibreAndPlantPoints({ fibreG, fruitVegLegumePercent }: ScoreInputs): number {
  return countPoints('fibreG', fibreG) + countPoints('fruitVegLegumePercent', fruitVegLegumePercent)
}

function scoreFood(category: ScoredCategory, inputs: ScoreInputs): number {
  const unfavourablePoints =
    countPoints('energyKj', inputs.energyKj) +
    countPoints('sugarsG', inputs.sugarsG) +
    countPoints('satFatG', inputs.satFatG) +
    countPoints('saltG', inputs.saltG)
  const isProteinCounted = category === 'cheese' || unfavourablePoints < FOOD_PROTEIN_LIMIT
  const proteinPoints = Math.min(
    isProteinCounted ? countPoints('proteinG', inputs.proteinG) : 0,
    category === 'red_meat' ? MAX_RED_MEAT_PROTEIN_POINTS : Infinity,
  )
  return unfavourablePoints - countFibreAndPlantPoints(inputs) - proteinPoints
}

function scoreFat(inputs: ScoreInputs): number | null {
  if (inputs.fatG === null) return null
  const unfavourablePoints =
    countPoints('satFatEnergyKj', inputs.satFatG * KJ_PER_GRAM_OF_FAT) +
    countPoints('sugarsG', inputs.sugarsG) +
    countSatFatRatioPoints(inputs.satFatG, inputs.fatG) +
    countPoints('saltG', inputs.saltG)
  const proteinPoints =
    unfavourablePoints < FAT_PROTEIN_LIMIT ? countPoints('proteinG', inputs.proteinG) : 0
  return unfavourablePoints - countFibreAndPlantPoints(inputs) - proteinPoints
}

function scoreBeverage(inputs: ScoreInputs): number {
  const unfavourablePoints =
    countPoints('beverageEnergyKj', inputs.energyKj) +
    countPoints('beverageSugarsG', inputs.sugarsG) +
    countPoints('satFatG', inputs.satFatG) +
    countPoints('saltG', inputs.saltG) +
    (inputs.hasSweetener ? SWEETENER_POINTS : 0)
  const favourablePoints =
    countPoints('fibreG', inputs.fibreG) +
    countPoints('beverageFruitVegLegumePercent', inputs.fruitVegLegumePercent) +
    countPoints('beverageProteinG', inputs.proteinG)
  return unfavourablePoints - favourablePoints
}

/** Returns null when a required value is missing, since reading it as 0 could improve the grade. */
function readScoreInputs(product: StoredProduct): ScoreInputs | null {
  const { carbsG, fatG, saltG, proteinG, hasSweetener } = product
  const energyKj = getEnergyKj(product)
  const sugarsG = product.sugarsG ?? (carbsG === 0 ? 0 : null)
  const satFatG = product.satFatG ?? (fatG === 0 ? 0 : null)
  if (energyKj === null || sugarsG === null || satFatG === null) return null
  if (saltG === null || proteinG === null) return null

  const fibreG = product.fibreG ?? 0
  const fruitVegLegumePercent = product.fruitVegLegumePercent ?? 0
  return {
    energyKj,
    sugarsG,
    satFatG,
    fatG,
    saltG,
    proteinG,
    fibreG,
    fruitVegLegumePercent,
    hasSweetener,
  }
}

/** Returns unfavourable minus favourable points, or null when a required input is missing. */
export function computeScore(category: ScoredCategory, product: StoredProduct): number | null {
  const inputs = readScoreInputs(product)
  if (!inputs) return null
  if (category === 'beverage') return scoreBeverage(inputs)
  if (category === 'fat_oil_nuts_seeds') return scoreFat(inputs)
  return scoreFood(category, inputs)
}

export function convertScoreToGrade(category: ScoredCategory, score: number): Grade {
  const maxScores = MAX_SCORES_BY_CATEGORY[category]
  return (['A', 'B', 'C', 'D'] as const).find((grade) => score <= maxScores[grade]) ?? 'E'
}

/** Returns the partner's grade, else the computed grade, else null. */
export function getGrade(product: StoredProduct): Grade | null {
  const { partnerGrade, category } = product
  if (partnerGrade) return partnerGrade
  if (category === null) return null
  if (category === 'water') return 'A'
  const score = computeScore(category, product)
  return score === null ? null : convertScoreToGrade(category, score)
}
