import type { Dish } from '../dish/Dish.js'
import { createBox, listRingPositions } from '../math/regions.js'
import { type DrawingContext, drawTrayOrPlate, type TableSetting } from '../scene/serveware.js'
import { drawBatchItem, listGridPositions } from './parts/batchItem.js'

export function drawBarsLayout(context: DrawingContext, dish: Dish): TableSetting {
  const { isWide } = drawTrayOrPlate(context)
  const { random } = context.canvas
  const isLong = /bar|flapjack|finger|loaf|bread/.test(dish.title)
  const outline = isLong ? createBox(62, 178, 10) : createBox(92, 92, 10)
  const columns = isWide ? [-1.5, -0.5, 0.5, 1.5] : [-1, 0, 1]
  const squares = isWide
    ? listGridPositions(214, 214)
    : listRingPositions(4, 144).map(({ x, y }) => ({ x: (x - y) * 0.71, y: (x + y) * 0.71 }))
  const positions = isLong
    ? columns.map((column) => ({ x: column * 148, y: random.getJitter(18) }))
    : squares
  const batchCanvas = context.canvas.rotateRandomly(isWide ? 0.04 : 0.7)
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
