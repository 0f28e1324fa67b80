import { type FormName, getPieceForm } from '../appearance/pieceForms.js'
import { type Blend, createBlend } from '../dish/blends.js'
import { type Component, type Dish, selectRoles, STARCH_ROLES, sumArea } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import type { Canvas } from '../scene/Canvas.js'
import { drawDrizzle, drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import { drawFan } from '../scene/scatter.js'
import { type DrawingContext, drawPlateOrBoard, type TableSetting } from '../scene/serveware.js'
import {
  applyWholeForm,
  createBlendSides,
  createSingleSide,
  drawSides,
  FULL_RING,
} from '../scene/sides.js'
import { drawWrapLayout, ROLLS_PATTERN } from './wrap.js'

const MIN_HEAP_GRAMS = 8
const MIN_CENTERED_SIDE_COUNT = 5
/** A snack is small, so its heaps are enlarged to fill the plate. Starch keeps its size. */
const MIN_TOTAL_AREA = 130000
const SPRINKLED_FORMS: readonly FormName[] = ['smallRing', 'fineDice', 'aril', 'seed', 'kernel']

function isHeap({ role, grams, wholeForm }: Component): boolean {
  return (
    grams >= MIN_HEAP_GRAMS &&
    !SPRINKLED_FORMS.includes(wholeForm) &&
    !['herb', 'citrus', 'cream'].includes(role)
  )
}

/** One or two things, arranged over the whole plate with any sauce drizzled on them. */
function drawPlatter(canvas: Canvas, heaps: readonly Component[], sauce: Blend): void {
  const [first, second] = heaps.map(applyWholeForm)
  if (first && !second && getPieceForm(first.form).fan) {
    drawFan(canvas, first, 380, { scale: 1.7, sauce })
  } else {
    const pieces = heaps.map((heap) => ({
      ...heap,
      form: heap.role === 'topping' ? heap.wholeForm : heap.form,
      unitCount: heap.unitCount * 2,
    }))
    drawMixture(canvas, pieces, createEllipse(220), {
      sauce: sauce.grams < 12 ? sauce : undefined,
      coverage: 1.25,
      scale: 1.35,
    })
  }
  if (sauce.grams >= 12) drawDrizzle(canvas.moveTo({ scale: 1.5 }), sauce, createEllipse(125, 95))
}

function drawSeparateHeaps(
  context: DrawingContext,
  heaps: readonly Component[],
  sauce: Blend,
): void {
  const sauceSides = createBlendSides(sauce)
  const sides = [
    ...heaps.map((heap) => createSingleSide(heap, sauceSides.length > 0 ? undefined : sauce)),
    ...sauceSides,
  ]
  const centerSide =
    sides.length >= MIN_CENTERED_SIDE_COUNT
      ? sides.toSorted((first, second) => first.area - second.area)[0]
      : undefined
  const radius = centerSide ? 140 : 56 + sides.length * 15
  const ringContext = {
    ...context,
    canvas: context.canvas.moveTo({ scale: sides.length > 3 ? 1.15 : 1.3 }),
  }
  const ring = { ...FULL_RING, radiusX: radius, radiusY: radius, halfWidth: centerSide ? 80 : 92 }
  drawSides(
    ringContext,
    sides.filter((side) => side !== centerSide),
    ring,
  )
  centerSide?.draw(ringContext, createEllipse(70))
}

export function drawSnackPlateLayout(context: DrawingContext, dish: Dish): TableSetting {
  if (ROLLS_PATTERN.test(dish.title)) return drawWrapLayout(context, dish)
  const heaps = dish.pieces.filter(isHeap)
  const factor = Math.max(1, MIN_TOTAL_AREA / sumArea(heaps))
  const enlarged = heaps.map((heap) =>
    STARCH_ROLES.includes(heap.role) ? heap : { ...heap, area: heap.area * factor },
  )
  const sauce = createBlend([...dish.blended, ...selectRoles(dish.pieces, 'cream')])
  const isPlatter =
    heaps.length > 0 &&
    heaps.length <= 2 &&
    sauce.grams < 45 &&
    selectRoles(heaps, 'bread').length === 0

  const setting = drawPlateOrBoard(context)
  const canvas = context.canvas.rotateRandomly()
  if (isPlatter) drawPlatter(canvas, enlarged, sauce)
  else drawSeparateHeaps({ ...context, canvas }, enlarged, sauce)
  drawGarnish(
    canvas,
    { ...dish, pieces: canvas.selectUndrawn(dish.pieces) },
    createEllipse(175),
    1.2,
  )
  return setting
}
