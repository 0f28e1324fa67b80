import type { Dish } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { clamp, smoothStep } from '../math/scalar.js'
import type { Transform } from '../scene/Canvas.js'
import { drawCitrus } from '../scene/garnish.js'
import { drawPlateOrBoard, type Setting, type Stage } from '../scene/serveware.js'
import { createFlatbread } from '../shapes/breads.js'
import { addRelief } from '../shapes/ovoids.js'
import { drawLoad, findBreadBase } from './breadBase.js'

const TORTILLA_RADIUS = 136
const FLAP_START = 62

const TACO_TRANSFORMS: Readonly<Record<number, readonly Partial<Transform>[]>> = {
  1: [{ scale: 1.6 }],
  2: [
    { x: -26, y: -104, scale: 1.18 },
    { x: 26, y: 104, scale: 1.18 },
  ],
  3: [{ y: -146, scale: 0.95 }, { scale: 1.08 }, { y: 146, scale: 0.95 }],
}

export function drawTacosLayout(stage: Stage, dish: Dish): Setting {
  const base = findBreadBase(dish)
  const count = clamp(Math.round(base.unitCount), 1, 3)
  // The sides of a taco curl upwards, so from above it is narrower than it is long.
  const tortilla = createEllipse(TORTILLA_RADIUS * 1.15, TORTILLA_RADIUS * 0.74)

  const setting = drawPlateOrBoard(stage)
  const plateCanvas = stage.canvas.moveTo({
    angle: stage.canvas.random.pickItem([-1.1, 1.15, -0.6]),
  })
  for (const transform of TACO_TRANSFORMS[count] ?? []) {
    const canvas = plateCanvas.moveTo(transform)
    const shape = createFlatbread(base.palette, tortilla, 4, canvas.random)
    canvas.place(
      addRelief(shape, (_x, y) => smoothStep(FLAP_START - 30, tortilla.extentY, Math.abs(y)) * 26),
      { depicts: base.components },
    )
    drawLoad(
      canvas,
      base,
      createEllipse(tortilla.extentX - 10, FLAP_START + 6),
      count,
      count === 1 ? 0.55 : 0.66,
    )
  }
  drawCitrus(plateCanvas.moveTo({ x: 212, y: -60, angle: -1.8 }), dish)
  return setting
}
