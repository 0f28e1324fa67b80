import type { FormName } from '../../appearance/pieceForms.js'
import { type Blend, createBlend, createPalette } from '../../dish/blends.js'
import {
  type Component,
  type Dish,
  divideDish,
  findHeaviest,
  omitComponents,
  omitRoles,
  selectFilling,
  selectRoles,
  sumGrams,
} from '../../dish/Dish.js'
import type { Outline } from '../../math/regions.js'
import { clamp } from '../../math/scalar.js'
import type { Canvas } from '../../scene/Canvas.js'
import { drawGarnish } from '../../scene/garnish.js'
import { drawLiquid } from '../../scene/liquid.js'
import { drawMixture } from '../../scene/mixture.js'
import type { Palette } from '../../shapes/palette.js'

const MIN_SPREAD_GRAMS = 8

/** The bread that carries a dish, and what lies on it. */
export interface BreadBase {
  components: readonly Component[]
  form: FormName
  palette: Palette
  /** Slices, tortillas or crackers in a serving. */
  unitCount: number
  spread: Blend
  /** The dish without its bread. */
  topping: Dish
}

const HOMEMADE_UNIT_GRAMS = 28

/** Finds the recipe's bread, or else treats its dough or main vegetable as the bread. */
export function findBreadBase(dish: Dish): BreadBase {
  const bread = findHeaviest(selectRoles([...dish.pieces, ...dish.blended], 'bread'))
  const flours = selectRoles(dish.blended, 'flour', 'grain', 'pulse', 'starch', 'egg')
  const dough =
    flours.length > 0
      ? [
          ...flours,
          ...selectRoles(dish.blended, 'liquid').filter(({ name }) => /milk|kefir/.test(name)),
        ]
      : [dish.firstComponent]
  const components = bread ? [bread] : dough
  return {
    components,
    form: bread?.form ?? 'breadSlice',
    palette: bread?.palette ?? createPalette(createBlend(dough).color),
    unitCount:
      bread?.unitCount ?? clamp(sumGrams(omitRoles(dough, 'liquid')) / HOMEMADE_UNIT_GRAMS, 1, 2),
    spread: createBlend(omitComponents(dish.blended, components)),
    topping: { ...dish, pieces: omitComponents(dish.pieces, components) },
  }
}

/** Covers `outline` with one of `count` portions of the spread, filling and garnish. */
export function drawBreadFilling(
  canvas: Canvas,
  base: BreadBase,
  outline: Outline,
  count: number,
  scale: number,
): void {
  const portion = divideDish(base.topping, count)
  const creams = selectRoles(base.topping.pieces, 'cream')
  const spread = base.spread.grams >= MIN_SPREAD_GRAMS ? base.spread : createBlend(creams)
  const hasSpread = spread.grams >= MIN_SPREAD_GRAMS
  if (hasSpread) {
    const isChunky =
      omitRoles(spread.components, 'cream', 'liquid', 'seasoning', 'herb', 'citrus').length > 0
    drawLiquid(canvas, spread, {
      outline,
      consistency: isChunky ? 'mash' : 'smooth',
      heapHeight: 7,
    })
  }
  const filling = selectFilling(portion.pieces)
  const coverage = hasSpread && sumGrams(filling) * count < 150 ? 0.85 : 1.7
  const sauce =
    spread === base.spread && spread.grams > 40
      ? createBlend(selectRoles(spread.components, 'seasoning'))
      : base.spread
  const occupied = drawMixture(canvas, filling, outline, { sauce, scale, coverage })
  drawGarnish(
    canvas,
    { ...portion, pieces: omitComponents(portion.pieces, spread.components) },
    outline,
    scale,
    occupied,
  )
}
