import { getPieceForm } from '../appearance/pieceForms.js'
import { type Blend, createBatter } from '../dish/blends.js'
import {
  type Component,
  omitComponents,
  omitRoles,
  selectRoles,
  STARCH_ROLES,
  sumArea,
  sumGrams,
} from '../dish/Dish.js'
import { createBox, createEllipse, createEllipseOfArea, type Outline } from '../math/regions.js'
import { clamp, smoothStep, sumBy, TAU } from '../math/scalar.js'
import { createBake } from '../shapes/bakes.js'
import type { Canvas } from './Canvas.js'
import { drawLiquid } from './liquid.js'
import { drawMixture } from './mixture.js'
import { drawFan, drawPiece } from './scatter.js'
import { type DrawingContext, drawRamekin } from './serveware.js'
import { drawBreadPieces, drawStarchHeap } from './starch.js'

/** Lighter vegetables are mixed together instead of getting a heap of their own. */
const MIN_SEPARATE_GRAMS = 55
const MIN_MASH_GRAMS = 60
const MIN_DOUGH_GRAMS = 20
const MIN_RAMEKIN_GRAMS = 12

/** One heap on a plate. It is drawn around the origin, with its long axis along x. */
export interface Side {
  area: number
  /** Sides with a higher layer are drawn over their neighbours. */
  layer: number
  draw(context: DrawingContext, outline: Outline): void
}

/** An elliptical band, or part of one, along which sides are arranged. */
interface Ring {
  radiusX: number
  radiusY: number
  halfWidth: number
  fromAngle: number
  toAngle: number
}

export function applyWholeForm(component: Component): Component {
  return { ...component, form: component.wholeForm }
}

function drawSingleSide(
  canvas: Canvas,
  component: Component,
  outline: Outline,
  sauce: Blend | undefined,
): void {
  const { role, area, form } = component
  const { fan, footprint } = getPieceForm(form)
  if (role === 'grain' || role === 'noodle') {
    drawStarchHeap(canvas, component, area, clamp(area / Math.PI / outline.extentY ** 2, 1, 1.9))
  } else if (role === 'bread') {
    drawBreadPieces(canvas, component, outline.extentX * 2)
  } else if (fan) {
    drawFan(canvas, component, outline.extentX * 2, {
      sauce,
      scale: clamp(outline.extentY / 95, 0.8, 1),
    })
  } else if (footprint > 70 && role === 'protein') {
    drawPiece(canvas, component, { angle: 0, scale: 0.9, sauce })
  } else {
    drawMixture(canvas, [component], outline, { sauce, coverage: footprint < 16 ? 1.9 : 1.6 })
  }
}

export function createSingleSide(component: Component, sauce?: Blend): Side {
  const wholeComponent = applyWholeForm(component)
  const isBed = ['grain', 'noodle', 'leaf', 'bread'].includes(component.role)
  return {
    area: Math.min(component.area, 60000),
    layer: isBed ? 0 : component.role === 'protein' || component.role === 'egg' ? 3 : 2,
    draw: ({ canvas }, outline) => drawSingleSide(canvas, wholeComponent, outline, sauce),
  }
}

export function createMixedSide(components: readonly Component[], sauce?: Blend): Side {
  return {
    area: Math.min(sumArea(components), 80000),
    layer: 1,
    draw: ({ canvas }, outline) =>
      void drawMixture(canvas, components, outline, { sauce, scale: 0.88 }),
  }
}

function createMashSide(blend: Blend): Side {
  const area = clamp(blend.grams * 220, 22000, 48000)
  const draw = ({ canvas }: DrawingContext) => {
    const outline = createEllipseOfArea(area, 1.4)
    drawLiquid(canvas, blend, { outline, consistency: 'mash', heapHeight: 24 })
  }
  return { area, layer: 0, draw }
}

/** Overlapping slices of something baked or set, such as a loaf, pastry or rolled omelette. */
export function drawBakedSlices(
  canvas: Canvas,
  components: readonly Component[],
  count: number,
  scale: number,
): void {
  const batter = createBatter(components)
  for (let index = 0; index < count; index++) {
    const options = {
      ...batter,
      outline: createBox(58, 84, 34),
      thickness: 20,
      bevel: 12,
      roughness: 0.5,
      browning: 0.8,
    }
    const position = index - (count - 1) / 2
    canvas.place(createBake({ ...options, heatSource: 'oven' }, canvas.random), {
      x: position * 82 * scale,
      angle: position * 0.12,
      scale,
      depicts: components,
    })
  }
}

/** Whether a blend is a dough or batter, and so is cooked into a solid. */
export function isDough({ components, grams }: Blend): boolean {
  const binders = selectRoles(components, 'flour', 'egg').filter(({ name }) => name !== 'polenta')
  return sumGrams(binders) >= Math.max(MIN_DOUGH_GRAMS, grams * 0.12)
}

/** Baked slices or a mash if the blend is substantial, and otherwise a sauce in a ramekin. */
export function createBlendSides(blend: Blend): Side[] {
  if (blend.grams < MIN_RAMEKIN_GRAMS) return []
  if (isDough(blend))
    return [
      {
        area: 24000,
        layer: 2,
        draw: ({ canvas }) => drawBakedSlices(canvas, blend.components, 2, 0.9),
      },
    ]
  const solids = omitRoles(blend.components, 'cream', 'liquid', 'seasoning', 'citrus')
  const isMash =
    sumGrams(solids) >= MIN_MASH_GRAMS ||
    solids.some(({ name, grams }) => name === 'polenta' && grams > MIN_DOUGH_GRAMS)
  return [
    isMash
      ? createMashSide(blend)
      : { area: 14000, layer: 4, draw: (context) => drawRamekin(context, blend, 70) },
  ]
}

/** Gives starch, protein and long vegetables their own heaps, and mixes the rest. */
export function groupSides(components: readonly Component[], sauce?: Blend): Side[] {
  const separate = components.filter(
    (component) =>
      ['egg', ...STARCH_ROLES].includes(component.role) ||
      (component.role === 'protein' && component.grams >= MIN_SEPARATE_GRAMS / 2) ||
      (component.grams >= MIN_SEPARATE_GRAMS &&
        getPieceForm(component.wholeForm).fan &&
        component.isInTitle),
  )
  const remainingComponents = omitComponents(components, separate)
  const mixtures = [
    remainingComponents.filter(({ isCooked }) => isCooked),
    remainingComponents.filter(({ isCooked }) => !isCooked),
  ]
  return [
    ...separate.map((component) => createSingleSide(component)),
    ...mixtures.flatMap((mixture) => {
      const [first, second] = mixture
      if (!first) return []
      return [second ? createMixedSide(mixture, sauce) : createSingleSide(first, sauce)]
    }),
  ]
}

/** Shares the ring between the sides by their size. */
export function drawSides(context: DrawingContext, sides: readonly Side[], ring: Ring): void {
  const { canvas } = context
  const getShare = (side: Side) => Math.sqrt(Math.max(side.area, 6000))
  const anglePerShare = (ring.toAngle - ring.fromAngle) / sumBy(sides, getShare)
  const ordered = canvas.random.shuffleItems(sides)
  const slots = ordered.map((side, index) => {
    const span = getShare(side) * anglePerShare
    return {
      side,
      span,
      angle: ring.fromAngle + sumBy(ordered.slice(0, index), getShare) * anglePerShare + span / 2,
    }
  })
  for (const { side, span, angle } of slots.toSorted(
    (first, second) => first.side.layer - second.side.layer,
  )) {
    const meanRadius = (ring.radiusX + ring.radiusY) / 2
    const maxLength = Math.min(meanRadius * 1.35, (span * meanRadius) / 2 + 22)
    const extentY = clamp(Math.sqrt(side.area / 2), 58, ring.halfWidth)
    const extentX = clamp((side.area * 2.1) / Math.PI / extentY, 52, Math.max(52, maxLength))
    // A long heap is straight, so it moves inwards to keep its ends inside the ring.
    const radiusScale = 1 - 0.2 * smoothStep(110, 200, extentX)
    const position = {
      x: Math.cos(angle) * ring.radiusX * radiusScale,
      y: Math.sin(angle) * ring.radiusY * radiusScale,
      angle: angle + Math.PI / 2,
    }
    side.draw({ ...context, canvas: canvas.moveTo(position) }, createEllipse(extentX, extentY))
  }
}

/** The far half of a plate whose centrepiece lies towards +y. */
const FAR_SIDE_RING: Ring = {
  radiusX: 152,
  radiusY: 138,
  halfWidth: 110,
  fromAngle: -Math.PI - 0.25,
  toAngle: 0.25,
}
export const FULL_RING: Ring = {
  radiusX: 138,
  radiusY: 138,
  halfWidth: 108,
  fromAngle: 0,
  toAngle: TAU,
}

/** Draws the sides on the far half of a plate, and returns the canvas for the centrepiece. */
export function drawSidesBehind(
  context: DrawingContext,
  sides: readonly Side[],
  centrepieceOffset = 72,
): Canvas {
  const canvas = context.canvas.moveTo({
    angle: context.canvas.random.pickItem([-0.9, -0.45, 0.4, 0.85]),
  })
  drawSides({ ...context, canvas }, sides, FAR_SIDE_RING)
  return sides.length > 0
    ? canvas.moveTo({ y: centrepieceOffset, scale: 1.06 })
    : canvas.moveTo({ scale: 1.15 })
}
