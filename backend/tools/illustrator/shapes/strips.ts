import { sampleFractal, sampleNoise } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { getBevelHeight, getBoxInset, getLength, smoothStep } from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import type { Palette } from './palette.js'

const ASPARAGUS_SCALE = 0x3f5423

interface ArcOptions extends Palette {
  radius: number
  /** Half the angle that the arc spans. */
  halfAngle: number
  width: number
  /** A crescent is a flat wedge with pointed ends; a strand drapes over other pieces. */
  profile: 'crescent' | 'strip' | 'strand'
  /** Where the skin begins across the width, from -1 (inner edge) to 1 (outer edge). */
  skinStart?: number
  gloss?: number
}

/** Curved pieces: pepper strips, onion, wedges of fruit, noodles. */
export function createArc(options: ArcOptions, random: Random): Shape {
  const {
    color,
    accent,
    skin,
    radius,
    halfAngle,
    width,
    profile,
    skinStart = 0.55,
    gloss = 0.72,
  } = options
  const offset = random.getNoiseOffset()
  const wobble = profile === 'strand' ? radius * 0.12 : 0
  const isShort = halfAngle < Math.PI / 2
  const centerShift = isShort ? (radius * (1 + Math.cos(halfAngle))) / 2 : 0
  const margin = width + wobble + 2
  return {
    extentX: radius - centerShift + margin,
    extentY: (isShort ? radius * Math.sin(halfAngle) : radius) + margin,
    behavior: profile === 'strand' ? 'flexible' : undefined,
    sample(centeredX, y, material) {
      const x = centeredX + centerShift
      const radialOffset = getLength(x, y) - radius
      if (Math.abs(radialOffset) > margin) return OUTSIDE
      const angle = Math.atan2(y, x)
      const along = Math.abs(angle / halfAngle)
      if (along > 1) return OUTSIDE
      const variation = sampleNoise(angle * 1.7 + offset, offset)
      const taper =
        profile === 'crescent'
          ? (1 - along * along) ** 0.6
          : getBevelHeight((1 - along) * halfAngle * radius, width * 0.6)
      const halfWidth = width * taper * (profile === 'strip' ? 1 + variation * 0.2 : 1)
      const across = (radialOffset + wobble * variation) / halfWidth
      if (!(Math.abs(across) < 1)) return OUTSIDE
      const noise = sampleNoise(x * 0.13 + offset, y * 0.13)
      material.setSurface(accent, gloss)
      material.mixColor(color, smoothStep(-0.5, 0.6, across + noise * 0.15))
      material.mixColor(skin, smoothStep(skinStart, skinStart + 0.3, across))
      const inset = 1 - Math.abs(across)
      const section =
        profile === 'crescent'
          ? 0.55 * getBevelHeight(inset, 0.3) + across * 0.12 + 0.15
          : getBevelHeight(inset, profile === 'strip' ? 0.5 : 1)
      return halfWidth * section + noise * 0.3 + 1
    },
  }
}

interface BatonOptions extends Palette {
  length: number
  width: number
  /** Square ends, the tapered ends of a pod, or one asparagus tip. */
  ends: 'cut' | 'tapered' | 'spear'
}

export function createBaton(
  { color, accent, skin, length, width, ends }: BatonOptions,
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  const bend = random.getJitter(ends === 'tapered' ? 0.2 : 0.08)
  const tipLength = ends === 'cut' ? 4 : Math.min(32, length * 0.5)
  const baseLength = ends === 'tapered' ? tipLength : 3
  return {
    extentX: length,
    extentY: width * 1.4 + length * Math.abs(bend),
    sample(x, straightY, material) {
      const y = straightY - (bend * x * x) / length
      const tip = ends === 'spear' ? smoothStep(0.58, 0.72, x / length) : 0
      const across =
        y /
        (width *
          (1 + tip * 0.3) *
          getBevelHeight(length - x, tipLength) *
          getBevelHeight(length + x, baseLength))
      if (!(Math.abs(across) < 1)) return OUTSIDE
      const noise = sampleFractal(x * 0.04 + offset, y * 0.3)
      const bract =
        ends === 'spear' ? ((x - Math.abs(y) * 1.6 + 999 + offset) / (tip > 0.5 ? 11 : 48)) % 1 : 0
      material.setSurface(color, 0.58)
      material.mixColor(accent, 0.45 + noise * 0.5 - (x / length) * 0.3)
      material.mixColor(ASPARAGUS_SCALE, smoothStep(tip > 0.5 ? 0.4 : 0.85, 1, bract) * 0.75)
      if (ends === 'cut') material.mixColor(skin, smoothStep(0.35, 0.65, across))
      const section = getBevelHeight(1 - Math.abs(across), ends === 'cut' ? 0.5 : 1)
      return Math.min(width, 11) * section + noise * 0.5 + bract * (tip * 2 + 0.5) + 2
    },
  }
}

/** A thin, rippled ribbon of smoked salmon, ham or shaved vegetable. */
export function createRibbon({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: 62,
    extentY: 40,
    sample(x, straightY, material) {
      const wave = sampleNoise(x * 0.035 + offset, straightY * 0.02)
      const y = straightY + wave * 11
      const inset =
        getBoxInset(x + y * 0.3, y, 50, 22, 12) + sampleNoise(x * 0.1, y * 0.1 + offset) * 3
      if (inset < 0) return OUTSIDE
      const fold = Math.sin(x * 0.11 + y * 0.06 + wave * 3 + offset)
      material.setSurface(color, 0.7)
      material.mixColor(accent, smoothStep(0.6, 1, Math.sin(x * 0.4 + Math.abs(y) * 0.35)) * 0.6)
      material.mixColor(skin, smoothStep(15, 21, y))
      return 9 + fold * 5 + 3 * getBevelHeight(inset, 3)
    },
  }
}
