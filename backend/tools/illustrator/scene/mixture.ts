import { getPieceForm } from '../appearance/pieceForms.js'
import { type Component, omitComponents, omitRoles, selectRoles, sumArea } from '../dish/Dish.js'
import { deepenColor, mixColors } from '../math/color.js'
import { createEllipse, getPolarPoint, type Outline } from '../math/regions.js'
import { clamp, GOLDEN_ANGLE } from '../math/scalar.js'
import { createMound } from '../shapes/liquids.js'
import type { Canvas } from './Canvas.js'
import {
  type Batch,
  type Circle,
  createBatch,
  drawPiece,
  type PieceStyle,
  scatterBatches,
} from './scatter.js'
import { drawStarchHeap, SPREAD_FACTOR } from './starch.js'

/** A mixture may be drawn with up to this many times its pieces in order to fill its outline. */
const MAX_FILL_FACTOR = 5
const MAX_PROTEIN_FILL_FACTOR = 3
const DEFAULT_COVERAGE = 1.9
/** Pieces on top of grain or noodles cover only this much, which leaves the starch visible. */
const COVERAGE_OVER_STARCH = 0.48
const COVERAGE_RATIO_OVER_LEAVES = 0.46
const MAX_PROTEIN_COVERAGE = 0.45
const MIN_HEAPED_COVERAGE = 1.7
const SHORT_PASTA_SPREAD_FACTOR = 2.4

interface MixtureStyle extends PieceStyle {
  /** How many times the pieces cover the outline. */
  coverage?: number
}

function isRawLeaf({ role, form }: Component): boolean {
  return role === 'leaf' && form !== 'wiltedLeaf'
}

/** Fills the outline with leaves that point outwards, from its edge to its centre. */
function drawLeafBed(
  canvas: Canvas,
  batches: readonly Batch[],
  outline: Outline,
  style: PieceStyle,
): void {
  const { random } = canvas
  const leaves = random.shuffleItems(
    batches.flatMap(({ component, count }) => Array<Component>(count).fill(component)),
  )
  leaves.forEach((leaf, index) => {
    const angle = index * GOLDEN_ANGLE
    const margin = getPieceForm(leaf.form).footprint * (style.scale ?? 1)
    const { x, y } = getPolarPoint(angle, (1 - index / leaves.length) ** 0.35)
    drawPiece(canvas, leaf, {
      ...style,
      x: x * Math.max(0, outline.extentX - margin),
      y: y * Math.max(0, outline.extentY - margin),
      angle: angle + random.getJitter(0.9),
    })
  })
}

/** Stands for the lower layers of a heap, so that the vessel does not show through it. */
function drawUnderlay(
  canvas: Canvas,
  components: readonly Component[],
  outline: Outline,
  { sauce }: PieceStyle,
): void {
  const largest = components.toSorted((first, second) => second.area - first.area)[0]
  if (
    !largest ||
    largest.role === 'egg' ||
    sumArea(components) * MAX_FILL_FACTOR < outline.area * 1.3
  )
    return
  const coating = sauce?.coating
  const color = coating
    ? mixColors(largest.blendColor, coating.color, coating.amount)
    : largest.blendColor
  const underlay = scaleEllipse(outline, 0.84)
  canvas.place(createMound(deepenColor(color, 1.5), underlay, outline.extentY * 0.13))
}

/** Scales all counts by one factor, which keeps the ratios. Starch is never scaled up. */
export function fitBatches(
  components: readonly Component[],
  targetArea: number,
  scale = 1,
): Batch[] {
  const factor = Math.min(MAX_FILL_FACTOR, targetArea / sumArea(components))
  return components.map((component) => {
    if (component.role === 'protein')
      return createBatch(component, Math.min(factor, MAX_PROTEIN_FILL_FACTOR), scale)
    if (component.role !== 'starch') return createBatch(component, factor, scale)
    const isPasta = ['shortPasta', 'twistedPasta', 'pastaRibbon'].includes(component.form)
    return createBatch(
      component,
      isPasta ? SHORT_PASTA_SPREAD_FACTOR : Math.min(factor, 1.3),
      scale,
    )
  })
}

/** The disc, at most `maxRadius`, that the components can fill. */
export function fitDisc(components: readonly Component[], maxRadius: number): Outline {
  return createEllipse(
    clamp(Math.sqrt((sumArea(components) * 2.4) / Math.PI), maxRadius * 0.8, maxRadius),
  )
}

function scaleEllipse({ extentX, extentY }: Outline, factor: number): Outline {
  return createEllipse(extentX * factor, extentY * factor)
}

/** Draws grain or noodles at their own size on a layer of `pieces`, and returns the whole bed. */
function drawStarchBed(
  canvas: Canvas,
  heaps: readonly Component[],
  pieces: readonly Component[],
  outline: Outline,
  style: PieceStyle,
): Outline {
  const heapArea = Math.min(sumArea(heaps) * SPREAD_FACTOR, outline.area * 0.92)
  const bed = scaleEllipse(outline, clamp(Math.sqrt(heapArea / outline.area) + 0.2, 0.8, 1))
  scatterBatches(
    canvas,
    fitBatches(pieces, Math.min(bed.area * 1.3, (bed.area - heapArea) * 3.5), style.scale),
    bed,
    style,
  )
  for (const heap of heaps.toSorted((first, second) => second.area - first.area)) {
    drawStarchHeap(
      canvas,
      heap,
      (heapArea * heap.area) / sumArea(heaps),
      outline.extentX / outline.extentY,
      style,
    )
  }
  return scaleEllipse(bed, 0.94)
}

/** Covers `outline` with `coverage` layers of pieces: the finest first and large protein last. */
function drawTopLayer(
  canvas: Canvas,
  components: readonly Component[],
  outline: Outline,
  coverage: number,
  style: PieceStyle,
): void {
  const proteins = selectRoles(components, 'protein')
  const proteinShare = sumArea(proteins) / (sumArea(components) || 1)
  const isMostlyProtein = proteinShare > 0.75 || proteins.some(({ form }) => form === 'curd')
  const proteinCoverage = Math.min(
    coverage * Math.max(0.3, proteinShare),
    isMostlyProtein ? coverage : MAX_PROTEIN_COVERAGE,
  )
  const otherCoverage = coverage - (proteins.length > 0 ? proteinCoverage * 0.7 : 0)
  const batches = [
    ...fitBatches(omitComponents(components, proteins), outline.area * otherCoverage, style.scale),
    ...fitBatches(proteins, outline.area * proteinCoverage, style.scale),
  ]
  const getLayer = ({ component: { role, form } }: Batch) => {
    if (form === 'lentil' || form === 'crumb') return 'bottom'
    // Mince and curds would bury the vegetables if they were drawn last.
    return role === 'protein' && !['mince', 'curd', 'crumble'].includes(form) ? 'top' : 'middle'
  }
  for (const layer of ['bottom', 'middle', 'top']) {
    const layerBatches = batches.filter((batch) => getLayer(batch) === layer)
    scatterBatches(canvas, layerBatches, scaleEllipse(outline, layer === 'top' ? 0.92 : 1), style)
  }
}

/** Tosses any components together, and returns the circles that garnish must leave free. */
export function drawMixture(
  canvas: Canvas,
  components: readonly Component[],
  outline: Outline,
  style: MixtureStyle = {},
): Circle[] {
  const { coverage = DEFAULT_COVERAGE, scale = 1 } = style
  const heaps = selectRoles(components, 'grain', 'noodle')
  const leaves = components.filter(isRawLeaf)
  const eggs = selectRoles(components, 'egg')
  const pieces = omitComponents(components, [...heaps, ...leaves, ...eggs])

  if (coverage >= MIN_HEAPED_COVERAGE && heaps.length === 0)
    drawUnderlay(canvas, components, outline, style)
  drawLeafBed(canvas, fitBatches(leaves, outline.area * coverage * 0.7, scale), outline, style)
  if (heaps.length > 0) {
    const bed = drawStarchBed(canvas, heaps, omitRoles(pieces, 'protein'), outline, style)
    drawTopLayer(canvas, pieces, bed, Math.min(coverage, COVERAGE_OVER_STARCH), style)
  } else if (leaves.length > 0) {
    drawTopLayer(
      canvas,
      pieces,
      scaleEllipse(outline, 0.88),
      coverage * COVERAGE_RATIO_OVER_LEAVES,
      style,
    )
  } else {
    drawTopLayer(canvas, pieces, outline, coverage, style)
  }
  return scatterBatches(
    canvas,
    eggs.map((egg) => createBatch(egg)),
    scaleEllipse(outline, 0.86),
    { scale },
  )
}
