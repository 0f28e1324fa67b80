import type { Dish } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawCitrus } from '../scene/garnish.js'
import { drawPlateOrBoard, type Setting, type Stage } from '../scene/serveware.js'
import { createFlatbread, createRoll, ROLL_LENGTH, ROLL_RADIUS } from '../shapes/breads.js'
import { drawLoad, findBreadBase } from './parts/breadBase.js'

const CUT_FACE = createEllipse(58, ROLL_RADIUS - 1)
const CUT_FACE_X = ROLL_LENGTH - 50

/** Two halves of a wrap, cut on the slant so that the filling shows from above. */
export function drawWrapLayout(stage: Stage, dish: Dish): Setting {
  const base = findBreadBase(dish)
  const setting = drawPlateOrBoard(stage)
  const plateCanvas = stage.canvas.moveTo({
    angle: stage.canvas.random.pickItem([-0.6, -2.4, 0.5, -1]),
  })
  for (const side of [-1, 1]) {
    const canvas = plateCanvas.moveTo({
      x: side * 22 - 12,
      y: side * 98,
      angle: side * 0.08,
      scale: 1.27,
    })
    canvas.place(createRoll(base.palette, canvas.random), {
      elevation: 22,
      depicts: base.components,
    })
    const faceCanvas = canvas.moveTo({ x: CUT_FACE_X - 6 })
    faceCanvas.place(createFlatbread(base.palette, CUT_FACE, 8, canvas.random), { elevation: 74 })
    drawLoad(faceCanvas, base, createEllipse(CUT_FACE.extentX - 4, CUT_FACE.extentY - 8), 2, 0.56)
  }
  drawCitrus(plateCanvas.moveTo({ x: -205, y: 60, angle: 1.4 }), dish)
  return setting
}
