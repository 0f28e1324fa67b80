import { type Blend, createBlend } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  divideComponents,
  omitComponents,
  omitRoles,
  selectFilling,
  selectRoles,
  sumGrams,
} from '../dish/Dish.js'
import { createEllipse, type Outline } from '../math/regions.js'
import type { Canvas } from '../scene/Canvas.js'
import { drawCitrus, drawDrizzle, drawGarnish } from '../scene/garnish.js'
import { drawMixture, fitBatches } from '../scene/mixture.js'
import { createBatch, scatterBatches } from '../scene/scatter.js'
import {
  drawBowl,
  drawCasserole,
  drawLiquidFill,
  FOOD_RADIUS,
  LIQUID_ELEVATION,
  type Setting,
  type Stage,
} from '../scene/serveware.js'
import { createBlendSides, useWholeForm } from '../scene/sides.js'
import { drawNoodleNest, drawStarchHeap } from '../scene/starch.js'

const LIQUID_SURFACE = LIQUID_ELEVATION + 9
const MIN_PUREE_GRAMS = 70
/** With less liquid than this in a serving, a stew is drawn as a dry curry. */
const MIN_SAUCE_GRAMS = 25

/** Draws one layer of pieces half submerged and a second that rests on it. */
export function drawSimmeredPieces(
  canvas: Canvas,
  components: readonly Component[],
  sauce: Blend,
  outline: Outline,
  coverage: number,
): void {
  const submerged = omitRoles(components, 'protein', 'egg', 'noodle', 'grain')
  scatterBatches(canvas, fitBatches(submerged, outline.area * coverage * 0.55), outline, {
    sauce,
    elevation: LIQUID_SURFACE,
    sinkRatio: 0.5,
  })
  for (const grain of selectRoles(components, 'grain')) {
    scatterBatches(canvas, [createBatch(grain)], outline, { sauce, sinkRatio: 0.25 })
  }
  for (const noodle of selectRoles(components, 'noodle'))
    drawNoodleNest(canvas, noodle, noodle.area * 1.8)
  const heapOutline = createEllipse(outline.extentX * 0.9, outline.extentY * 0.9)
  const lightSauce = { ...sauce, components: divideComponents(sauce.components, 3) }
  const proteins = selectRoles(components, 'protein').map((protein) =>
    ['thigh', 'drumstick'].includes(protein.wholeForm) ? useWholeForm(protein) : protein,
  )
  scatterBatches(canvas, fitBatches(submerged, outline.area * coverage * 0.5), heapOutline, {
    sauce: lightSauce,
    sinkRatio: 0.15,
  })
  scatterBatches(
    canvas,
    fitBatches(proteins, outline.area * Math.min(0.36, coverage * 0.45), 1.1),
    heapOutline,
    { sauce: lightSauce, sinkRatio: 0.12, scale: 1.1 },
  )
  scatterBatches(
    canvas,
    selectRoles(components, 'egg').map((egg) => createBatch(egg)),
    createEllipse(outline.extentY * 0.75),
  )
}

export function drawSoupLayout(stage: Stage, dish: Dish): Setting {
  const filling = selectFilling(dish.pieces)
  const liquid = createBlend(dish.blended, filling)
  const isPuree =
    sumGrams(omitRoles(dish.blended, 'liquid', 'seasoning', 'citrus')) >= MIN_PUREE_GRAMS
  const hasFewPieces = sumGrams(filling) < 110

  drawBowl(stage)
  const canvas = drawLiquidFill(stage.canvas, liquid, isPuree ? 'smooth' : 'broth').rotateRandomly()
  if (isPuree && hasFewPieces) {
    const creams = selectRoles(dish.pieces, 'cream')
    const oils = dish.blended.filter(({ name }) => name.endsWith(' oil'))
    const drizzle = creams.length > 0 ? creams : oils
    if (drizzle.length > 0) drawDrizzle(canvas, createBlend(drizzle), createEllipse(205), 'spiral')
    const topCanvas = canvas.moveTo({ x: 45 })
    drawMixture(topCanvas, filling, createEllipse(105, 135), { coverage: 0.9, scale: 0.9 })
    drawGarnish(
      topCanvas,
      { ...dish, pieces: omitComponents(dish.pieces, creams) },
      createEllipse(130, 165),
      1.15,
    )
  } else {
    drawSimmeredPieces(
      canvas,
      filling,
      liquid,
      createEllipse(FOOD_RADIUS - 6),
      isPuree ? 0.55 : 0.8,
    )
    drawGarnish(canvas, dish, createEllipse(175))
  }
  return { utensil: selectRoles(filling, 'noodle').length > 0 ? 'chopsticks' : 'spoon' }
}

export function drawStewLayout(stage: Stage, dish: Dish): Setting {
  const { random } = stage.canvas
  const heaps = selectRoles(dish.pieces, 'grain', 'noodle')
  const mash = createBlend(
    dish.blended.filter(({ role, grams }) => (role === 'starch' || role === 'flour') && grams > 25),
  )
  const filling = omitComponents(selectFilling(dish.pieces), heaps)
  const sauce = createBlend(omitComponents(dish.blended, mash.components), filling)
  const hasSide = heaps.length > 0 || mash.grams > 0
  const isInPot = !hasSide && random.getBoolean(0.4)

  if (isInPot) drawCasserole(stage)
  else drawBowl(stage)
  const canvas = drawLiquidFill(stage.canvas, sauce, 'sauce').rotateRandomly()
  drawSimmeredPieces(
    canvas,
    filling,
    sauce,
    createEllipse(FOOD_RADIUS - 4),
    sauce.grams < MIN_SAUCE_GRAMS ? 1.7 : 1.05,
  )
  const sideStage = { ...stage, canvas: canvas.moveTo({ y: -150 }) }
  for (const heap of heaps) drawStarchHeap(sideStage.canvas, heap, heap.area * 1.15, 1.65)
  for (const side of createBlendSides(mash)) side.draw(sideStage, createEllipse(140, 95))
  drawGarnish(canvas.moveTo({ y: hasSide ? 62 : 0 }), dish, createEllipse(185, hasSide ? 135 : 185))
  if (hasSide) drawCitrus(canvas.moveTo({ x: 170, y: -95, angle: -2 }), dish)
  return isInPot ? {} : { utensil: 'spoon' }
}
