import { getPieceForm } from '../appearance/pieceForms.js'
import type { Blend } from '../dish/blends.js'
import type { Component } from '../dish/Dish.js'
import { getLuma } from '../math/color.js'
import type { Random } from '../math/Random.js'
import type { Point, Region } from '../math/regions.js'
import { clamp, getLength, TAU } from '../math/scalar.js'
import { applyFinish, type Coating } from '../shapes/finishes.js'
import type { Canvas, PlaceOptions } from './Canvas.js'

const PIECE_TILT = 0.24
const ROASTED_BROWNING = 0.8
const COOKED_BROWNING = 0.25
/** Smaller pieces are placed at random, since gaps between them do not show. */
const MIN_SPACED_FOOTPRINT = 10
const CANDIDATE_COUNT = 10
/** Only the latest pieces repel a new one, which keeps scattering linear in the piece count. */
const REPELLING_PIECE_COUNT = 60

export interface PieceStyle {
  scale?: number
  /** Coats the pieces. */
  sauce?: Blend | undefined
  sinkRatio?: number
  elevation?: number
}

export interface Batch {
  component: Component
  count: number
}

export interface Circle extends Point {
  radius: number
}

export function getPieceArea({ form }: Component, scale = 1): number {
  return Math.PI * (getPieceForm(form).footprint * scale) ** 2
}

/** As many pieces as cover the component's area times `factor`, and at least one. */
export function createBatch(component: Component, factor = 1, scale = 1): Batch {
  if (component.role === 'egg') {
    const piecesPerEgg = component.form === 'boiledEgg' ? 2 : 1
    return { component, count: clamp(Math.round(component.unitCount * piecesPerEgg), 1, 4) }
  }
  return {
    component,
    count: Math.max(1, Math.round((component.area * factor) / getPieceArea(component, scale))),
  }
}

/** Pale food takes the colour of a sauce; leaves, raw vegetables and whole eggs hardly do. */
function getAbsorption({ role, isCooked, palette }: Component): number {
  if (role === 'egg') return 0
  if (getLuma(palette.color) < 0.4) return 0.4
  if (role === 'leaf' || (role === 'vegetable' && !isCooked)) return 0.3
  if (role === 'vegetable') return getLuma(palette.color) > 0.75 ? 1.3 : 0.6
  return role === 'protein' && getLuma(palette.color) < 0.93 ? 0.65 : 1
}

function getCoating(component: Component, sauce: Blend): Coating {
  const { color, amount } = sauce.coating
  return { color, amount: amount * getAbsorption(component) }
}

function getBrowning({ role, isCooked, isBrowned }: Component): number {
  if (isBrowned) return ROASTED_BROWNING
  return isCooked && role === 'vegetable' ? COOKED_BROWNING : 0
}

export function drawPiece(
  canvas: Canvas,
  component: Component,
  options: PlaceOptions & PieceStyle = {},
): void {
  const { random } = canvas
  const { sauce } = options
  const shape = getPieceForm(component.form).createShape(component.palette, random)
  const finish = {
    coating: sauce && getCoating(component, sauce),
    browning: getBrowning(component),
  }
  canvas.place(applyFinish(shape, finish, random), {
    angle: random.getNumber(0, TAU),
    tilt: shape.extentX > 55 ? PIECE_TILT / 3 : PIECE_TILT,
    ...options,
    depicts: [component, ...(sauce?.components ?? [])],
  })
}

/** Best-candidate sampling: of several random points, the farthest from the occupied circles. */
function findFreeCircle(
  region: Region,
  radius: number,
  occupied: readonly Circle[],
  random: Random,
): Circle {
  const neighbors = occupied.slice(-REPELLING_PIECE_COUNT)
  const candidateCount = radius > 36 ? CANDIDATE_COUNT * 3 : CANDIDATE_COUNT
  let bestPoint = { x: 0, y: 0 }
  let bestClearance = -Infinity
  for (let index = 0; index < candidateCount; index++) {
    const point = region.samplePoint(random, radius * 0.85)
    let clearance = Infinity
    for (const circle of neighbors) {
      clearance = Math.min(
        clearance,
        getLength(point.x - circle.x, point.y - circle.y) - circle.radius,
      )
    }
    if (clearance > bestClearance) {
      bestPoint = point
      bestClearance = clearance
    }
  }
  return { ...bestPoint, radius }
}

/** Draws the batches in a shuffled order and returns the circles that are then occupied. */
export function scatterBatches(
  canvas: Canvas,
  batches: readonly Batch[],
  region: Region,
  style: PieceStyle = {},
  occupied: readonly Circle[] = [],
): Circle[] {
  const { random } = canvas
  const circles = [...occupied]
  const queue = batches.flatMap(({ component, count }) => Array<Component>(count).fill(component))
  for (const component of random.shuffleItems(queue)) {
    const scale = (style.scale ?? 1) * random.getNumber(0.88, 1.12)
    const radius = getPieceForm(component.form).footprint * scale
    const isSpaced = radius >= MIN_SPACED_FOOTPRINT
    const circle = isSpaced
      ? findFreeCircle(region, radius, circles, random)
      : { ...region.samplePoint(random, radius), radius }
    if (isSpaced) circles.push(circle)
    const sinkRatio = (style.sinkRatio ?? 0) * random.getNumber(0.5, 1.4)
    drawPiece(canvas, component, { ...style, x: circle.x, y: circle.y, scale, sinkRatio })
  }
  return circles
}

/** Lays pieces in an overlapping row along the x axis. */
export function drawFan(
  canvas: Canvas,
  component: Component,
  maxLength: number,
  style: PieceStyle = {},
): void {
  const { random } = canvas
  const { footprint, fan = { spacing: footprint, rotation: 0, maxCount: 6 } } = getPieceForm(
    component.form,
  )
  const scale = style.scale ?? 1
  const fittingCount = Math.max(3, Math.floor(maxLength / (fan.spacing * scale)))
  const count = clamp(createBatch(component, 1.3).count, 2, Math.min(fan.maxCount, fittingCount))
  for (let index = 0; index < count; index++) {
    const position = index - (count - 1) / 2
    drawPiece(canvas, component, {
      ...style,
      x: position * fan.spacing * scale,
      y: random.getJitter(6) + position * position * 1.2,
      angle: fan.rotation + position * 0.06 + random.getJitter(0.04),
      scale: scale * (1.04 - (position / count) ** 2 * 0.7),
      tilt: 0.04,
    })
  }
}
