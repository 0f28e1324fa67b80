import {
  averageColors,
  type Color,
  deepenColor,
  getLuma,
  saturateColor,
  type WeightedColor,
} from '../math/color.js'
import { sumBy } from '../math/scalar.js'
import type { Coating } from '../shapes/finishes.js'
import type { Palette } from '../shapes/palette.js'
import {
  type Component,
  divideComponents,
  GARNISH_ROLES,
  omitComponents,
  omitRoles,
  selectRoles,
  sumGrams,
} from './Dish.js'

/** The colour of a blend without any pigment, such as water with salt. */
const NEUTRAL_BASE = { color: 0xf0d090, weight: 2 }
/** Averaging colours dulls them. */
const SATURATION_FACTOR = 1.15
/** How much of its colour a simmered piece gives to the liquid around it. */
const INFUSION_RATIO = 0.08
const MAX_COATING_AMOUNT = 0.42
/** Pigment-weighted grams of sauce at which a coating reaches half of its maximum. */
const HALF_COATING_WEIGHT = 90

/** Ingredients that are drawn together as one mass. */
export interface Blend {
  components: readonly Component[]
  color: Color
  /** Without seasonings. */
  grams: number
}

function weighColor({ blendColor, grams, pigment }: Component): WeightedColor {
  return { color: blendColor, weight: grams * pigment }
}

export function createBlend(
  components: readonly Component[],
  simmeredPieces: readonly Component[] = [],
): Blend {
  const infusions = divideComponents(
    omitRoles(simmeredPieces, 'leaf', ...GARNISH_ROLES),
    1 / INFUSION_RATIO,
  )
  const color = averageColors([NEUTRAL_BASE, ...[...components, ...infusions].map(weighColor)])
  return {
    components,
    color: saturateColor(color, SATURATION_FACTOR),
    grams: sumGrams(omitRoles(components, 'seasoning', 'citrus')),
  }
}

export function convertToCoating({ components, color }: Blend): Coating {
  const weight = sumBy(components, (component) => weighColor(component).weight)
  return { color, amount: (MAX_COATING_AMOUNT * weight) / (weight + HALF_COATING_WEIGHT) }
}

export function createPalette(color: Color): Palette {
  return { color, accent: deepenColor(color, 1.6), skin: deepenColor(color, 3.2) }
}

/** Herbs and vegetables chopped into a batter stay visible as flecks instead of tinting it. */
export function createBatter(components: readonly Component[]): Blend & { fleckColors: Color[] } {
  const flecks = selectRoles(components, 'herb', 'leaf', 'vegetable', 'fruit', 'topping')
  const dilutedFlecks = divideComponents(flecks, 4)
  const { color } = createBlend([...omitComponents(components, flecks), ...dilutedFlecks])
  const fleckColors = flecks
    .filter(({ palette }) => getLuma(palette.color) < 0.7)
    .slice(0, 3)
    .map(({ palette }) => palette.color)
  return { ...createBlend(components), color, fleckColors }
}
