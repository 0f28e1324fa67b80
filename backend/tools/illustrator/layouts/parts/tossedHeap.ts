import { createBlend } from '../../dish/blends.js'
import { type Component, type Dish, selectRoles } from '../../dish/Dish.js'
import { createEllipse } from '../../math/regions.js'
import type { Canvas } from '../../scene/Canvas.js'
import { drawCitrus, drawGarnish } from '../../scene/garnish.js'
import { drawMixture, fitDisc } from '../../scene/mixture.js'
import { drawBowl, type DrawingContext, drawPlate, FOOD_RADIUS } from '../../scene/serveware.js'
import type { Utensil } from '../../shapes/tableware.js'

/** Draws a tossed heap that fills a round vessel, with its garnish. */
export function drawTossedHeap(
  canvas: Canvas,
  dish: Dish,
  components: readonly Component[],
  coverage?: number,
): void {
  const outline = fitDisc(components, FOOD_RADIUS)
  const clippedCanvas = canvas.clipTo(createEllipse(FOOD_RADIUS + 24))
  const occupied = drawMixture(clippedCanvas, components, outline, {
    sauce: createBlend(dish.blended),
    coverage,
    scale: selectRoles(components, 'grain').length > 0 ? 0.92 : 1.06,
  })
  drawGarnish(canvas, dish, createEllipse(outline.extentX * 0.84), 1.06, occupied)
  drawCitrus(canvas.rotateRandomly().moveTo({ y: 196 }), dish)
}

export function chooseUtensil({ method }: Dish): Utensil {
  return /soy sauce|tamari|miso|fish sauce|gochujang/.test(method) ? 'chopsticks' : 'fork'
}

export function drawBowlOrPlate(context: DrawingContext): void {
  if (context.canvas.random.getBoolean(0.65)) drawBowl(context)
  else drawPlate(context)
}
