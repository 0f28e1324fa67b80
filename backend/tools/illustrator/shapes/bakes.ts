import { type Color, deepenColor, getLuma, mixColors } from '../math/color.js'
import { sampleFractal, sampleSpecks } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { createBox, type Outline } from '../math/regions.js'
import { getBevelHeight, getDomeHeight, getLength, smoothStep } from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import { BROWN_CRUST, CHAR, GOLDEN_CRUST, type Palette } from './palette.js'

export interface BakeOptions {
  outline: Pick<Outline, 'extentX' | 'extentY' | 'getInset'>
  color: Color
  thickness: number
  /** Distance from the outline at which the full thickness is reached. */
  bevel: number
  /** 0 is as smooth as a pancake, 1 as rough as a fritter. */
  roughness: number
  /** From 0 (uncooked) to 1 (deeply browned). */
  browning: number
  /** Browning is even in the centre for 'griddle', and in patches and at the edge for 'oven'. */
  heatSource: 'griddle' | 'oven'
  /** Colours of chopped ingredients that show in the surface. */
  fleckColors?: readonly Color[]
  gloss?: number
}

/** A solid made from a batter, dough or mince: patty, pancake, muffin, bar, frittata or crust. */
export function createBake(options: BakeOptions, random: Random): Shape {
  const {
    outline,
    color,
    thickness,
    bevel,
    roughness,
    browning,
    heatSource,
    fleckColors = [],
    gloss = 0.4,
  } = options
  const offset = random.getNoiseOffset()
  const shadeColor = deepenColor(color, 1.45)
  const isDark = getLuma(color) < 0.45
  const crustColor = isDark ? deepenColor(color, 1.3) : mixColors(GOLDEN_CRUST, shadeColor, 0.25)
  const searColor = isDark ? CHAR : BROWN_CRUST
  const margin = 4 + roughness * 8
  return {
    extentX: outline.extentX + margin,
    extentY: outline.extentY + margin,
    sample(x, y, material) {
      const outlineInset = outline.getInset(x, y)
      if (outlineInset < -margin) return OUTSIDE
      const patch = sampleFractal(x * 0.028 + offset, y * 0.028)
      const grain = sampleFractal(x * 0.1, y * 0.1 + offset)
      const inset = outlineInset + patch * (2 + roughness * 4) + grain * roughness * 3
      if (inset < 0) return OUTSIDE
      const heat =
        heatSource === 'griddle'
          ? smoothStep(3, 24, inset + patch * 9) *
            (0.72 + patch * 0.35 + grain * (0.15 + roughness * 0.45))
          : 0.4 + patch * 0.8 + grain * 0.35 + smoothStep(22, 0, inset) * 0.45
      material.setSurface(color, gloss)
      material.mixColor(shadeColor, 0.15 - grain * (0.2 + roughness * 0.6))
      let fleckOffset = offset
      for (const fleckColor of fleckColors) {
        fleckOffset += 31
        material.mixColor(fleckColor, sampleSpecks(x * 0.15 + fleckOffset, y * 0.19, 0.62) * 0.9)
      }
      material.mixColor(crustColor, smoothStep(0.05, 0.85, heat) * browning * 0.9)
      material.mixColor(searColor, smoothStep(0.6, 1.25, heat) * browning * 0.85)
      return (
        3 +
        thickness * getBevelHeight(inset, bevel) +
        patch * (1.5 + roughness * 3.5) +
        grain * (0.25 + roughness * 2.2)
      )
    },
  }
}

/** A pleated paper case. */
export function createMuffinCase(radius: number, color: Color): Shape {
  return {
    extentX: radius + 3,
    extentY: radius + 3,
    isTableware: true,
    sample(x, y, material) {
      const pleat = Math.sin(Math.atan2(y, x) * 30)
      const distance = getLength(x, y) / (radius + pleat * 2)
      if (distance > 1) return OUTSIDE
      material.setSurface(color, 0.1)
      return 6 + distance ** 4 * 20 + pleat * 1.4 * distance
    },
  }
}

/** A hollowed vegetable or fruit: skin outside, then a rim of flesh around the cavity. */
export function createShell(
  { color, accent, skin }: Palette,
  outline: Outline,
  lobeDepth: number,
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: outline.extentX + 16,
    extentY: outline.extentY + 16,
    sample(x, y, material) {
      const noise = sampleFractal(x * 0.035 + offset, y * 0.035)
      const inset =
        outline.getInset(x, y) +
        noise * 3 +
        Math.abs(Math.sin(Math.atan2(y, x) * 2 + 0.6)) * lobeDepth
      if (inset < 0) return OUTSIDE
      const flesh = smoothStep(13, 16, inset)
      material.setSurface(skin, 0.85 - flesh * 0.25)
      material.mixColor(color, flesh)
      material.mixColor(accent, flesh * (0.4 + noise))
      material.mixColor(CHAR, smoothStep(0.2, 0.8, noise) * smoothStep(26, 10, inset) * 0.55)
      return 4 + 38 * getBevelHeight(inset, 16) - smoothStep(24, 44, inset) * 12 + noise * 2
    },
  }
}

/** A meatball, sausage or patty. */
export function createShapedMince(
  { color, length, width }: Palette & { length: number; width: number },
  random: Random,
): Shape {
  const bevel = Math.min(width, 36)
  const outline = createBox(length, width, width)
  return createBake(
    {
      outline,
      color,
      thickness: bevel * 0.85,
      bevel,
      roughness: 0.55,
      browning: 1,
      gloss: 0.7,
      heatSource: 'griddle',
    },
    random,
  )
}

/** A patch of melted cheese that runs over what lies beneath it. */
export function createMelt({ color }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: 62,
    extentY: 48,
    behavior: 'decal',
    sample(x, y, material) {
      const distance = getLength(x / 40, y / 28) + sampleFractal(x * 0.04 + offset, y * 0.04) * 0.6
      if (distance > 1) return OUTSIDE
      const blister = sampleFractal(x * 0.07, y * 0.07 + offset)
      material.setSurface(color, 0.7)
      material.mixColor(GOLDEN_CRUST, smoothStep(0, 0.6, blister) * 0.75)
      material.mixColor(BROWN_CRUST, smoothStep(0.45, 0.8, blister) * 0.7)
      material.alpha = smoothStep(1, 0.8, distance)
      return 4 * getDomeHeight(distance) + blister + 1
    },
  }
}
