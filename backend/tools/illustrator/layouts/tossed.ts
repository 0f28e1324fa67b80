import { createBlend } from '../dish/blends.js'
import { type Component, type Dish, selectFilling } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import type { Canvas } from '../scene/Canvas.js'
import { drawCitrus, drawGarnish } from '../scene/garnish.js'
import { drawMixture, fitDisc } from '../scene/mixture.js'
import {
  drawBowl,
  drawCasserole,
  drawPlate,
  FOOD_RADIUS,
  type Setting,
  type Stage,
} from '../scene/serveware.js'
import { createLiquid } from '../shapes/liquids.js'
import type { Utensil } from '../shapes/tableware.js'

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
    scale: 1.06,
  })
  drawGarnish(canvas, dish, createEllipse(outline.extentX * 0.84), 1.06, occupied)
  drawCitrus(canvas.rotateRandomly().moveTo({ y: 196 }), dish)
}

export function chooseUtensil({ method }: Dish): Utensil {
  return /soy sauce|tamari|miso|fish sauce|gochujang/.test(method) ? 'chopsticks' : 'fork'
}

function drawBowlOrPlate(stage: Stage): void {
  if (stage.canvas.random.getBoolean(0.65)) drawBowl(stage)
  else drawPlate(stage)
}

export function drawSaladLayout(stage: Stage, dish: Dish): Setting {
  drawBowlOrPlate(stage)
  drawTossedHeap(stage.canvas, dish, selectFilling(dish.pieces), 2.2)
  return { utensil: 'fork' }
}

export function drawPilafLayout(stage: Stage, dish: Dish): Setting {
  const isInPan =
    /paella|jambalaya|biryani|arroz/.test(dish.title) || stage.canvas.random.getBoolean(0.2)
  if (isInPan) drawCasserole(stage)
  else drawBowlOrPlate(stage)
  drawTossedHeap(stage.canvas, dish, selectFilling(dish.pieces))
  return isInPan ? {} : { utensil: 'fork' }
}

/** Long or short pasta. A thick sauce also shows as a pool under the pieces. */
export function drawPastaLayout(stage: Stage, dish: Dish): Setting {
  const filling = selectFilling(dish.pieces)
  const sauce = createBlend(dish.blended)
  drawBowlOrPlate(stage)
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
