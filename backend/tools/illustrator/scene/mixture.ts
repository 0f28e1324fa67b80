import { getPieceForm } from '../appearance/pieceForms.js'
import { convertToCoating } from '../dish/blends.js'
import { type Component, omitComponents, selectRoles, sumArea } from '../dish/Dish.js'
import { deepenColor, mixColors } from '../math/color.js'
import { createEllipse, getPolarPoint, type Outline } from '../math/regions.js'
import { clamp, GOLDEN_ANGLE } from '../math/scalar.js'
import { createMound } from '../shapes/liquids.js'
import type { Canvas } from './Canvas.js'
import {
  type Batch,
  createBatch,
  drawPiece,
  type PieceStyle,
  scatterBatches,
  type Spot,
} from './scatter.js'
import { drawStarchHeap, SPREAD_FACTOR } from './starch.js'

/** A mixture may be drawn with up to this many times its pieces in order to fill its outline. */
const MAX_FILL_FACTOR = 5
const MAX_PROTEIN_FILL_FACTOR = 3
const DEFAULT_COVERAGE = 1.9
/** Pieces on top of grain or noodles cover only this much, which leaves the starch visible. */
const COVERAGE_OVER_STARCH = 0.48
const MAX_PROTEIN_COVERAGE = 0.45
const MIN_HEAPED_COVERAGE = 1.7
const SHORT_PASTA_SPREAD_FACTOR = 2.8

export interface MixtureStyle extends PieceStyle {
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
  const coating = sauce && convertToCoating(sauce)
  const color = coating
    ? mixColors(largest.blendColor, coating.color, coating.amount)
    : largest.blendColor
  const underlay = createEllipse(outline.extentX * 0.84, outline.extentY * 0.84)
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

/** Tosses any components together: leaves below, then starch, vegetables, protein and eggs. */
export function drawMixture(
  canvas: Canvas,
  components: readonly Component[],
  outline: Outline,
  style: MixtureStyle = {},
): Spot[] {
  const { coverage = DEFAULT_COVERAGE, scale = 1 } = style
  const heaps = selectRoles(components, 'grain', 'noodle')
  const leaves = components.filter(isRawLeaf)
  const proteins = selectRoles(components, 'protein')
  const eggs = selectRoles(components, 'egg')
  const others = omitComponents(components, [...heaps, ...leaves, ...proteins, ...eggs])
  const heapArea = Math.min(sumArea(heaps) * SPREAD_FACTOR, outline.area * 0.92)
  const heapRatio = heapArea / outline.area

  if (coverage >= MIN_HEAPED_COVERAGE && heaps.length === 0)
    drawUnderlay(canvas, components, outline, style)
  drawLeafBed(canvas, fitBatches(leaves, outline.area * coverage * 0.7, scale), outline, style)
  if (heapRatio > 0.25)
    scatterBatches(
      canvas,
      fitBatches(others, outline.area * (1.1 - heapRatio), scale),
      outline,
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

  const bedCoverage =
    heapRatio > 0.25 ? COVERAGE_OVER_STARCH : leaves.length > 0 ? coverage * 0.46 : coverage
  const topOutline =
    leaves.length > 0 ? createEllipse(outline.extentX * 0.88, outline.extentY * 0.88) : outline
  const targetArea = topOutline.area * Math.min(coverage, bedCoverage)
  const proteinShare = sumArea(proteins) / (sumArea([...proteins, ...others]) || 1)
  const proteinCap =
    (proteinShare > 0.75 && leaves.length === 0) || proteins.some(({ form }) => form === 'curd')
      ? coverage
      : MAX_PROTEIN_COVERAGE
  const proteinArea = Math.min(
    targetArea * Math.max(0.3, proteinShare),
    topOutline.area * proteinCap,
  )
  const otherBatches = fitBatches(
    others,
    targetArea - (proteins.length > 0 ? proteinArea * 0.7 : 0),
    scale,
  )
  const proteinBatches = fitBatches(proteins, proteinArea, scale)
  // Mince and curds would bury the vegetables if they were drawn last.
  const isFine = ({ component }: Batch) => ['mince', 'curd', 'crumble'].includes(component.form)
  const isSmall = ({ component }: Batch) =>
    component.form === 'lentil' || component.form === 'crumb'
  scatterBatches(canvas, otherBatches.filter(isSmall), topOutline, style)
  scatterBatches(
    canvas,
    [...otherBatches.filter((batch) => !isSmall(batch)), ...proteinBatches.filter(isFine)],
    topOutline,
    style,
  )
  const innerOutline = createEllipse(topOutline.extentX * 0.92, topOutline.extentY * 0.92)
  scatterBatches(
    canvas,
    proteinBatches.filter((batch) => !isFine(batch)),
    innerOutline,
    style,
  )
  return scatterBatches(
    canvas,
    eggs.map((egg) => createBatch(egg)),
    innerOutline,
    { scale },
  )
}
