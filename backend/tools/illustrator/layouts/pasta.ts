import { createBlend } from '../dish/blends.js'
import { type Dish, omitComponents, selectFilling, selectRoles } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawGarnish } from '../scene/garnish.js'
import { drawLiquid } from '../scene/liquid.js'
import { drawMixture, fitDisc } from '../scene/mixture.js'
import { type DrawingContext, FOOD_RADIUS, type TableSetting } from '../scene/serveware.js'
import { chooseUtensil, drawBowlOrPlate, drawTossedHeap } from './parts/tossedHeap.js'

/** Long or short pasta. A thick sauce also shows as a pool under the pieces. */
export function drawPastaLayout(context: DrawingContext, dish: Dish): TableSetting {
  const filling = selectFilling(dish.pieces)
  const sauce = createBlend(dish.blended)
  drawBowlOrPlate(context)
  const pastas = selectRoles(filling, 'noodle', 'starch')
  if (sauce.grams > 90 && /bolognese|rag[uù]|meat/.test(dish.title)) {
    const sauceOutline = createEllipse(140)
    const { canvas } = context
    for (const pasta of pastas) drawMixture(canvas, [pasta], createEllipse(FOOD_RADIUS - 12))
    drawLiquid(canvas, sauce, { outline: sauceOutline, consistency: 'sauce', heapHeight: 22 })
    drawMixture(canvas, omitComponents(filling, pastas), sauceOutline, {
      sauce,
      coverage: 1.2,
      scale: 0.8,
    })
    drawGarnish(canvas, dish, sauceOutline)
    return { utensil: 'fork' }
  }
  if (sauce.grams > 90) {
    const outline = createEllipse(fitDisc(filling, FOOD_RADIUS).extentX * 0.9)
    drawLiquid(context.canvas, sauce, { outline, consistency: 'sauce', heapHeight: 6 })
  }
  drawTossedHeap(context.canvas, dish, filling)
  return { utensil: chooseUtensil(dish) }
}
