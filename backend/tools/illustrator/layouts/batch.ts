import { getPieceForm } from '../appearance/pieceForms.js'
import { createBatter, createBlend } from '../dish/blends.js'
import { type Component, type Dish, divideComponents, omitRoles, sumArea } from '../dish/Dish.js'
import {
  createBox,
  createEllipse,
  getPolarPoint,
  type Outline,
  type Point,
} from '../math/regions.js'
import { TAU } from '../math/scalar.js'
import type { Canvas } from '../scene/Canvas.js'
import { drawHerbs } from '../scene/garnish.js'
import { fitBatches } from '../scene/mixture.js'
import { scatterBatches } from '../scene/scatter.js'
import { drawPlate, drawPlateOrBoard, type Setting, type Stage } from '../scene/serveware.js'
import { type BakeOptions, createBake, createMuffinCase } from '../shapes/bakes.js'

const CASE_COLORS = [0xf4e8d0, 0xb8824c, 0xe8f0e4] as const

type Mold = Pick<BakeOptions, 'thickness' | 'bevel' | 'roughness'> & {
  outline: Outline
  pieceScale: number
}

/** Draws one item of a batch, with a share of every piece set into its surface. */
function drawBatchItem(canvas: Canvas, dish: Dish, mold: Mold, itemCount: number): void {
  const isBaked =
    /oven|bake|fry/.test(dish.method) && !/no-bake|chill|freez/.test(dish.title + dish.method)
  const solids = omitRoles(dish.pieces, 'citrus', 'cream', 'herb')
  // A batch without a batter is held together by its heaviest ingredient.
  const binders = createBlend(dish.blended).grams < 5 ? [dish.firstComponent] : []
  const batter = createBatter([...dish.blended, ...binders])
  const shape = createBake(
    { ...mold, ...batter, browning: isBaked ? 0.75 : 0, heatSource: 'oven' },
    canvas.random,
  )
  canvas.place(shape, { depicts: batter.components })

  const { outline, pieceScale } = mold
  const pieces = solids.map((piece): Component => ({
    ...piece,
    role: 'topping',
    form: getPieceForm(piece.form).footprint > 30 && piece.role !== 'leaf' ? 'dice' : piece.form,
    area: Math.max(piece.area, sumArea(solids) * 0.1),
  }))
  const batches = fitBatches(pieces, outline.area * 0.36, pieceScale)
  scatterBatches(
    canvas.clipTo(outline),
    batches,
    createEllipse(outline.extentX * 0.9, outline.extentY * 0.9),
    { sinkRatio: 0.22, scale: pieceScale },
  )
  drawHerbs(canvas, divideComponents(dish.pieces, itemCount), outline, 0.7)
}

function listRingPositions(count: number, radius: number): Point[] {
  return Array.from({ length: count }, (_, index) => getPolarPoint((index * TAU) / count, radius))
}

function listGridPositions(columnSpacing: number, rowSpacing: number): Point[] {
  return [-1, 0, 1].flatMap((column) =>
    [-0.5, 0.5].map((row) => ({ x: column * columnSpacing, y: row * rowSpacing })),
  )
}

export function drawMuffinsLayout(stage: Stage, dish: Dish): Setting {
  const { isWide } = drawPlateOrBoard(stage)
  const { random } = stage.canvas
  const positions = isWide
    ? listGridPositions(226, 232)
    : listRingPositions(random.pickItem([3, 4]), 146)
  const caseColor = random.pickItem(CASE_COLORS)
  const batchCanvas = isWide ? stage.canvas : stage.canvas.rotateRandomly()
  for (const position of positions) {
    const canvas = batchCanvas.moveTo({ ...position, scale: positions.length === 3 ? 1.14 : 1 })
    canvas.place(createMuffinCase(104, caseColor))
    drawBatchItem(
      canvas,
      dish,
      { outline: createEllipse(90), thickness: 40, bevel: 62, roughness: 0.7, pieceScale: 0.78 },
      positions.length,
    )
  }
  return { isWide }
}

export function drawBitesLayout(stage: Stage, dish: Dish): Setting {
  drawPlate(stage)
  const batchCanvas = stage.canvas.rotateRandomly()
  const positions = [{ x: 0, y: 0 }, ...listRingPositions(batchCanvas.random.pickItem([5, 6]), 156)]
  for (const { x, y } of positions) {
    const canvas = batchCanvas.moveTo({
      x: x + batchCanvas.random.getJitter(9),
      y: y + batchCanvas.random.getJitter(9),
    })
    drawBatchItem(
      canvas,
      dish,
      {
        outline: createEllipse(68, 66),
        thickness: 54,
        bevel: 64,
        roughness: 0.6,
        pieceScale: 0.62,
      },
      positions.length,
    )
  }
  return {}
}

export function drawBarsLayout(stage: Stage, dish: Dish): Setting {
  const { isWide } = drawPlateOrBoard(stage)
  const { random } = stage.canvas
  const isLong = /bar|flapjack|finger|loaf|bread/.test(dish.title)
  const outline = isLong ? createBox(62, 178, 10) : createBox(92, 92, 10)
  const columns = isWide ? [-1.5, -0.5, 0.5, 1.5] : [-1, 0, 1]
  const squares = isWide
    ? listGridPositions(214, 214)
    : listRingPositions(4, 144).map(({ x, y }) => ({ x: (x - y) * 0.71, y: (x + y) * 0.71 }))
  const positions = isLong
    ? columns.map((column) => ({ x: column * 148, y: random.getJitter(18) }))
    : squares
  const batchCanvas = stage.canvas.rotateRandomly(isWide ? 0.04 : 0.7)
  for (const position of positions) {
    const canvas = batchCanvas.moveTo({ ...position, angle: random.getJitter(0.08) })
    drawBatchItem(
      canvas,
      dish,
      { outline, thickness: 30, bevel: 9, roughness: 0.55, pieceScale: 0.82 },
      positions.length,
    )
  }
  return { isWide }
}
