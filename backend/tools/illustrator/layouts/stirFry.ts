import { createBlend } from '../dish/blends.js'
import { type Dish, omitComponents, selectFilling, selectRoles } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawCitrus, drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import {
  drawBowl,
  type DrawingContext,
  drawSkillet,
  FOOD_RADIUS,
  type TableSetting,
} from '../scene/serveware.js'
import { drawGrainHeap } from '../scene/starch.js'
import { chooseUtensil, drawTossedHeap } from './parts/tossedHeap.js'

/** In the pan, or on a plate beside its rice. */
export function drawStirFryLayout(context: DrawingContext, dish: Dish): TableSetting {
  const filling = selectFilling(dish.pieces)
  const grains = selectRoles(filling, 'grain')
  if (grains.length === 0) {
    const isInPan = context.canvas.random.getBoolean(0.6)
    if (isInPan) drawSkillet(context)
    else drawBowl(context)
    drawTossedHeap(context.canvas, dish, filling)
    return isInPan ? {} : { utensil: chooseUtensil(dish) }
  }

  drawBowl(context)
  const canvas = context.canvas.clipTo(createEllipse(FOOD_RADIUS + 20)).rotateRandomly()
  for (const grain of grains) drawGrainHeap(canvas.moveTo({ y: -132 }), grain, grain.area, 1.6)
  const heapCanvas = canvas.moveTo({ y: 72 })
  drawMixture(heapCanvas, omitComponents(filling, grains), createEllipse(228, 165), {
    sauce: createBlend(dish.blended),
    coverage: 2.1,
  })
  drawGarnish(heapCanvas, dish, createEllipse(190, 140))
  drawCitrus(canvas.moveTo({ x: 180, y: -85, angle: -2 }), dish)
  return { utensil: chooseUtensil(dish) }
}
