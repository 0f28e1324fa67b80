import type { Color } from '../math/color.js'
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
import { type Palette, PITH } from './palette.js'

const TOMATO_CORE = 0xfba372
const TOMATO_PULP = 0xbf2c0c
const TOMATO_SEED = 0xf7c453
const MUSHROOM_GILLS = 0x6a4020

interface SliceOptions extends Palette {
  radius: number
  seedColor?: Color
  /** Radius of the hole in a ring, as a fraction of `radius`. */
  holeRatio?: number
  skinWidth?: number
  thickness?: number
}

export function createSlice(options: SliceOptions, random: Random): Shape {
  const {
    color,
    accent,
    skin,
    radius,
    seedColor,
    holeRatio,
    skinWidth = 2.6,
    thickness = 7,
  } = options
  const offset = random.getNoiseOffset()
  const squash = random.getNumber(0.82, 1)
  return {
    extentX: radius * 1.06,
    extentY: radius * 1.06,
    sample(x, squashedY, material) {
      const y = squashedY / squash
      const distance =
        getLength(x, y) / radius + sampleNoise((x / radius) * 2 + offset, (y / radius) * 2) * 0.035
      const inset = Math.min(1 - distance, holeRatio ? distance - holeRatio : 1) * radius
      if (inset < 0) return OUTSIDE
      const angle = Math.atan2(y, x)
      const lobe = Math.cos(angle * 3)
      const grain = sampleNoise(x * 0.3 + offset, y * 0.3)
      const core = smoothStep(0.62, 0.48, distance + lobe * 0.06)
      material.setSurface(color, 0.58)
      material.mixColor(accent, core * (0.8 + grain * 0.3))
      if (seedColor !== undefined) {
        const seed = smoothStep(
          1,
          0.6,
          getLength((distance - 0.35) / 0.13, Math.sin(angle * 6) / 0.62),
        )
        material.mixColor(seedColor, seed * smoothStep(0.7, 0.3, lobe))
      }
      material.mixColor(skin, smoothStep(0.66, 1.05, distance) * 0.3)
      material.mixColor(
        skin,
        smoothStep(skinWidth + 1, skinWidth - 0.6, (1 - distance) * radius + (y / radius) * 1.2),
      )
      return thickness * getBevelHeight(inset, 2.5) + grain * 0.2 - core * 0.7
    },
  }
}

export function createTomatoHalf(
  { color, accent, radius }: Palette & { radius: number },
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  const squash = random.getNumber(0.68, 0.94)
  return {
    extentX: radius * 1.15,
    extentY: radius * 1.05,
    sample(stretchedX, bodyY, material) {
      const x = stretchedX / 1.08
      const faceY = bodyY + (1 - squash) * radius * 0.9
      const y = faceY / squash
      const distance = getLength(x, y) / radius
      if (distance > 1) {
        const bodyDistance = getLength(x, bodyY) / radius
        if (bodyDistance > 1) return OUTSIDE
        material.setSurface(color, 1)
        return radius * 0.6 * getDomeHeight(bodyDistance)
      }
      const noise = sampleFractal(x * 0.2 + offset, y * 0.2)
      const pulp =
        smoothStep(0.8, 0.72, distance + noise * 0.05) *
        smoothStep(0.07, 0.16, Math.abs(y) / radius + noise * 0.04) *
        smoothStep(0.22, 0.33, distance)
      const seedDistance = getLength(
        (distance - 0.54 + noise * 0.12) / 0.11,
        Math.sin(Math.atan2(y, x) * 7 + offset) / 0.6,
      )
      const seed = pulp * smoothStep(1, 0.5, seedDistance)
      material.setSurface(color, 0.7 + pulp * 0.3)
      material.mixColor(accent, smoothStep(0.97, 0.82, distance) * 0.75)
      material.mixColor(TOMATO_CORE, smoothStep(0.4, 0, distance) * 0.7)
      material.mixColor(TOMATO_PULP, pulp * 0.9)
      material.mixColor(TOMATO_SEED, seed)
      const faceHeight = radius * (0.42 + 0.14 * getBevelHeight((1 - distance) * radius, 3))
      return faceHeight + faceY * (1 - squash) * 0.66 - pulp * 1.2 + seed * 0.7 + noise * 0.6
    },
  }
}

export function createCitrusWedge(
  { color, skin, radius }: Palette & { radius: number },
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: radius,
    extentY: radius * 0.5,
    sample(x, centeredY, material) {
      const y = centeredY + radius * 0.38
      const distance = getLength(x, y * 1.2) / radius
      if (distance > 1 || y < 0) return OUTSIDE
      const angle = Math.atan2(y * 1.2, x)
      const vesicle = sampleNoise(angle * 24 + offset, distance * 7)
      const membrane = smoothStep(0.2, 0.05, Math.abs(Math.sin(angle * 5)) * distance * 1.8)
      material.setSurface(color, 0.8)
      material.scaleColor(1 + vesicle * 0.05)
      material.mixColor(
        PITH,
        Math.max(membrane * 0.7, smoothStep(0.8, 0.84, distance), smoothStep(4, 1, y) * 0.8),
      )
      material.mixColor(skin, smoothStep(0.88, 0.92, distance))
      const bevel = getBevelHeight((1 - distance) * radius, 6) * getBevelHeight(y, 3)
      return 4 + (radius * 0.42 - y * 0.35) * bevel + vesicle * 0.45 - membrane * 0.6
    },
  }
}

export function createMushroomSlice({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const radius = 34
  return {
    extentX: radius * 1.1,
    extentY: radius * 1.1,
    sample(x, y, material) {
      const noise = sampleFractal(x * 0.12 + offset, y * 0.12)
      const capInset = Math.min(radius - getLength(x, y * 1.15), radius * 0.32 - y)
      const stemInset = getBoxInset(x, y - radius * 0.3, radius * 0.28, radius * 0.6, 4)
      const inset = Math.max(capInset, stemInset) + noise
      if (inset < 0) return OUTSIDE
      const gillDistance = getLength(
        (Math.abs(x) / radius - 0.52) / 0.34,
        (y / radius - 0.27) / 0.17,
      )
      material.setSurface(color, 0.7)
      material.mixColor(accent, 0.3 + noise * 0.5)
      if (y < radius * 0.3) material.mixColor(skin, smoothStep(6, 1, inset))
      material.mixColor(MUSHROOM_GILLS, smoothStep(1, 0.4, gillDistance) * 0.8)
      return 1 + 8 * getBevelHeight(inset, 4) + noise * 0.6
    },
  }
}

/** The cut face of a sprout or another vegetable made of nested layers. */
export function createLayeredHalf({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: 38,
    extentY: 32,
    sample(x, y, material) {
      const noise = sampleNoise(x * 0.13 + offset, y * 0.13)
      const distance = getLength(x / 35, y / 29) + noise * 0.04
      if (distance > 1) return OUTSIDE
      const layer = Math.sin(getLength((x + 16) * 0.75, y) * 1.05 + noise * 1.6)
      material.setSurface(color, 0.6)
      material.mixColor(accent, smoothStep(0.2, 1, layer) * 0.7 + distance * 0.25)
      material.mixColor(skin, smoothStep(0.62, 0.92, distance))
      return 17 * getBevelHeight(1 - distance, 0.3) - layer * 0.5
    },
  }
}
