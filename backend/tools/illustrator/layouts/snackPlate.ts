import { createBlend } from '../dish/blends.js'
import { type Dish, omitRoles, selectRoles, STARCH_ROLES, sumArea } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import { drawPlateOrBoard, type Setting, type Stage } from '../scene/serveware.js'
import { createBlendSides, createSingleSide, drawSides, FULL_RING } from '../scene/sides.js'

const MIN_HEAP_GRAMS = 8
const MIN_CENTERED_SIDE_COUNT = 5
/** A snack is small, so its heaps are enlarged to fill the plate. Starch keeps its size. */
const MIN_TOTAL_AREA = 130000

export function drawSnackPlateLayout(stage: Stage, dish: Dish): Setting {
  const heaps = omitRoles(dish.pieces, 'herb', 'citrus', 'cream').filter(
    ({ grams, form }) => grams >= MIN_HEAP_GRAMS && form !== 'smallRing' && form !== 'fineDice',
  )
  const factor = Math.max(1, MIN_TOTAL_AREA / sumArea(heaps))
  const sauce = createBlend([...dish.blended, ...selectRoles(dish.pieces, 'cream')])
  const sauceSides = createBlendSides(sauce)
  const coating = sauceSides.length > 0 ? undefined : sauce
  const enlarged = heaps.map((heap) =>
    STARCH_ROLES.includes(heap.role) ? heap : { ...heap, area: heap.area * factor },
  )

  const setting = drawPlateOrBoard(stage)
  const canvas = stage.canvas.rotateRandomly()
  if (enlarged.length === 1 && sauceSides.length === 0) {
    drawMixture(canvas, enlarged, createEllipse(205), {
      sauce: coating,
      coverage: 1.4,
      scale: 1.25,
    })
  } else {
    const sides = [...enlarged.map((heap) => createSingleSide(heap, coating)), ...sauceSides]
    const centerSide =
      sides.length >= MIN_CENTERED_SIDE_COUNT
        ? sides.toSorted((first, second) => first.area - second.area)[0]
        : undefined
    const radius = centerSide ? 140 : 56 + sides.length * 15
    const ringStage = { ...stage, canvas: canvas.moveTo({ scale: sides.length > 2 ? 1.15 : 1.3 }) }
    drawSides(
      ringStage,
      sides.filter((side) => side !== centerSide),
      { ...FULL_RING, radiusX: radius, radiusY: radius, halfWidth: centerSide ? 80 : 100 },
    )
    centerSide?.draw(ringStage, createEllipse(70))
  }
  drawGarnish(
    canvas,
    { ...dish, pieces: stage.canvas.selectUndrawn(dish.pieces) },
    createEllipse(170),
  )
  return setting
}
