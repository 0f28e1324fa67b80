import { type Dish, selectFilling } from '../dish/Dish.js'
import { drawCasserole, type DrawingContext, type TableSetting } from '../scene/serveware.js'
import { drawBowlOrPlate, drawTossedHeap } from './parts/tossedHeap.js'

export function drawPilafLayout(context: DrawingContext, dish: Dish): TableSetting {
  const isInPan =
    /paella|jambalaya|biryani|arroz/.test(dish.title) || context.canvas.random.getBoolean(0.2)
  if (isInPan) drawCasserole(context)
  else drawBowlOrPlate(context)
  drawTossedHeap(context.canvas, dish, selectFilling(dish.pieces))
  return isInPan ? {} : { utensil: 'fork' }
}
