import { type Dish, selectFilling } from '../dish/Dish.js'
import type { DrawingContext, TableSetting } from '../scene/serveware.js'
import { drawBowlOrPlate, drawTossedHeap } from './parts/tossedHeap.js'

export function drawSaladLayout(context: DrawingContext, dish: Dish): TableSetting {
  drawBowlOrPlate(context)
  drawTossedHeap(context.canvas, dish, selectFilling(dish.pieces), 2.2)
  return { utensil: 'fork' }
}
