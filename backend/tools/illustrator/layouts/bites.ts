import type { Dish } from '../dish/Dish.js'
import { createEllipse, listRingPositions } from '../math/regions.js'
import { type DrawingContext, drawPlate, type TableSetting } from '../scene/serveware.js'
import { drawBatchItem, type ItemGeometry } from './parts/batchItem.js'

const BALL: ItemGeometry = {
  outline: createEllipse(74, 72),
  thickness: 56,
  bevel: 70,
  roughness: 0.6,
  pieceScale: 0.66,
}
const BISCUIT: ItemGeometry = {
  outline: createEllipse(82, 80),
  thickness: 14,
  bevel: 12,
  roughness: 0.6,
  pieceScale: 0.8,
}

export function drawBitesLayout(context: DrawingContext, dish: Dish): TableSetting {
  const geometry = /biscuit|cookie|oatcake|cracker|mendiant/.test(dish.title) ? BISCUIT : BALL
  drawPlate(context)
  const batchCanvas = context.canvas.rotateRandomly()
  const { random } = batchCanvas
  const positions = [...listRingPositions(random.pickItem([5, 6]), 158), { x: 0, y: 0 }]
  for (const { x, y } of positions) {
    drawBatchItem(
      batchCanvas.moveTo({ x: x + random.getJitter(9), y: y + random.getJitter(9) }),
      dish,
      geometry,
      positions.length,
    )
  }
  return {}
}
