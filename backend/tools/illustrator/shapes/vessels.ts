import { type Color, deepenColor } from '../math/color.js'
import { sampleNoise, sampleSpecks } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import type { Outline } from '../math/regions.js'
import { clamp, getBevelHeight, getDomeHeight, getLength, smoothStep } from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'

const VESSEL_FLOOR_HEIGHT = 16
const RIM_WIDTH = 12
const GLAZE_SPECK = 0x7a6248
const GLASS_TINT = 0xf2faf6

export interface Glaze {
  color: Color
  rimColor: Color
  /** Opacity of the specks in a stoneware glaze. */
  speckle: number
  gloss: number
}

interface VesselOptions {
  outline: Outline
  glaze: Glaze
  depth: number
  wallWidth: number
  decoration?: 'plain' | 'banded' | 'fluted'
}

/** A plate, bowl, pan or baking dish. */
export function createVessel({
  outline,
  glaze,
  depth,
  wallWidth,
  decoration,
}: VesselOptions): Shape {
  return {
    extentX: outline.extentX + 3,
    extentY: outline.extentY + 3,
    isTableware: true,
    sample(x, y, material) {
      const noise = sampleNoise(x * 0.008 + 5, y * 0.008)
      const inset = outline.getInset(x, y) + noise * 1.6
      if (inset < 0) return OUTSIDE
      const wall = 1 - clamp((inset - RIM_WIDTH) / wallWidth)
      material.setSurface(glaze.color, glaze.gloss)
      material.scaleColor(1 + noise * 0.015)
      material.mixColor(GLAZE_SPECK, sampleSpecks(x * 0.5, y * 0.5, 0.88) * glaze.speckle)
      material.mixColor(glaze.rimColor, smoothStep(5, 1.5, inset) * 0.8)
      if (decoration === 'banded') {
        material.mixColor(
          glaze.rimColor,
          smoothStep(2.2, 1, Math.abs(Math.abs(inset - 21) - 4)) * 0.75,
        )
      }
      const flute =
        decoration === 'fluted' && wall > 0
          ? Math.sin(Math.atan2(y, x) * 56) * wall * (1 - wall) * 4.5
          : 0
      const rim = inset < RIM_WIDTH ? 5 * getDomeHeight((inset * 2) / RIM_WIDTH - 1) : 0
      return (
        VESSEL_FLOOR_HEIGHT +
        depth * (wallWidth > 50 ? wall * wall : smoothStep(0, 1, wall)) +
        rim +
        flute
      )
    },
  }
}

/** A handle with a hole near its +x end. */
export function createHandle(outline: Outline, hole: Outline, glaze: Glaze): Shape {
  const holeX = outline.extentX - hole.extentX - 16
  return {
    extentX: outline.extentX,
    extentY: outline.extentY,
    isTableware: true,
    sample(x, y, material) {
      const inset = Math.min(outline.getInset(x, y), -hole.getInset(x - holeX, y))
      if (inset < 0) return OUTSIDE
      material.setSurface(glaze.color, glaze.gloss)
      return 9 * getBevelHeight(inset, 9)
    },
  }
}

export function createBoard(outline: Outline, color: Color, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const grainColor = deepenColor(color, 1.7)
  return {
    extentX: outline.extentX,
    extentY: outline.extentY,
    isTableware: true,
    sample(x, y, material) {
      const inset = outline.getInset(x, y)
      if (inset < 0) return OUTSIDE
      const warpedY = y + sampleNoise(x * 0.005 + offset, y * 0.012) * 22
      const grain = sampleNoise(x * 0.008, warpedY * 0.4)
      material.setSurface(color, 0.3)
      material.mixColor(
        grainColor,
        0.3 + sampleNoise(x * 0.002, warpedY * 0.05) * 0.35 + grain * 0.16,
      )
      return 1 + VESSEL_FLOOR_HEIGHT * getBevelHeight(inset, 7)
    },
  }
}

export const GLASS_RIM_RADIUS = 168
const GLASS_BASE_RADIUS = 118
const GLASS_BASE_OFFSET = 205
export const GLASS_HEIGHT = 90

/** The wall of a full tumbler in perspective: its rim is at the origin and its base towards +y. */
export function createGlassWall(drinkColor: Color): Shape {
  const shadeColor = deepenColor(drinkColor, 1.4)
  return {
    extentX: GLASS_RIM_RADIUS,
    extentY: GLASS_BASE_OFFSET + GLASS_BASE_RADIUS,
    isTableware: true,
    sample(x, y, material) {
      const rimInset = GLASS_RIM_RADIUS - getLength(x, y / 0.86)
      if (rimInset >= 0) {
        material.setSurface(GLASS_TINT, 1)
        material.mixColor(drinkColor, smoothStep(6, 12, rimInset) * 0.55)
        return GLASS_HEIGHT + 5 * getDomeHeight(Math.min(1, rimInset / 5 - 1))
      }
      const radius =
        GLASS_RIM_RADIUS + (GLASS_BASE_RADIUS - GLASS_RIM_RADIUS) * clamp(y / GLASS_BASE_OFFSET)
      const across = x / radius
      const descent = (y - getDomeHeight(across) * radius * 0.86) / GLASS_BASE_OFFSET
      if (y < 0 || Math.abs(across) > 1 || descent > 1) return OUTSIDE
      const clearGlass = Math.max(
        smoothStep(0.92, 0.96, Math.abs(across)),
        smoothStep(0.88, 0.91, descent),
        smoothStep(0.1, 0.08, descent),
      )
      material.setSurface(drinkColor, 0.9)
      material.mixColor(shadeColor, across * across * 0.6)
      material.mixColor(
        GLASS_TINT,
        0.1 + clearGlass * 0.5 + smoothStep(0.1, 0.03, Math.abs(across + 0.55)) * 0.4,
      )
      return (
        GLASS_HEIGHT * (0.7 - 0.45 * descent) +
        getDomeHeight(across) * 24 +
        Math.cos(Math.asin(across) * 16) * 0.9
      )
    },
  }
}
