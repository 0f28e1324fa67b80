import { sampleCells, sampleFractal, sampleNoise, sampleSpecks } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { createBox, type Outline } from '../math/regions.js'
import { getBevelHeight, getDomeHeight, getLength, smoothStep } from '../math/scalar.js'
import type { Material } from '../render/Material.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import type { Palette } from './palette.js'

const PORE = 0x80491b
const BRAN = 0x8a5a2c
const SESAME_SEED = 0xfbefd0

export const BREAD_SLICE_OUTLINE = createBox(168, 100, 74)

export function createBreadSlice({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: BREAD_SLICE_OUTLINE.extentX + 8,
    extentY: BREAD_SLICE_OUTLINE.extentY + 8,
    sample(x, y, material) {
      const noise = sampleFractal(x * 0.025 + offset, y * 0.025)
      const inset = BREAD_SLICE_OUTLINE.getInset(x, y) + noise * 6
      if (inset < 0) return OUTSIDE
      const grain = sampleFractal(x * 0.22 + offset, y * 0.22)
      const pore = smoothStep(0.3, 0.7, sampleFractal(x * 0.1 + offset, y * 0.15))
      material.setSurface(color, 0.15)
      material.mixColor(accent, smoothStep(34, 4, inset) * 0.7 + noise * 0.4 + grain * 0.2)
      material.mixColor(PORE, pore * 0.5)
      material.mixColor(skin, smoothStep(11, 6, inset + grain * 3) * 0.9)
      return 22 * getBevelHeight(inset, 8) + grain * 0.7 - pore * 2.2 + noise * 3
    },
  }
}

/** Writes the blistered surface of a tortilla or pitta and returns its relief. */
function sampleBlisters(
  x: number,
  y: number,
  material: Material,
  { color, accent, skin }: Palette,
): number {
  const blister = sampleFractal(x * 0.045, y * 0.045)
  const grain = sampleNoise(x * 0.3, y * 0.3)
  material.setSurface(color, 0.2)
  material.mixColor(accent, smoothStep(0, 0.6, blister + grain * 0.12) * 0.8)
  material.mixColor(skin, smoothStep(0.45, 0.8, blister + grain * 0.12) * 0.8)
  material.mixColor(BRAN, sampleSpecks(x * 0.5, y * 0.5, 0.8) * 0.35)
  return blister * 1.6 + grain * 0.15
}

type FlatOutline = Pick<Outline, 'extentX' | 'extentY' | 'getInset'>

export function createFlatbread(
  palette: Palette,
  outline: FlatOutline,
  thickness: number,
  random: Random,
): Shape {
  const offset = random.getNoiseOffset() * 20
  return {
    extentX: outline.extentX + 5,
    extentY: outline.extentY + 5,
    sample(x, y, material) {
      const warp = sampleNoise(x * 0.018 + offset, y * 0.018)
      const inset = outline.getInset(x, y) + warp * 4
      if (inset < 0) return OUTSIDE
      return (
        4 +
        thickness * getBevelHeight(inset, thickness) +
        warp * 3 +
        sampleBlisters(x + offset, y, material, palette)
      )
    },
  }
}

export function createFlatbreadWedge(palette: Palette, random: Random): Shape {
  const radius = 150
  const getInset = (x: number, y: number) =>
    Math.min((radius / 2 - x) * 0.52 - Math.abs(y) * 0.85, radius - getLength(x - radius / 2, y))
  return createFlatbread(
    palette,
    { extentX: radius / 2, extentY: radius * 0.55, getInset },
    7,
    random,
  )
}

export const ROLL_LENGTH = 150
export const ROLL_RADIUS = 72

/** Half a wrap lying along the x axis, with a spiral seam. Its open end is at +x. */
export function createRoll(palette: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset() * 20
  return {
    extentX: ROLL_LENGTH,
    extentY: ROLL_RADIUS + 4,
    sample(x, y, material) {
      const wrinkle = sampleNoise(x * 0.012 + offset, y * 0.05)
      const across =
        y / (ROLL_RADIUS * getBevelHeight(x + ROLL_LENGTH, 44) * (0.95 + x * 0.0004) + wrinkle * 2)
      if (!(Math.abs(across) < 1) || x > ROLL_LENGTH - 50) return OUTSIDE
      const overlap = smoothStep(0, 2, y - x * 0.45 - 22 + wrinkle * 5)
      const relief = sampleBlisters(x + offset, y, material, palette)
      return (
        4 +
        52 * getDomeHeight(across) * getBevelHeight(x + ROLL_LENGTH, 44) +
        overlap * 4 +
        wrinkle * 2 +
        relief
      )
    },
  }
}

export function createCracker({ color, accent }: Palette, outline: Outline, random: Random): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: outline.extentX + 2,
    extentY: outline.extentY + 2,
    sample(x, y, material) {
      const grain = sampleFractal(x * 0.18 + offset, y * 0.18)
      const inset = outline.getInset(x, y) + grain * 1.5
      if (inset < 0) return OUTSIDE
      const dimple =
        smoothStep(0.75, 0.95, Math.cos(x * 0.17) * Math.cos(y * 0.17)) * smoothStep(6, 12, inset)
      material.setSurface(color, 0.12)
      material.mixColor(accent, 0.25 + grain * 0.6 + dimple * 0.6 + smoothStep(10, 0, inset) * 0.4)
      return 9 * getBevelHeight(inset, 4) + grain * 0.7 - dimple * 2 + 2
    },
  }
}

export function createBunTop({ accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const radius = 112
  return {
    extentX: radius + 4,
    extentY: radius + 4,
    sample(x, y, material) {
      const noise = sampleNoise(x * 0.02 + offset, y * 0.02)
      const distance = getLength(x, y) / radius + noise * 0.02
      if (distance > 1) return OUTSIDE
      const seed =
        smoothStep(0.24, 0.16, sampleCells(x * 0.045 + offset, y * 0.075)) *
        smoothStep(0.85, 0.75, distance)
      material.setSurface(accent, 0.5)
      material.mixColor(skin, (1 - distance * distance) * 0.5 + noise * 0.15)
      material.mixColor(SESAME_SEED, seed)
      return 52 * getDomeHeight(distance) + seed * 1.5 + noise * 2
    },
  }
}
