import { createBlend } from '../dish/blends.js'
import { type Dish, omitComponents } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawCitrus } from '../scene/garnish.js'
import { type DrawingContext, drawPlateOrBoard, type TableSetting } from '../scene/serveware.js'
import { createFlatbread, createRoll, ROLL_LENGTH, ROLL_RADIUS } from '../shapes/breads.js'
import { type BreadBase, drawBreadFilling, findBreadBase } from './parts/breadBase.js'

/** Small rolls whose wrapper is a leaf, a slice of vegetable or ham, or pastry. */
export const ROLLS_PATTERN =
  /\brolls\b|roll-ups|dolma|sarma|involtini|go[lł][aą]bki|stuffed cabbage/

const CUT_FACE = createEllipse(58, ROLL_RADIUS - 1)
const CUT_FACE_X = ROLL_LENGTH - 56

const WRAP_TRANSFORMS = [-1, 1].map((side) => ({
  x: side * 22 - 12,
  y: side * 98,
  angle: side * 0.08,
  scale: 1.27,
}))
const SMALL_ROLL_TRANSFORMS = [-1.5, -0.5, 0.5, 1.5].map((row) => ({
  x: row * 8,
  y: row * 112,
  angle: row * 0.06,
  scale: Math.abs(row) > 1 ? 0.8 : 0.9,
}))

function findWrapper(dish: Dish): BreadBase {
  const base = findBreadBase(dish)
  const wrapper = dish.firstComponent
  const hasBread = base.components.some(({ role }) => role === 'bread' || role === 'flour')
  if (hasBread || !['leaf', 'vegetable', 'protein'].includes(wrapper.role)) return base
  const { color, accent, skin } = wrapper.palette
  return {
    ...base,
    components: [wrapper],
    palette: {
      color: wrapper.role === 'leaf' ? accent : color,
      accent: wrapper.role === 'leaf' ? color : accent,
      skin,
    },
    spread: createBlend(omitComponents(dish.blended, [wrapper])),
    topping: { ...dish, pieces: omitComponents(dish.pieces, [wrapper]) },
  }
}

/** Two halves of a wrap or four small rolls, cut on the slant so that the filling shows. */
export function drawWrapLayout(context: DrawingContext, dish: Dish): TableSetting {
  const base = findWrapper(dish)
  const transforms = ROLLS_PATTERN.test(dish.title) ? SMALL_ROLL_TRANSFORMS : WRAP_TRANSFORMS
  const setting = drawPlateOrBoard(context)
  const plateCanvas = context.canvas.moveTo({
    angle: context.canvas.random.pickItem([-0.6, -2.4, 0.5, -1]),
  })
  for (const transform of transforms) {
    const canvas = plateCanvas.moveTo(transform)
    canvas.place(createRoll(base.palette, canvas.random), {
      elevation: 22,
      depicts: base.components,
    })
    const faceCanvas = canvas.moveTo({ x: CUT_FACE_X })
    faceCanvas.place(createFlatbread(base.palette, CUT_FACE, 8, canvas.random), {
      elevation: 10 + 50 * transform.scale,
    })
    drawBreadFilling(
      faceCanvas,
      base,
      createEllipse(CUT_FACE.extentX - 4, CUT_FACE.extentY - 8),
      transforms.length,
      0.56,
    )
  }
  drawCitrus(plateCanvas.moveTo({ x: -205, y: 60, angle: 1.4 }), dish)
  return setting
}
