import { type Batter, type Blend, createBlend } from '../dish/blends.js'
import {
  type Dish,
  divideComponents,
  omitComponents,
  selectFilling,
  selectRoles,
  sumGrams,
} from '../dish/Dish.js'
import type { Random } from '../math/Random.js'
import { createEllipse, listRingPositions, type Point } from '../math/regions.js'
import type { Shape } from '../render/Placement.js'
import type { Canvas } from '../scene/Canvas.js'
import { drawGarnish } from '../scene/garnish.js'
import {
  drawBowl,
  type DrawingContext,
  drawLiquidFill,
  drawPlate,
  drawSkillet,
  FOOD_RADIUS,
  type TableSetting,
} from '../scene/serveware.js'
import { drawSidesBehind } from '../scene/sides.js'
import { drawStarchHeap } from '../scene/starch.js'
import { createBake } from '../shapes/bakes.js'
import { applyFinish } from '../shapes/finishes.js'
import { createDumpling } from '../shapes/pasta.js'
import { drawRemainingGarnish, listMixtureSides, splitMixture } from './parts/shapedMixture.js'
import { drawSimmeredPieces } from './parts/simmeredPieces.js'

const MIN_SAUCE_GRAMS = 50
const BALL_OUTLINE = createEllipse(52, 49)
const DUMPLING_PATTERN =
  /dumpling|momo|pierogi|gyoza|mandu|manti|potsticker|vareniki|pelmeni|wonton|samosa|empanada/
const STEAMED_PATTERN = /steamed|idli|gnocchi|gnudi/
const DUMPLING_DOUGH = 0xf0d8a8

function createBall(dish: Dish, mixture: Batter, random: Random): Shape {
  const hasWrapper = selectRoles(mixture.components, 'flour', 'bread').length > 0
  if (hasWrapper && DUMPLING_PATTERN.test(dish.title))
    return createDumpling(DUMPLING_DOUGH, !/steam/.test(dish.method), random)
  const surface = STEAMED_PATTERN.test(dish.title)
    ? { roughness: 0.2, browning: 0.1 }
    : { roughness: 0.7, browning: 1 }
  return createBake(
    {
      ...mixture,
      ...surface,
      outline: BALL_OUTLINE,
      thickness: 40,
      bevel: 46,
      gloss: 0.6,
      heatSource: 'griddle',
    },
    random,
  )
}

function drawBalls(
  canvas: Canvas,
  dish: Dish,
  mixture: Batter,
  ringPositions: readonly Point[],
  sauce?: Blend,
): void {
  const { random } = canvas
  const coating = sauce && { color: sauce.color, amount: 0.16 }
  for (const { x, y } of [...ringPositions, { x: 0, y: 0 }]) {
    canvas.place(applyFinish(createBall(dish, mixture, random), { coating }, random), {
      x: x + random.getJitter(9),
      y: y + random.getJitter(9),
      angle: 0.9 + random.getJitter(0.3),
      sinkRatio: sauce ? 0.12 : 0,
      depicts: mixture.components,
    })
  }
}

/** Balls or dumplings, either simmered in their sauce or on a plate with sides. */
export function drawMeatballsLayout(context: DrawingContext, dish: Dish): TableSetting {
  const { mixture, sauce, accompaniments } = splitMixture(dish)

  if (sumGrams(selectRoles(sauce.components, 'liquid')) < MIN_SAUCE_GRAMS) {
    drawPlate(context)
    const canvas = drawSidesBehind(context, listMixtureSides(dish, accompaniments, sauce), 78)
    drawBalls(
      canvas,
      dish,
      mixture,
      listRingPositions(6, 104).map(({ x, y }) => ({ x: x * 1.2, y: y * 0.85 })),
    )
    drawRemainingGarnish(canvas, dish)
    return { utensil: 'fork' }
  }

  const heaps = selectRoles(accompaniments, 'grain', 'noodle')
  const hasHeap = heaps.length > 0
  const seasonedSauce = createBlend([
    ...sauce.components,
    ...divideComponents(selectRoles(dish.blended, 'seasoning'), 2),
  ])
  if (hasHeap) drawBowl(context)
  else drawSkillet(context)
  const canvas = drawLiquidFill(context.canvas, seasonedSauce, 'sauce').rotateRandomly()
  drawSimmeredPieces(
    canvas,
    selectFilling(omitComponents(accompaniments, heaps)),
    seasonedSauce,
    createEllipse(FOOD_RADIUS),
    0.6,
  )
  for (const heap of heaps) drawStarchHeap(canvas.moveTo({ y: -145 }), heap, heap.area * 1.15, 1.65)
  const ballCanvas = canvas.moveTo({ y: hasHeap ? 66 : 0 })
  drawBalls(
    ballCanvas,
    dish,
    mixture,
    hasHeap ? listRingPositions(5, 114) : listRingPositions(7, 152),
    seasonedSauce,
  )
  drawGarnish(ballCanvas, dish, createEllipse(190, 150))
  return hasHeap ? { utensil: 'fork' } : {}
}
