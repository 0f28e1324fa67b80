import { sampleFractal, sampleNoise, sampleSpecks } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import {
  getBevelHeight,
  getBoxInset,
  getDomeHeight,
  getLength,
  smoothStep,
  TAU,
} from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import { BLACK_PEPPER, BROWN_CRUST, CHAR, GOLDEN_CRUST, type Palette } from './palette.js'

const FILLET_LENGTH = 150
const FILLET_WIDTH = 64
const FILLET_FAT = 0xffe6d0
const PRAWN_RADIUS = 34
const FISH_BELLY = 0xe9e4d6
const FISH_BACK = 0x3f5560
const MUSSEL_LINING = 0x9aa5b4

export function createFillet({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const markStrength = random.getBoolean(0.4) ? 0.6 : 0
  return {
    extentX: FILLET_LENGTH * 1.12,
    extentY: FILLET_WIDTH * 1.4,
    sample(x, straightY, material) {
      const y = straightY + ((x * x) / FILLET_LENGTH) * 0.07 - 5
      const noise = sampleFractal(x * 0.035 + offset, y * 0.035)
      const phase = (x + Math.sqrt((y - FILLET_WIDTH * 0.2) ** 2 + 90) * 0.62 + noise * 7) / 21
      const flake = phase - Math.floor(phase)
      const gap = smoothStep(0.17, 0, Math.min(flake, 1 - flake))
      const halfWidth = FILLET_WIDTH * (1 - (x / FILLET_LENGTH) * 0.14)
      const inset =
        getBoxInset(x + y * 0.2, y, FILLET_LENGTH, halfWidth, 26) + noise * 4 - gap * 1.3
      if (inset < 0) return OUTSIDE
      const grain = sampleFractal(x * 0.2 + offset, y * 0.12)
      const heat =
        sampleFractal(x * 0.016, y * 0.03 + offset) * 0.8 +
        grain * 0.3 +
        smoothStep(30, 12, inset) * 0.3
      const crust = smoothStep(-0.55, 0.55, heat) * smoothStep(4, 14, inset)
      const mark =
        smoothStep(0.5, 1, Math.sin((x - y * 0.7) * 0.105) + grain * 0.35) *
        smoothStep(8, 22, inset)
      material.setSurface(color, 0.74)
      material.mixColor(accent, flake * 0.5 + noise * 0.4)
      material.mixColor(FILLET_FAT, gap * (0.62 - crust * 0.3))
      material.mixColor(skin, crust * crust * (0.8 - gap * 0.5) * (0.6 + flake * 0.5))
      material.mixColor(
        BROWN_CRUST,
        mark * markStrength + smoothStep(0.75, 1.2, (crust + grain) * 0.7) * 0.6,
      )
      material.mixColor(BLACK_PEPPER, sampleSpecks(x * 0.42 + offset, y * 0.42, 0.84))
      return (
        34 * getBevelHeight(inset, 15) +
        noise * 3 +
        grain * 0.7 -
        gap * (1.2 + noise * 1.5) +
        flake * (1 - gap) * 1.4
      )
    },
  }
}

/** A skin-side-up fillet of mackerel, sardine or bass, slashed and grilled. */
export function createSkinOnFillet({ color }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const length = 150
  return {
    extentX: length,
    extentY: 56,
    sample(x, y, material) {
      const noise = sampleFractal(x * 0.04 + offset, y * 0.04)
      const halfWidth =
        (14 + 36 * smoothStep(length * 1.1, -30, x)) * getBevelHeight(x + length, 40) + noise * 2
      const across = y / halfWidth
      if (!(Math.abs(across) < 1)) return OUTSIDE
      const stripe =
        smoothStep(0, 0.7, Math.sin(x * 0.33 + noise * 5 + y * 0.12)) *
        smoothStep(0.1, -0.4, across)
      const slash =
        smoothStep(0.93, 0.99, Math.sin((x + y * 0.6) * 0.105)) *
        smoothStep(0.75, 0.5, Math.abs(across))
      material.setSurface(FISH_BELLY, 0.8)
      material.mixColor(FISH_BACK, smoothStep(0.4, -0.7, across) * 0.65 + stripe * 0.35)
      material.mixColor(GOLDEN_CRUST, smoothStep(-0.3, 0.6, noise) * 0.65)
      material.mixColor(CHAR, smoothStep(0.35, 0.8, noise) * 0.6)
      material.mixColor(color, Math.max(slash, smoothStep(0.8, 0.95, across)))
      return (
        3 + 20 * getDomeHeight(across) * getBevelHeight(length - x, 8) + noise * 1.5 - slash * 3
      )
    },
  }
}

export function createPrawn({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: PRAWN_RADIUS * 1.6,
    extentY: PRAWN_RADIUS * 1.6,
    sample(x, y, material) {
      const along = (Math.atan2(y, x) + Math.PI) / TAU / 0.76
      if (along > 1) return OUTSIDE
      const distance = getLength(x, y) / PRAWN_RADIUS
      const segment = (along * 7.5 + (distance - 1) ** 2 * 1.2) % 1
      const bulge = Math.sin(segment * Math.PI)
      const tail = smoothStep(0.8, 0.97, along)
      const girth = 0.62 - 0.44 * along * along - 0.06 * along + tail * 0.3
      const halfWidth =
        girth * getBevelHeight(along, 0.13) * getBevelHeight(1 - along, 0.05) * (1 + 0.06 * bulge)
      const across = (distance - (0.9 + along * 0.1 + tail * 0.1)) / halfWidth
      if (!(Math.abs(across) < 1) || along > 0.92 + Math.abs(across) * 0.16) return OUTSIDE
      const noise = sampleFractal(x * 0.2 + offset, y * 0.2)
      const band = smoothStep(0.2, 0.95, segment) * 0.45 - smoothStep(0.2, 0, segment) * 0.3
      material.setSurface(color, 0.85)
      material.mixColor(accent, 0.42 + across * 0.42 + band + noise * 0.22)
      material.mixColor(skin, tail * (0.8 + Math.cos(across * 9) * 0.2))
      return (
        PRAWN_RADIUS * halfWidth * getDomeHeight(across) * (1 - tail * 0.6) +
        bulge * 1.5 * (1 - tail) +
        noise * 0.35 +
        4
      )
    },
  }
}

/** An open shell, in the skin colour, with its meat inside. */
export function createMussel({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: 56,
    extentY: 38,
    sample(x, y, material) {
      const distance = getLength(x / 55, y / (28 - x * 0.2))
      if (distance > 1) return OUTSIDE
      const noise = sampleNoise(x * 0.15 + offset, y * 0.15)
      const meatDistance = getLength((x + 7) / 31, y / 17) + noise * 0.12
      if (meatDistance < 1) {
        material.setSurface(color, 0.8)
        material.mixColor(accent, meatDistance ** 3 + noise * 0.3)
        return 12 + 9 * getDomeHeight(meatDistance) + noise
      }
      material.setSurface(skin, 0.9)
      material.mixColor(MUSSEL_LINING, smoothStep(0.88, 0.55, distance) * 0.7)
      return 8 + distance * distance * 12 * getBevelHeight(1 - distance, 0.08)
    },
  }
}
