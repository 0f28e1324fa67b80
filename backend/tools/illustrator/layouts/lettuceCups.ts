import { createBlend } from '../dish/blends.js'
import { type Dish, findHeaviest, omitComponents } from '../dish/Dish.js'
import { createEllipse, getPolarPoint } from '../math/regions.js'
import { TAU } from '../math/scalar.js'
import { drawCitrus } from '../scene/garnish.js'
import { type DrawingContext, drawPlateOrBoard, type TableSetting } from '../scene/serveware.js'
import { createLeaf } from '../shapes/leaves.js'
import type { Palette } from '../shapes/palette.js'
import { type BreadBase, drawBreadFilling } from './parts/breadBase.js'

const DEFAULT_CUP: Palette = { color: 0x64ac30, accent: 0xc8e474, skin: 0x64ac30 }
const CUP_COUNT = 3

export function drawLettuceCupsLayout(context: DrawingContext, dish: Dish): TableSetting {
  const cup =
    findHeaviest(dish.pieces.filter(({ name }) => /lettuce|chicory|leaf$/.test(name))) ??
    findHeaviest(dish.pieces.filter(({ name }) => /cabbage|greens|chard/.test(name)))
  const palette = cup?.role === 'leaf' || cup?.name.includes('chicory') ? cup.palette : DEFAULT_CUP
  const base: BreadBase = {
    components: cup ? [cup] : [],
    form: 'ruffledLeaf',
    palette,
    unitCount: CUP_COUNT,
    spread: createBlend(dish.blended),
    topping: { ...dish, pieces: omitComponents(dish.pieces, [cup]) },
  }

  const setting = drawPlateOrBoard(context)
  const plateCanvas = context.canvas.rotateRandomly()
  for (let index = 0; index < CUP_COUNT; index++) {
    const angle = (index * TAU) / CUP_COUNT
    const canvas = plateCanvas.moveTo({ ...getPolarPoint(angle, 132), angle: angle + 1.25 })
    const leaf = createLeaf({ ...palette, length: 172, width: 104, ruffle: 0.06 }, canvas.random)
    canvas.place(leaf, { depicts: base.components })
    drawBreadFilling(canvas.moveTo({ x: -4 }), base, createEllipse(104, 66), CUP_COUNT, 0.68)
  }
  drawCitrus(plateCanvas, dish)
  return setting
}
