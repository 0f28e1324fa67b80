import { type Dish, omitComponents } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { getDomeHeight, getLength } from '../math/scalar.js'
import type { Canvas } from '../scene/Canvas.js'
import { drawPiece } from '../scene/scatter.js'
import { type DrawingContext, drawPlateOrBoard, type TableSetting } from '../scene/serveware.js'
import {
  BREAD_SLICE_OUTLINE,
  createBreadSlice,
  createBunTop,
  createFlatbread,
} from '../shapes/breads.js'
import { type BreadBase, drawBreadFilling, findBreadBase } from './parts/breadBase.js'

const POCKET_RADIUS = 150

function drawPocket(canvas: Canvas, base: BreadBase, count: number): void {
  const createHalf = (edgeCurve: number) => ({
    extentX: POCKET_RADIUS,
    extentY: POCKET_RADIUS * 1.2,
    getInset: (x: number, y: number) =>
      Math.min(
        POCKET_RADIUS - getLength(x, y / 1.1),
        y + edgeCurve * getDomeHeight(x / POCKET_RADIUS),
      ),
  })
  canvas.place(createFlatbread(base.palette, createHalf(70), 6, canvas.random), {
    depicts: base.components,
  })
  drawBreadFilling(
    canvas.moveTo({ y: -8 }),
    base,
    createEllipse(POCKET_RADIUS - 8, 78),
    count,
    0.72,
  )
  canvas.place(createFlatbread(base.palette, createHalf(-48), 24, canvas.random))
}

/** A filled pitta, or a sandwich whose top slice is set aside to show the filling. */
export function drawSandwichLayout(context: DrawingContext, dish: Dish): TableSetting {
  const base = findBreadBase(dish)
  const setting = drawPlateOrBoard(context)
  const canvas = context.canvas.rotateRandomly(0.5)

  if (base.form === 'flatbread') {
    const isWhole = base.unitCount >= 0.75
    const pockets = isWhole
      ? [
          { x: -84, y: -92, angle: -0.35 },
          { x: 74, y: 44, angle: 0.3 },
        ]
      : [{ y: -50, scale: 1.35 }]
    for (const pocket of pockets) drawPocket(canvas.moveTo(pocket), base, pockets.length)
    return setting
  }

  const isBun = /burger|bun\b|muffin|roll\b|bagel|arepa/.test(dish.title)
  const hasTop = base.unitCount >= 1.5 || isBun
  const bottom = canvas.moveTo({ x: isBun ? -55 : 0, y: hasTop ? 52 : 0, scale: 1.24 })
  const outline = isBun ? createEllipse(116) : BREAD_SLICE_OUTLINE
  const bread = isBun
    ? createFlatbread(base.palette, outline, 16, canvas.random)
    : createBreadSlice(base.palette, canvas.random)
  bottom.place(bread, { depicts: base.components })
  const patties = base.topping.pieces.filter(({ form }) => form === 'patty')
  const topping = { ...base.topping, pieces: omitComponents(base.topping.pieces, patties) }
  const margin = patties.length > 0 ? 16 : -2
  drawBreadFilling(
    bottom,
    { ...base, topping },
    createEllipse(outline.extentX + margin, outline.extentY + margin),
    1,
    0.8,
  )
  for (const patty of patties) drawPiece(bottom, patty, { scale: 1.2, tilt: 0 })
  if (isBun)
    canvas.place(
      /arepa|muffin/.test(dish.title) ? bread : createBunTop(base.palette, canvas.random),
      { x: 108, y: -88, scale: 1.2, tilt: 0.1 },
    )
  else if (hasTop)
    canvas.place(createBreadSlice(base.palette, canvas.random), {
      x: 12,
      y: -108,
      angle: 0.16,
      scale: 1.12,
      tilt: 0.05,
    })
  return setting
}
