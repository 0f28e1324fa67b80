import type { Dish } from '../dish/Dish.js'
import { createBox, createEllipse, getPolarPoint, type Point } from '../math/regions.js'
import { clamp, TAU } from '../math/scalar.js'
import { drawCitrus } from '../scene/garnish.js'
import { type DrawingContext, drawPlateOrBoard, type TableSetting } from '../scene/serveware.js'
import { BREAD_SLICE_OUTLINE, createBreadSlice, createCracker } from '../shapes/breads.js'
import { drawBreadFilling, findBreadBase } from './parts/breadBase.js'

const ROW_POSITIONS: Readonly<Record<number, readonly Point[]>> = {
  1: [{ x: 0, y: 0 }],
  2: [
    { x: -14, y: -108 },
    { x: 14, y: 108 },
  ],
  3: [0, 1, 2].map((index) => getPolarPoint((index * TAU) / 3 + 0.5, 142)),
}

/** As many slices or crackers as a serving has. */
export function drawToastLayout(context: DrawingContext, dish: Dish): TableSetting {
  const base = findBreadBase(dish)
  const count = clamp(Math.round(base.unitCount), 1, 3)
  const isRound = base.form === 'roundCracker' || base.form === 'flatbread'
  const outline = isRound ? createEllipse(count === 1 ? 150 : 108) : BREAD_SLICE_OUTLINE
  const scale = count === 1 ? 1.3 : count === 3 && !isRound ? 0.74 : 1.04

  const setting = drawPlateOrBoard(context)
  const plateCanvas = context.canvas.moveTo({
    angle: context.canvas.random.pickItem([-0.45, 0.35, -0.9]),
  })
  for (const position of ROW_POSITIONS[count] ?? []) {
    const canvas = plateCanvas.moveTo({
      ...position,
      scale,
      angle: plateCanvas.random.getJitter(0.08),
    })
    const bread =
      base.form === 'breadSlice'
        ? createBreadSlice(base.palette, canvas.random)
        : createCracker(base.palette, isRound ? outline : createBox(168, 96, 10), canvas.random)
    canvas.place(bread, { depicts: base.components })
    drawBreadFilling(
      canvas,
      base,
      createEllipse(outline.extentX - 14, outline.extentY - 16),
      count,
      count === 3 ? 0.9 : 0.8,
    )
  }
  drawCitrus(plateCanvas.moveTo(count === 1 ? { y: 195 } : { x: 205, y: -30, angle: -1.6 }), dish)
  return setting
}
