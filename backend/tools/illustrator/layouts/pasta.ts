import { createBlend } from '../dish/blends.js'
import { type Dish, omitComponents, selectFilling, selectRoles } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawGarnish } from '../scene/garnish.js'
import { drawMixture, fitDisc } from '../scene/mixture.js'
import { FOOD_RADIUS, type Setting, type Stage } from '../scene/serveware.js'
import { createLiquid } from '../shapes/liquids.js'
import { chooseUtensil, drawBowlOrPlate, drawTossedHeap } from './parts/tossedHeap.js'

/** Long or short pasta. A thick sauce also shows as a pool under the pieces. */
export function drawPastaLayout(stage: Stage, dish: Dish): Setting {
  const filling = selectFilling(dish.pieces)
  const sauce = createBlend(dish.blended)
  drawBowlOrPlate(stage)
  const pastas = selectRoles(filling, 'noodle', 'starch')
  if (sauce.grams > 90 && /bolognese|rag[uù]|meat/.test(dish.title)) {
    const sauceOutline = createEllipse(140)
    const { canvas } = stage
    for (const pasta of pastas) drawMixture(canvas, [pasta], createEllipse(FOOD_RADIUS - 12))
    canvas.place(
      createLiquid(
        { outline: sauceOutline, color: sauce.color, consistency: 'sauce', heapHeight: 22 },
        canvas.random,
      ),
      { depicts: sauce.components },
    )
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
    const pool = createLiquid(
      { outline, color: sauce.color, consistency: 'sauce', heapHeight: 6 },
      stage.canvas.random,
    )
    stage.canvas.place(pool, { depicts: sauce.components })
  }
  drawTossedHeap(stage.canvas, dish, filling)
  return { utensil: chooseUtensil(dish) }
}
