import {
  averageColors,
  type Color,
  deepenColor,
  getLuma,
  mixColors,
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

/** How much of its colour a simmered piece gives to the liquid around it. */
const INFUSION_RATIO = 0.05
/** These break down as they simmer, and give most of their colour. */
const DISSOLVING_PATTERN = /^tomato$|red lentils| dal$|split peas/
const DISSOLVING_RATIO = 0.6
const COOKING_JUICES = 0xc47c2c
const MAX_COATING_AMOUNT = 0.46
/** Warms every coating; a thin red sauce would otherwise look pink on pale food. */
const COOKING_FAT = 0xf0a828
/** Pigment-weighted grams of sauce at which a coating reaches half of its maximum. */
const HALF_COATING_WEIGHT = 60

/** Ingredients that are drawn together as one mass. */
export interface Blend {
  components: readonly Component[]
  color: Color
  /** The film that the blend leaves on pieces tossed in it. */
  coating: Coating
  /** Without seasonings. */
  grams: number
}

export interface Batter extends Blend {
  fleckColors: Color[]
}

function getWeightedColor({ blendColor, grams, pigment }: Component): WeightedColor {
  return { color: blendColor, weight: grams * pigment }
}

export function createBlend(
  components: readonly Component[],
  simmeredPieces: readonly Component[] = [],
): Blend {
  const infusions = omitRoles(simmeredPieces, 'leaf', ...GARNISH_ROLES).map((piece) => ({
    ...piece,
    ...(DISSOLVING_PATTERN.test(piece.name)
      ? { grams: piece.grams * DISSOLVING_RATIO }
      : {
          grams: piece.grams * INFUSION_RATIO,
          blendColor: mixColors(piece.blendColor, COOKING_JUICES, 0.6),
        }),
  }))
  const color = averageColors([
    NEUTRAL_BASE,
    ...[...components, ...infusions].map(getWeightedColor),
  ])
  return {
    components,
    color,
    coating: createCoating(components),
    grams: sumGrams(omitRoles(components, 'seasoning', 'citrus')),
  }
}

function createCoating(components: readonly Component[]): Coating {
  // A thin film shows the spices in a marinade or batter, not its pale base.
  const colors = components.map((component) => ({
    color: component.blendColor,
    weight: getWeightedColor(component).weight * (getLuma(component.blendColor) > 0.75 ? 0.3 : 1),
  }))
  const weight = sumBy(colors, (color) => color.weight)
  return {
    color: averageColors([NEUTRAL_BASE, ...colors, { color: COOKING_FAT, weight: weight * 0.25 }]),
    amount: (MAX_COATING_AMOUNT * weight) / (weight + HALF_COATING_WEIGHT),
  }
}

export function createPalette(color: Color): Palette {
  return { color, accent: deepenColor(color, 1.6), skin: deepenColor(color, 3.2) }
}

/** Herbs and vegetables chopped into a batter stay visible as flecks instead of tinting it. */
export function createBatter(components: readonly Component[]): Batter {
  const flecks = selectRoles(components, 'herb', 'leaf', 'vegetable', 'fruit', 'topping')
  const dilutedFlecks = divideComponents(flecks, 4)
  const { color } = createBlend([...omitComponents(components, flecks), ...dilutedFlecks])
  const fleckColors = flecks
    .filter(({ palette }) => getLuma(palette.color) < 0.7)
    .slice(0, 3)
    .map(({ palette }) => palette.color)
  return { ...createBlend(components), color, fleckColors }
}
