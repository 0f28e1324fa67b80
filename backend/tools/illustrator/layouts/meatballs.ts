import { createBlend } from '../dish/blends.js'
import {
  type Dish,
  divideComponents,
  omitComponents,
  selectFilling,
  selectRoles,
  sumGrams,
} from '../dish/Dish.js'
import { createEllipse, getPolarPoint, type Point } from '../math/regions.js'
import { TAU } from '../math/scalar.js'
import type { Canvas } from '../scene/Canvas.js'
import { drawGarnish } from '../scene/garnish.js'
import {
  drawBowl,
  drawLiquidFill,
  drawPlate,
  drawSkillet,
  FOOD_RADIUS,
  type Setting,
  type Stage,
} from '../scene/serveware.js'
import { drawSidesBehind } from '../scene/sides.js'
import { drawStarchHeap } from '../scene/starch.js'
import { createBake } from '../shapes/bakes.js'
import { applyFinish } from '../shapes/finishes.js'
import { drawRemainingGarnish, listSides, splitMixture } from './parts/shapedMixture.js'
import { drawSimmeredPieces } from './parts/simmeredPieces.js'

const MIN_SAUCE_GRAMS = 50

export function drawMeatballsLayout(stage: Stage, dish: Dish): Setting {
  const { mixture, sauce, accompaniments } = splitMixture(dish)
  const isSimmered = sumGrams(selectRoles(sauce.components, 'liquid')) >= MIN_SAUCE_GRAMS
  const isSteamed = /dumpling|steamed|momo|idli|gnocchi|gnudi/.test(dish.title)
  const drawBalls = (canvas: Canvas, positions: readonly Point[], sinkRatio: number) => {
    for (const position of positions) {
      const options = {
        ...mixture,
        outline: createEllipse(50, 47),
        thickness: 40,
        bevel: 46,
        roughness: isSteamed ? 0.2 : 0.7,
        browning: isSteamed ? 0.1 : 1,
        gloss: 0.6,
      }
      const ball = createBake({ ...options, heatSource: 'griddle' }, canvas.random)
      const coating = isSimmered ? { color: sauce.color, amount: 0.16 } : undefined
      canvas.place(applyFinish(ball, { coating }, canvas.random), {
        x: position.x + canvas.random.getJitter(9),
        y: position.y + canvas.random.getJitter(9),
        sinkRatio,
        depicts: mixture.components,
      })
    }
  }
  const createCluster = (radius: number, count: number) => [
    { x: 0, y: 0 },
    ...Array.from({ length: count }, (_, index) => getPolarPoint((index * TAU) / count, radius)),
  ]

  if (!isSimmered) {
    const sides = listSides(dish, accompaniments, sauce)
    drawPlate(stage)
    const canvas = drawSidesBehind(stage, sides, 84)
    drawBalls(
      canvas,
      sides.length > 0
        ? createCluster(104, 6).map(({ x, y }) => ({ x: x * 1.2, y: y * 0.85 }))
        : createCluster(112, 6),
      0,
    )
    drawRemainingGarnish(canvas, dish)
    return { utensil: 'fork' }
  }

  const heaps = selectRoles(accompaniments, 'grain', 'noodle')
  const seasonedSauce = createBlend([
    ...sauce.components,
    ...divideComponents(selectRoles(dish.blended, 'seasoning'), 2),
  ])
  if (heaps.length > 0) drawBowl(stage)
  else drawSkillet(stage)
  const canvas = drawLiquidFill(stage.canvas, seasonedSauce, 'sauce').rotateRandomly()
  drawSimmeredPieces(
    canvas,
    selectFilling(omitComponents(accompaniments, heaps)),
    seasonedSauce,
    createEllipse(FOOD_RADIUS),
    0.6,
  )
  for (const heap of heaps) drawStarchHeap(canvas.moveTo({ y: -145 }), heap, heap.area * 1.15, 1.65)
  const ballCanvas = canvas.moveTo({ y: heaps.length > 0 ? 66 : 0 })
  drawBalls(ballCanvas, heaps.length > 0 ? createCluster(114, 5) : createCluster(152, 7), 0.12)
  drawGarnish(ballCanvas, dish, createEllipse(190, 150))
  return heaps.length > 0 ? { utensil: 'fork' } : {}
}
