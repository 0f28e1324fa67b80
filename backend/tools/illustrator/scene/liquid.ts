import type { Blend } from '../dish/blends.js'
import { createLiquid, type LiquidOptions } from '../shapes/liquids.js'
import type { Canvas, PlaceOptions } from './Canvas.js'

/** Draws `blend` as a liquid of its colour. */
export function drawLiquid(
  canvas: Canvas,
  blend: Blend,
  options: Omit<LiquidOptions, 'color'> & PlaceOptions,
): void {
  const liquid = createLiquid({ ...options, color: blend.color }, canvas.random)
  canvas.place(liquid, { ...options, depicts: blend.components })
}
