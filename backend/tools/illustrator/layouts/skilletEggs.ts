import { createBlend } from '../dish/blends.js'
import {
  type Dish,
  divideComponents,
  omitComponents,
  omitRoles,
  selectFilling,
  selectRoles,
} from '../dish/Dish.js'
import { createEllipse, getPolarPoint } from '../math/regions.js'
import { clamp, sumBy, TAU } from '../math/scalar.js'
import { drawGarnish, drawToppings } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import { drawPiece } from '../scene/scatter.js'
import {
  drawCasserole,
  type DrawingContext,
  drawLiquidFill,
  drawSkillet,
  FOOD_RADIUS,
  type TableSetting,
} from '../scene/serveware.js'
import { drawSimmeredPieces } from './parts/simmeredPieces.js'

const MIN_SAUCE_GRAMS = 40
const SERVINGS_PER_PAN = 2
const EGG_RING_RADIUS = 122

export function drawSkilletEggsLayout(context: DrawingContext, dish: Dish): TableSetting {
  const eggs = selectRoles([...dish.pieces, ...dish.blended], 'egg')
  const filling = divideComponents(
    omitComponents(selectFilling(dish.pieces), eggs),
    1 / SERVINGS_PER_PAN,
  )
  const sauce = createBlend(omitComponents(dish.blended, eggs), filling)
  const outline = createEllipse(FOOD_RADIUS)

  if (context.canvas.random.getBoolean(0.7)) drawSkillet(context)
  else drawCasserole(context)
  const hasSauce = sauce.grams >= MIN_SAUCE_GRAMS || filling.some(({ name }) => name === 'tomato')
  const canvas = (
    hasSauce ? drawLiquidFill(context.canvas, sauce, 'sauce') : context.canvas.clipTo(outline)
  ).rotateRandomly()
  if (hasSauce) drawSimmeredPieces(canvas, filling, sauce, outline, 0.7)
  else drawMixture(canvas, filling, outline, { sauce, coverage: 2.1 })

  const eggCount = clamp(
    Math.round(sumBy(eggs, ({ unitCount }) => unitCount) * SERVINGS_PER_PAN),
    2,
    4,
  )
  const circles = Array.from({ length: eggCount }, (_, index) => ({
    ...getPolarPoint(
      (index * TAU) / eggCount + canvas.random.getJitter(0.15),
      EGG_RING_RADIUS + canvas.random.getJitter(10),
    ),
    radius: 60,
  }))
  for (const egg of eggs) {
    for (const { x, y } of circles) drawPiece(canvas, egg, { x, y, tilt: 0, scale: 1.05 })
  }
  drawToppings(canvas, dish.pieces, createEllipse(225), 1, circles)
  drawGarnish(canvas, { ...dish, pieces: omitRoles(dish.pieces, 'topping') }, createEllipse(215))
  return {}
}
