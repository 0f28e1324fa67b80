import type { Component } from '../dish/Dish.js'
import { deepenColor, mixColors } from '../math/color.js'
import { createEllipse, createEllipseOfArea, getPolarPoint } from '../math/regions.js'
import { clamp, GOLDEN_ANGLE, TAU } from '../math/scalar.js'
import { applyFinish } from '../shapes/finishes.js'
import { createMound } from '../shapes/liquids.js'
import { createArc } from '../shapes/strips.js'
import type { Canvas } from './Canvas.js'
import { drawFan, drawPiece, getPieceArea, type PieceStyle, scatterBatches } from './scatter.js'

/** Starch mixed through a dish lies in a thinner layer than a heap, and covers this much more. */
export const SPREAD_FACTOR = 2.9
const GRAIN_LAYER_COUNT = 1.9
const GRAIN_MOUND_HEIGHT = 26
const STRANDS_PER_BUNDLE = 4
const STRAND_SPACING = 10
const AREA_PER_BUNDLE = 3600

/** A heap of exactly `area`, so that its size follows the weight and never the vessel. */
export function drawGrainHeap(
  canvas: Canvas,
  grain: Component,
  area: number,
  aspect: number,
  style: PieceStyle = {},
): void {
  const outline = createEllipseOfArea(area, aspect)
  const coating = style.sauce?.coating
  const underlayColor = coating
    ? mixColors(grain.palette.accent, coating.color, coating.amount)
    : grain.palette.accent
  canvas.place(createMound(underlayColor, outline, GRAIN_MOUND_HEIGHT), { depicts: [grain] })
  const count = Math.round((area * GRAIN_LAYER_COUNT) / getPieceArea(grain))
  const outlierCount = Math.round(count * 0.04)
  const outlierOutline = createEllipse(outline.extentX + 16, outline.extentY + 16)
  scatterBatches(canvas, [{ component: grain, count: outlierCount }], outlierOutline, {
    sauce: style.sauce,
  })
  scatterBatches(canvas, [{ component: grain, count }], outline, { sauce: style.sauce })
}

/** A nest of exactly `area`. The first bundles face outwards, which hides the ends of the strands. */
export function drawNoodleNest(
  canvas: Canvas,
  noodle: Component,
  area: number,
  { sauce }: PieceStyle = {},
): void {
  const { random } = canvas
  const nestRadius = Math.sqrt(area / Math.PI)
  const bundleCount = Math.max(6, Math.round(area / AREA_PER_BUNDLE))
  const finish = { coating: sauce?.coating }
  const depicts = [noodle, ...(sauce?.components ?? [])]
  canvas.place(
    createMound(deepenColor(noodle.palette.color, 1.5), createEllipse(nestRadius * 0.9), 16),
  )
  for (let bundleIndex = 0; bundleIndex < bundleCount; bundleIndex++) {
    const isOuter = bundleIndex < bundleCount * 0.45
    const direction = bundleIndex * GOLDEN_ANGLE
    const radius = nestRadius * (isOuter ? random.getNumber(0.45, 0.6) : random.getNumber(0.3, 0.5))
    const center = getPolarPoint(
      direction,
      (nestRadius - radius) * (isOuter ? 1 : Math.sqrt(random.getNumber(0.05, 0.8))),
    )
    const angle = isOuter ? direction : random.getNumber(0, TAU)
    for (let strandIndex = 0; strandIndex < STRANDS_PER_BUNDLE; strandIndex++) {
      const strandRadius = Math.max(14, radius - strandIndex * STRAND_SPACING)
      const strand = createArc(
        { ...noodle.palette, radius: strandRadius, halfAngle: 1.9, width: 5, profile: 'strand' },
        random,
      )
      canvas.place(applyFinish(strand, finish, random), {
        ...center,
        angle: angle + random.getJitter(0.3),
        depicts,
      })
    }
  }
}

export function drawStarchHeap(
  canvas: Canvas,
  component: Component,
  area: number,
  aspect: number,
  style: PieceStyle = {},
): void {
  if (component.role === 'noodle') drawNoodleNest(canvas, component, area, style)
  else drawGrainHeap(canvas, component, area, aspect, style)
}

const SIDE_BREAD_SCALE = 0.72
const MAX_SIDE_BREAD_COUNT = 4

/** Bread beside a dish, in as many pieces as a serving has. */
export function drawBreadPieces(canvas: Canvas, bread: Component, maxLength: number): void {
  if (bread.form === 'flatbread') return drawFan(canvas, bread, maxLength, { scale: 1.2 })
  const count = clamp(Math.round(bread.unitCount), 1, MAX_SIDE_BREAD_COUNT)
  const scale =
    bread.form === 'breadSlice' ? SIDE_BREAD_SCALE * Math.sqrt(Math.min(1, bread.unitCount)) : 1
  for (let index = 0; index < count; index++) {
    const position = index - (count - 1) / 2
    drawPiece(canvas, bread, {
      x: position * 52,
      y: position * 18,
      angle: 0.15 + position * 0.25,
      scale,
      tilt: 0.04,
    })
  }
}
