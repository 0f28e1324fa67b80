import { deepenColor } from '../math/color.js'
import { sampleFractal, sampleNoise } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { getDomeHeight, getLength, smoothStep } from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import type { Palette } from './palette.js'

const VEIN = 0xc4e08c
const HERB_STEM = 0x8cc050
const LEAFLET_ANGLE = 1.1

interface LeafOptions extends Palette {
  length: number
  width: number
  ruffle?: number
  /** Depth of the notches along the edge, from 0 to 1. */
  notchDepth?: number
  gloss?: number
}

export function createLeaf(options: LeafOptions, random: Random): Shape {
  const { color, accent, length, width, ruffle = 0.04, notchDepth = 0, gloss = 0.5 } = options
  const offset = random.getNoiseOffset()
  const bend = random.getJitter(0.3)
  const curl = random.getNumber(0.2, 0.55)
  const tint = random.getNumber(0, 0.6)
  const stemEnd = ruffle > 0.1 ? -0.9 : -1.15
  return {
    extentX: length * 1.15,
    extentY: width * (1.05 + ruffle * 2) + length * 0.15,
    sample(x, straightY, material) {
      const along = x / length
      if (along > 1 || along < stemEnd) return OUTSIDE
      const y = straightY - bend * length * (along * along - 0.4)
      const distance = Math.abs(y)
      const progress = Math.max(0, along + 0.9) / 1.9
      const profile = Math.sqrt(progress) * (1 - progress * progress) * 1.85
      const notch =
        notchDepth && notchDepth * Math.abs(Math.sin(along * 7 - (distance / width) * 2))
      const halfWidth =
        width * profile * (1 + ruffle * sampleNoise(along * 8 + offset, y > 0 ? 3 : 9) * 2 - notch)
      if (distance > Math.max(halfWidth, along < 0 ? length * 0.028 : 0)) return OUTSIDE
      const across = Math.min(1, distance / Math.max(halfWidth, 1))
      const midrib = smoothStep(length * 0.034 * (1.15 - along * 0.7), 0, distance)
      const veinPhase = Math.abs(
        Math.sin((along * 2.2 - (distance / length) * 2.4) * Math.PI + (y > 0 ? 0.7 : 0)),
      )
      const noise = sampleFractal(x * 0.07 + offset, y * 0.07)
      material.setSurface(color, gloss)
      material.mixColor(accent, tint + noise * 0.35 + (1 - across) * ruffle * 3)
      material.mixColor(
        VEIN,
        midrib * 0.65 + smoothStep(0.16, 0, veinPhase) * (1 - across * 0.7) * 0.26,
      )
      const arch = width * curl * (Math.sin(across * 2.2) * 0.6 + 0.7 * (1 - along * along))
      return (
        3 +
        arch +
        Math.sqrt(veinPhase + 0.05) * length * 0.022 +
        noise * (1.4 + ruffle * 26 * across)
      )
    },
  }
}

/** A cooked leaf: dark, collapsed into lengthwise folds and wet. */
export function createWiltedLeaf({ color, accent }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const bend = random.getJitter(0.014)
  const darkColor = deepenColor(color, 1.15)
  return {
    extentX: 54,
    extentY: 44,
    sample(x, straightY, material) {
      const y = straightY - bend * (x * x - 600)
      const noise = sampleNoise(x * 0.07 + offset, y * 0.09)
      const distance = getLength(x / 42, y / 18) + noise * 0.3
      if (distance > 1) return OUTSIDE
      const fold = 1 - Math.abs(sampleNoise(x * 0.035 + offset, y * 0.17 + noise * 0.8))
      material.setSurface(darkColor, 0.72)
      material.mixColor(accent, fold * fold * 0.5 + noise * 0.15)
      return 2 + 6 * getDomeHeight(distance) + fold * 5
    },
  }
}

/** Three toothed leaflets on a stem, as in parsley and coriander. */
export function createSprig({ color, accent }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const tint = random.getNumber(0.1, 0.7)
  const radius = 23
  return {
    extentX: radius * 1.1,
    extentY: radius * 1.1,
    sample(centeredX, y, material) {
      const x = centeredX + radius * 0.25
      const distance = getLength(x, y) / radius
      const angle = Math.atan2(y, x) + sampleNoise(distance * 2 + offset, offset) * 0.15
      const leafletIndex = Math.round(angle / LEAFLET_ANGLE)
      if (Math.abs(leafletIndex) > 1) {
        if (x < -radius * 0.8 || Math.abs(y - ((x * x) / radius) * 0.25) > 1.1) return OUTSIDE
        material.setSurface(HERB_STEM, 0.4)
        return 3
      }
      const across = Math.abs(angle / LEAFLET_ANGLE - leafletIndex) * 2
      const teeth = 0.84 + 0.16 * Math.abs(Math.cos(across * Math.PI * 1.5))
      if (distance > (leafletIndex ? 0.95 : 1.2) * (1 - across ** 3 * 0.62) * teeth) return OUTSIDE
      const noise = sampleNoise(x * 0.17 + offset, y * 0.17)
      material.setSurface(color, 0.42)
      material.mixColor(accent, tint + noise * 0.3)
      material.mixColor(VEIN, smoothStep(0.9, 0, across * distance * radius * 0.5) * 0.4)
      return 3 + distance * 3 + across * distance * 3 + noise * 1.2
    },
  }
}

/** Needles on both sides of a stem, as in dill, thyme and rosemary. */
export function createFrond({ color, accent }: Palette, random: Random): Shape {
  const bend = random.getJitter(0.01)
  const length = random.getNumber(24, 34)
  return {
    extentX: length,
    extentY: 26,
    behavior: 'flexible',
    sample(x, straightY, material) {
      const y = straightY - bend * x * x
      const distance = Math.abs(y)
      const needlePhase = ((x - distance * 1.1 + (y > 0 ? 104 : 100)) / 9) % 1
      const isNeedle = needlePhase < 0.42 && distance < 15 * getDomeHeight(x / length - 0.1)
      if (!isNeedle && distance > 1.1) return OUTSIDE
      material.setSurface(color, 0.35)
      material.mixColor(accent, distance / 15)
      return 3 + distance * 0.15
    },
  }
}
