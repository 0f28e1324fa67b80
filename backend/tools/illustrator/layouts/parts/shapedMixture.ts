import { type Batter, type Blend, createBatter, createBlend } from '../../dish/blends.js'
import {
  type Component,
  type Dish,
  GARNISH_ROLES,
  omitComponents,
  omitRoles,
  selectRoles,
  sumGrams,
} from '../../dish/Dish.js'
import { createEllipse } from '../../math/regions.js'
import type { Canvas } from '../../scene/Canvas.js'
import { drawGarnish } from '../../scene/garnish.js'
import { createBlendSides, groupSides, type Side } from '../../scene/sides.js'

/** Splits the blended ingredients into the mixture that is shaped and the sauce served with it. */
export function splitMixture(dish: Dish): {
  mixture: Batter
  sauce: Blend
  accompaniments: Component[]
} {
  const sauceParts = dish.blended.filter(
    ({ role, grams }) => (role === 'liquid' || role === 'cream') && grams >= 15,
  )
  const mince = dish.pieces.filter(({ form }) => form === 'mince')
  const mixtureParts = [...omitComponents(dish.blended, sauceParts), ...mince]
  const hasBase = createBlend(mixtureParts).grams >= sumGrams(sauceParts) * 0.4
  const isSauceInMixture = !hasBase || dish.isSweet
  return {
    mixture: createBatter(isSauceInMixture ? [...mixtureParts, ...sauceParts] : mixtureParts),
    sauce: createBlend(isSauceInMixture ? [] : sauceParts),
    accompaniments: omitComponents(omitRoles(dish.pieces, ...GARNISH_ROLES), mince),
  }
}

export function listMixtureSides(
  dish: Dish,
  accompaniments: readonly Component[],
  sauce: Blend,
): Side[] {
  const dip = createBlend([...sauce.components, ...selectRoles(dish.pieces, 'cream')])
  return [...groupSides(accompaniments), ...createBlendSides(dip)]
}

export function drawRemainingGarnish(canvas: Canvas, dish: Dish): void {
  drawGarnish(
    canvas,
    { ...dish, pieces: canvas.selectUndrawn(dish.pieces) },
    createEllipse(170, 120),
  )
}
