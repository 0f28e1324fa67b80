import { sampleFractal, sampleNoise } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import {
  getBevelHeight,
  getBoxInset,
  getDomeHeight,
  getLength,
  smoothStep,
} from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import { BROWN_CRUST, type Palette } from './palette.js'

interface CubeOptions extends Palette {
  length: number
  width?: number
  roughness?: number
  gloss?: number
  isSeared?: boolean
}

/** A die seen slightly from the side. One edge takes the skin colour. */
export function createCube(options: CubeOptions, random: Random): Shape {
  const {
    color,
    accent,
    skin,
    length,
    width = length,
    roughness = 1,
    gloss = 0.55,
    isSeared,
  } = options
  const offset = random.getNoiseOffset()
  const skew = random.getJitter(0.2)
  const halfLength = length * random.getNumber(0.85, 1.12)
  const sideX = random.getNumber(0.15, 0.5) * width
  const sideY = random.getNumber(0.1, 0.4) * width
  return {
    extentX: length * 1.4 + 2,
    extentY: width * 1.2 + 3,
    sample(unskewedX, y, material) {
      const x = unskewedX + y * skew
      const noise = sampleFractal(x * 0.1 + offset, y * 0.1)
      const inset = getBoxInset(x, y, halfLength, width, width * 0.3) + noise * roughness * 1.5
      if (inset < 0) return OUTSIDE
      const topFace = Math.min(1, (halfLength - x) / sideX, (width - y) / sideY)
      const grain = sampleNoise(x * 0.4 + offset, y * 0.4)
      const edge = smoothStep(7, 0, inset)
      material.setSurface(color, gloss)
      if (isSeared) {
        material.mixColor(accent, 0.35 + noise * 0.5 + edge * 0.35 + grain * 0.12)
        material.mixColor(
          BROWN_CRUST,
          smoothStep(0, 0.9, sampleNoise(x * 0.04, y * 0.04 + offset) + edge * 0.35) * 0.6,
        )
      } else {
        material.mixColor(accent, 0.3 + noise * 0.5)
        material.mixColor(skin, smoothStep(-width * 0.55, -width * 0.75, y))
      }
      return (
        width * (0.35 * getBevelHeight(inset, 4) + 0.65 * topFace) +
        (noise * 0.9 + grain * 0.25) * roughness
      )
    },
  }
}

interface ChunkOptions extends Palette {
  length: number
  width: number
  /** How much of the surface takes the skin colour, from 0 to 1. */
  searing: number
}

/** An irregular, fibrous piece of meat or fish. */
export function createChunk(
  { color, accent, skin, length, width, searing }: ChunkOptions,
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  const skew = random.getJitter(0.35)
  const halfLength = length * random.getNumber(0.85, 1.1)
  return {
    extentX: length * 1.5,
    extentY: width * 1.35,
    sample(x, y, material) {
      const noise = sampleFractal(x * 0.045 + offset, y * 0.045)
      const inset =
        getBoxInset(x + y * skew, y, halfLength, width, width * 0.65) + noise * width * 0.28
      if (inset < 0) return OUTSIDE
      const fibre = sampleFractal(x * 0.07 + offset, y * 0.36 + x * 0.1)
      const crust = smoothStep(-0.2, 0.7, sampleFractal(x * 0.06, y * 0.06 + offset) + fibre * 0.3)
      material.setSurface(color, 0.62)
      material.mixColor(accent, 0.2 + searing * 0.35 + noise * 0.6 + fibre * 0.25)
      material.mixColor(skin, crust * searing * 0.85)
      return width * 0.8 * getBevelHeight(inset, width * 0.55) + noise * 4 + fibre * 1.1
    },
  }
}

/** Mince, scrambled egg and crumbled cheese. */
export function createCurd(
  { color, accent, radius, gloss }: Palette & { radius: number; gloss: number },
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  const tint = random.getNumber(0, 0.6)
  return {
    extentX: radius * 1.7,
    extentY: radius * 1.3,
    sample(x, y, material) {
      const noise = sampleFractal((x / radius) * 1.1 + offset, (y / radius) * 1.4)
      const distance = getLength(x / 1.25, y / 0.9) / radius + noise * 0.36
      if (distance > 1) return OUTSIDE
      material.setSurface(color, gloss)
      material.mixColor(accent, tint + noise * 0.6)
      return radius * (0.55 * getDomeHeight(distance) - noise * 0.16) + 2
    },
  }
}

/** Flaked fish: parallel layers that step down along the piece. */
export function createFlake({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const length = random.getNumber(24, 38)
  return {
    extentX: 48,
    extentY: 30,
    sample(x, y, material) {
      const noise = sampleFractal(x * 0.06 + offset, y * 0.06)
      const layer = ((x + Math.abs(y) * 0.6 + noise * 5 + 100) / 13) % 1
      const inset = getBoxInset(x + y * 0.3, y, length, 20, 12) + noise * 6 + layer * 2 - 1
      if (inset < 0) return OUTSIDE
      material.setSurface(color, 0.6)
      material.mixColor(accent, layer * 0.7 + noise * 0.3)
      material.mixColor(skin, smoothStep(0.2, 0.8, noise) * 0.35)
      return 13 * getBevelHeight(inset, 7) + layer * 2.4 + noise * 2
    },
  }
}
