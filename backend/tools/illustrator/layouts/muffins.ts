import type { Dish } from '../dish/Dish.js'
import { createEllipse, listRingPositions } from '../math/regions.js'
import { type DrawingContext, drawTrayOrPlate, type TableSetting } from '../scene/serveware.js'
import { createMuffinCase } from '../shapes/bakes.js'
import { drawBatchItem, listGridPositions } from './parts/batchItem.js'

const CASE_COLORS = [0xf4e8d0, 0xb8824c, 0xe8f0e4] as const

export function drawMuffinsLayout(context: DrawingContext, dish: Dish): TableSetting {
  const { isWide } = drawTrayOrPlate(context)
  const { random } = context.canvas
  const positions = isWide
    ? listGridPositions(226, 232)
    : listRingPositions(random.pickItem([3, 4]), 146)
  const caseColor = random.pickItem(CASE_COLORS)
  const batchCanvas = isWide ? context.canvas : context.canvas.rotateRandomly()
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
