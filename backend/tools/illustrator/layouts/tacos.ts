import type { Dish } from '../dish/Dish.js'
import { createEllipse, getPolarPoint } from '../math/regions.js'
import { clamp, smoothStep, TAU } from '../math/scalar.js'
import type { Transform } from '../scene/Canvas.js'
import { drawCitrus } from '../scene/garnish.js'
import { type DrawingContext, drawPlateOrBoard, type TableSetting } from '../scene/serveware.js'
import { createFlatbread } from '../shapes/breads.js'
import { addRelief } from '../shapes/ovoids.js'
import { drawBreadFilling, findBreadBase } from './parts/breadBase.js'

const TORTILLA = createEllipse(150, 134)
const FILLING_OUTLINE = createEllipse(136, 84)
const CURL_HEIGHT = 30

const TACO_TRANSFORMS: Readonly<Record<number, readonly Partial<Transform>[]>> = {
  1: [{ scale: 1.6 }],
  2: [
    { x: -28, y: -108, scale: 1.1 },
    { x: 28, y: 108, scale: 1.1 },
  ],
  3: [0, 1, 2].map((index) => ({
    ...getPolarPoint((index * TAU) / 3, 132),
    angle: (index * TAU) / 3 + 1.4,
    scale: 0.94,
  })),
}

/** As many open tacos as a serving has, with their sides curling upwards. */
export function drawTacosLayout(context: DrawingContext, dish: Dish): TableSetting {
  const base = findBreadBase(dish)
  const count = clamp(Math.round(base.unitCount), 1, 3)
  const setting = drawPlateOrBoard(context)
  const plateCanvas = context.canvas.moveTo({
    angle: context.canvas.random.pickItem([-1.1, 1.15, -0.6]),
  })
  const canvases = (TACO_TRANSFORMS[count] ?? []).map((transform) => plateCanvas.moveTo(transform))
  for (const canvas of canvases) {
    const flatTortilla = createFlatbread(base.palette, TORTILLA, 4, canvas.random)
    const tortilla = addRelief(
      flatTortilla,
      (_x, y) => smoothStep(50, 170, Math.abs(y)) * CURL_HEIGHT,
    )
    canvas.place(tortilla, { depicts: base.components })
  }
  for (const canvas of canvases)
    drawBreadFilling(canvas, base, FILLING_OUTLINE, count, count === 1 ? 0.6 : 0.74)
  if (count === 2) drawCitrus(plateCanvas.moveTo({ x: 205, y: -70, angle: -1.8 }), dish)
  return setting
}
