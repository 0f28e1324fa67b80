import { type Blend, createBatter, createBlend } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  divideComponents,
  GARNISH_ROLES,
  omitComponents,
  omitRoles,
  selectFilling,
  selectRoles,
  sumGrams,
} from '../dish/Dish.js'
import { createEllipse, getPolarPoint, type Point } from '../math/regions.js'
import { TAU } from '../math/scalar.js'
import type { Canvas } from '../scene/Canvas.js'
import { drawCitrus, drawGarnish } from '../scene/garnish.js'
import { fitBatches } from '../scene/mixture.js'
import { scatterBatches } from '../scene/scatter.js'
import {
  drawBowl,
  drawLiquidFill,
  drawPlate,
  drawSkillet,
  FOOD_RADIUS,
  type Setting,
  type Stage,
} from '../scene/serveware.js'
import { createBlendSides, drawSidesBehind, groupSides, type Side } from '../scene/sides.js'
import { drawStarchHeap } from '../scene/starch.js'
import { createBake } from '../shapes/bakes.js'
import { applyFinish } from '../shapes/finishes.js'
import { drawSimmeredPieces } from './simmered.js'

const MIN_SAUCE_GRAMS = 50

/** Splits the blended ingredients into the mixture that is shaped and the sauce served with it. */
export function splitMixture(dish: Dish): {
  mixture: ReturnType<typeof createBatter>
  sauce: Blend
  accompaniments: Component[]
} {
  const sauceParts = dish.blended.filter(
    ({ role, grams }) => (role === 'liquid' || role === 'cream') && grams >= 15,
  )
  const mince = dish.pieces.filter(({ form }) => form === 'mince')
  const mixtureParts = [...omitComponents(dish.blended, sauceParts), ...mince]
  const hasBase = createBlend(mixtureParts).grams >= sumGrams(sauceParts) * 0.4
  const isSauceInMixture = !hasBase || dish.isSweet
  return {
    mixture: createBatter(isSauceInMixture ? [...mixtureParts, ...sauceParts] : mixtureParts),
    sauce: createBlend(isSauceInMixture ? [] : sauceParts),
    accompaniments: omitComponents(omitRoles(dish.pieces, ...GARNISH_ROLES), mince),
  }
}

function listSides(dish: Dish, accompaniments: readonly Component[], sauce: Blend): Side[] {
  const dip = createBlend([...sauce.components, ...selectRoles(dish.pieces, 'cream')])
  return [...groupSides(accompaniments), ...createBlendSides(dip)]
}

function drawRemainingGarnish(canvas: Canvas, dish: Dish): void {
  drawGarnish(
    canvas,
    { ...dish, pieces: canvas.selectUndrawn(dish.pieces) },
    createEllipse(170, 120),
  )
}

export function drawPattiesLayout(stage: Stage, dish: Dish): Setting {
  const { mixture, sauce, accompaniments } = splitMixture(dish)
  // Peas or sweetcorn named in the title of a fritter are inside it.
  const inclusions = accompaniments.filter(
    ({ form, isInTitle }) =>
      isInTitle &&
      ['pea', 'aril', 'shred', 'fishFlake', 'wiltedLeaf'].includes(form) &&
      !/slaw|salad|with .*pea/.test(dish.title),
  )
  const sides = listSides(dish, omitComponents(accompaniments, inclusions), sauce)
  const isBurger = /burger|steak/.test(dish.title)
  const radius = isBurger ? 104 : 84
  const positions = isBurger
    ? [
        { x: -88, y: 6 },
        { x: 88, y: 14 },
      ]
    : sides.length > 0
      ? [
          { x: -122, y: -4 },
          { x: 122, y: -4 },
          { x: 0, y: 58 },
        ]
      : [0, 1, 2, 3, 4].map((index) => getPolarPoint((index * TAU) / 5, 118))

  drawPlate(stage)
  const canvas = drawSidesBehind(stage, sides)
  for (const position of positions) {
    const options = {
      ...mixture,
      outline: createEllipse(radius, radius * 0.95),
      thickness: 24,
      bevel: 20,
      roughness: 0.9,
      browning: 0.95,
      gloss: 0.55,
    }
    canvas.place(createBake({ ...options, heatSource: 'griddle' }, canvas.random), {
      ...position,
      tilt: 0.05,
      depicts: mixture.components,
    })
    const batches = fitBatches(inclusions, radius * radius * 0.7, 0.75)
    scatterBatches(canvas.moveTo(position), batches, createEllipse(radius - 12), {
      sinkRatio: 0.4,
      scale: 0.75,
    })
  }
  drawRemainingGarnish(canvas, dish)
  drawCitrus(canvas.moveTo({ x: -125, y: 100, angle: 0.7 }), dish)
  return { utensil: 'fork' }
}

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
