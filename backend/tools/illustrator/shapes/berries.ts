import { sampleCells, sampleFractal, sampleNoise } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { clamp, getBevelHeight, getDomeHeight, getLength, smoothStep } from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import { addRelief, createOvoid } from './ovoids.js'
import type { Palette } from './palette.js'

const BLUEBERRY_RADIUS = 18
const BLUEBERRY_BLOOM = 0x8fa3cf
const BLUEBERRY_CALYX = 0x171830
const STRAWBERRY_RADIUS = 37
const STRAWBERRY_CORE = 0xffdcd0

export function createBlueberry(palette: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const ovoid = createOvoid(
    { ...palette, length: BLUEBERRY_RADIUS, gloss: 0.42, roughness: 0.015 },
    random,
  )
  return addRelief(ovoid, (x, y, material) => {
    const calyxX = x - BLUEBERRY_RADIUS * 0.25
    const calyx =
      (getLength(calyxX, y) / BLUEBERRY_RADIUS) * (1 + 0.16 * Math.cos(5 * Math.atan2(y, calyxX)))
    material.mixColor(BLUEBERRY_BLOOM, 0.2 + sampleFractal(x * 0.15 + offset, y * 0.15) * 0.3)
    material.mixColor(BLUEBERRY_CALYX, smoothStep(0.32, 0.2, calyx))
    return smoothStep(0.45, 0.3, calyx) * 1.2 - smoothStep(0.3, 0.17, calyx) * 3
  })
}

/** A raspberry or blackberry. */
export function createDrupeletBerry({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const tint = random.getNumber()
  return {
    extentX: 28,
    extentY: 27,
    sample(x, y, material) {
      const distance = getLength(x / 26, y / (23 - x * 0.1))
      if (distance > 1.04) return OUTSIDE
      const frequency = (1 + distance * 0.2) / 7.5
      const cell = sampleCells(x * frequency + offset, y * frequency)
      if (distance > 1.04 - cell * cell * 0.3) return OUTSIDE
      material.setSurface(color, 0.65)
      material.mixColor(accent, tint)
      material.mixColor(skin, smoothStep(0.4, 0.8, cell) * 0.7)
      return 20 * getDomeHeight(distance) + getDomeHeight(cell / 0.75) * 4.5
    },
  }
}

/** The cut face of a strawberry or fig. */
export function createTaperedHalf({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const radius = STRAWBERRY_RADIUS
  return {
    extentX: radius * 1.25,
    extentY: radius * 1.2,
    sample(x, y, material) {
      const distance = getLength(x / 1.18, y / (0.92 - clamp(x / radius, -1, 1.2) * 0.3)) / radius
      if (distance > 1) return OUTSIDE
      const ray = sampleNoise(Math.atan2(y, x + 6) * 6 + offset, distance * 0.5)
      const core = getLength((x + 6) / 1.5, y * 1.7) / radius
      const fibre = smoothStep(0.2, 0.8, ray) * smoothStep(0.95, 0.5, distance)
      material.setSurface(color, 0.8)
      material.mixColor(accent, smoothStep(0.85, 0.62, distance) * 0.9)
      material.mixColor(STRAWBERRY_CORE, fibre * 0.5 + smoothStep(0.72, 0.3, core) * 0.6)
      material.mixColor(accent, smoothStep(0.3, 0.05, core) * 0.7)
      material.mixColor(skin, smoothStep(0.84, 0.92, distance))
      return 1 + 14 * getBevelHeight((1 - distance) * radius, 5) + ray * 0.3
    },
  }
}
