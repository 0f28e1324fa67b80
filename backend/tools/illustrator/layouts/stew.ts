import { createBlend } from '../dish/blends.js'
import { type Dish, omitComponents, selectFilling, selectRoles } from '../dish/Dish.js'
import { isInDishName } from '../dish/recipeText.js'
import { createEllipse } from '../math/regions.js'
import { drawCitrus, drawGarnish } from '../scene/garnish.js'
import {
  drawBowl,
  drawCasserole,
  type DrawingContext,
  drawLiquidFill,
  drawSkillet,
  FOOD_RADIUS,
  type TableSetting,
} from '../scene/serveware.js'
import { createBlendSides } from '../scene/sides.js'
import { drawStarchHeap } from '../scene/starch.js'
import { drawSimmeredPieces } from './parts/simmeredPieces.js'

/** With less liquid than this in a serving, a stew is drawn as a dry curry. */
const MIN_SAUCE_GRAMS = 25
const MIN_MASH_GRAMS = 25
/** A smaller amount of grain is simmered in the stew. */
const MIN_HEAP_GRAMS = 18

/** In a bowl with its grain or mash, or in the pot with any grain left for a side dish. */
export function drawStewLayout(context: DrawingContext, dish: Dish): TableSetting {
  const heaps = selectRoles(dish.pieces, 'grain', 'noodle').filter(
    ({ name, grams }) => grams >= MIN_HEAP_GRAMS && !isInDishName(dish.title, name),
  )
  const mash = createBlend(
    dish.blended.filter(
      ({ name, role, grams }) =>
        (role === 'starch' || name === 'polenta') && grams > MIN_MASH_GRAMS,
    ),
  )
  const filling = omitComponents(selectFilling(dish.pieces), heaps)
  const sauce = createBlend(omitComponents(dish.blended, mash.components), filling)
  const isInPot =
    mash.grams === 0 && context.canvas.random.getBoolean(heaps.length > 0 ? 0.25 : 0.45)
  const hasSide = !isInPot && (heaps.length > 0 || mash.grams > 0)

  const drawVessel = isInPot
    ? context.canvas.random.pickItem([drawCasserole, drawCasserole, drawSkillet])
    : drawBowl
  drawVessel(context)
  const canvas = drawLiquidFill(context.canvas, sauce, 'sauce').rotateRandomly()
  drawSimmeredPieces(
    canvas,
    filling,
    sauce,
    createEllipse(FOOD_RADIUS - 4),
    sauce.grams < MIN_SAUCE_GRAMS ? 1.7 : 1.1,
  )
  if (hasSide) {
    const sideContext = { ...context, canvas: canvas.moveTo({ y: -150 }) }
    for (const heap of heaps) drawStarchHeap(sideContext.canvas, heap, heap.area * 1.15, 1.65)
    for (const side of createBlendSides(mash)) side.draw(sideContext, createEllipse(140, 95))
    drawCitrus(canvas.moveTo({ x: 170, y: -95, angle: -2 }), dish)
  }
  drawGarnish(
    canvas.moveTo({ y: hasSide ? 62 : 0 }),
    dish,
    createEllipse(185, hasSide ? 135 : 185),
    1.15,
  )
  return isInPot ? {} : { utensil: 'spoon' }
}
