import type { Dish } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawPlate, type Setting, type Stage } from '../scene/serveware.js'
import { drawBatchItem, listRingPositions } from './parts/batchItem.js'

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
