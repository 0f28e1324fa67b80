import { sampleNoise } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { clamp, getDomeHeight, getLength, smoothStep } from '../math/scalar.js'
import type { Material } from '../render/Material.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import type { Palette } from './palette.js'

interface OvoidOptions extends Palette {
  length: number
  width?: number
  thickness?: number
  /** How much narrower the positive end is, from 0 to 1. */
  taper?: number
  /** Curvature of the long axis, as in a kidney bean. */
  bend?: number
  roughness?: number
  gloss?: number
}

/** Beans, seeds, grains, olives and other rounded pieces. */
export function createOvoid(options: OvoidOptions, random: Random): Shape {
  const { color, accent, length, width = length, thickness = width * 0.9 } = options
  const { taper = 0, bend = 0, roughness = 0.05, gloss = 0.5 } = options
  const offset = random.getNoiseOffset()
  const tint = random.getNumber(0, 0.8)
  return {
    extentX: length * (1.05 + roughness),
    extentY: width * (1.2 + roughness + bend),
    sample(x, y, material) {
      const along = x / length
      const across = (y / width + bend * (along * along - 0.3)) / (1 - taper * clamp(along, -1, 1))
      const noise = sampleNoise(along * 1.3 + offset, (y / length) * 1.3)
      const distance = getLength(along, across) + noise * roughness
      if (distance > 1) return OUTSIDE
      material.setSurface(color, gloss)
      material.mixColor(accent, tint + noise * 0.4)
      return (
        thickness * getDomeHeight(distance) +
        sampleNoise(x * 0.35 + offset, y * 0.35) * roughness * 3
      )
    },
  }
}

/** Returns a change of height for a point inside a shape, and may also alter its material. */
type Relief = (x: number, y: number, material: Material) => number

export function addRelief(shape: Shape, sampleRelief: Relief): Shape {
  return {
    ...shape,
    sample(x, y, material) {
      const height = shape.sample(x, y, material)
      return height === OUTSIDE ? OUTSIDE : height + sampleRelief(x, y, material)
    },
  }
}

export function createChickpea(palette: Palette, random: Random): Shape {
  const ovoid = createOvoid(
    { ...palette, length: 15, width: 13.5, taper: 0.12, roughness: 0.08 },
    random,
  )
  return addRelief(ovoid, (x, y, material) => {
    const crease = smoothStep(1.6, 0, Math.abs(y)) * smoothStep(-4, 5, x)
    material.mixColor(palette.accent, crease * 0.7)
    return -crease * 0.9
  })
}

export function createAlmond(palette: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const ovoid = createOvoid(
    { ...palette, length: 23, width: 12.5, thickness: 8, taper: 0.32, gloss: 0.25 },
    random,
  )
  return addRelief(ovoid, (x, y, material) => {
    const groove = sampleNoise(x * 0.07 + offset, y * 0.8)
    material.scaleColor(1 + groove * 0.13)
    return groove * 0.5
  })
}

/** A walnut or pecan half. */
export function createLobedNut(palette: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const ovoid = createOvoid(
    { ...palette, length: 27, width: 18, thickness: 8, roughness: 0.12 },
    random,
  )
  return addRelief(ovoid, (x, y, material) => {
    const phase =
      (y / 18 / (getDomeHeight(x / 38) + 0.01)) * 4.6 + sampleNoise(x * 0.16 + offset, y * 0.1)
    const ridge = Math.abs(Math.cos(phase))
    material.mixColor(palette.skin, smoothStep(0.45, 0, ridge) * 0.7)
    return Math.sqrt(ridge) * 4.5
  })
}
