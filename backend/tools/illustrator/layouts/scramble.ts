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
import { drawPlate, drawSkillet, type Setting, type Stage } from '../scene/serveware.js'
import { drawSidesBehind, groupSides } from '../scene/sides.js'
import { drawTossedHeap } from './parts/tossedHeap.js'

/** Scrambled egg or tofu, or a hash. Bread and salad vegetables go beside it. */
export function drawScrambleLayout(stage: Stage, dish: Dish): Setting {
  const mashed = selectRoles(dish.blended, 'protein', 'egg', 'flour', 'starch', 'pulse')
  const curdPalette = createPalette(createBlend(dish.blended).color)
  const curds = mashed.map((component): Component => ({
    ...component,
    role: 'protein',
    form: 'curd',
    palette: curdPalette,
  }))
  const filling = [...curds, ...selectFilling(dish.pieces)]
  const beside = [
    ...selectRoles(dish.pieces, 'bread', 'grain'),
    ...filling.filter(({ isCooked }) => !isCooked),
  ]

  if (beside.length === 0) {
    const isInPan = stage.canvas.random.getBoolean()
    if (isInPan) drawSkillet(stage)
    else drawPlate(stage)
    drawTossedHeap(stage.canvas, dish, filling)
    return isInPan ? {} : { utensil: 'fork' }
  }

  drawPlate(stage)
  const canvas = drawSidesBehind(stage, groupSides(beside), 58)
  drawMixture(canvas, omitComponents(filling, beside), createEllipse(205, 150), {
    sauce: createBlend(dish.blended),
    coverage: 2.1,
  })
  drawGarnish(canvas, dish, createEllipse(165, 120))
  return { utensil: 'fork' }
}
