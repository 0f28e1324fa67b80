import { type Color, deepenColor } from '../math/color.js'
import { sampleCells, sampleFractal, sampleNoise, sampleSpecks } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import type { Outline } from '../math/regions.js'
import { clamp, getDomeHeight, getLength, smoothStep, TAU } from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import { BLACK_PEPPER } from './palette.js'

const OLIVE_OIL = 0xe2b322

export type Consistency = 'broth' | 'sauce' | 'smooth' | 'whipped' | 'oats' | 'seeded' | 'mash'

interface Texture {
  swirl: number
  lumpiness: number
  gloss: number
  /** Opacity of the darker pools of fat. */
  pooling: number
}

const TEXTURES: Readonly<Record<Consistency, Texture>> = {
  broth: { swirl: 0, lumpiness: 0.25, gloss: 0.9, pooling: 0.7 },
  sauce: { swirl: 0, lumpiness: 2, gloss: 0.8, pooling: 0.85 },
  smooth: { swirl: 2.4, lumpiness: 0.45, gloss: 0.7, pooling: 0.35 },
  whipped: { swirl: 4.5, lumpiness: 0.45, gloss: 0.6, pooling: 0 },
  oats: { swirl: 2, lumpiness: 1.7, gloss: 0.65, pooling: 0 },
  seeded: { swirl: 1.5, lumpiness: 0.8, gloss: 0.75, pooling: 0 },
  mash: { swirl: 2, lumpiness: 2.4, gloss: 0.45, pooling: 0 },
}
const CHIA_SEED = 0x4a4038

export interface LiquidOptions {
  outline: Outline
  color: Color
  consistency: Consistency
  /** Height of a free-standing heap. Without it the liquid fills `outline` exactly. */
  heapHeight?: number
  /** Olive oil lies in the grooves of the swirl. */
  hasOil?: boolean
}

/** Soup, sauce, yogurt, dip, porridge or mash. */
export function createLiquid(options: LiquidOptions, random: Random): Shape {
  const { outline, color, consistency, heapHeight, hasOil } = options
  const { swirl, lumpiness, gloss, pooling } = TEXTURES[consistency]
  const offset = random.getNoiseOffset()
  const radius = Math.min(outline.extentX, outline.extentY)
  const swirlFrequency = clamp(radius / 11, 6, 15)
  const swirlHeight = swirl * clamp(radius / 110, 0.7, 1.4)
  const shadeColor = deepenColor(color, 1.3)
  const poolColor = deepenColor(color, 1.9)
  const paleColor = deepenColor(color, 0.55)
  const extentScale = heapHeight ? 1.18 : 1.01
  return {
    extentX: outline.extentX * extentScale,
    extentY: outline.extentY * extentScale,
    sample(x, y, material) {
      const exactDistance = 1 - outline.getInset(x, y) / radius
      if (exactDistance > extentScale) return OUTSIDE
      const noise = sampleFractal(x * 0.016 + offset, y * 0.016)
      const grain = sampleFractal(x * 0.075 + offset, y * 0.075)
      const distance = exactDistance + (heapHeight ? noise * 0.14 + grain * 0.02 * lumpiness : 0)
      if (distance > 1) return OUTSIDE
      const swirlMask = smoothStep(0, 0.25, distance) * smoothStep(1, 0.75, distance)
      const wave =
        swirl &&
        Math.sin(distance * swirlFrequency + Math.atan2(y, x) + noise * 2.2 + offset) * swirlMask
      const meniscus = smoothStep(0.86, 1, distance + grain * 0.04)
      let height =
        8 +
        wave * swirlHeight +
        noise * 3 +
        (grain * 0.8 + sampleNoise(x * 0.045, y * 0.045 + offset) * 2) * lumpiness
      material.setSurface(color, gloss)
      material.mixColor(shadeColor, 0.3 + noise * 0.5 + grain * 0.2 * lumpiness - wave * 0.2)
      if (pooling > 0) {
        const pool = smoothStep(0.15, 0.5, sampleFractal(x * 0.03, y * 0.03 + offset))
        material.mixColor(poolColor, Math.max(pool * 0.4, meniscus * 0.8) * pooling)
        material.mixColor(
          BLACK_PEPPER,
          sampleSpecks(x * 0.4 + offset, y * 0.4, 0.88) * 0.5 * pooling,
        )
      }
      if (consistency === 'broth') {
        const droplet = smoothStep(
          0.3,
          0.22,
          sampleCells(x * 0.045 + offset, y * 0.045) - noise * 0.45 + 0.17,
        )
        material.mixColor(OLIVE_OIL, droplet * 0.4)
        height += droplet * 0.8
      }
      if (consistency === 'oats') {
        material.mixColor(paleColor, smoothStep(0.78, 0.96, distance + noise * 0.18) * 0.85)
        height += 18 * (1 - distance * distance)
      }
      if (consistency === 'seeded') {
        const seed = sampleSpecks(x * 0.3 + offset, y * 0.3, 0.58)
        material.mixColor(CHIA_SEED, seed * (0.45 + grain * 0.4))
        height += seed * 0.5
      }
      if (hasOil) {
        const oil = smoothStep(-0.5, -0.85, wave + noise * 0.5)
        material.mixColor(OLIVE_OIL, oil * 0.8)
        material.gloss += oil * (1 - gloss)
      }
      if (heapHeight) return height - 5 + heapHeight * getDomeHeight(distance)
      material.alpha = smoothStep(1, 0.985, distance)
      return height
    },
  }
}

/** A thin stream of sauce, poured in a spiral or from side to side. */
export function createDrizzle(
  color: Color,
  outline: Outline,
  pattern: 'spiral' | 'zigzag',
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  const { extentX, extentY } = outline
  const getSpiralDistance = (x: number, y: number) => {
    const pitch = extentY / 2.2
    return Math.abs(((getLength(x, y) / pitch - Math.atan2(y, x) / TAU + 9) % 1) - 0.5) * pitch
  }
  const getZigzagDistance = (x: number, y: number) => {
    const pitch = 74
    const reach = Math.asin(clamp(y / extentY, -1, 1)) / TAU
    const getBranchDistance = (phase: number) =>
      Math.abs(((x / pitch + phase + 20) % 1) - 0.5) * pitch
    return Math.min(getBranchDistance(reach), getBranchDistance(0.5 - reach))
  }
  return {
    extentX,
    extentY,
    behavior: 'decal',
    sample(x, y, material) {
      const noise = sampleNoise(x * 0.022 + offset, y * 0.022)
      const distance =
        pattern === 'spiral'
          ? getSpiralDistance(x + noise * 9, y - noise * 9)
          : getZigzagDistance(x + noise * 9, y)
      const strength = smoothStep(0, extentY * 0.3, outline.getInset(x, y))
      const halfWidth =
        (pattern === 'spiral' ? 9 : 5) *
        strength *
        (1 + sampleNoise(x * 0.03, y * 0.03 + offset) * 0.6)
      if (!(distance < halfWidth)) return OUTSIDE
      material.setSurface(color, 0.8)
      material.alpha = smoothStep(1, 0.6, distance / halfWidth) * 0.95
      return 2.5 * getDomeHeight(distance / halfWidth)
    },
  }
}

/** A patch of ground spice. */
export function createDust(color: Color, outline: Outline, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const radius = Math.min(outline.extentX, outline.extentY)
  return {
    extentX: outline.extentX,
    extentY: outline.extentY,
    behavior: 'decal',
    sample(x, y, material) {
      const density = outline.getInset(x, y) / radius
      if (density < 0) return OUTSIDE
      const grain =
        sampleFractal(x * 0.05 + offset, y * 0.05) * 0.9 +
        sampleNoise(x * 0.5 + y * 0.3, y * 0.5 - x * 0.3) * 1.2
      material.setSurface(color, 0.1)
      material.alpha = clamp(density * (0.9 + grain) - 0.12, 0, 0.8)
      return 0
    },
  }
}

/** An opaque underlay that hides the vessel between grains or strands and lifts them. */
export function createMound(color: Color, outline: Outline, thickness: number): Shape {
  const radius = Math.min(outline.extentX, outline.extentY)
  return {
    extentX: outline.extentX,
    extentY: outline.extentY,
    behavior: 'flexible',
    sample(x, y, material) {
      const noise = sampleNoise(x * 0.04, y * 0.04)
      const depth = (outline.getInset(x, y) - 9 + noise * 4) / radius
      if (depth < 0) return OUTSIDE
      material.setSurface(color, 0.3)
      return depth * (2 - depth) * (thickness + noise * 7)
    },
  }
}
