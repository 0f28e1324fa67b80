import { type Blend, createBlend } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  findHeaviest,
  omitRoles,
  selectRoles,
  sumArea,
  sumGrams,
} from '../dish/Dish.js'
import { createEllipse, getPolarPoint, type Outline, type Region } from '../math/regions.js'
import { clamp, GOLDEN_ANGLE } from '../math/scalar.js'
import { createDrizzle, createDust, createLiquid } from '../shapes/liquids.js'
import type { Canvas } from './Canvas.js'
import { fitBatches } from './mixture.js'
import { type Batch, type Circle, createBatch, drawPiece, scatterBatches } from './scatter.js'

const MAX_TOPPING_COVERAGE = 0.16
const TOPPING_FILL_FACTOR = 1.7
const MAX_SEED_COUNT = 130
const AREA_PER_HERB_SPRIG = 17000
const CHOPPED_HERB_PER_SPRIG = 4
const AREA_PER_SPECK = 2400
/** Lighter amounts of a cream are drizzled. */
const MIN_DOLLOP_GRAMS = 14
const MIN_TOPPED_GRAMS = 8
const DUSTED_SPICES = [
  'ground cinnamon',
  'ground nutmeg',
  'cocoa powder',
  'paprika',
  'smoked paprika',
]

export function drawHerbs(
  canvas: Canvas,
  components: readonly Component[],
  region: Region,
  scale = 1,
): void {
  const herbs = selectRoles(components, 'herb')
  for (const herb of herbs) {
    const densityFactor = clamp(herb.grams / 4, 1, 2.4) / Math.sqrt(herbs.length)
    const count = Math.max(1, Math.round((region.area / AREA_PER_HERB_SPRIG) * densityFactor))
    const chopped: Component = { ...herb, form: 'speck' }
    scatterBatches(
      canvas,
      [{ component: chopped, count: count * CHOPPED_HERB_PER_SPRIG }],
      region,
      { scale: 1.2 },
    )
    scatterBatches(
      canvas,
      [{ component: herb, count: herb.form === 'snippet' ? count * 4 : count }],
      region,
      { scale },
    )
  }
}

export function drawToppings(
  canvas: Canvas,
  components: readonly Component[],
  region: Region,
  scale = 1,
  occupied: readonly Circle[] = [],
): void {
  const toppings = selectRoles(components, 'topping')
  const factor = Math.min(
    TOPPING_FILL_FACTOR,
    (region.area * MAX_TOPPING_COVERAGE) / sumArea(toppings),
  )
  const batches = toppings.map((topping) => {
    const { count } = createBatch(topping, topping.form === 'melt' ? 3 : factor, scale)
    return { component: topping, count: Math.min(count, MAX_SEED_COUNT) }
  })
  const isMelted = ({ component }: Batch) => component.form === 'melt'
  scatterBatches(canvas, batches.filter(isMelted), region, { scale }, occupied)
  scatterBatches(
    canvas,
    batches.filter((batch) => !isMelted(batch)),
    region,
    { scale },
    occupied,
  )
}

export function drawDollop(canvas: Canvas, cream: Blend, maxRadius: number): void {
  const radius = clamp(Math.sqrt(cream.grams) * 9.5, Math.min(30, maxRadius), maxRadius)
  const outline = createEllipse(radius * 1.15, radius)
  const shape = createLiquid(
    { outline, color: cream.color, consistency: 'whipped', heapHeight: 12 },
    canvas.random,
  )
  canvas.place(shape, { angle: canvas.random.getJitter(1), depicts: cream.components })
}

export function drawDrizzle(
  canvas: Canvas,
  sauce: Blend,
  outline: Outline,
  pattern: 'spiral' | 'zigzag' = 'zigzag',
): void {
  canvas.place(createDrizzle(sauce.color, outline, pattern, canvas.random), {
    depicts: sauce.components,
  })
}

export function drawCreams(
  canvas: Canvas,
  components: readonly Component[],
  outline: Outline,
): void {
  selectRoles(components, 'cream').forEach((cream, index) => {
    const blend = createBlend([cream])
    if (cream.grams < MIN_DOLLOP_GRAMS) return drawDrizzle(canvas, blend, outline)
    const position = getPolarPoint(
      index * GOLDEN_ANGLE,
      outline.extentY * (index === 0 ? 0.15 : 0.55),
    )
    drawDollop(canvas.moveTo(position), blend, Math.min(64, outline.extentY * 0.5))
  })
}

export function drawSpiceDust(canvas: Canvas, { blended }: Dish, outline: Outline): void {
  const spice = blended.find(({ name }) => DUSTED_SPICES.includes(name))
  if (spice)
    canvas.place(createDust(spice.palette.color, outline, canvas.random), { depicts: [spice] })
}

/** Finishes a dish with its creams, toppings, herbs and visible seasonings. */
export function drawGarnish(
  canvas: Canvas,
  dish: Dish,
  outline: Outline,
  scale = 1,
  occupied: readonly Circle[] = [],
): void {
  drawCreams(canvas, dish.pieces, outline)
  drawToppings(canvas, dish.pieces, outline, scale, occupied)
  const count = Math.ceil(outline.area / AREA_PER_SPECK)
  const sprinkles = dish.blended.filter(({ isSprinkled }) => isSprinkled).slice(0, 2)
  scatterBatches(
    canvas,
    sprinkles.map((component) => ({ component, count: Math.ceil(count / sprinkles.length) })),
    outline,
  )
  drawHerbs(canvas, dish.pieces, outline, scale)
}

/** A wedge of each lemon or lime, at the origin. */
export function drawCitrus(canvas: Canvas, { pieces }: Dish): void {
  for (const citrus of selectRoles(pieces, 'citrus')) {
    drawPiece(canvas, citrus, { angle: canvas.random.getJitter(0.4) })
    if (citrus.unitCount >= 0.5) drawPiece(canvas, citrus, { x: 30, y: -26, angle: 0.7 })
  }
}

/** A few whole pieces of what a purée is made of, so that a dish without toppings is recognisable. */
export function drawPureeGarnish(canvas: Canvas, { pieces, blended }: Dish): void {
  if (sumGrams(omitRoles(pieces, 'citrus', 'cream', 'herb')) >= MIN_TOPPED_GRAMS) return
  const shaped = selectRoles(blended, 'fruit', 'vegetable', 'pulse', 'topping')
  const source = findHeaviest(shaped.filter(({ isInTitle }) => isInTitle)) ?? findHeaviest(shaped)
  const outline = createEllipse(70, 105)
  if (source)
    scatterBatches(canvas, fitBatches([source], outline.area * 0.6), outline, { sinkRatio: 0.15 })
  drawHerbs(canvas, blended, createEllipse(130))
}
