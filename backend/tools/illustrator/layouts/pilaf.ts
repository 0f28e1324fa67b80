import { type Dish, selectFilling } from '../dish/Dish.js'
import { drawCasserole, type Setting, type Stage } from '../scene/serveware.js'
import { drawBowlOrPlate, drawTossedHeap } from './parts/tossedHeap.js'

export function drawPilafLayout(stage: Stage, dish: Dish): Setting {
  const isInPan =
    /paella|jambalaya|biryani|arroz/.test(dish.title) || stage.canvas.random.getBoolean(0.2)
  if (isInPan) drawCasserole(stage)
  else drawBowlOrPlate(stage)
  drawTossedHeap(stage.canvas, dish, selectFilling(dish.pieces))
  return isInPan ? {} : { utensil: 'fork' }
}
