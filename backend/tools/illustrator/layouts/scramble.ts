import { createBlend, createPalette } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  omitComponents,
  selectFilling,
  selectRoles,
} from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import {
  type DrawingContext,
  drawPlate,
  drawSkillet,
  type TableSetting,
} from '../scene/serveware.js'
import { drawSidesBehind, groupSides } from '../scene/sides.js'
import { drawTossedHeap } from './parts/tossedHeap.js'

/** Scrambled egg or tofu, or a hash. Bread and salad vegetables go beside it. */
export function drawScrambleLayout(context: DrawingContext, dish: Dish): TableSetting {
  const mashed = selectRoles(dish.blended, 'protein', 'egg', 'flour', 'starch', 'pulse')
  const curdPalette = createPalette(createBlend(dish.blended).color)
  const curds = mashed.map((component): Component => ({
    ...component,
    role: 'protein',
    form: 'curd',
    palette: curdPalette,
  }))
  const filling = [...curds, ...selectFilling(dish.pieces)]
  const sideComponents = [
    ...selectRoles(dish.pieces, 'bread', 'grain'),
    ...filling.filter(({ isCooked }) => !isCooked),
  ]

  if (sideComponents.length === 0) {
    const isInPan = context.canvas.random.getBoolean()
    if (isInPan) drawSkillet(context)
    else drawPlate(context)
    drawTossedHeap(context.canvas, dish, filling)
    return isInPan ? {} : { utensil: 'fork' }
  }

  drawPlate(context)
  const canvas = drawSidesBehind(context, groupSides(sideComponents), 58)
  drawMixture(canvas, omitComponents(filling, sideComponents), createEllipse(205, 150), {
    sauce: createBlend(dish.blended),
    coverage: 2.1,
  })
  drawGarnish(canvas, dish, createEllipse(165, 120))
  return { utensil: 'fork' }
}
