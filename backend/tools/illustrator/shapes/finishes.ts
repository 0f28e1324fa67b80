import { type Color, deepenColor, WHITE } from '../math/color.js'
import { sampleFractal, sampleNoise } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { smoothStep } from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import { BROWN_CRUST, CHAR, GOLDEN_CRUST } from './palette.js'

const SAUCE_GLOSS = 0.72

export interface Coating {
  color: Color
  /** Mean opacity, from 0 to 1. */
  amount: number
}

interface Finish {
  coating?: Coating | undefined
  /** Strength of roasted patches, from 0 to 1. */
  browning?: number
}

/** Adds sauce, browning and a slight change of brightness to any shape. */
export function applyFinish(
  shape: Shape,
  { coating, browning = 0 }: Finish,
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  const brightness = random.getNumber(0.95, 1.03)
  const stainColor = coating ? deepenColor(coating.color, coating.amount) : WHITE
  return {
    ...shape,
    sample(x, y, material) {
      const height = shape.sample(x, y, material)
      if (height === OUTSIDE) return OUTSIDE
      if (browning > 0) {
        const patch = sampleFractal(x * 0.05 + offset, y * 0.05)
        material.mixColor(GOLDEN_CRUST, smoothStep(-0.4, 0.5, patch) * browning * 0.42)
        material.mixColor(BROWN_CRUST, smoothStep(0.2, 0.7, patch) * browning * 0.7)
        material.mixColor(CHAR, smoothStep(0.55, 0.9, patch) * browning * 0.7)
      }
      if (coating) {
        const thickness = 1 + sampleNoise(x * 0.06, y * 0.06 + offset) * 0.6
        material.mixColor(coating.color, coating.amount * thickness * 0.7)
        material.stainColor(stainColor, thickness * 0.7)
        material.gloss = Math.max(material.gloss, SAUCE_GLOSS)
      }
      material.scaleColor(brightness)
      return height
    },
  }
}
