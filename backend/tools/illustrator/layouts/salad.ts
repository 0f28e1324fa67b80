import { type Dish, selectFilling } from '../dish/Dish.js'
import type { Setting, Stage } from '../scene/serveware.js'
import { drawBowlOrPlate, drawTossedHeap } from './parts/tossedHeap.js'

export function drawSaladLayout(stage: Stage, dish: Dish): Setting {
  drawBowlOrPlate(stage)
  drawTossedHeap(stage.canvas, dish, selectFilling(dish.pieces), 2.2)
  return { utensil: 'fork' }
}
